import { runWithAccountLock } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { cleanupJob } from '../files/cleanup-job';
import { deleteRequestedFiles, requestFileDeletion } from '../files/file-deletion';

/** The files of a larger account are deleted by a job that starts at once, so the request cannot time out. */
const MAX_INLINE_PACK_COUNT = 100;

export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { database, clock } = dependencies;
  const packIds = await runWithAccountLock(database, userId, async (transaction) => {
    const packs = await transaction
      .deleteFrom('packs')
      .where('user_id', '=', userId)
      .where('state', 'in', ['pending', 'sealed'])
      .returning('id')
      .execute();
    const ids = packs.map((pack) => pack.id);
    await requestFileDeletion(transaction, ids, clock.now());
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    return ids;
  });

  if (packIds.length > MAX_INLINE_PACK_COUNT) await enqueueJob(database, cleanupJob, {});
  else await deleteRequestedFiles(dependencies, packIds);
}
