import { max } from 'date-fns/max';
import type { Updateable } from 'kysely';
import type { CheckoutsTable } from '../../database/billing-tables';
import type { Database } from '../../database/database';
import { runWithAccountLock } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import { updatePlanPeriods } from '../plans/update-plan-periods';
import { updateArchivalDates } from '../retention/archival-dates';
import { extendLivePacks } from '../retention/extend-live-packs';
import { selectLivePacks } from '../retention/live-packs';
import { requireCheckout, type CheckoutRow } from './checkout-row';
import { queueReceipt } from './queue-receipt';

export interface PaymentEvent {
  kind: 'paid' | 'refunded';
  reference: string;
  occurred_at: Date;
}

export interface PaymentResult {
  checkout: CheckoutRow;
  /** The same event had arrived before, and nothing changed. */
  isDuplicate: boolean;
}

async function updateCheckout(
  transaction: Database,
  checkoutId: string,
  values: Updateable<CheckoutsTable>,
): Promise<void> {
  await transaction.updateTable('checkouts').set(values).where('id', '=', checkoutId).execute();
}

/** Packs are read before `paid_at` is set, because only a pending checkout holds a pack past its date. */
async function recordPayment(transaction: Database, checkout: CheckoutRow, paidAt: Date): Promise<void> {
  if (checkout.kind === 'plan') {
    await extendLivePacks(transaction, checkout.user_id, checkout.tier, paidAt);
    await updateCheckout(transaction, checkout.id, { paid_at: paidAt });
  } else {
    const pack = await selectLivePacks(transaction, checkout.user_id, paidAt)
      .where('id', '=', checkout.pack_id)
      .executeTakeFirst();
    await updateCheckout(transaction, checkout.id, { paid_at: paidAt, is_undeliverable: !pack });
  }
}

/** Idempotent. A payment and its refund give the same result in either order. */
export async function applyPaymentEvent(
  dependencies: Pick<Dependencies, 'database' | 'settings' | 'clock'>,
  { kind, reference, occurred_at }: PaymentEvent,
): Promise<PaymentResult> {
  const { user_id } = await requireCheckout(dependencies.database, { reference });
  return runWithAccountLock(dependencies.database, user_id, async (transaction, user) => {
    const checkout = await requireCheckout(transaction, { reference });
    if (checkout[`${kind}_at`]) return { checkout, isDuplicate: true };

    // A bank reports only a date, whose midnight may precede the order.
    const time = max([occurred_at, checkout.created_at]);
    if (kind === 'paid') await recordPayment(transaction, checkout, time);
    else await updateCheckout(transaction, checkout.id, { refunded_at: time });

    if (checkout.kind === 'plan') await updatePlanPeriods(transaction, user.id);
    else await updateArchivalDates(transaction, [checkout.pack_id]);

    const updatedCheckout = await requireCheckout(transaction, { reference });
    // A refund that arrived before its payment has already told the customer the outcome.
    if (!checkout.refunded_at) await queueReceipt(transaction, dependencies, user.email, updatedCheckout);
    return { checkout: updatedCheckout, isDuplicate: false };
  });
}
