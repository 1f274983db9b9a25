import pLimit from 'p-limit';

/**
 * Returns a function that runs `task`, never twice at once. Calls made during a run share one further
 * run, so each caller awaits a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const limit = pLimit(1);
  let nextRun: Promise<void> | null = null;
  return () =>
    (nextRun ??= limit(() => {
      nextRun = null;
      return task();
    }));
}
