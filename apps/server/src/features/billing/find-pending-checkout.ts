import type { Checkout } from '@photo-proof/api';
import type { Database } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { selectCheckouts, type CheckoutRow } from './checkout-row';
import { isCheckoutPending } from './checkout-status';
import { toCheckoutResponse } from './describe-checkout';

/** An account has at most one pending checkout for each pack, and one for its plan (`packId` null). */
export function findPendingCheckout(
  database: Database,
  userId: string,
  packId: string | null,
  now: Date,
): Promise<CheckoutRow | undefined> {
  return selectCheckouts(database)
    .where('user_id', '=', userId)
    .where('pack_id', packId === null ? 'is' : '=', packId)
    .where(isCheckoutPending(now))
    .executeTakeFirst();
}

export async function findPendingArchivalCheckout(
  { database, clock, settings }: Pick<Dependencies, 'database' | 'clock' | 'settings'>,
  userId: string,
  packId: string,
): Promise<Checkout | null> {
  const checkout = await findPendingCheckout(database, userId, packId, clock.now());
  return checkout ? toCheckoutResponse(settings, checkout) : null;
}
