import { getCaptureLabel } from '../presentation/capture-label';
import { formatList } from '../presentation/format-list';
import { formatDuration, formatLocalTime } from '../presentation/format-time';
import type { CaptureRecord } from '../schemas/capture-record';
import type { Pack } from '../schemas/pack';
import { type CaptureClock, getCaptureClock } from './capture-clock';
import type { Warning } from './report';

export const STALE_LOCATION_AGE_MS = 2 * 60_000;
const CAUTION_LOCATION_AGE_MS = 10 * 60_000;
const CAUTION_CLOCK_ERROR_MS = 24 * 60 * 60_000;

interface ShownCapture {
  label: string;
  record: CaptureRecord;
  clock: CaptureClock;
}

/** At most one warning for each code. It names the affected captures and is as severe as the worst of them. */
export function getCaptureWarnings({ captures, seal: { sealed_at } }: Pack): Warning[] {
  const shownCaptures = captures.flatMap((record, position) =>
    record
      ? [
          {
            record,
            label: getCaptureLabel(record.kind, position + 1),
            clock: getCaptureClock(record, sealed_at),
          },
        ]
      : [],
  );
  return [
    getClockMismatchWarning(shownCaptures),
    getClockUnconfirmedWarning(shownCaptures, sealed_at),
    getLocationMockedWarning(shownCaptures),
    getLocationStaleWarning(shownCaptures),
  ].filter((warning) => warning !== null);
}

function getClockMismatchWarning(captures: ShownCapture[]): Warning | null {
  const affected = captures.filter(({ clock }) => clock.status === 'mismatch');
  if (affected.length === 0) return null;
  const errorMs = Math.max(...affected.map(({ clock }) => clock.errorMs));
  return {
    code: 'clock_mismatch',
    detail: `The phone’s clock was off by about ${formatDuration(errorMs)} for ${listLabels(affected)}. The server’s time is shown instead.`,
    lowers_verdict: errorMs > CAUTION_CLOCK_ERROR_MS,
  };
}

function getClockUnconfirmedWarning(captures: ShownCapture[], sealedAt: string): Warning | null {
  const affected = captures.filter(({ clock }) => clock.serverTime === null);
  const [widest] = [...affected].sort((left, right) => right.clock.windowMs - left.clock.windowMs);
  if (!widest) return null;
  const { clock_synced_at, utc_offset_minutes } = widest.record;
  const [start, end] = [clock_synced_at, sealedAt].map((time) => formatLocalTime(time, utc_offset_minutes));
  return {
    code: 'clock_unconfirmed',
    detail: `The phone had restarted since it last reached the server, which can only place ${listLabels(affected)} between ${start} and ${end}.`,
    lowers_verdict: widest.clock.windowMs > CAUTION_CLOCK_ERROR_MS,
  };
}

function getLocationMockedWarning(captures: ShownCapture[]): Warning | null {
  const affected = captures.filter(({ record }) => record.location_status === 'mocked');
  if (affected.length === 0) return null;
  return {
    code: 'location_mocked',
    detail: `The location of ${listLabels(affected)} came from an app that simulates locations.`,
    lowers_verdict: true,
  };
}

function getLocationStaleWarning(captures: ShownCapture[]): Warning | null {
  const affected = captures.filter((capture) => getLocationAge(capture) > STALE_LOCATION_AGE_MS);
  if (affected.length === 0) return null;
  const ageMs = Math.max(...affected.map(getLocationAge));
  return {
    code: 'location_stale',
    detail: `The location of ${listLabels(affected)} was measured up to ${formatDuration(ageMs)} earlier.`,
    lowers_verdict: ageMs > CAUTION_LOCATION_AGE_MS,
  };
}

function getLocationAge({ record }: ShownCapture): number {
  return record.location_age_ms ?? 0;
}

function listLabels(captures: ShownCapture[]): string {
  return formatList(captures.map(({ label }) => label));
}
