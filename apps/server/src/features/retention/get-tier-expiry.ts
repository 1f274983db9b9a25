import { PLANS, type PaidTier } from '@photo-proof/api';
import { sql, type Expression } from 'kysely';

/** The `expires_at` that a row of `packs` has under `tier`. The arithmetic is in UTC in any session time zone. */
export function getTierExpiry(tier: PaidTier): Expression<Date> {
  const { years = 0, months = 0, days = 0 } = PLANS[tier].retention;
  const retention = sql.lit(`${years} years ${months} months ${days} days`);
  return sql<Date>`((packs.sealed_at at time zone 'UTC' + interval ${retention}) at time zone 'UTC')`;
}
