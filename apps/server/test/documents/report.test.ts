import { randomBytes } from 'node:crypto';
import { copyFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { previewJob } from '../../src/features/previews/preview-job';
import { getPreviewKey } from '../../src/features/previews/stored-previews';
import { renderReport } from '../../src/features/reports/render-report';
import {
  changeStoredByte,
  createSealedPack,
  getStoredFilePath,
  registerDevice,
  sealPack,
  uploadPack,
} from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';
import { createSolidPhoto, readStrongestChannel } from './images';
import { NO_FIX } from './no-fix';
import { downloadReport, readPdf } from './read-pdf';

const server = useTestServer({ trustSimulatedRoot: true });

async function sealNewPack(options) {
  return createSealedPack(await createUser(server), { captures: [NO_FIX], ...options });
}

function getPreviewPath(pack) {
  return path.join(server.storageDirectory, getPreviewKey(pack.id, 0, 'preview'));
}

async function editStoredPack(pack, text, replacement) {
  const { text: packJson } = await server.request('GET', `/v/${pack.slug}/pack.json`);
  await server.database
    .updateTable('packs')
    .set({ pack_json: packJson.replace(text, replacement) })
    .where('id', '=', pack.id)
    .execute();
}

describe('the report of a pack', () => {
  test('starts with the verdict and one plain sentence', async () => {
    server.clock.set(new Date('2031-03-05T18:00:00Z'));
    const pack = await sealNewPack({ captures: [{}, {}] });

    const { pages } = await downloadReport(server, pack);

    expect(pages[0].text).toContain(
      'Verified These 2 photos are unchanged since they were taken on 5 March 2031, near Denver.',
    );
  });

  test('has the map on its first page', async () => {
    const pack = await sealNewPack({ captures: [{}] });

    const { pages } = await downloadReport(server, pack);

    const [map] = await pages[0].readImages();
    expect(await map.metadata()).toMatchObject({ width: 1200, height: 720 });
  });

  test('has a link and a QR code that lead to the verify page', async () => {
    const pack = await sealNewPack();

    const { pages } = await downloadReport(server, pack);

    const { data, info } = await (
      await pages[0].readImages()
    )[0]
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(decodeQrCode(data, info.width, info.height).data).toBe(pack.verifyUrl);
    expect(await pages[0].readLinks()).toEqual([pack.verifyUrl]);
  });

  test('links to /verify when the pack has no live link', async () => {
    const user = await createUser(server);
    const pack = await createSealedPack(user);
    await user.request('DELETE', `/links/${pack.slug}`);
    const { body: detail } = await user.request('GET', `/packs/${pack.id}`);

    const { pages } = await readPdf((await server.request('GET', detail.pdf_url)).bytes);

    expect(await pages[0].readLinks()).toEqual([`${server.url}/verify`]);
  });

  test('puts two photos on each numbered page', async () => {
    const pack = await sealNewPack({
      captures: [{ caption: 'Hall' }, { caption: 'Bath' }, { caption: 'Roof' }],
    });

    const { pages } = await downloadReport(server, pack);

    expect(pages.map((page) => page.text.match(/Hall|Bath|Roof|Page \d of \d/g))).toEqual([
      ['Page 1 of 4'],
      ['Hall', 'Bath', 'Page 2 of 4'],
      ['Roof', 'Page 3 of 4'],
      ['Page 4 of 4'],
    ]);
  });

  test('gives a photo’s local time, position and hash', async () => {
    server.clock.set(new Date('2031-03-05T18:00:00Z'));
    const capture = {
      captured_at: '2031-03-05T18:00:00.000Z',
      utc_offset_minutes: 60,
      lat: 48.86,
      lon: 2.33,
      accuracy_m: 12,
    };
    const pack = await sealNewPack({ captures: [capture] });

    const { pages, textWithoutSpaces } = await downloadReport(server, pack);

    expect(pages[1].text).toContain('5 March 2031, 19:00:00 (UTC+01:00)');
    expect(pages[1].text).toContain('48.86000, 2.33000 (within 12 m)');
    expect(textWithoutSpaces).toContain(pack.submission.captures[0].sha256);
  });

  test('says that its pictures are reduced', async () => {
    const { pages } = await downloadReport(server, await sealNewPack());

    expect(pages[1].text).toContain('Pictures are reduced copies');
  });

  test('gives the result of each of the five layers', async () => {
    const pack = await sealNewPack({ biometric: false });

    const { pages } = await downloadReport(server, pack);

    expect(pages.at(-1).text.match(/\b(Pass|Fail|Absent)\b/g)).toEqual([
      'Pass',
      'Pass',
      'Pass',
      'Pass',
      'Absent',
    ]);
  });

  test('names an unlocked bootloader even when the integrity verdict is missing', async () => {
    const user = await createUser(server);
    const device = await registerDevice(user, { isBootloaderLocked: false });
    const { body: seal } = await sealPack(user, await uploadPack(user, { device, captures: [NO_FIX] }), null);

    const { text } = await downloadReport(server, { slug: seal.verify_url.split('/').at(-1) });

    expect(text).toContain('attestation unavailable This phone’s bootloader is unlocked.');
  });

  test('marks a time in the summary that only the phone’s clock gives', async () => {
    const pack = await sealNewPack({ captures: [{ ...NO_FIX, clock_elapsed_ms: null }] });

    const { pages } = await downloadReport(server, pack);

    expect(pages[0].text).toContain('By the phone’s clock.');
  });

  test.each([
    ['', [612, 792]],
    ['?paper=a4', [595, 842]],
  ])('with the query "%s" has pages of %j points', async (query, expected) => {
    const { pages } = await downloadReport(server, await sealNewPack(), query);

    expect(pages[0].size).toEqual(expected);
  });

  test('says why a capture has no position', async () => {
    const { text } = await downloadReport(server, await sealNewPack({ captures: [NO_FIX] }));

    expect(text).toContain('Location unavailable: location was turned off on the phone');
  });

  test('has a placeholder for a sealed file that is not an image', async () => {
    const pack = await sealNewPack({ captures: [{ content: Buffer.from('<script>alert(1)</script>') }] });

    const { pages } = await downloadReport(server, pack);

    expect(pages[1].text).toContain('This is the file that was sealed, but it cannot be shown as a picture.');
  });

  test('fits 25 photos of pure noise in 10 MB', async () => {
    const raw = { width: 1100, height: 1100, channels: 1 };
    const content = await sharp(randomBytes(raw.width * raw.height), { raw })
      .jpeg()
      .toBuffer();
    const pack = await sealNewPack({ profile: 'extended', captures: Array(25).fill({ content }) });

    const response = await server.request('GET', `/v/${pack.slug}/report.pdf`);

    expect(response.text.match(/\/DCTDecode/g)).toHaveLength(25);
    expect(response.bytes.length).toBeLessThan(10_000_000);
  });

  test('shows nothing of a redacted capture but its count', async () => {
    const user = await createUser(server);
    const pack = await createSealedPack(user, {
      captures: [{ caption: 'Secret', lat: 48.86, lon: 2.33 }, {}],
    });
    const { body: link } = await user.request('POST', `/packs/${pack.id}/links`, { capture_indexes: [1] });

    const { pages, text, textWithoutSpaces } = await downloadReport(server, link);

    expect(text).toContain('1 of 2 captures is shown.');
    expect(textWithoutSpaces).not.toMatch(
      new RegExp(`Secret|48\\.86|Paris|${pack.submission.captures[0].sha256}`),
    );
    expect(await pages[1].readImages()).toHaveLength(1);
  });

  test('is refused with retry-after while 18 others are running or waiting', async () => {
    const { id, slug } = await sealNewPack();
    const share = {
      collection: null,
      packs: [{ id, pack: (await server.request('GET', `/v/${slug}/pack.json`)).body }],
    };
    const dependencies = {
      ...server.dependencies,
      storage: { readChunks: () => Promise.reject(new Error('read failed')) },
    };

    const results = await Promise.allSettled(
      Array.from({ length: 19 }, () => renderReport(dependencies, share, 'letter')),
    );

    expect(results[17].reason.message).toBe('read failed');
    expect(results[18].reason).toMatchObject({
      code: 'service_unavailable',
      headers: { 'retry-after': '5' },
    });
  });
});

describe('fresh verification', () => {
  test('fails a pack whose stored photo changed, and leaves that picture out', async () => {
    const pack = await sealNewPack({ captures: [{}, {}] });
    await changeStoredByte(server, pack.id, 1);

    const { pages } = await downloadReport(server, pack);

    expect(pages[0].text).toContain('Failed verification Photo 2 is different from the one that was sealed.');
    expect(await pages[1].readImages()).toHaveLength(1);
  });

  test('reports a missing file as unchecked, not as changed', async () => {
    const pack = await sealNewPack();
    await rm(getStoredFilePath(server, pack.id, 0));

    const { pages } = await downloadReport(server, pack);

    expect(pages[0].text).toContain('Could not be fully checked Photo 1 could not be checked');
  });

  test('marks no photo as unchanged when the stored manifest was edited', async () => {
    const pack = await sealNewPack({ title: 'Move-in' });
    await editStoredPack(pack, 'Move-in', 'Move-out');

    const { pages } = await downloadReport(server, pack);

    expect(pages[1].text).toContain('Photo 1 Not proven');
  });

  test('says that the summary is not sealed when a stored position was edited', async () => {
    const pack = await sealNewPack({ captures: [{ lat: 48.86 }] });
    await editStoredPack(pack, '"lat":48.86', '"lat":12.34');

    const { pages } = await downloadReport(server, pack);

    expect(pages[0].text).toContain('Not proven These details are what the pack says of itself.');
  });

  test('shows the sealed photo even if its stored preview was swapped', async () => {
    const pack = await sealNewPack({ captures: [{ content: await createSolidPhoto('red') }] });
    await writeFile(getPreviewPath(pack), await createSolidPhoto('blue'));

    const { pages } = await downloadReport(server, pack);

    expect(await readStrongestChannel((await pages[1].readImages())[0])).toBe('red');
  });

  test('shows the sealed photo even if its preview was replaced with that of another photo', async () => {
    const pack = await sealNewPack({ captures: [{ ...NO_FIX, content: await createSolidPhoto('red') }] });
    const otherPack = await sealNewPack({ captures: [{ content: await createSolidPhoto('blue') }] });
    await previewJob.run(server.dependencies, { pack_id: otherPack.id });
    await copyFile(getPreviewPath(otherPack), getPreviewPath(pack));

    const { pages } = await downloadReport(server, pack);

    expect(await readStrongestChannel((await pages[1].readImages())[0])).toBe('red');
  });

  test('shows a photo from its stored preview', async () => {
    const pack = await sealNewPack({ captures: [{ ...NO_FIX, content: await createSolidPhoto('red') }] });
    const preview = await server.request('GET', `/v/${pack.slug}/previews/0`);

    const { bytes } = await server.request('GET', `/v/${pack.slug}/report.pdf`);

    const { pages } = await readPdf(bytes);
    expect(bytes.includes(preview.bytes)).toBe(true);
    expect(await readStrongestChannel((await pages[1].readImages())[0])).toBe('red');
  });
});

describe('users’ text', () => {
  test('keeps every script, emoji and markup in a title', async () => {
    const words = [
      'Łódź',
      'Привет',
      'Ελλάδα',
      '公寓',
      'ひらがな',
      '한국어',
      'שלום',
      'دار',
      'घर',
      'ไทย',
      '🏠',
      '<b>(\\)</b>',
    ];
    const pack = await sealNewPack({ title: words.join(' ') });

    const { text } = await downloadReport(server, pack);

    expect(words.filter((word) => !text.includes(word))).toEqual([]);
  });

  test('drops nothing from texts of the maximum length that no font can show', async () => {
    const createText = (length) => '\u{13000}'.repeat(length);
    const pack = await sealNewPack({
      title: createText(80),
      note: createText(500),
      manifest: {
        capturer_name: createText(80),
        device_model: createText(200),
        app_version: createText(200),
      },
      captures: [{ caption: createText(200) }],
    });

    const { text } = await downloadReport(server, pack);

    expect(text.match(/13000\]/g)).toHaveLength(1260);
  });

  test('continues a note of 250 lines on further pages', async () => {
    const pack = await sealNewPack({ note: '§\n'.repeat(250) });

    const { text } = await downloadReport(server, pack);

    expect(text.match(/§/g)).toHaveLength(250);
  });
});
