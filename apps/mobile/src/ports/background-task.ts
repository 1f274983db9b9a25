/** One periodic task. Android runs it at most every 15 minutes, with a network, possibly without any UI. */
export interface BackgroundTask {
  /** Must be called synchronously while the entry point loads: a headless start renders no component. */
  define(task: () => Promise<void>): void;
  /** Idempotent. The schedule survives a reboot. */
  setScheduled(isScheduled: boolean): Promise<void>;
}
