import { createHash } from 'node:crypto';
import { availableParallelism } from 'node:os';
import type { FileDigest } from '@photo-proof/protocol';
import type { InputFile } from '../input/input-file';
import { clearProgress, showProgress } from '../output/progress';
import { hashInWorkers } from './hash-in-workers';

/** Each thread takes about 10 MB of memory. */
const MAX_WORKER_COUNT = 4;
/** Below this, starting a thread takes longer than the hashing that it saves. */
const MIN_BYTES_PER_WORKER = 24 * 1024 * 1024;

export type DigestsByFile = Map<InputFile, FileDigest>;

export async function hashFiles(files: InputFile[]): Promise<DigestsByFile> {
  const digests: DigestsByFile = new Map();
  function addDigest(file: InputFile, digest: FileDigest): void {
    digests.set(file, digest);
    showProgress(digests.size, files.length);
  }

  try {
    showProgress(0, files.length);
    const workerCount = getWorkerCount(files);
    if (workerCount > 1) await hashInWorkers(files, workerCount, addDigest);
    // One at a time: inflating several zip entries at once multiplies the memory and saves little.
    for (const file of files) {
      if (!digests.has(file)) addDigest(file, await hashInMainThread(file));
    }
    return digests;
  } finally {
    clearProgress();
  }
}

function getWorkerCount(files: InputFile[]): number {
  const totalBytes = files.reduce((sum, { bytes }) => sum + bytes, 0);
  return Math.min(
    Math.floor(totalBytes / MIN_BYTES_PER_WORKER),
    files.length,
    availableParallelism(),
    MAX_WORKER_COUNT,
  );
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
