import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** The key of every file in a disk storage, staged ones included. */
export async function listStoredFiles(storageDirectory) {
  const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(storageDirectory, path.join(entry.parentPath, entry.name)));
}
