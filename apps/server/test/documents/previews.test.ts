import { readdir, rm } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { loadPreview } from '../../src/features/previews/load-preview';
import { previewJob } from '../../src/features/previews/preview-job';
import { changeStoredByte, createSealedPack, getStoredFilePath } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';
import { createSolidImage, createSolidPhoto } from './images';

const server = useTestServer();

async function sealPhoto(content) {
  return createSealedPack(await createUser(server), { captures: [{ content }] });
}

function getPreview(pack, size = 'preview', dependencies = server.dependencies) {
  return loadPreview(dependencies, { packId: pack.id, ...pack.submission.captures[0] }, size);
}

function replaceStage(stage) {
  return { ...server.dependencies, storage: { ...server.dependencies.storage, stage } };
}

/** A valid grey JPEG of any size, at two bits for each block of 8 x 8 pixels. */
function createGreyJpeg(edge) {
  const size = edge.toString(16).padStart(4, '0');
  const huffmanTable = `01${'00'.repeat(16)}`;
  const segments = [
    `ffdb004300${'01'.repeat(64)}`,
    `ffc0000b08${size}${size}01011100`,
    `ffc4001400${huffmanTable}`,
    `ffc4001410${huffmanTable}`,
    'ffda0008010100003f00',
  ];
  return Buffer.from(`ffd8${segments.join('')}${'00'.repeat((edge / 8) ** 2 / 4)}ffd9`, 'hex');
}

test.each([
  ['preview', { width: 1280, height: 960 }],
  ['thumbnail', { width: 400, height: 300 }],
])('reduces a photo to a %s', async (size, expected) => {
  const pack = await sealPhoto(await createSolidPhoto('red', 1600, 1200));

  expect(await sharp(await getPreview(pack, size)).metadata()).toMatchObject({ format: 'jpeg', ...expected });
});

test('applies the EXIF orientation', async () => {
  const pack = await sealPhoto(
    await createSolidImage('red', 60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  expect(await sharp(await getPreview(pack)).metadata()).toMatchObject({ width: 40, height: 60 });
});

test('removes the metadata', async () => {
  const pack = await sealPhoto(
    await createSolidImage('red')
      .withExif({ IFD3: { GPSLatitude: '39/1 44/1 21/1' } })
      .jpeg()
      .toBuffer(),
  );

  expect(await sharp(await getPreview(pack)).metadata()).not.toHaveProperty('exif');
});

test('decodes a photo of 50 megapixels', async () => {
  const pack = await sealPhoto(createGreyJpeg(7200));

  expect(await sharp(await getPreview(pack)).metadata()).toMatchObject({ width: 1280 });
});

test.each([
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['PNG', () => createSolidImage('red').png().toBuffer()],
  ['a truncated JPEG', () => createGreyJpeg(800).subarray(0, 500)],
  ['a JPEG of 256 megapixels', () => createGreyJpeg(16_000)],
  [
    'a progressive JPEG of 26 megapixels',
    () => sharp(createGreyJpeg(5120)).toColourspace('b-w').jpeg({ progressive: true }).toBuffer(),
  ],
])('has no preview of %s', async (_, createContent) => {
  const pack = await sealPhoto(await createContent());

  expect(await getPreview(pack)).toBeNull();
});

test('has no preview of stored bytes that differ from the sealed ones', async () => {
  const pack = await sealPhoto(Buffer.concat([await createSolidPhoto('red'), Buffer.from('trailer')]));
  await changeStoredByte(server, pack.id, 0);

  expect(await getPreview(pack)).toBeNull();
});

test('serves the preview that the job stored without reading the original', async () => {
  const pack = await sealPhoto(await createSolidPhoto('red'));
  await previewJob.run(server.dependencies, { pack_id: pack.id });
  await rm(getStoredFilePath(server, pack.id, 0));

  expect(await sharp(await getPreview(pack)).metadata()).toMatchObject({ width: 60 });
});

test('serves a preview that cannot be stored', async () => {
  const pack = await sealPhoto(await createSolidPhoto('red'));
  const dependencies = replaceStage(() => Promise.reject(new Error('no space left on device')));

  const preview = await getPreview(pack, 'preview', dependencies);

  expect(await sharp(preview).metadata()).toMatchObject({ width: 60 });
});

test('leaves no file when the pack is deleted while its preview is rendered', async () => {
  const user = await createUser(server);
  const pack = await createSealedPack(user);
  const dependencies = replaceStage(async (...stageArguments) => {
    await user.request('DELETE', `/packs/${pack.id}`);
    return server.dependencies.storage.stage(...stageArguments);
  });

  await previewJob.run(dependencies, { pack_id: pack.id });

  const storedPaths = await readdir(server.storageDirectory, { recursive: true });
  expect(storedPaths.filter((storedPath) => storedPath.includes(pack.id))).toEqual([]);
});
