import { PLANS } from '@photo-proof/api';
import { formatDate } from '@photo-proof/protocol/presentation';
import type { PlanStatus } from './plan-status';

/** For example "Pro until 5 February 2027, then Personal until 20 February 2027, then Free". */
export function describePlan({ periods }: PlanStatus): string {
  const paidSpans = periods
    .filter((period, index) => period.tier !== periods[index + 1]?.tier)
    .map((period) => `${PLANS[period.tier].name} until ${formatDate(period.end.toISOString())}`);
  return [...paidSpans, PLANS.free.name].join(', then ');
}
