import type { Unsubscribe } from './unsubscribe';

interface LocationFix {
  latitude: number;
  longitude: number;
  accuracyM: number;
  isMocked: boolean;
  /** When the position was measured, on the scale of `Clock.getMonotonicTimeMs`. */
  monotonicTimeMs: number;
}

export type LocationUpdate =
  { status: 'fix'; fix: LocationFix } | { status: 'no_fix' | 'disabled' | 'denied' };

export interface Location {
  /**
   * Reports each fix and each change of status; it may never report. The first fix may be an old one.
   * Never requests the permission, and notices by itself when it is granted or location is switched on.
   */
  watch(listener: (update: LocationUpdate) => void): Unsubscribe;
}
