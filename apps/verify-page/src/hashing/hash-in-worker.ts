import type { HashMessage, HashRequest, HashResult } from './hash-messages';

export const MAX_WORKER_COUNT = 4;

const STALL_TIMEOUT_MS = 30_000;

const idleWorkers = new Set<Worker>();
const busyWorkers = new Map<Worker, (error: Error) => void>();
let stallTimeout: number | undefined;

function createWorker(): Worker {
  const worker = new Worker(new URL('./hash-worker.ts', import.meta.url), { type: 'module' });
  worker.onerror = () => failRequest(worker, 'the hash worker failed to load');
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

/** Terminating the worker also ends its download. */
function failRequest(worker: Worker, message: string): void {
  busyWorkers.get(worker)?.(new Error(message));
  busyWorkers.delete(worker);
  idleWorkers.delete(worker);
  worker.terminate();
}

/** One timeout for all requests: over HTTP/2, a healthy download may get no bytes until another has ended. */
function resetStallTimeout(): void {
  clearTimeout(stallTimeout);
  stallTimeout = setTimeout(() => {
    for (const worker of busyWorkers.keys()) failRequest(worker, `no progress for ${STALL_TIMEOUT_MS} ms`);
  }, STALL_TIMEOUT_MS);
}

/** Reads and hashes one file off the main thread. The caller limits the number of concurrent calls. */
export function hashInWorker(
  request: HashRequest,
  onProgress?: (receivedBytes: number) => void,
): Promise<HashResult> {
  const [worker = createWorker()] = idleWorkers;
  idleWorkers.delete(worker);
  resetStallTimeout();
  return new Promise((resolve, reject) => {
    busyWorkers.set(worker, reject);
    worker.onmessage = ({ data }: MessageEvent<HashMessage>) => {
      resetStallTimeout();
      if (data.type === 'progress') return onProgress?.(data.receivedBytes);
      if (data.type === 'error') return failRequest(worker, data.message);
      busyWorkers.delete(worker);
      idleWorkers.add(worker);
      resolve(data.result);
    };
    worker.postMessage(request, request.input instanceof Uint8Array ? [request.input.buffer] : []);
  });
}
