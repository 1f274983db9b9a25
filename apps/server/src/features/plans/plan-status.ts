import type { Tier } from '@photo-proof/api';
import type { PlanPeriod } from '../../database/billing-tables';
import type { Database } from '../../database/database';
import type { UserRow } from '../../database/lock-account';

export interface PlanStatus {
  tier: Tier;
  /** The current period, then the paid time that follows it. Empty on Free. */
  periods: PlanPeriod[];
  /** The spans whose packs count against the current quota. Empty on Free. */
  quotaPeriods: PlanPeriod[];
}

/** A plan lapses and renews by this calculation alone, so no job has to run at a period boundary. */
export function getPlanStatus(user: Pick<UserRow, 'plan_periods'>, now: Date): PlanStatus {
  const allPeriods = user.plan_periods.map((period) => ({
    ...period,
    start: new Date(period.start),
    end: new Date(period.end),
  }));
  // `start` is not compared: a seal may have read the clock just before a payment took the account lock.
  const periods = allPeriods.filter((period) => period.end > now);
  return {
    tier: periods[0]?.tier ?? 'free',
    periods,
    quotaPeriods: allPeriods.filter((period) => period.event_id === periods[0]?.event_id),
  };
}

export async function loadPlanStatus(database: Database, userId: string, now: Date): Promise<PlanStatus> {
  const user = await database
    .selectFrom('users')
    .select('plan_periods')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return getPlanStatus(user, now);
}
