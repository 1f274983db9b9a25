import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { FileDigest } from '@photo-proof/protocol';
import { CHUNK_BYTES, type InputFile } from '../input/input-file';

// Inline, so that the verifier stays one file and a thread starts without parsing the rest of it.
const WORKER_SOURCE = `
  const { createHash } = require('node:crypto');
  const { closeSync, openSync, readSync } = require('node:fs');
  const { parentPort } = require('node:worker_threads');
  const buffer = new Uint8Array(${CHUNK_BYTES});

  parentPort.on('message', ({ filePath, offset, length }) => {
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
    parentPort.postMessage({ bytes, sha256: hash.digest('hex') });
  });
`;

/** Skips compressed files, which have no range on disk. */
export async function hashInWorkers(
  files: InputFile[],
  workerCount: number,
  onDigest: (file: InputFile, digest: FileDigest) => void,
): Promise<void> {
  // Largest first, so that the threads finish together.
  const queue = files.filter(({ range }) => range).sort((left, right) => right.bytes - left.bytes);

  async function drainQueue(worker: Worker): Promise<void> {
    for (let file = queue.shift(); file; file = queue.shift()) {
      worker.postMessage(file.range);
      const [digest] = (await once(worker, 'message')) as [FileDigest];
      onDigest(file, digest);
    }
  }

  const workers = Array.from({ length: Math.min(workerCount, queue.length) }, startWorker);
  try {
    await Promise.all(workers.map(drainQueue));
  } finally {
    for (const worker of workers) void worker.terminate();
  }
}

function startWorker(): Worker {
  // By default a thread inherits `execArgv`, and with it any TypeScript loader.
  return new Worker(WORKER_SOURCE, { eval: true, execArgv: [] });
}
