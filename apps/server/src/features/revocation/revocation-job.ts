import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Job } from '../../jobs/job';
import type { RevocationListResponse } from '../../ports/revocation-source';

/** Bounds the effect of a wrong cache header. */
const MAX_FRESH_SECONDS = 24 * 60 * 60;

async function storeList(
  database: Database,
  { serials, etag, freshSeconds }: RevocationListResponse,
  now: Date,
): Promise<void> {
  const list = {
    etag,
    checked_at: now,
    fresh_until: addSeconds(now, Math.min(freshSeconds, MAX_FRESH_SECONDS)),
  };
  await database.transaction().execute(async (transaction) => {
    // This row's lock serializes concurrent refreshes.
    await transaction
      .insertInto('revocation_list')
      .values(list)
      .onConflict((conflict) => conflict.column('is_singleton').doUpdateSet(list))
      .execute();
    if (serials === 'not_modified') return;
    await transaction.deleteFrom('revoked_serials').execute();
    await sql`insert into revoked_serials select distinct unnest(${serials}::text[])`.execute(transaction);
  });
}

/** Refreshes the copy of Google's attestation status list once it is stale. A failure keeps the copy. */
export const revocationJob: Job = {
  name: 'refresh_revocation_list',
  schedule: '*/5 * * * *',
  async run({ database, clock, revocationSource, logger }) {
    const storedList = await database.selectFrom('revocation_list').selectAll().executeTakeFirst();
    if (storedList && storedList.fresh_until > clock.now()) return;
    try {
      const response = await revocationSource.fetchList(storedList?.etag ?? null);
      await storeList(database, response, clock.now());
    } catch (err) {
      // Throwing would add one retrying job for every scheduled run of an outage.
      logger.warn({ err }, 'revocation list refresh failed; the next scheduled run will retry');
    }
  },
};
