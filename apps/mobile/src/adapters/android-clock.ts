import { nativeClock } from '../../modules/photo-proof';
import type { Clock } from '../ports/clock';

export function createAndroidClock(): Clock {
  return {
    getWallTimeMs: () => Date.now(),
    getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
    getMonotonicTimeMs: () => nativeClock.getMonotonicTimeMs(),
    getBootCount: () => nativeClock.getBootCount(),
  };
}
