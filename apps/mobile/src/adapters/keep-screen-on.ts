import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Suspends the screen timeout until `operation` settles, since Android freezes an app that is not visible. */
export function keepScreenOn<Result>(operation: Promise<Result>): Promise<Result> {
  const tag = randomUUID();
  // Both calls reject in the background task, which has no activity.
  activateKeepAwakeAsync(tag).catch(() => {});
  return operation.finally(() => deactivateKeepAwake(tag).catch(() => {}));
}
