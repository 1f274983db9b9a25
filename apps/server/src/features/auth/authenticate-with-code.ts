import type { AuthDependencies } from './auth-dependencies';
import type { AuthenticatedUser } from './authenticated-user';
import { consumeCode, createInvalidCodeError, verifyCode } from './codes';
import { findUser } from './users';

export async function authenticateWithCode(
  dependencies: AuthDependencies,
  { email, code }: { email: string; code: string },
  client: string,
): Promise<AuthenticatedUser> {
  const codeId = await verifyCode(dependencies, { email, purpose: 'sign_in', code }, client);
  const user = await findUser(dependencies.database, 'email', email);
  if (!user) throw createInvalidCodeError();
  await consumeCode(dependencies.database, codeId);
  return user;
}
