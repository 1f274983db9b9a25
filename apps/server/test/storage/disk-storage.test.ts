import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, expect, test } from 'vitest';
import { createDiskStorage } from '../../src/adapters/disk-storage';
import { testStorageContract } from './storage-contract';

const parentDirectory = await mkdtemp(path.join(tmpdir(), 'photo-proof-storage-'));
afterAll(() => rm(parentDirectory, { recursive: true }));

async function openStorage(name) {
  const directory = path.join(parentDirectory, name);
  const storage = createDiskStorage(directory);
  await storage.checkHealth();
  return { storage, directory };
}

const contract = await openStorage('contract');
testStorageContract(
  contract.storage,
  async () => (await readdir(path.join(contract.directory, 'staging'))).length,
);

test('is unhealthy once its volume is replaced by an empty mount point', async () => {
  const { storage, directory } = await openStorage('unmounted');

  await rm(directory, { recursive: true });
  await mkdir(directory);

  await expect(storage.checkHealth()).rejects.toThrow('ENOENT');
});

test('refuses a body that is shorter than its byte count', async () => {
  const { storage } = await openStorage('short');

  await expect(storage.stage('packs/a/0', Readable.from(Buffer.from('abc')), 4)).rejects.toThrow(
    'wrote 3 bytes, expected 4',
  );
});

test('creates the packs directory with mode 0700', async () => {
  const { storage, directory } = await openStorage('private');

  await (await storage.stage('packs/a/0', Readable.from(Buffer.from('abc')), 3)).commit();

  expect((await stat(path.join(directory, 'packs'))).mode & 0o777).toBe(0o700);
});
