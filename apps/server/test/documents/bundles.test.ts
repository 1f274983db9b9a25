import { spawnSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { streamZip } from '../../src/features/bundles/stream-zip';
import { createSharedCollection } from '../support/collections';
import { changeStoredByte, createSealedPack, getStoredFilePath } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';
import { NO_FIX } from './no-fix';
import { readPdf } from './read-pdf';
import { readZip } from './read-zip';

const server = useTestServer({ trustSimulatedRoot: true });

async function sealNewPack(options) {
  return createSealedPack(await createUser(server), { captures: [NO_FIX], ...options });
}

async function createCollection(titles) {
  const user = await createUser(server);
  const packs = [];
  for (const title of titles) packs.push(await createSealedPack(user, { title, captures: [NO_FIX] }));
  return { packs, ...(await createSharedCollection(user, packs)) };
}

async function downloadZip({ slug }, name) {
  return readZip((await server.request('GET', `/v/${slug}/${name}`)).bytes);
}

async function downloadDeclarationText(link) {
  const files = await downloadZip(link, 'court-bundle.zip');
  const parts = await readZip(files['declaration.docx']);
  return parts['word/document.xml']
    .toString()
    .replaceAll('</w:p>', ' ')
    .replace(/<[^>]*>/g, '');
}

/** Unpacks outside the checkout and runs the README's command, with an empty environment. */
async function runBundledVerifier(files) {
  const directory = await mkdtemp(path.join(tmpdir(), 'photo-proof-bundle-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [filePath, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, filePath)), { recursive: true });
    await writeFile(path.join(directory, filePath), content);
  }
  const commandArguments = files['README.txt']
    .toString()
    .match(/^ +node (.+)$/m)[1]
    .split(' ');
  const { status, stdout } = spawnSync(process.execPath, [...commandArguments, '--json'], {
    cwd: directory,
    env: {},
  });
  return { status, verdict: JSON.parse(stdout).verdict };
}

describe('pack.zip', () => {
  test('holds a README, pack.json and the originals', async () => {
    const pack = await sealNewPack({ captures: [{}, { kind: 'video', content: Buffer.from('video') }] });

    const files = await downloadZip(pack, 'pack.zip');

    expect(Object.keys(files)).toEqual(['README.txt', 'pack.json', 'media/0.jpg', 'media/1.mp4']);
    expect([files['media/0.jpg'], files['media/1.mp4']]).toEqual(pack.files);
  });

  test('stores the originals without compression', async () => {
    const content = Buffer.alloc(5000, 'a');
    const pack = await sealNewPack({ captures: [{ content }] });

    const response = await server.request('GET', `/v/${pack.slug}/pack.zip`);

    expect(response.text).toContain(content.toString());
  });

  test('still downloads when one stored file is missing and another is truncated', async () => {
    const pack = await sealNewPack({ captures: [{}, {}] });
    await rm(getStoredFilePath(server, pack.id, 0));
    await truncate(getStoredFilePath(server, pack.id, 1), 10);

    const files = await downloadZip(pack, 'pack.zip');

    expect(Object.keys(files)).toEqual(['README.txt', 'pack.json', 'media/1.jpg']);
    expect(files['media/1.jpg']).toHaveLength(10);
  });

  test('gives each pack of a collection a safe directory name', async () => {
    const collection = await createCollection(['Café: Unit 4B', '../../etc\\passwd', '公寓 🏠', null]);

    const files = await downloadZip(collection, 'pack.zip');

    expect(Object.keys(files).filter((filePath) => filePath.endsWith('pack.json'))).toEqual([
      '01-cafe-unit-4b/pack.json',
      '02-etc-passwd/pack.json',
      '03-公寓/pack.json',
      `04-${collection.packs[3].id.slice(0, 8)}/pack.json`,
    ]);
  });
});

describe('streamZip', () => {
  async function startZip() {
    const source = new PassThrough();
    const openedPaths = [];
    const entries = ['first', 'second'].map((entryPath) => ({
      path: entryPath,
      byteCount: 10,
      async open() {
        openedPaths.push(entryPath);
        return source;
      },
    }));
    const [{ body }] = await Promise.all([streamZip(entries, new Date()), once(source, 'resume')]);
    onTestFinished(() => body.destroy());
    return { body, source, openedPaths };
  }

  test('opens one file at a time', async () => {
    expect((await startZip()).openedPaths).toEqual(['first']);
  });

  test('releases the open file when the download is abandoned', async () => {
    const { body, source } = await startZip();

    await once(body.destroy(), 'close');

    expect(source.destroyed).toBe(true);
  });

  test('refuses a download while 100 others are open, and accepts one when they end', async () => {
    const downloads = await Promise.all(Array.from({ length: 100 }, () => streamZip([], new Date())));

    await expect(streamZip([], new Date())).rejects.toMatchObject({ code: 'service_unavailable' });
    await Promise.all(downloads.map(({ body }) => once(body.destroy(), 'close')));

    expect((await startZip()).openedPaths).toEqual(['first']);
  });

  test('fails the download when a file cannot be read to its end', async () => {
    const { body, source } = await startZip();

    source.destroy(new Error('read failed'));

    await expect(buffer(body)).rejects.toThrow('read failed');
  });
});

describe('court-bundle.zip', () => {
  test.each([
    ['a pack', () => sealNewPack()],
    ['a collection', () => createCollection(['Move-in', 'Move-out'])],
  ])('of %s verifies with Node alone', async (_, createLink) => {
    const files = await downloadZip(await createLink(), 'court-bundle.zip');

    expect(await runBundledVerifier(files)).toEqual({ status: 0, verdict: 'verified' });
  });

  test('fails its own verifier when a stored photo changed', async () => {
    const pack = await sealNewPack();
    await changeStoredByte(server, pack.id, 0);

    const files = await downloadZip(pack, 'court-bundle.zip');

    expect(await runBundledVerifier(files)).toEqual({ status: 1, verdict: 'failed' });
  });

  test('lists every other file in SHA256SUMS', async () => {
    const { SHA256SUMS, ...files } = await downloadZip(await sealNewPack(), 'court-bundle.zip');

    const expectedLines = Object.entries(files).map(
      ([filePath, content]) => `${hash('sha256', content)}  ${filePath}`,
    );
    expect(Object.keys(files)).toEqual([
      'README.txt',
      'report.pdf',
      'declaration.docx',
      'protocol.md',
      'verify.mjs',
      'keys.json',
      'pack.json',
      'media/0.jpg',
    ]);
    expect(SHA256SUMS.toString().trimEnd().split('\n').sort()).toEqual(expectedLines.sort());
  });

  test('lists the sealed hash of a changed photo in SHA256SUMS', async () => {
    const pack = await sealNewPack();
    await changeStoredByte(server, pack.id, 0);

    const { SHA256SUMS } = await downloadZip(pack, 'court-bundle.zip');

    expect(SHA256SUMS.toString()).toContain(`${pack.submission.captures[0].sha256}  media/0.jpg`);
  });

  test('numbers a collection’s exhibits by pack', async () => {
    const files = await downloadZip(await createCollection(['Move-in', 'Move-out']), 'court-bundle.zip');

    const { text } = await readPdf(files['report.pdf']);

    expect(text.match(/Exhibit \S+/g)).toEqual(['Exhibit 1-1', 'Exhibit 2-1']);
  });
});

describe('the draft declaration', () => {
  test('identifies only the exhibits that the link shows', async () => {
    const user = await createUser(server);
    const pack = await createSealedPack(user, { captures: [{}, { content: Buffer.from('photo') }] });
    const [redactedRecord, shownRecord] = pack.submission.captures;
    const { body: link } = await user.request('POST', `/packs/${pack.id}/links`, { capture_indexes: [1] });

    const text = await downloadDeclarationText(link);

    expect(text).toContain(
      `Exhibit 2 (Photo 2) File media/1.jpg (5 bytes) Recorded SHA-256 ${shownRecord.sha256}`,
    );
    expect(text).toContain('The owner withheld 1 other sealed capture');
    expect(text).not.toContain(redactedRecord.sha256);
  });

  test('discloses a failed layer', async () => {
    const pack = await sealNewPack();
    await changeStoredByte(server, pack.id, 0);

    expect(await downloadDeclarationText(pack)).toContain('Verdict Failed verification Hash integrity Fail:');
  });

  test('leaves the declarant’s own findings and signature blank', async () => {
    const text = await downloadDeclarationText(await sealNewPack());

    expect(text).toContain('each of my copies [was / was not] identical');
    expect(text).toMatch(/penalty of perjury .* Executed on \[date\] .* Signature: _+ /);
  });

  test('keeps markup and control characters in a title as text', async () => {
    const pack = await sealNewPack({ title: '</w:t> & \u0007' });

    expect(await downloadDeclarationText(pack)).toContain('Title &lt;/w:t&gt; &amp; [U+0007]');
  });
});
