import { PLANS } from '@photo-proof/api';
import type { Database } from '../../database/database';
import type { UserRow } from '../../database/lock-account';
import { ApiError } from '../../http/api-error';
import { addDuration } from './add-duration';
import { countUsedPacks } from './count-used-packs';
import { getPlanStatus } from './plan-status';

/**
 * Returns the new pack's `expires_at`, or throws `pack_limit_reached`. The caller holds the account lock and
 * sets the pack's `sealed_at` in the same transaction, which is what uses up the quota.
 */
export async function takePackQuota(transaction: Database, user: UserRow, sealedAt: Date): Promise<Date> {
  const plan = getPlanStatus(user, sealedAt);
  const { name, packLimit } = PLANS[plan.tier];
  if ((await countUsedPacks(transaction, user.id, plan)) >= packLimit) {
    throw new ApiError('pack_limit_reached', `the ${name} plan's limit of ${packLimit} packs is reached`);
  }
  // An upgrade paid between `sealedAt` and this lock could not extend the pack, so its retention applies here.
  const tier = plan.periods.some((period) => period.tier === 'pro') ? 'pro' : plan.tier;
  return addDuration(sealedAt, PLANS[tier].retention);
}
