import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import type { CodePurpose } from '../../database/account-tables';
import { enqueueJob } from '../../jobs/job';
import { consumeRateLimit } from '../rate-limits/consume-rate-limit';
import type { AuthDependencies } from './auth-dependencies';
import { getCodeMailLimits } from './auth-limits';
import { codeMailJob } from './code-mail-job';
import { CODE_LIFETIME_MINUTES } from './codes';

/** Ahead of every other job, since a person is waiting for the mail. */
const CODE_MAIL_PRIORITY = -10;

/**
 * Replaces the address's code for `purpose`. Only the job looks the account up, so neither the response
 * nor its duration depends on whether one exists.
 */
export async function requestCode(
  dependencies: AuthDependencies,
  { email, purpose }: { email: string; purpose: CodePurpose },
  client: string,
): Promise<void> {
  for (const { rule, subject } of getCodeMailLimits(email, client)) {
    await consumeRateLimit(dependencies, rule, subject);
  }
  const row = {
    id: randomUUID(),
    email,
    purpose,
    code_hash: null,
    attempt_count: 0,
    expires_at: addMinutes(dependencies.clock.now(), CODE_LIFETIME_MINUTES),
  };
  await dependencies.database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('email_codes')
      .values(row)
      .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(row))
      .execute();
    await enqueueJob(transaction, codeMailJob, { code_id: row.id }, { priority: CODE_MAIL_PRIORITY });
  });
}
