import { formatMonthAndYear } from '../../ui/format-dates';

/** Whole days in the phone's time zone. `from` is inclusive and `before` exclusive. */
export interface DateRange {
  label: string;
  from: string | null;
  before: string | null;
}

export const ANY_DATE: DateRange = { label: 'Any date', from: null, before: null };

/** Today counts as one of the `dayCount` days. */
export function getRecentRange(today: Date, dayCount: number): DateRange {
  const firstDay = new Date(today.getFullYear(), today.getMonth(), today.getDate() - dayCount + 1);
  return {
    label: dayCount === 1 ? 'Today' : `Last ${dayCount} days`,
    from: firstDay.toISOString(),
    before: null,
  };
}

export function getYearRange(year: number): DateRange {
  return {
    label: `All of ${year}`,
    from: new Date(year, 0).toISOString(),
    before: new Date(year + 1, 0).toISOString(),
  };
}

export function getMonthRange(year: number, monthIndex: number): DateRange {
  const from = new Date(year, monthIndex).toISOString();
  return { label: formatMonthAndYear(from), from, before: new Date(year, monthIndex + 1).toISOString() };
}
