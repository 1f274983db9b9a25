import type { Database } from '../../database/database';
import { runWithAccountLock } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import { requireCheckout } from './checkout-row';
import { isCheckoutPending } from './checkout-status';

/** Does nothing unless the checkout is pending. A payment that still arrives for it is applied. */
export async function markCheckoutCancelled(
  transaction: Database,
  checkoutId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('checkouts')
    .set({ cancelled_at: now })
    .where('id', '=', checkoutId)
    .where(isCheckoutPending(now))
    .execute();
}

export function cancelCheckout(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  checkoutId: string,
): Promise<void> {
  return runWithAccountLock(database, userId, async (transaction) => {
    await requireCheckout(transaction, { id: checkoutId, user_id: userId });
    await markCheckoutCancelled(transaction, checkoutId, clock.now());
  });
}
