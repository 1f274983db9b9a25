import type { Job } from '../../jobs/job';
import { composeAccountExistsMail, composeCodeMail } from './code-mails';
import { generateCode, hashCode } from './codes';
import { findUser } from './users';

/** Generates the code as it mails it, so that no table ever holds a code in clear text. */
export const codeMailJob: Job<{ code_id: string }> = {
  name: 'send_code_mail',
  async run({ database, clock, settings, mailer }, { code_id: codeId }) {
    const request = await database
      .selectFrom('email_codes')
      .select(['email', 'purpose'])
      .where('id', '=', codeId)
      .where('expires_at', '>', clock.now())
      .executeTakeFirst();
    if (!request) return;

    const { email, purpose } = request;
    const user = await findUser(database, 'email', email);
    if (purpose === 'sign_up' && user) return mailer.sendMail(composeAccountExistsMail(email));
    if (purpose !== 'sign_up' && !user) return;

    const code = generateCode();
    await database
      .updateTable('email_codes')
      .set({ code_hash: hashCode(settings, codeId, code) })
      .where('id', '=', codeId)
      .execute();
    await mailer.sendMail(composeCodeMail(email, purpose, code));
  },
};
