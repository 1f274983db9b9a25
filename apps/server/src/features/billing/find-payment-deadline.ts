import { min } from 'date-fns/min';
import type { Database } from '../../database/database';
import { addDuration } from '../plans/add-duration';
import { getTierExpiry } from '../retention/get-tier-expiry';
import { PAYMENT_GRACE_DAYS } from '../retention/is-pack-live';
import { selectLivePacks } from '../retention/live-packs';
import type { CheckoutRow } from './checkout-row';

/** The checkout's due date, or the earlier time at which the first pack that it would extend is lost. */
export async function findPaymentDeadline(
  database: Database,
  checkout: CheckoutRow,
  now: Date,
): Promise<Date> {
  const pack = await selectLivePacks(database, checkout.user_id, now)
    .where((eb) =>
      checkout.kind === 'plan'
        ? eb('expires_at', '<', getTierExpiry(checkout.tier))
        : eb('id', '=', checkout.pack_id),
    )
    .orderBy('available_until')
    .limit(1)
    .executeTakeFirst();
  if (!pack) return checkout.due_at;
  return min([checkout.due_at, addDuration(pack.available_until, { days: PAYMENT_GRACE_DAYS })]);
}
