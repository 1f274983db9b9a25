import { runWithAccountLock } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import { deleteRequestedFiles } from '../files/file-deletion';
import { createPackNotFoundError } from '../packs/pack-errors';
import { erasePacks } from './erase-packs';

export async function deletePack(dependencies: Dependencies, userId: string, packId: string): Promise<void> {
  await runWithAccountLock(dependencies.database, userId, async (transaction) => {
    const pack = await transaction
      .selectFrom('packs')
      .select('state')
      .where('id', '=', packId)
      .where('user_id', '=', userId)
      .where('state', '!=', 'deleted')
      .executeTakeFirst();
    if (!pack) throw createPackNotFoundError(packId);

    // An upload publishes its file under its capture's row lock, so this stops any that is in flight.
    if (pack.state === 'pending')
      await transaction.deleteFrom('captures').where('pack_id', '=', packId).execute();
    await erasePacks(transaction, [packId], 'deleted', dependencies.clock.now());
  });
  await deleteRequestedFiles(dependencies, [packId]);
}
