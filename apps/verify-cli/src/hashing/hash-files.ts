import { createHash } from 'node:crypto';
import { availableParallelism } from 'node:os';
import type { FileDigest } from '@photo-proof/protocol';
import type { InputFile } from '../input/input-file';
import { clearProgress, showProgress } from '../output/progress';
import { type HashWorker, startHashWorker } from './hash-worker';

/** Each thread takes about 10 MB of memory. */
const MAX_WORKER_COUNT = 4;
/** Below this, starting a thread takes longer than the hashing that it saves. */
const MIN_BYTES_PER_WORKER = 24 * 1024 * 1024;

export type DigestsByFile = Map<InputFile, FileDigest>;

export async function hashFiles(files: InputFile[]): Promise<DigestsByFile> {
  const totalBytes = files.reduce((sum, { bytes }) => sum + bytes, 0);
  const usefulWorkerCount = Math.floor(totalBytes / MIN_BYTES_PER_WORKER);
  const concurrency = Math.max(
    1,
    Math.min(usefulWorkerCount, files.length, availableParallelism(), MAX_WORKER_COUNT),
  );
  // Largest first, so that the threads finish together.
  const queue = files.toSorted((left, right) => right.bytes - left.bytes);
  const digests: DigestsByFile = new Map();

  async function drainQueue(): Promise<void> {
    let worker: HashWorker | undefined;
    try {
      for (let file = queue.shift(); file; file = queue.shift()) {
        showProgress(digests.size, files.length);
        const range = concurrency > 1 ? await file.findRange() : null;
        digests.set(
          file,
          await (range ? (worker ??= startHashWorker()).hashRange(range) : hashInMainThread(file)),
        );
      }
    } finally {
      // After an error, this makes the other consumers stop too.
      queue.length = 0;
      worker?.stop();
    }
  }

  await Promise.all(Array.from({ length: concurrency }, drainQueue)).finally(clearProgress);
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
