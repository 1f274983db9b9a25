import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { enqueueJob, type Job } from '../../jobs/job';
import { composeReminder } from './compose-reminder';
import { isReminderDue } from './is-reminder-due';
import { selectLivePacks } from './live-packs';

const BATCH_SIZE = 500;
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

async function listDueUserIds(database: Database, now: Date, afterId: string | undefined): Promise<string[]> {
  const users = await database
    .selectFrom('users')
    .select('id')
    .$if(afterId !== undefined, (query) => query.where('id', '>', afterId!))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('packs')
          .select('packs.id')
          .whereRef('packs.user_id', '=', 'users.id')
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

export const reminderScanJob: Job = {
  name: 'queue_reminders',
  schedule: '30 0 * * *',
  async run({ database, clock }) {
    const now = clock.now();
    let userIds: string[] = [];
    do {
      userIds = await listDueUserIds(database, now, userIds.at(-1));
      await database.transaction().execute(async (transaction) => {
        for (const user_id of userIds) {
          const options = { jobKey: `reminder:${user_id}`, priority: REMINDER_PRIORITY };
          await enqueueJob(transaction, reminderJob, { user_id }, options);
        }
      });
    } while (userIds.length === BATCH_SIZE);
  },
};
