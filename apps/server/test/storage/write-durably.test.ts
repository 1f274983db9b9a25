import { randomBytes } from 'node:crypto';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, expect, test } from 'vitest';
import { writeDurably } from '../../src/adapters/write-durably';

const CHUNKS = Array.from({ length: 12 }, () => randomBytes(1024 * 1024));

const directory = await mkdtemp(path.join(tmpdir(), 'photo-proof-storage-'));
afterAll(() => rm(directory, { recursive: true }));

const createBody = () => Readable.from(CHUNKS.map((chunk) => Buffer.from(chunk)));

test('writes every byte of a file that is synced while it arrives', async () => {
  const filePath = path.join(directory, 'complete');

  await writeDurably(await open(filePath, 'wx'), createBody());

  expect((await readFile(filePath)).equals(Buffer.concat(CHUNKS))).toBe(true);
});

test('rejects when only an early sync fails', async () => {
  const handle = await open(path.join(directory, 'failed'), 'wx');
  handle.datasync = () => Promise.reject(new Error('input/output error'));

  await expect(writeDurably(handle, createBody())).rejects.toThrow('input/output error');
});
