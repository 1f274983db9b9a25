import type { Job } from '../../jobs/job';

/** Spans about three days. */
export const MAX_DELIVERY_ATTEMPT_COUNT = 22;

export const mailJob: Job<{ mail_id: string }> = {
  name: 'send_mail',
  async run({ database, mailer, logger }, { mail_id: mailId }) {
    const mail = await database
      .updateTable('queued_mails')
      .set((eb) => ({ attempt_count: eb('attempt_count', '+', 1) }))
      .where('id', '=', mailId)
      .returningAll()
      .executeTakeFirst();
    if (!mail) return;

    if (mail.attempt_count <= MAX_DELIVERY_ATTEMPT_COUNT) {
      await mailer.sendMail({ to: mail.recipient, subject: mail.subject, text: mail.body });
    } else {
      logger.error(`mail discarded after ${MAX_DELIVERY_ATTEMPT_COUNT} failed delivery attempts`);
    }
    await database.deleteFrom('queued_mails').where('id', '=', mailId).execute();
  },
};
