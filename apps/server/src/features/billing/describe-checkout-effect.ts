import { PLANS } from '@photo-proof/api';
import { formatDate } from '@photo-proof/protocol/presentation';
import type { Database } from '../../database/database';
import { schedulePeriod } from '../plans/build-plan-periods';
import { describePlan } from '../plans/describe-plan';
import { loadPlanStatus } from '../plans/plan-status';
import { addArchivalYears } from '../retention/archival-dates';
import { selectLivePacks } from '../retention/live-packs';
import type { CheckoutRow } from './checkout-row';
import { getCheckoutStatus } from './checkout-status';

async function describePlanEffect(
  database: Database,
  checkout: CheckoutRow & { kind: 'plan' },
  now: Date,
): Promise<string> {
  const plan = await loadPlanStatus(database, checkout.user_id, now);
  if (getCheckoutStatus(checkout, now) !== 'pending') return `Your plan: ${describePlan(plan)}.`;

  const { packLimit, retentionLabel } = PLANS[checkout.tier];
  const { start } = schedulePeriod(plan.periods, checkout, now);
  const startText =
    start > now
      ? `on ${formatDate(start.toISOString())}, after the time you have already paid for`
      : 'when your payment arrives';
  return (
    `You can seal ${packLimit} packs in this ${checkout.billing_period}, and each is kept for ` +
    `${retentionLabel}. The ${checkout.billing_period} starts ${startText}. It does not renew by itself.`
  );
}

async function describeArchivalEffect(
  database: Database,
  checkout: CheckoutRow & { kind: 'archival' },
  now: Date,
): Promise<string> {
  const pack = await selectLivePacks(database, checkout.user_id, now)
    .where('id', '=', checkout.pack_id)
    .executeTakeFirst();
  if (!pack) return 'The pack has expired or has been deleted.';

  const currentState =
    `The pack sealed on ${formatDate(pack.sealed_at.toISOString())} has the expiry date ` +
    `${formatDate(pack.available_until.toISOString())}.`;
  if (getCheckoutStatus(checkout, now) !== 'pending') return currentState;
  const archivalUntil = addArchivalYears(pack.available_until, checkout.years, now);
  return `${currentState} Your payment moves it to ${formatDate(archivalUntil.toISOString())}.`;
}

/** What paying a pending checkout will do. For any other status, the present state of its plan or pack. */
export function describeCheckoutEffect(
  database: Database,
  checkout: CheckoutRow,
  now: Date,
): Promise<string> {
  return checkout.kind === 'plan'
    ? describePlanEffect(database, checkout, now)
    : describeArchivalEffect(database, checkout, now);
}
