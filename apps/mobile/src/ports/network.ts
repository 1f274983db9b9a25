import type { Unsubscribe } from './unsubscribe';

/** Whether the phone has a network. The server may still be unreachable. */
export interface Network {
  isOnline(): Promise<boolean>;
  /** May repeat a value, for example on a change from Wi-Fi to cellular. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
