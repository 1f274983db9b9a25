import type { Database } from '../../database/database';
import { lockAccount } from '../../database/lock-account';
import { ApiError } from '../../http/api-error';
import type { User } from './users';

export interface AuthenticatedUser extends User {
  /** The account's password hash when the credentials were checked, if a reset would invalidate them. */
  passwordHash?: string | null;
}

/**
 * Runs `grantAccess` under the account lock, unless the account was reset or deleted after `user` was
 * authenticated. Otherwise a sign-in that is in flight during a reset would outlive the old password.
 */
export function runIfStillAuthenticated<Result>(
  database: Database,
  user: AuthenticatedUser,
  grantAccess: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, user.id);
    if (!account || (user.passwordHash !== undefined && user.passwordHash !== account.password_hash)) {
      throw new ApiError('invalid_credentials', 'the account was reset or deleted during the sign-in');
    }
    return grantAccess(transaction);
  });
}
