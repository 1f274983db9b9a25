import type { PaidTier } from '@photo-proof/api';
import type { Database } from '../../database/database';
import { updateArchivalDates } from './archival-dates';
import { getTierExpiry } from './get-tier-expiry';
import { isPackLive } from './is-pack-live';

/** Gives the packs that were live at `time` the retention of `tier`, where that is longer than their own. */
export async function extendLivePacks(
  transaction: Database,
  userId: string,
  tier: PaidTier,
  time: Date,
): Promise<void> {
  const packs = await transaction
    .updateTable('packs')
    .set({ expires_at: getTierExpiry(tier) })
    .where('user_id', '=', userId)
    .where(isPackLive(time))
    .where('expires_at', '<', getTierExpiry(tier))
    .returning('id')
    .execute();
  await updateArchivalDates(
    transaction,
    packs.map((pack) => pack.id),
  );
}
