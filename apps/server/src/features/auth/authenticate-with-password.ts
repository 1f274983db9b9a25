import type { SignInRequest } from '@photo-proof/api';
import { ApiError } from '../../http/api-error';
import { limitFailures } from '../rate-limits/limit-failures';
import type { AuthDependencies } from './auth-dependencies';
import { getWrongPasswordLimits } from './auth-limits';
import type { AuthenticatedUser } from './authenticated-user';
import { verifyPassword } from './passwords';
import { findUser } from './users';

export async function authenticateWithPassword(
  dependencies: AuthDependencies,
  { email, password }: SignInRequest,
  client: string,
): Promise<AuthenticatedUser> {
  const user = await limitFailures(dependencies, getWrongPasswordLimits(email, client), async () => {
    const candidate = await findUser(dependencies.database, 'email', email);
    const isCorrect = await verifyPassword(candidate?.passwordHash ?? null, password);
    return isCorrect ? candidate : undefined;
  });
  if (!user) throw new ApiError('invalid_credentials', 'email or password is incorrect');
  return user;
}
