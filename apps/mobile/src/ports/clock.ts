export interface Clock {
  /** Milliseconds since the Unix epoch. The phone's owner can set it. */
  getWallTimeMs(): number;
  /** Positive east of Greenwich. */
  getUtcOffsetMinutes(): number;
  /** Whole milliseconds since boot, deep sleep included. Comparable only under one boot count. */
  getMonotonicTimeMs(): number;
  /** Null if the phone does not report one; two nulls do not denote the same boot. */
  getBootCount(): number | null;
}
