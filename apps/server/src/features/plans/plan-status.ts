import type { Tier } from '@photo-proof/api';
import type { PlanPeriod } from '../../database/billing-tables';
import type { UserRow } from '../../database/lock-account';

export interface PlanStatus {
  tier: Tier;
  /** Undefined on Free. */
  currentPeriod: PlanPeriod | undefined;
  /** Paid time that follows the current period. */
  upcomingPeriods: PlanPeriod[];
  /** The spans whose packs count against the current quota. Empty on Free. */
  quotaPeriods: PlanPeriod[];
}

/** A plan lapses and renews by this calculation alone, so no job has to run at a period boundary. */
export function getPlanStatus(user: Pick<UserRow, 'plan_periods'>, now: Date): PlanStatus {
  const periods = user.plan_periods.map((period) => ({
    ...period,
    start: new Date(period.start),
    end: new Date(period.end),
  }));
  // `start` is not compared: a seal may have read the clock just before a payment took the account lock.
  const [currentPeriod, ...upcomingPeriods] = periods.filter((period) => period.end > now);
  return {
    tier: currentPeriod?.tier ?? 'free',
    currentPeriod,
    upcomingPeriods,
    quotaPeriods: periods.filter((period) => period.event_id === currentPeriod?.event_id),
  };
}
