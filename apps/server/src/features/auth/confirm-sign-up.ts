import type { CodeConfirmationRequest, TokensResponse } from '@photo-proof/api';
import type { AuthDependencies } from './auth-dependencies';
import { consumeCode, createInvalidCodeError, verifyCode } from './codes';
import { hashPassword } from './passwords';
import { createSession } from './sessions';
import { insertUser } from './users';

export async function confirmSignUp(
  dependencies: AuthDependencies,
  { email, code, password }: CodeConfirmationRequest,
  client: string,
): Promise<TokensResponse> {
  const codeId = await verifyCode(dependencies, { email, purpose: 'sign_up', code }, client);
  const passwordHash = await hashPassword(password);
  const user = await dependencies.database.transaction().execute(async (transaction) => {
    await consumeCode(transaction, codeId);
    return insertUser(transaction, { email, passwordHash }, dependencies.clock.now());
  });
  // A Google sign-in has created the account since the code was mailed.
  if (!user) throw createInvalidCodeError();
  return createSession(dependencies, { ...user, passwordHash });
}
