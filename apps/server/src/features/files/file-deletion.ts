import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Database } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { getPackDirectory } from './storage-keys';

const DELETION_CONCURRENCY = 4;

/**
 * Records, in the transaction that removes the packs, that their files must go. Files are deleted only on
 * such a record, never because a pack is unknown: a wrong or outdated database must not erase the media.
 */
export async function requestFileDeletion(
  transaction: Database,
  packIds: string[],
  now: Date,
): Promise<void> {
  await sql`
    insert into file_deletions (pack_id, requested_at) select unnest(${packIds}::uuid[]), ${now}
    on conflict (pack_id) do update set requested_at = excluded.requested_at
  `.execute(transaction);
}

/**
 * Deletes the files of packs whose deletion was requested, and returns the ids that it finished. It logs
 * a failure instead of rejecting, since the cleanup job tries again.
 */
export async function deleteRequestedFiles(
  { database, storage, logger }: Pick<Dependencies, 'database' | 'storage' | 'logger'>,
  packIds: string[],
): Promise<string[]> {
  const finishedPackIds: string[] = [];
  await pLimit(DELETION_CONCURRENCY).map(packIds, async (packId) => {
    try {
      await database.transaction().execute(async (transaction) => {
        const request = await transaction
          .selectFrom('file_deletions')
          .select('pack_id')
          .where('pack_id', '=', packId)
          .forUpdate()
          .executeTakeFirst();
        if (request) await storage.deleteDirectory(getPackDirectory(packId));
      });
      finishedPackIds.push(packId);
    } catch (err) {
      logger.warn({ err }, 'file deletion failed; the cleanup job will retry');
    }
  });
  return finishedPackIds;
}

/** Settles an open request before its pack id is used again, so that it cannot delete the new files. */
export async function settleFileDeletion(
  transaction: Database,
  storage: Dependencies['storage'],
  packId: string,
): Promise<void> {
  const request = await transaction
    .deleteFrom('file_deletions')
    .where('pack_id', '=', packId)
    .returning('pack_id')
    .executeTakeFirst();
  if (request) await storage.deleteDirectory(getPackDirectory(packId));
}
