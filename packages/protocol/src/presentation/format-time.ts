// A capture has a UTC offset and no time zone name, and `Intl` on Hermes and Node 20 accepts only names.
import { formatCount } from './format-list';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

/** "January 2027". */
export function formatMonth(date: Date): string {
  return `${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
}

/** "5 January 2027". */
export function formatDate(time: string, utcOffsetMinutes = 0): string {
  const localDate = applyOffset(time, utcOffsetMinutes);
  return `${localDate.getUTCDate()} ${formatMonth(localDate)}`;
}

/** "5 January 2027, 14:03:22 (UTC-07:00)". */
export function formatLocalTime(time: string, utcOffsetMinutes = 0): string {
  const localDate = applyOffset(time, utcOffsetMinutes);
  const clock = joinClockParts(localDate.getUTCHours(), localDate.getUTCMinutes(), localDate.getUTCSeconds());
  return `${formatDate(time, utcOffsetMinutes)}, ${clock} (${formatOffset(utcOffsetMinutes)})`;
}

/** Rounds to minutes, hours or days. */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) return formatCount(Math.round(durationMs / MINUTE_MS), 'minute');
  if (durationMs < 2 * DAY_MS) return formatCount(Math.round(durationMs / HOUR_MS), 'hour');
  return formatCount(Math.round(durationMs / DAY_MS), 'day');
}

function applyOffset(time: string, utcOffsetMinutes: number): Date {
  return new Date(Date.parse(time) + utcOffsetMinutes * MINUTE_MS);
}

function formatOffset(utcOffsetMinutes: number): string {
  if (utcOffsetMinutes === 0) return 'UTC';
  const minutes = Math.abs(utcOffsetMinutes);
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${joinClockParts(Math.floor(minutes / 60), minutes % 60)}`;
}

function joinClockParts(...parts: number[]): string {
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
