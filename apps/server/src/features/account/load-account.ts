import { PLANS, type Account } from '@photo-proof/api';
import type { UserRow } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { Settings } from '../../settings/settings';
import { selectCheckouts, type CheckoutRow } from '../billing/checkout-row';
import { isCheckoutPending } from '../billing/checkout-status';
import { toCheckoutResponse } from '../billing/describe-checkout';
import { countUsedPacks } from '../plans/count-used-packs';
import { getPlanStatus, type PlanStatus } from '../plans/plan-status';

export interface AccountSummary {
  user: UserRow;
  plan: PlanStatus;
  usedPackCount: number;
  /** The plan's pending checkout, or else the newest pending one for archival. */
  pendingCheckout: CheckoutRow | undefined;
}

export async function loadAccount(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
): Promise<AccountSummary> {
  const now = clock.now();
  // Read before the plan: a payment in between must not show as neither pending nor applied.
  const pendingCheckout = await selectCheckouts(database)
    .where('user_id', '=', userId)
    .where(isCheckoutPending(now))
    .orderBy((eb) => eb('kind', '=', 'plan'), 'desc')
    .orderBy('created_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  const user = await database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user) throw new ApiError('unauthorized', 'the account has been deleted');

  const plan = getPlanStatus(user, now);
  return { user, plan, usedPackCount: await countUsedPacks(database, userId, plan), pendingCheckout };
}

export function toAccountResponse(
  settings: Settings,
  { user, plan, usedPackCount, pendingCheckout }: AccountSummary,
): Account {
  const [currentPeriod, nextPeriod] = plan.periods;
  return {
    id: user.id,
    email: user.email,
    auth_provider: user.password_hash === null ? 'google' : 'email',
    tier: plan.tier,
    billing_period: currentPeriod?.billing_period ?? 'none',
    period_start: currentPeriod?.start.toISOString() ?? null,
    period_end: currentPeriod?.end.toISOString() ?? null,
    paid_until: plan.periods.at(-1)?.end.toISOString() ?? null,
    next_tier: currentPeriod ? (nextPeriod?.tier ?? 'free') : null,
    packs_used: usedPackCount,
    pack_limit: PLANS[plan.tier].packLimit,
    pending_payment: pendingCheckout ? toCheckoutResponse(settings, pendingCheckout) : null,
  };
}
