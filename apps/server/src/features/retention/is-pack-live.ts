import { paidTierSchema } from '@photo-proof/api';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../../database/database';
import { isCheckoutPending } from '../billing/checkout-status';
import { addDuration } from '../plans/add-duration';
import { getTierExpiry } from './get-tier-expiry';

export const PAYMENT_GRACE_DAYS = 14;

/** A checkout that was opened before the pack's expiry, and whose payment would extend the pack. */
function hasPendingExtension(now: Date): Expression<SqlBool> {
  const { exists, selectFrom } = expressionBuilder<Tables, 'packs'>();
  return exists(
    selectFrom('checkouts')
      .select('checkouts.id')
      .whereRef('checkouts.user_id', '=', 'packs.user_id')
      .whereRef('checkouts.pending_since', '<', 'packs.available_until')
      .where(isCheckoutPending(now))
      .where((eb) =>
        eb.or([
          eb('checkouts.pack_id', '=', eb.ref('packs.id')),
          ...paidTierSchema.options.map((tier) =>
            eb('checkouts.tier', '=', tier).and('packs.expires_at', '<', getTierExpiry(tier)),
          ),
        ]),
      ),
  );
}

/** Whether a row of `packs` may be read. Every read applies it, so expiry does not wait for the daily job. */
export function isPackLive(now: Date): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'packs'>();
  return eb.and([
    eb('packs.state', '=', 'sealed'),
    eb('packs.available_until', '>', addDuration(now, { days: -PAYMENT_GRACE_DAYS })),
    eb.or([eb('packs.available_until', '>', now), hasPendingExtension(now)]),
  ]);
}
