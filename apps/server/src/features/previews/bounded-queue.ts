import pLimit from 'p-limit';
import { ApiError } from '../../http/api-error';

const RETRY_AFTER_SECONDS = 5;

interface BoundedQueueOptions {
  name: string;
  concurrency: number;
  maxWaitingCount: number;
}

export interface BoundedQueue {
  /** Rejects at once with `service_unavailable` when `maxWaitingCount` tasks are already waiting. */
  run<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createBusyError(reason: string): ApiError {
  return new ApiError('service_unavailable', `${reason}; try again shortly`, {
    'retry-after': String(RETRY_AFTER_SECONDS),
  });
}

/** Caps the CPU and memory that anonymous requests can claim in this process. */
export function createBoundedQueue({
  name,
  concurrency,
  maxWaitingCount,
}: BoundedQueueOptions): BoundedQueue {
  const limit = pLimit(concurrency);
  return {
    async run(task) {
      if (limit.activeCount + limit.pendingCount >= concurrency + maxWaitingCount) {
        throw createBusyError(`the ${name} queue is full`);
      }
      return limit(task);
    },
  };
}
