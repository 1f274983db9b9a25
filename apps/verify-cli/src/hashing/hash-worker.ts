import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { FileDigest } from '@photo-proof/protocol';
import { CHUNK_BYTES, type FileRange } from '../input/input-file';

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

export interface HashWorker {
  /** One call at a time. */
  hashRange(range: FileRange): Promise<FileDigest>;
  stop(): void;
}

export function startHashWorker(): HashWorker {
  // Without `execArgv` the thread would inherit, and load, the TypeScript loader of `npm run verify`.
  const worker = new Worker(WORKER_SOURCE, { eval: true, execArgv: [] });
  return {
    async hashRange(range) {
      worker.postMessage(range);
      const [digest] = (await once(worker, 'message')) as [FileDigest];
      return digest;
    },
    stop: () => void worker.terminate(),
  };
}
