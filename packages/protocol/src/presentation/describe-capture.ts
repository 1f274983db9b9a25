import type { CaptureRecord, LocationStatus } from '../schemas/capture-record';
import { type ClockFields, getCaptureClock } from '../verification/capture-clock';
import { STALE_LOCATION_AGE_MS } from '../verification/capture-warnings';
import { formatDuration, formatLocalTime } from './format-time';

const UNAVAILABLE_REASONS: Partial<Record<LocationStatus, string>> = {
  no_fix: 'the phone could not find its position',
  disabled: 'location was turned off on the phone',
  denied: 'the app was not allowed to use location',
};

export interface CaptureTimeText {
  text: string;
  /** Whose clock `text` is from, unless the phone and the server agree. */
  note: string | null;
}

export function describeCaptureTime(
  record: ClockFields & Pick<CaptureRecord, 'utc_offset_minutes'>,
  sealedAt: string,
): CaptureTimeText {
  const { status, serverTime } = getCaptureClock(record, sealedAt);
  const offset = record.utc_offset_minutes;
  const phoneTime = formatLocalTime(record.captured_at, offset);
  if (status === 'confirmed') return { text: phoneTime, note: null };

  const window = `${formatLocalTime(record.clock_synced_at, offset)} and ${formatLocalTime(sealedAt, offset)}`;
  if (status === 'unconfirmed') {
    return {
      text: phoneTime,
      note: `By the phone’s clock. The server can only confirm a time between ${window}.`,
    };
  }
  return {
    text: serverTime ? formatLocalTime(serverTime, offset) : `Between ${window}`,
    note: `By the server’s clock. The phone’s clock said ${phoneTime}.`,
  };
}

export function describeLocation(
  record: Pick<CaptureRecord, 'lat' | 'lon' | 'accuracy_m' | 'location_status' | 'location_age_ms'>,
): string {
  const { lat, lon, accuracy_m, location_status, location_age_ms } = record;
  const reason = UNAVAILABLE_REASONS[location_status];
  if (reason || lat === null || lon === null) return `Location unavailable: ${reason ?? 'none was recorded'}`;

  const remarks = [accuracy_m >= 0 ? `within ${Math.ceil(accuracy_m)} m` : 'accuracy unknown'];
  if (location_age_ms !== null && location_age_ms > STALE_LOCATION_AGE_MS) {
    remarks.push(`measured ${formatDuration(location_age_ms)} earlier`);
  }
  const prefix = location_status === 'mocked' ? 'Simulated location: ' : '';
  return `${prefix}${lat.toFixed(5)}, ${lon.toFixed(5)} (${remarks.join(', ')})`;
}
