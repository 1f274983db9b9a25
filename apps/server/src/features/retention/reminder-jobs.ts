import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';
import { composeReminder } from './compose-reminder';
import { isReminderDue } from './is-reminder-due';
import { selectLivePacks } from './live-packs';

const BATCH_SIZE = 500;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
/** After sign-in codes and previews, which someone is waiting for. */
const REMINDER_PRIORITY = 10;

/**
 * Composes the mail when it is sent, so a retry never names a pack that was deleted or extended since. It is
 * recorded afterwards: a process that dies in between repeats the reminder instead of losing it.
 */
async function sendDueReminder(
  dependencies: Dependencies,
  transaction: Database,
  userId: string,
): Promise<void> {
  const now = dependencies.clock.now();
  const user = await transaction
    .selectFrom('users')
    .select(['email', 'reminded_at'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) return;
  const packs = await selectLivePacks(transaction, userId, now)
    .where('available_until', '>', now)
    .where(isReminderDue(now, sql.val(user.reminded_at)))
    .orderBy('available_until')
    .execute();
  if (packs.length === 0) return;

  await dependencies.mailer.sendMail({ to: user.email, ...composeReminder(dependencies, packs) });
  await transaction.updateTable('users').set({ reminded_at: now }).where('id', '=', userId).execute();
}

export const reminderJob: Job<{ user_id: string }> = {
  name: 'send_reminder',
  run: (dependencies, { user_id }) =>
    dependencies.database.transaction().execute(async (transaction) => {
      // Serializes one account's reminders. The account lock would make its seals wait for the mail server.
      await sql`select pg_advisory_xact_lock(hashtext('send_reminder'), hashtext(${user_id}))`.execute(
        transaction,
      );
      await sendDueReminder(dependencies, transaction, user_id);
    }),
};

async function listDueUserIds(database: Database, now: Date, afterId = NIL_UUID): Promise<string[]> {
  const users = await database
    .selectFrom('users')
    .select('id')
    .where('id', '>', afterId)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('packs')
          .select('packs.id')
          .whereRef('packs.user_id', '=', 'users.id')
          // PostgreSQL does not infer this bound, and a merge join would rescan the earlier batches' packs.
          .where('packs.user_id', '>', afterId)
          .where('packs.state', '=', 'sealed')
          .where('packs.available_until', '>', now)
          .where(isReminderDue(now, eb.ref('users.reminded_at'))),
      ),
    )
    .orderBy('id')
    .limit(BATCH_SIZE)
    .execute();
  return users.map((user) => user.id);
}

/** One statement for the batch, where `enqueueJob` would take one for each account. */
async function enqueueReminders(database: Database, userIds: string[]): Promise<void> {
  const jobSpecs = userIds.map((user_id) => ({
    identifier: reminderJob.name,
    payload: { user_id },
    job_key: `reminder:${user_id}`,
    priority: REMINDER_PRIORITY,
  }));
  await sql`select 1 from graphile_worker.add_jobs(
    array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobSpecs)}::json))
  )`.execute(database);
}

export const reminderScanJob: Job = {
  name: 'queue_reminders',
  schedule: '30 0 * * *',
  async run({ database, clock }) {
    const now = clock.now();
    let userIds: string[] = [];
    do {
      userIds = await listDueUserIds(database, now, userIds.at(-1));
      await enqueueReminders(database, userIds);
    } while (userIds.length === BATCH_SIZE);
  },
};
