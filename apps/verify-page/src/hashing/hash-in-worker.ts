import type { HashMessage, HashRequest, HashResult } from './hash-messages';

export const MAX_WORKER_COUNT = 4;

const idleWorkers = new Set<Worker>();

function createWorker(): Worker {
  const worker = new Worker(new URL('./hash-worker.ts', import.meta.url), { type: 'module' });
  worker.addEventListener('error', () => idleWorkers.delete(worker));
  return worker;
}

/** Starts the workers ahead of their first request. */
export function startWorkers(): void {
  while (idleWorkers.size < MAX_WORKER_COUNT) idleWorkers.add(createWorker());
}

/** Releases the workers' buffers. A later request starts a new worker. */
export function stopIdleWorkers(): void {
  for (const worker of idleWorkers) worker.terminate();
  idleWorkers.clear();
}

/** Reads and hashes one file off the main thread. The caller limits the number of concurrent calls. */
export function hashInWorker(
  request: HashRequest,
  onProgress?: (receivedBytes: number) => void,
): Promise<HashResult> {
  const [worker = createWorker()] = idleWorkers;
  idleWorkers.delete(worker);
  return new Promise((resolve, reject) => {
    worker.onerror = () => reject(new Error('the hash worker failed to load'));
    worker.onmessage = ({ data }: MessageEvent<HashMessage>) => {
      if (data.type === 'progress') return onProgress?.(data.receivedBytes);
      idleWorkers.add(worker);
      if (data.type === 'result') resolve(data.result);
      else reject(new Error(data.message));
    };
    worker.postMessage(request, request.input instanceof Uint8Array ? [request.input.buffer] : []);
  });
}
