import type { Selectable } from 'kysely';
import { ApiError } from '../http/api-error';
import type { Database, Tables } from './database';

export type UserRow = Selectable<Tables['users']>;

/**
 * Locks the account's row until the transaction ends, which serializes seal, deletion, expiry and payment.
 * Undefined if the account has been deleted.
 */
export function lockAccount(transaction: Database, userId: string): Promise<UserRow | undefined> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/**
 * Runs a signed-in user's change in a transaction that holds their account lock. `change` must query through
 * `transaction` only: waiting for a second connection can exhaust the pool.
 */
export function runWithAccountLock<Result>(
  database: Database,
  userId: string,
  change: (transaction: Database, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockAccount(transaction, userId);
    if (!user) throw new ApiError('unauthorized', 'the account has been deleted');
    return change(transaction, user);
  });
}
