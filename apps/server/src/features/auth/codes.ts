import { randomInt } from 'node:crypto';
import type { CodePurpose } from '../../database/account-tables';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import type { Settings } from '../../settings/settings';
import { limitFailures } from '../rate-limits/limit-failures';
import type { AuthDependencies } from './auth-dependencies';
import { getWrongCodeLimits } from './auth-limits';
import { computeHmac } from './secrets';

export const CODE_LIFETIME_MINUTES = 10;
const CODE_DIGIT_COUNT = 6;
const MAX_ATTEMPT_COUNT = 5;

interface CodeAttempt {
  email: string;
  purpose: CodePurpose;
  code: string;
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
}

/** Keyed, since a plain hash of six digits is reversed by trying them all. */
export function hashCode(settings: Settings, codeId: string, code: string): string {
  return computeHmac(settings, 'email-code', `${codeId}\n${code}`);
}

export function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code is incorrect, expired or already used');
}

/** Counts one attempt, and returns the id of the code for `consumeCode`. */
export async function verifyCode(
  dependencies: AuthDependencies,
  { email, purpose, code }: CodeAttempt,
  client: string,
): Promise<string> {
  const { database, clock, settings } = dependencies;
  const codeId = await limitFailures(dependencies, getWrongCodeLimits(email, client), async () => {
    const row = await database
      .updateTable('email_codes')
      .set((eb) => ({ attempt_count: eb('attempt_count', '+', 1) }))
      .where('email', '=', email)
      .where('purpose', '=', purpose)
      .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
      .where('expires_at', '>', clock.now())
      .returning(['id', 'code_hash'])
      .executeTakeFirst();
    return row && row.code_hash === hashCode(settings, row.id, code) ? row.id : undefined;
  });
  if (!codeId) throw createInvalidCodeError();
  return codeId;
}

/** Of concurrent calls for one code, one succeeds. A rollback leaves the code usable. */
export async function consumeCode(database: Database, codeId: string): Promise<void> {
  const row = await database
    .deleteFrom('email_codes')
    .where('id', '=', codeId)
    .returning('id')
    .executeTakeFirst();
  if (!row) throw createInvalidCodeError();
}
