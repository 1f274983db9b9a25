import { subHours } from 'date-fns/subHours';
import { lockAccount } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';
import { deleteRequestedFiles, requestFileDeletion } from './file-deletion';

const IDLE_PACK_HOURS = 7 * 24;
/** Longer than the longest upload that the server allows. */
const STAGED_FILE_HOURS = 12;
/** A writer that lost its database lock may publish a file just after a deletion, so deletions repeat this long. */
const DELETION_REPEAT_HOURS = 1;
const BATCH_SIZE = 500;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** The rows go entirely, since the phone still has these packs and will submit them again. */
async function removeIdlePacks({ database, clock }: Dependencies): Promise<void> {
  const cutoff = subHours(clock.now(), IDLE_PACK_HOURS);
  const owners = await database
    .selectFrom('packs')
    .select('user_id')
    .distinct()
    .where('state', '=', 'pending')
    .where('submitted_at', '<', cutoff)
    .execute();

  for (const { user_id } of owners) {
    await database.transaction().execute(async (transaction) => {
      await lockAccount(transaction, user_id);
      const packs = await transaction
        .deleteFrom('packs')
        .where('user_id', '=', user_id)
        .where('state', '=', 'pending')
        .where('submitted_at', '<', cutoff)
        .returning('id')
        .execute();
      await requestFileDeletion(
        transaction,
        packs.map(({ id }) => id),
        clock.now(),
      );
    });
  }
}

async function finishFileDeletions(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const cutoff = subHours(clock.now(), DELETION_REPEAT_HOURS);
  let lastPackId: string | undefined = NIL_UUID;
  while (lastPackId) {
    const requests: { pack_id: string }[] = await database
      .selectFrom('file_deletions')
      .select('pack_id')
      .where('pack_id', '>', lastPackId)
      .orderBy('pack_id')
      .limit(BATCH_SIZE)
      .execute();
    const finishedPackIds = await deleteRequestedFiles(
      dependencies,
      requests.map(({ pack_id }) => pack_id),
    );
    await database
      .deleteFrom('file_deletions')
      .where((builder) => builder('pack_id', '=', builder.fn.any(builder.val(finishedPackIds))))
      .where('requested_at', '<', cutoff)
      .execute();
    lastPackId = requests.at(-1)?.pack_id;
  }
}

export const cleanupJob: Job = {
  name: 'clean_up_storage',
  schedule: '*/15 * * * *',
  async run(dependencies) {
    const { database, storage, clock } = dependencies;
    await database.deleteFrom('attestation_challenges').where('expires_at', '<', clock.now()).execute();
    await removeIdlePacks(dependencies);
    await finishFileDeletions(dependencies);
    await storage.discardStagedBefore(subHours(clock.now(), STAGED_FILE_HOURS));
  },
};
