import type { Database } from '../../database/database';

export interface User {
  id: string;
  email: string;
}

interface NewUser {
  email: string;
  passwordHash?: string | null;
  googleSubject?: string;
}

/** Undefined if the address or the Google subject already has an account. */
export function insertUser(
  database: Database,
  { email, passwordHash, googleSubject }: NewUser,
  now: Date,
): Promise<User | undefined> {
  return database
    .insertInto('users')
    .values({ email, password_hash: passwordHash, google_subject: googleSubject, created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'email'])
    .executeTakeFirst();
}

export function findUser(
  database: Database,
  column: 'email' | 'google_subject',
  value: string,
): Promise<(User & { passwordHash: string | null }) | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'email', 'password_hash as passwordHash'])
    .where(column, '=', value)
    .executeTakeFirst();
}
