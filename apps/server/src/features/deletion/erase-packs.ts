import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { isCheckoutPending } from '../billing/checkout-status';
import { requestFileDeletion } from '../files/file-deletion';

/**
 * Erases the content of packs whose account locks the caller holds. The caller deletes the files after the
 * commit. The row stays for the quota, and the captures' hashes stay because later packs may reference them.
 */
export async function erasePacks(
  transaction: Database,
  packIds: string[],
  state: 'expired' | 'deleted',
  now: Date,
): Promise<void> {
  const anyPackId = sql<string>`any(${packIds}::uuid[])`;
  await transaction
    .updateTable('packs')
    .set({
      state,
      submission_json: null,
      pack_json: null,
      title: null,
      note: null,
      captions: [],
      search_text: '',
      collection_search_text: '',
      first_photo_index: null,
      first_slug: null,
      verdict: null,
      warnings: null,
    })
    .where('id', '=', anyPackId)
    .execute();
  for (const table of ['links', 'timestamp_tokens', 'integrity_decodes'] as const) {
    await transaction.deleteFrom(table).where('pack_id', '=', anyPackId).execute();
  }
  await transaction
    .updateTable('checkouts')
    .set({ cancelled_at: now })
    .where('pack_id', '=', anyPackId)
    .where(isCheckoutPending(now))
    .execute();
  await requestFileDeletion(transaction, packIds, now);
}
