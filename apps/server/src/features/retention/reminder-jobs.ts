import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Job } from '../../jobs/job';
import { composeReminder } from './compose-reminder';
import { isReminderDue } from './is-reminder-due';
import { selectLivePacks } from './live-packs';

const BATCH_SIZE = 500;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
/** After sign-in codes and previews, which someone is waiting for. */
const REMINDER_PRIORITY = 10;

/** False if `reminded_at` is not `expected`, because a concurrent job has changed it. */
async function swapRemindedAt(
  database: Database,
  userId: string,
  expected: Date | null,
  remindedAt: Date | null,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set({ reminded_at: remindedAt })
    .where('id', '=', userId)
    .where('reminded_at', 'is not distinct from', expected)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Composes the mail when it is sent, so a retry never names a pack that was deleted or extended since. */
export const reminderJob: Job<{ user_id: string }> = {
  name: 'send_reminder',
  async run(dependencies, { user_id }) {
    const { database, clock, mailer } = dependencies;
    const now = clock.now();
    const user = await database
      .selectFrom('users')
      .select(['email', 'reminded_at'])
      .where('id', '=', user_id)
      .executeTakeFirst();
    if (!user) return;
    const packs = await selectLivePacks(database, user_id, now)
      .where('available_until', '>', now)
      .where(isReminderDue(now, sql.val(user.reminded_at)))
      .orderBy('available_until')
      .execute();
    if (packs.length === 0 || !(await swapRemindedAt(database, user_id, user.reminded_at, now))) return;

    try {
      await mailer.sendMail({ to: user.email, ...composeReminder(dependencies, packs) });
    } catch (error) {
      await swapRemindedAt(database, user_id, now, user.reminded_at);
      throw error;
    }
  },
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
