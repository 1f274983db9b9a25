import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/database';
import type { Job } from '../../jobs/job';
import { erasePacks } from '../deletion/erase-packs';
import { deleteRequestedFiles } from '../files/file-deletion';
import { isPackLive } from './is-pack-live';

const BATCH_SIZE = 500;

interface OverduePack {
  id: string;
  user_id: string;
}

function selectOverduePacks(database: Database, now: Date): SelectQueryBuilder<Tables, 'packs', OverduePack> {
  return database
    .selectFrom('packs')
    .select(['id', 'user_id'])
    .where('state', '=', 'sealed')
    .where('available_until', '<=', now)
    .where((eb) => eb.not(isPackLive(now)));
}

/** Returns the ids that it expired. A payment may have extended a candidate before its account was locked. */
function expireBatch(database: Database, candidates: OverduePack[], now: Date): Promise<string[]> {
  const userIds = candidates.map((pack) => pack.user_id);
  const candidateIds = candidates.map((pack) => pack.id);
  return database.transaction().execute(async (transaction) => {
    // Locking in the order of the ids keeps two runs from deadlocking.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', 'in', userIds)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    const packs = await selectOverduePacks(transaction, now).where('id', 'in', candidateIds).execute();
    const packIds = packs.map((pack) => pack.id);
    await erasePacks(transaction, packIds, 'expired', now);
    return packIds;
  });
}

export const expiryJob: Job = {
  name: 'expire_packs',
  schedule: '0 3 * * *',
  async run(dependencies) {
    const { database, clock } = dependencies;
    const now = clock.now();
    for (;;) {
      const candidates = await selectOverduePacks(database, now)
        .orderBy('available_until')
        .limit(BATCH_SIZE)
        .execute();
      if (candidates.length === 0) return;
      await deleteRequestedFiles(dependencies, await expireBatch(database, candidates, now));
    }
  },
};
