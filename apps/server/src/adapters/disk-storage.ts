import { randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Storage } from '../ports/storage';
import { readIntoOneBuffer } from './read-into-one-buffer';
import { writeDurably } from './write-durably';

const READ_BUFFER_BYTES = 1024 * 1024;
const PRIVATE_DIRECTORY = { recursive: true, mode: 0o700 };

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createDiskStorage(rootDirectory: string): Storage {
  const resolveKey = (key: string): string => path.resolve(rootDirectory, key);
  const openFile = (key: string): Promise<FileHandle | null> =>
    open(resolveKey(key), 'r').catch(ignoreMissingFile);
  // On the same file system as the packs, so that a rename is atomic.
  const stagingDirectory = resolveKey('staging');
  const createStagingPath = (): string => path.join(stagingDirectory, randomUUID());
  let isInitialized = false;

  return {
    async stage(key, body, byteCount) {
      const stagingPath = createStagingPath();
      const discard = (): Promise<void> => rm(stagingPath, { force: true });
      // Opened first: a stream that fails while it is still opening would create the file after `discard`.
      const handle = await open(stagingPath, 'wx');
      try {
        const writtenCount = await writeDurably(handle, body);
        if (writtenCount !== byteCount) throw new Error(`wrote ${writtenCount} bytes, expected ${byteCount}`);
      } catch (error) {
        await discard();
        throw error;
      }

      async function commit(): Promise<void> {
        const directory = path.dirname(resolveKey(key));
        const firstNewDirectory = await mkdir(directory, PRIVATE_DIRECTORY);
        await rename(stagingPath, resolveKey(key));
        const changedDirectories = [
          directory,
          path.dirname(directory),
          path.dirname(firstNewDirectory ?? directory),
        ];
        await Promise.all([...new Set(changedDirectories)].map(syncDirectory));
      }
      return { commit, discard };
    },

    async getSize(key) {
      const stats = await stat(resolveKey(key)).catch(ignoreMissingFile);
      return stats?.size ?? null;
    },

    async read(key) {
      const handle = await openFile(key);
      return handle && handle.createReadStream({ highWaterMark: READ_BUFFER_BYTES });
    },

    async readChunks(key, range) {
      const handle = await openFile(key);
      return handle && readIntoOneBuffer(handle, range);
    },

    async listKeys(directory) {
      const names = await readdir(resolveKey(directory)).catch(ignoreMissingFile);
      return (names ?? []).map((name) => `${directory}/${name}`);
    },

    deleteFile: (key) => rm(resolveKey(key), { force: true }),

    deleteDirectory: (directory) => rm(resolveKey(directory), { force: true, recursive: true }),

    async discardStagedBefore(time) {
      for (const name of await readdir(stagingDirectory)) {
        const stagingPath = path.join(stagingDirectory, name);
        const stats = await stat(stagingPath).catch(ignoreMissingFile);
        if (stats && stats.mtime < time) await rm(stagingPath, { force: true });
      }
    },

    async checkHealth() {
      // Only at the start: later, a missing directory means an unmounted volume, and uploads must fail.
      if (!isInitialized) await mkdir(stagingDirectory, PRIVATE_DIRECTORY);
      isInitialized = true;
      const probePath = createStagingPath();
      try {
        await writeFile(probePath, 'probe');
      } finally {
        await rm(probePath, { force: true });
      }
    },
  };
}
