import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { appendFileSync, copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createSimulatedPack } from '@photo-proof/protocol/dev';
import { expect, test } from 'vitest';
import { createZip, replaceInZip } from '../../../packages/protocol/test/support/create-zip';
import {
  copyFixture,
  createTemporaryDirectory,
  FIXTURE_DIRECTORY,
} from '../../../packages/protocol/test/support/fixture-pack';
import { FIXTURE_KEYS_PATH, runVerifier, VERIFIER_PATH, verifyAsJson } from './support/run-verifier';

function readFixtureFiles(prefix = '') {
  const names = ['pack.json', 'media/0.jpg', 'media/2.jpg'];
  return Object.fromEntries(
    names.map((name) => [prefix + name, readFileSync(path.join(FIXTURE_DIRECTORY, name))]),
  );
}

function writeTemporaryFile(name, content) {
  const filePath = path.join(createTemporaryDirectory(), name);
  writeFileSync(filePath, content);
  return filePath;
}

function createLargeVideo(text) {
  const content = Buffer.alloc(25 * 1024 * 1024 + 1, text);
  return { kind: 'video', content, sha256: createHash('sha256').update(content).digest('hex') };
}

test('verifies a directory that a file manager has visited', () => {
  const directory = copyFixture();
  for (const name of ['.DS_Store', 'Thumbs.db']) writeFileSync(path.join(directory, 'media', name), 'x');

  expect(verifyAsJson(directory)).toMatchObject({ status: 0, verdict: 'verified' });
});

test('verifies a pack.json with the media beside it', () => {
  expect(verifyAsJson(path.join(FIXTURE_DIRECTORY, 'pack.json'))).toMatchObject({
    status: 0,
    verdict: 'verified',
  });
});

test('a pack.json without its media is incomplete', () => {
  const directory = copyFixture();
  rmSync(path.join(directory, 'media'), { recursive: true });

  expect(verifyAsJson(path.join(directory, 'pack.json'))).toMatchObject({ status: 3, verdict: 'incomplete' });
});

test('verifies a zip that was renamed', async () => {
  const zipPath = writeTemporaryFile('pack.dat', await createZip(readFixtureFiles()));

  expect(verifyAsJson(zipPath)).toMatchObject({ status: 0, verdict: 'verified' });
});

test('verifies a zip that was unpacked and compressed again on macOS', async () => {
  const zip = await createZip(
    { ...readFixtureFiles('pack/'), '__MACOSX/pack/media/._0.jpg': 'x' },
    { level: 6 },
  );

  expect(verifyAsJson(writeTemporaryFile('pack.zip', zip))).toMatchObject({ status: 0, verdict: 'verified' });
});

test('finds one changed byte in a zip large enough for several threads', async () => {
  const { pack, files } = await createSimulatedPack({ captures: ['first', 'second'].map(createLargeVideo) });
  const changedVideo = files.get('media/1.mp4');
  changedVideo[changedVideo.length - 1] ^= 1;
  const zip = await createZip({ 'pack.json': JSON.stringify(pack), ...Object.fromEntries(files) });

  expect(verifyAsJson(writeTemporaryFile('pack.zip', zip))).toMatchObject({
    status: 1,
    captures: [{ status: 'unchanged' }, { status: 'file_changed' }],
  });
});

test('gives a collection the verdict of its worst pack', () => {
  const directory = createTemporaryDirectory();
  for (const name of ['01-move-in', '02-move-out']) copyFixture(path.join(directory, name));
  appendFileSync(path.join(directory, '02-move-out/media/0.jpg'), 'x');

  expect(verifyAsJson(directory)).toMatchObject({
    status: 1,
    verdict: 'failed',
    packs: [
      { directory: '01-move-in', verdict: 'verified' },
      { directory: '02-move-out', verdict: 'failed' },
    ],
  });
});

test('does not trust the keys.json inside a bundle', () => {
  const trustDocument = { ...JSON.parse(readFileSync(FIXTURE_KEYS_PATH, 'utf8')), server_keys: [] };

  const { status } = runVerifier([
    FIXTURE_DIRECTORY,
    '--keys',
    writeTemporaryFile('keys.json', JSON.stringify(trustDocument)),
  ]);

  expect(status).toBe(1);
});

test.each([
  ['duplicate_entry', /media\/2/g, 'media/0'],
  ['unsafe_path', /media\/2/g, '../../2'],
  ['pack_not_found', /pack\.json/g, 'note.json'],
  ['unsupported_protocol', /"1\.1"/g, '"2.0"'],
  ['invalid_json', '"manifest":', '"manifest" '],
])('exits with 2 on %s', async (code, pattern, replacement) => {
  const zip = replaceInZip(await createZip(readFixtureFiles()), pattern, replacement);

  expect(verifyAsJson(writeTemporaryFile('pack.zip', zip))).toEqual({
    status: 2,
    error: { code, message: expect.any(String) },
  });
});

test('the built file verifies a timestamped zip outside the project with Node alone', async () => {
  const directory = path.dirname(writeTemporaryFile('pack.zip', await createZip(readFixtureFiles())));
  copyFileSync(VERIFIER_PATH, path.join(directory, 'verify.mjs'));

  const result = spawnSync(process.execPath, ['verify.mjs', 'pack.zip', '--keys', FIXTURE_KEYS_PATH], {
    cwd: directory,
    encoding: 'utf8',
  });

  expect(result).toMatchObject({ status: 0, stderr: '' });
});

test('`npm run verify` resolves paths against the directory where it was typed', () => {
  const result = spawnSync(
    'npm',
    [
      'run',
      '--silent',
      '--prefix',
      path.join(import.meta.dirname, '../../..'),
      'verify',
      '--',
      '.',
      '--keys',
      'keys.json',
    ],
    { cwd: FIXTURE_DIRECTORY, encoding: 'utf8' },
  );

  expect(result).toMatchObject({ status: 0, stdout: expect.stringMatching(/^VERIFIED\n/) });
});
