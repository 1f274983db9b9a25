import type { Unsubscribe } from './unsubscribe';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch; must be in the future. */
  triggerTimeMs: number;
}

/** Local notifications. They survive a reboot, and are shown only under the notifications permission. */
export interface Notifications {
  /** Replaces a scheduled notification with the same `id`. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Reports the `id` of each tapped notification, including the one that launched the app. */
  subscribeToPresses(listener: (id: string) => void): Unsubscribe;
}
