import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { getPackDirectory } from './storage-keys';

type DeletionDependencies = Pick<Dependencies, 'database' | 'storage' | 'logger'>;

/** The packs of a batch are deleted at once, in one transaction. */
const BATCH_SIZE = 25;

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

/** Holds the requests' row locks, so that no pack id is used again while its directory is being deleted. */
function deleteBatch(
  { database, storage, logger }: DeletionDependencies,
  packIds: string[],
): Promise<string[]> {
  function logFailure(err: unknown): string[] {
    logger.warn({ err }, 'file deletion failed; the cleanup job will retry');
    return [];
  }

  async function deleteDirectories(transaction: Database): Promise<string[]> {
    const requests = await transaction
      .selectFrom('file_deletions')
      .select('pack_id')
      .where('pack_id', 'in', packIds)
      // Locking in the order of the ids keeps two runs from deadlocking.
      .orderBy('pack_id')
      .forUpdate()
      .execute();
    const results = await Promise.all(
      requests.map(({ pack_id }) =>
        storage.deleteDirectory(getPackDirectory(pack_id)).then(() => [pack_id], logFailure),
      ),
    );
    return results.flat();
  }

  return database.transaction().execute(deleteDirectories).catch(logFailure);
}

/**
 * Deletes the files of packs whose deletion was requested, and returns the ids that it finished. It logs
 * a failure instead of rejecting, since the cleanup job tries again.
 */
export async function deleteRequestedFiles(
  dependencies: DeletionDependencies,
  packIds: string[],
): Promise<string[]> {
  const finishedPackIds: string[] = [];
  for (let offset = 0; offset < packIds.length; offset += BATCH_SIZE) {
    finishedPackIds.push(...(await deleteBatch(dependencies, packIds.slice(offset, offset + BATCH_SIZE))));
  }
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
