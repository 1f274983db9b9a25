import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';
import type { BackgroundTask } from '../ports/background-task';

// Android stores this name with the schedule, so it must stay the same across releases.
const TASK_NAME = 'seal-pending-packs';
const INTERVAL_MINUTES = 15;

export function createExpoBackgroundTask(): BackgroundTask {
  // Both library calls check the registration and then change it, so they must not interleave.
  const runSerially = pLimit(1);

  return {
    define(task) {
      defineTask(TASK_NAME, async () => {
        await task();
        return BackgroundTaskResult.Success;
      });
    },
    setScheduled: (isScheduled) =>
      runSerially(() =>
        isScheduled
          ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
          : unregisterTaskAsync(TASK_NAME),
      ),
  };
}
