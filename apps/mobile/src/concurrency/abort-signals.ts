import { AppError } from '../errors/app-error';
import type { Unsubscribe } from '../ports/unsubscribe';

// React Native's AbortSignal has no `throwIfAborted`.
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('aborted', 'the operation was aborted');
}

/** Calls `listener` when `signal` aborts, or at once if it already has. */
export function subscribeToAbort(signal: AbortSignal, listener: () => void): Unsubscribe {
  if (signal.aborted) listener();
  signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      unsubscribe();
      resolve();
    }, delayMs);
    const unsubscribe = subscribeToAbort(signal, () => {
      clearTimeout(timer);
      resolve();
    });
  });
}
