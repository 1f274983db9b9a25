import type { Unsubscribe } from './unsubscribe';

/** Whether the app is in the foreground. */
export interface AppFocus {
  isFocused(): boolean;
  subscribe(listener: (isFocused: boolean) => void): Unsubscribe;
}
