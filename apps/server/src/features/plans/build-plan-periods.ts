import { tierSchema, type PaidBillingPeriod, type PaidTier } from '@photo-proof/api';
import type { Duration } from 'date-fns';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { compareAsc } from 'date-fns/compareAsc';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { PlanPeriod } from '../../database/billing-tables';
import { addDuration } from './add-duration';

interface PlanGrant {
  kind: 'paid' | 'plan_changed';
  id: string;
  occurred_at: Date;
  tier: PaidTier;
  billing_period: PaidBillingPeriod;
}

export type PlanEvent = PlanGrant | { kind: 'plan_cancelled'; id: string; occurred_at: Date };

const PERIOD_DURATIONS: Record<PaidBillingPeriod, Duration> = { month: { months: 1 }, year: { years: 1 } };

function isLowerTier(tier: PaidTier, otherTier: PaidTier): boolean {
  return tierSchema.options.indexOf(tier) < tierSchema.options.indexOf(otherTier);
}

function sliceBefore(periods: PlanPeriod[], time: Date): PlanPeriod[] {
  return periods
    .filter((period) => period.start < time)
    .map((period) => ({ ...period, end: min([period.end, time]) }));
}

function sliceFrom(periods: PlanPeriod[], time: Date): PlanPeriod[] {
  return periods
    .filter((period) => period.end > time)
    .map((period) => ({ ...period, start: max([period.start, time]) }));
}

/** The paid time from `time` on, moved so that it resumes at `resumeAt`. */
function postponeFrom(periods: PlanPeriod[], time: Date, resumeAt: Date): PlanPeriod[] {
  const delayMs = differenceInMilliseconds(resumeAt, time);
  return sliceFrom(periods, time).map((period) => ({
    ...period,
    start: addMilliseconds(period.start, delayMs),
    end: addMilliseconds(period.end, delayMs),
  }));
}

/** A new period follows all paid time of its own or a higher tier, and precedes that of a lower tier. */
export function schedulePeriod(
  periods: PlanPeriod[],
  { tier, billing_period }: Pick<PlanGrant, 'tier' | 'billing_period'>,
  paidAt: Date,
): Pick<PlanPeriod, 'start' | 'end'> {
  const remainingPeriods = sliceFrom(periods, paidAt);
  const lowerPeriod = remainingPeriods.find((period) => isLowerTier(period.tier, tier));
  const start = lowerPeriod?.start ?? remainingPeriods.at(-1)?.end ?? paidAt;
  return { start, end: addDuration(start, PERIOD_DURATIONS[billing_period]) };
}

function insertPeriod(periods: PlanPeriod[], grant: PlanGrant): PlanPeriod[] {
  const { start, end } = schedulePeriod(periods, grant, grant.occurred_at);
  return [
    ...sliceBefore(periods, start),
    { event_id: grant.id, tier: grant.tier, billing_period: grant.billing_period, start, end },
    ...postponeFrom(periods, start, end),
  ];
}

/** The current period keeps its start, and so its usage. It can grow from a month to a year, never shrink. */
function changeCurrentPeriod(periods: PlanPeriod[], grant: PlanGrant): PlanPeriod[] {
  const current = periods.find((period) => period.end > grant.occurred_at);
  if (!current) return insertPeriod(periods, grant);

  const changed = { ...current, tier: grant.tier };
  if (current.billing_period === 'month' && grant.billing_period === 'year') {
    changed.billing_period = 'year';
    changed.end = addDuration(current.start, PERIOD_DURATIONS.year);
  }
  return [
    ...sliceBefore(periods, current.start),
    changed,
    ...postponeFrom(periods, current.end, changed.end),
  ];
}

function applyEvent(periods: PlanPeriod[], event: PlanEvent): PlanPeriod[] {
  switch (event.kind) {
    case 'paid':
      return insertPeriod(periods, event);
    case 'plan_changed':
      return changeCurrentPeriod(periods, event);
    case 'plan_cancelled':
      return sliceBefore(periods, event.occurred_at);
  }
}

/** Replays the events in the order in which they occurred, so the order of their arrival has no effect. */
export function buildPlanPeriods(events: PlanEvent[]): PlanPeriod[] {
  return events
    .toSorted((a, b) => compareAsc(a.occurred_at, b.occurred_at) || a.id.localeCompare(b.id))
    .reduce(applyEvent, []);
}
