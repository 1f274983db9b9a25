import { isDeepStrictEqual } from 'node:util';
import { checkoutRequestSchema, type Checkout, type CheckoutRequest } from '@photo-proof/api';
import type { Database } from '../../database/database';
import { runWithAccountLock } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import { addDuration } from '../plans/add-duration';
import { consumeRateLimit } from '../rate-limits/consume-rate-limit';
import { requireLivePack } from '../retention/live-packs';
import { applyPaymentEvent } from './apply-payment-event';
import { markCheckoutCancelled } from './cancel-checkout';
import type { CheckoutRow } from './checkout-row';
import { toCheckoutResponse } from './describe-checkout';
import { findPendingCheckout } from './find-pending-checkout';
import { getPrice } from './prices';
import { generateReference } from './references';

const PAYMENT_TERM_DAYS = 30;
const CHECKOUT_RATE_LIMIT = { name: 'checkout', maxCount: 500, windowSeconds: 3600 };

/** Repeating a pending purchase returns its checkout, so the customer never holds two references for it. */
async function openCheckout(
  transaction: Database,
  { settings, clock }: Pick<Dependencies, 'settings' | 'clock'>,
  userId: string,
  purchase: CheckoutRequest,
): Promise<CheckoutRow> {
  const now = clock.now();
  const packId = purchase.kind === 'archival' ? purchase.pack_id : null;
  if (packId) await requireLivePack(transaction, userId, packId, now);

  const previous = await findPendingCheckout(transaction, userId, packId, now);
  if (previous && isDeepStrictEqual(checkoutRequestSchema.parse(previous), purchase)) return previous;
  if (previous) await markCheckoutCancelled(transaction, previous.id, now);

  return transaction
    .insertInto('checkouts')
    .values({
      ...purchase,
      ...getPrice(settings, purchase),
      user_id: userId,
      reference: generateReference(),
      created_at: now,
      pending_since: previous?.pending_since ?? now,
      due_at: addDuration(now, { days: PAYMENT_TERM_DAYS }),
    })
    .returningAll()
    .$castTo<CheckoutRow>()
    .executeTakeFirstOrThrow();
}

export async function createCheckout(
  dependencies: Dependencies,
  userId: string,
  purchase: CheckoutRequest,
): Promise<Checkout> {
  const { database, billing, clock, settings } = dependencies;
  await consumeRateLimit(dependencies, CHECKOUT_RATE_LIMIT, userId);
  const checkout = await runWithAccountLock(database, userId, (transaction) =>
    openCheckout(transaction, dependencies, userId, purchase),
  );

  const { reference, amount, currency } = checkout;
  const status = await billing.createCheckout({ reference, price: { amount, currency } });
  if (status === 'paid') {
    await applyPaymentEvent(dependencies, { kind: 'paid', reference, occurred_at: clock.now() });
  }
  return toCheckoutResponse(settings, checkout);
}
