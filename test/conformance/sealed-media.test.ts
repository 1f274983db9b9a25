import { readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getMediaPath } from '@photo-proof/protocol';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { readZip } from '../../apps/server/test/documents/read-zip';
import { createSealedPack } from '../../apps/server/test/support/packs';
import { useTestServer } from '../../apps/server/test/support/use-test-server';
import { createUser } from '../../apps/server/test/support/users';
import { runVerifier } from '../../apps/verify-cli/test/support/run-verifier';
import { DATA_DIRECTORY } from './data-directory';

const readSample = (name) => readFileSync(path.join(DATA_DIRECTORY, 'media', name));
const SAMPLES = JSON.parse(readSample('expected.json')).map((sample, index) => ({ ...sample, index }));

const server = useTestServer({ trustSimulatedRoot: true });
let zipBytes;
let entries;

beforeAll(async () => {
  const captures = SAMPLES.map(({ file, sha256 }) => ({
    kind: file.endsWith('.mp4') ? 'video' : 'photo',
    content: readSample(file),
    sha256,
  }));
  const pack = await createSealedPack(await createUser(server), { profile: 'extended', captures });
  zipBytes = (await server.request('GET', `${pack.verifyUrl}/pack.zip`)).bytes;
  entries = await readZip(zipBytes);
});

test.each(SAMPLES)('$file is in the downloaded bundle byte for byte', ({ file, index }) => {
  const record = JSON.parse(entries['pack.json']).captures[index];

  expect(entries[getMediaPath(record)].equals(readSample(file))).toBe(true);
});

test('the offline verifier accepts the downloaded bundle', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'photo-proof-bundle-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'pack.zip'), zipBytes);
  await writeFile(path.join(directory, 'keys.json'), (await server.request('GET', '/keys')).bytes);

  const { status, stdout } = runVerifier([
    path.join(directory, 'pack.zip'),
    '--keys',
    path.join(directory, 'keys.json'),
    '--json',
  ]);

  expect([status, JSON.parse(stdout).verdict]).toEqual([0, 'verified']);
});
