import { utc } from '@date-fns/utc';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

/** Adds in UTC, whatever the process's time zone. Months and years clamp to the end of the month. */
export function addDuration(time: Date, duration: Duration): Date {
  return new Date(add(time, duration, { in: utc }));
}
