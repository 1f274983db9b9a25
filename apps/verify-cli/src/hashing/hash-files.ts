import { createHash } from 'node:crypto';
import type { FileDigest } from '@photo-proof/protocol';
import type { InputFile } from '../input/input-file';
import { clearProgress, showProgress } from '../output/progress';
import { hashInWorkers } from './hash-in-workers';

export type DigestsByFile = Map<InputFile, FileDigest>;

export async function hashFiles(files: InputFile[]): Promise<DigestsByFile> {
  const digests: DigestsByFile = new Map();
  function addDigest(file: InputFile, digest: FileDigest): void {
    digests.set(file, digest);
    showProgress(digests.size, files.length);
  }

  showProgress(0, files.length);
  const storedFiles = files.filter(({ range }) => range !== null);
  const compressedFiles = files.filter(({ range }) => range === null);
  await hashInWorkers(storedFiles, addDigest);
  // One at a time: inflating several zip entries at once multiplies the memory and saves little.
  for (const file of compressedFiles) addDigest(file, await hashInMainThread(file));
  clearProgress();
  return digests;
}

async function hashInMainThread(file: InputFile): Promise<FileDigest> {
  const hash = createHash('sha256');
  let bytes = 0;
  await file.read((chunk) => {
    hash.update(chunk);
    bytes += chunk.length;
  });
  return { bytes, sha256: hash.digest('hex') };
}
