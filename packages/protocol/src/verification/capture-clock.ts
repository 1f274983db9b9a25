import type { CaptureRecord } from '../schemas/capture-record';

const CLOCK_TOLERANCE_MS = 2 * 60_000;

export type ClockFields = Pick<CaptureRecord, 'captured_at' | 'clock_synced_at' | 'clock_elapsed_ms'>;

export interface CaptureClock {
  status: 'confirmed' | 'mismatch' | 'unconfirmed';
  /** The shutter by the server's clock, never later than the seal. Null if the phone rebooted after the sync. */
  serverTime: string | null;
  /** How far `captured_at` is from server time, or outside `clock_synced_at`..`sealed_at`. */
  errorMs: number;
  /** The length of `clock_synced_at`..`sealed_at`. */
  windowMs: number;
}

export function getCaptureClock(record: ClockFields, sealedAt: string): CaptureClock {
  const capturedMs = Date.parse(record.captured_at);
  const syncedMs = Date.parse(record.clock_synced_at);
  const sealedMs = Date.parse(sealedAt);
  const serverMs = record.clock_elapsed_ms === null ? null : syncedMs + record.clock_elapsed_ms;

  const driftMs = serverMs === null ? 0 : Math.abs(capturedMs - serverMs);
  const errorMs = Math.max(driftMs, syncedMs - capturedMs, capturedMs - sealedMs);
  const statusWithinTolerance = serverMs === null ? 'unconfirmed' : 'confirmed';
  return {
    status: errorMs > CLOCK_TOLERANCE_MS ? 'mismatch' : statusWithinTolerance,
    serverTime: serverMs === null ? null : new Date(Math.min(serverMs, sealedMs)).toISOString(),
    errorMs,
    windowMs: sealedMs - syncedMs,
  };
}
