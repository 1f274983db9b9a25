import type { CodeConfirmationRequest, TokensResponse } from '@photo-proof/api';
import { deleteCounter } from '../rate-limits/rate-limit-counters';
import type { AuthDependencies } from './auth-dependencies';
import { getAccountWrongPasswordLimits } from './auth-limits';
import { consumeCode, createInvalidCodeError, verifyCode } from './codes';
import { hashPassword } from './passwords';
import { createSession } from './sessions';

/** Sets the password and revokes every other credential: sessions, open codes and the Google link. */
export async function confirmPasswordReset(
  dependencies: AuthDependencies,
  { email, code, password }: CodeConfirmationRequest,
  client: string,
): Promise<TokensResponse> {
  const codeId = await verifyCode(dependencies, { email, purpose: 'password_reset', code }, client);
  const passwordHash = await hashPassword(password);
  const user = await dependencies.database.transaction().execute(async (transaction) => {
    const updatedUser = await transaction
      .updateTable('users')
      .set({ password_hash: passwordHash, google_subject: null })
      .where('email', '=', email)
      .returning(['id', 'email'])
      .executeTakeFirst();
    if (!updatedUser) throw createInvalidCodeError();
    await consumeCode(transaction, codeId);
    await transaction.deleteFrom('email_codes').where('email', '=', email).execute();
    await transaction.deleteFrom('sessions').where('user_id', '=', updatedUser.id).execute();
    return updatedUser;
  });
  for (const limit of getAccountWrongPasswordLimits(email, client)) await deleteCounter(dependencies, limit);
  return createSession(dependencies, { ...user, passwordHash });
}
