import type { Database } from '../../database/database';
import { enqueueJob } from '../../jobs/job';
import type { Mail } from '../../ports/mailer';
import { mailJob, MAX_DELIVERY_ATTEMPT_COUNT } from './mail-job';

/**
 * The mail is sent if and only if `transaction` commits. The job holds only the id of a row that is deleted
 * with the account, so the queue never keeps an address.
 */
export async function queueMail(
  transaction: Database,
  { userId, to, subject, text }: Mail & { userId: string },
): Promise<void> {
  const { id } = await transaction
    .insertInto('queued_mails')
    .values({ user_id: userId, recipient: to, subject, body: text })
    .returning('id')
    .executeTakeFirstOrThrow();
  // The extra attempt discards the mail.
  await enqueueJob(transaction, mailJob, { mail_id: id }, { maxAttempts: MAX_DELIVERY_ATTEMPT_COUNT + 1 });
}
