import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../../database/database';
import type { CheckoutRow } from './checkout-row';

export type CheckoutStatus = 'pending' | 'paid' | 'refund_due' | 'refunded' | 'cancelled' | 'overdue';

export function getCheckoutStatus(checkout: CheckoutRow, now: Date): CheckoutStatus {
  if (checkout.refunded_at) return 'refunded';
  if (checkout.is_undeliverable) return 'refund_due';
  if (checkout.paid_at) return 'paid';
  if (checkout.cancelled_at) return 'cancelled';
  return checkout.due_at > now ? 'pending' : 'overdue';
}

/** Selects the rows of `checkouts` whose status is `pending`. */
export function isCheckoutPending(now: Date): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'checkouts'>();
  return eb.and([
    eb('checkouts.refunded_at', 'is', null),
    eb('checkouts.paid_at', 'is', null),
    eb('checkouts.cancelled_at', 'is', null),
    eb('checkouts.due_at', '>', now),
  ]);
}
