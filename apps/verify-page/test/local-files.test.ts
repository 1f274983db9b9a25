import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSimulatedPack } from '@photo-proof/protocol/dev';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createZip } from '../../../packages/protocol/test/support/create-zip';
import { createPhoto, createSealedPack } from '../../server/test/support/packs';
import { useTestServer } from '../../server/test/support/use-test-server';
import { createUser } from '../../server/test/support/users';
import { createSharedCollection } from '../../server/test/support/collections';
import { getVerdictRegion, readCaptureStatuses, readLayerStatuses, readVerdict } from './support/read-report';
import { useBrowser } from './support/use-browser';

const server = useTestServer({ trustSimulatedRoot: true });
const { createPage, openPage, openReport } = useBrowser();

async function downloadBytes(url) {
  return Buffer.from((await server.request('GET', url)).bytes);
}

async function sealTwoPhotos() {
  const pack = await createSealedPack(await createUser(server), { captures: [{}, {}] });
  const packJson = await downloadBytes(`${pack.verifyUrl}/pack.json`);
  return {
    ...pack,
    entries: { 'pack.json': packJson, 'media/0.jpg': pack.files[0], 'media/1.jpg': pack.files[1] },
  };
}

function openVerifier() {
  return openPage(`${server.url}/verify`);
}

function chooseZip(page, buffer) {
  return page
    .getByLabel('Choose a zip')
    .setInputFiles({ name: 'pack.zip', mimeType: 'application/zip', buffer: Buffer.from(buffer) });
}

describe('/verify', () => {
  test('verifies a downloaded zip without sending any of it', async () => {
    const pack = await sealTwoPhotos();
    const page = await createPage();
    await page.goto(`${server.url}/verify`);
    const requests = [];
    page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));

    await chooseZip(page, await downloadBytes(`${pack.verifyUrl}/pack.zip`));

    expect(await readVerdict(page)).toBe('verified');
    expect(requests.filter((request) => !/^GET (blob:|.*\/assets\/)/.test(request))).toEqual([
      `GET ${server.url}/keys`,
    ]);
  });

  test('verifies every pack in the court bundle of a collection', async () => {
    const user = await createUser(server);
    const { verifyUrl: url } = await createSharedCollection(user, [
      await createSealedPack(user),
      await createSealedPack(user),
    ]);
    const page = await openVerifier();

    await chooseZip(page, await downloadBytes(`${url}/court-bundle.zip`));

    expect(await readVerdict(page)).toBe('verified');
    expect(await page.getByRole('article').count()).toBe(2);
  });

  test('names a replaced photo in a zip that was compressed again', async () => {
    const { entries } = await sealTwoPhotos();
    const page = await openVerifier();

    await chooseZip(page, await createZip({ ...entries, 'media/1.jpg': createPhoto() }, { level: 6 }));

    expect(await readVerdict(page)).toBe('failed');
    expect(await readCaptureStatuses(page)).toEqual(['unchanged', 'file_changed']);
  });

  test('fails a zip with an added photo', async () => {
    const { entries } = await sealTwoPhotos();
    const page = await openVerifier();

    await chooseZip(page, await createZip({ ...entries, 'media/2.jpg': createPhoto() }));

    expect(await readVerdict(page)).toBe('failed');
  });

  test('does not trust the keys inside a zip', async () => {
    const { pack, trustDocument, files } = await createSimulatedPack();
    const documents = {
      'pack.json': Buffer.from(JSON.stringify(pack)),
      'keys.json': Buffer.from(JSON.stringify(trustDocument)),
    };
    const page = await openVerifier();

    await chooseZip(page, await createZip({ ...documents, ...Object.fromEntries(files) }));

    expect(await readVerdict(page)).toBe('failed');
    expect((await readLayerStatuses(page)).server).toBe('fail');
  });

  test('explains a file that is not a zip', async () => {
    const page = await openVerifier();

    await chooseZip(page, createPhoto());

    expect(await readVerdict(page)).toBe('unchecked');
    expect(await getVerdictRegion(page).innerText()).toContain('This zip file could not be read.');
  });

  test('verifies a dropped directory', async () => {
    const { entries } = await sealTwoPhotos();
    const directory = await mkdtemp(path.join(tmpdir(), 'photo-proof-unpacked-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await mkdir(path.join(directory, 'media'));
    for (const [name, content] of Object.entries(entries))
      await writeFile(path.join(directory, name), content);
    const page = await openVerifier();
    const { x, y } = await page.getByText('Drop the zip here').boundingBox();
    const session = await page.context().newCDPSession(page);

    for (const type of ['dragEnter', 'dragOver', 'drop']) {
      await session.send('Input.dispatchDragEvent', {
        type,
        x,
        y,
        data: { items: [], files: [directory], dragOperationsMask: 1 },
      });
    }

    expect(await readVerdict(page)).toBe('verified');
  });
});

describe('"Is this the same photo?"', () => {
  async function compareFile(page, buffer) {
    await page
      .getByLabel('Choose a file to compare')
      .setInputFiles({ name: 'copy.jpg', mimeType: 'image/jpeg', buffer });
    return page.getByRole('status', { name: 'Comparison' }).getByText('This file').innerText();
  }

  test('names the capture that an identical file is', async () => {
    const pack = await sealTwoPhotos();
    const page = await openReport(pack.verifyUrl);

    expect(await compareFile(page, pack.files[1])).toBe('Yes. This file is Photo 2, byte for byte.');
  });

  test('says no to another file', async () => {
    const pack = await sealTwoPhotos();
    const page = await openReport(pack.verifyUrl);

    expect(await compareFile(page, createPhoto())).toMatch(/^No\./);
  });

  test('does not say yes to a match in a pack whose seal fails', async () => {
    const content = createPhoto();
    const { pack } = await createSimulatedPack({ captures: [{ content }] });
    const page = await openVerifier();
    await chooseZip(
      page,
      await createZip({ 'pack.json': Buffer.from(JSON.stringify(pack)), 'media/0.jpg': content }),
    );

    expect(await compareFile(page, content)).toMatch(/^Not proven\./);
  });
});
