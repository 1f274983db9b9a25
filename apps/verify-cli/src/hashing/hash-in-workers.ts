import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import type { FileDigest } from '@photo-proof/protocol';
import { CHUNK_BYTES, type InputFile } from '../input/input-file';

/** Each thread takes about 10 MB of memory. */
const MAX_WORKER_COUNT = 4;
/** Hashing this much takes about as long as starting a thread. */
const BYTES_PER_WORKER = 32 * 1024 * 1024;

// Inline, so that the verifier stays one file and a thread starts without parsing the rest of it.
// The threads share `nextIndex`, so none waits for the main thread, which is busy with the signatures.
const WORKER_SOURCE = `
  const { createHash } = require('node:crypto');
  const { closeSync, openSync, readSync } = require('node:fs');
  const { parentPort, workerData: { ranges, nextIndex } } = require('node:worker_threads');
  const buffer = new Uint8Array(${CHUNK_BYTES});

  function hashRange({ filePath, offset, length }) {
    const descriptor = openSync(filePath, 'r');
    const hash = createHash('sha256');
    let bytes = 0;
    while (bytes < length) {
      const count = readSync(descriptor, buffer, 0, Math.min(buffer.length, length - bytes), offset + bytes);
      if (count === 0) break;
      hash.update(buffer.subarray(0, count));
      bytes += count;
    }
    closeSync(descriptor);
    return { bytes, sha256: hash.digest('hex') };
  }

  let index;
  while ((index = Atomics.add(nextIndex, 0, 1)) < ranges.length) {
    parentPort.postMessage({ index, digest: hashRange(ranges[index]) });
  }
`;

/** Every file must have a `range`. */
export async function hashInWorkers(
  files: InputFile[],
  onDigest: (file: InputFile, digest: FileDigest) => void,
): Promise<void> {
  // Largest first, so that the threads finish together.
  const queue = files.toSorted((left, right) => right.bytes - left.bytes);
  const workerData = {
    ranges: queue.map(({ range }) => range),
    nextIndex: new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT)),
  };

  async function runWorker(): Promise<void> {
    // By default a thread inherits `execArgv`, and with it any TypeScript loader.
    const worker = new Worker(WORKER_SOURCE, { eval: true, execArgv: [], workerData });
    worker.on('message', ({ index, digest }: { index: number; digest: FileDigest }) =>
      onDigest(queue[index]!, digest),
    );
    await once(worker, 'exit');
  }

  await Promise.all(Array.from({ length: getWorkerCount(files) }, runWorker));
}

function getWorkerCount(files: InputFile[]): number {
  const totalBytes = files.reduce((sum, { bytes }) => sum + bytes, 0);
  return Math.min(
    1 + Math.floor(totalBytes / BYTES_PER_WORKER),
    files.length,
    availableParallelism(),
    MAX_WORKER_COUNT,
  );
}
