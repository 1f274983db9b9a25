import type { Database } from '../../database/database';
import { selectCheckouts, type CheckoutRow } from './checkout-row';
import { isCheckoutPending } from './checkout-status';

/** Oldest first. An open invoice awaits the customer's payment or the operator's refund. */
export function listInvoices(
  database: Database,
  scope: 'open' | 'all',
  now: Date,
): Promise<(CheckoutRow & { email: string })[]> {
  const query = selectCheckouts(database)
    .innerJoin('users', 'users.id', 'checkouts.user_id')
    .select('users.email')
    .orderBy('checkouts.created_at');
  if (scope === 'all') return query.execute();
  return query
    .where((eb) => eb.or([isCheckoutPending(now), eb.and({ is_undeliverable: true, refunded_at: null })]))
    .execute();
}
