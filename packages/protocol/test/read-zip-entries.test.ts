import { expect, test } from 'vitest';
import { BlobReader, readZipEntries, readZipEntryBytes } from '../src/bundle';
import { createZip, replaceInZip } from './support/create-zip';

const DEFLATED = { level: 6 };

function openZip(zip) {
  return readZipEntries(new BlobReader(new Blob([zip])));
}

async function readTexts(zip) {
  const texts = {};
  for (const entry of await openZip(zip))
    texts[entry.path] = Buffer.from(await readZipEntryBytes(entry)).toString();
  return texts;
}

function setDeclaredSize(zip, byteCount) {
  const uncompressedSizeOffset = zip.lastIndexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(byteCount, uncompressedSizeOffset);
  return zip;
}

test.each([
  ['stored', {}],
  ['deflated', DEFLATED],
  ['zip64', { zip64: true }],
])('reads %s entries and skips directories', async (_name, options) => {
  const zip = await createZip({ 'media/': '', 'media/0.jpg': 'photo' }, options);

  expect(await readTexts(zip)).toEqual({ 'media/0.jpg': 'photo' });
});

test('finds where a stored entry starts', async () => {
  const zip = await createZip({ 'pack.json': '{}', 'media/0.jpg': 'photo' });

  const offset = (await openZip(zip))[1].storedOffset;

  expect(zip.toString('latin1', offset, offset + 5)).toBe('photo');
});

test('returns changed content despite its CRC-32, so that the hash layer can name it', async () => {
  const zip = replaceInZip(await createZip({ 'media/0.jpg': 'photo' }), 'photo', 'PHOTO');

  expect(await readTexts(zip)).toEqual({ 'media/0.jpg': 'PHOTO' });
});

test('refuses two entries of one name', async () => {
  const zip = replaceInZip(
    await createZip({ 'media/0.jpg': 'a', 'media/1.jpg': 'b' }),
    /media\/1/g,
    'media/0',
  );

  await expect(readTexts(zip)).rejects.toMatchObject({ code: 'duplicate_entry' });
});

test.each([
  ['is empty', () => Buffer.alloc(0)],
  ['is truncated', (zip) => zip.subarray(0, -30)],
  ['follows another zip', (zip) => Buffer.concat([zip, zip])],
  ['names an entry differently in its local header', (zip) => replaceInZip(zip, 'media/0', 'media/9')],
  ['inflates beyond its declared size', (zip) => setDeclaredSize(zip, 10)],
  ['inflates to less than its declared size', (zip) => setDeclaredSize(zip, 2000)],
])('refuses a zip that %s', async (_name, corruptZip) => {
  const zip = corruptZip(await createZip({ 'media/0.jpg': 'a'.repeat(1000) }, DEFLATED));

  await expect(readTexts(zip)).rejects.toMatchObject({ code: 'invalid_zip' });
});

test('refuses an entry that a streaming unpacker would write over a photo', async () => {
  const zip = replaceInZip(
    await createZip({ 'media/0.jpg': 'a', 'notes/0.txt': 'b' }),
    'notes/0.txt',
    'media/0.jpg',
  );

  await expect(openZip(zip)).rejects.toMatchObject({ code: 'invalid_zip' });
});

test('refuses an encrypted zip', async () => {
  const zip = await createZip({ 'pack.json': '{}' }, { password: 'secret' });

  await expect(readTexts(zip)).rejects.toThrow(/encrypted/);
});

test('refuses a zip bomb before inflating it', async () => {
  const zip = setDeclaredSize(await createZip({ 'media/0.jpg': 'a' }, DEFLATED), 200 * 1024 * 1024);

  await expect(openZip(zip)).rejects.toThrow('inflated byte count exceeds the limit');
});
