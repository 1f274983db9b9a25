import type { Account, CollectionSummary } from '@photo-proof/api';
import type { SqlConnection } from '../ports/sql-database';

export interface User {
  id: string;
  email: string;
}

/** A 'deleted' row remains until the account's files and keys have been removed. */
type UserStatus = 'signed_in' | 'signed_out' | 'deleted';

export interface UserData {
  capturerName: string | null;
  account: Account | null;
  collections: CollectionSummary[];
}

interface UserDataRow {
  capturer_name: string | null;
  account_json: string | null;
  collections_json: string;
}

export function listUsers(database: SqlConnection, status: UserStatus): Promise<User[]> {
  return database.query('SELECT id, email FROM users WHERE status = ?', [status]);
}

/** Signs out whoever was signed in before. */
export async function saveSignedInUser(database: SqlConnection, user: User): Promise<void> {
  await database.query(`UPDATE users SET status = 'signed_out' WHERE status = 'signed_in' AND id <> ?`, [
    user.id,
  ]);
  await database.query(
    `INSERT INTO users (id, email, status) VALUES (?, ?, 'signed_in')
     ON CONFLICT (id) DO UPDATE SET email = excluded.email, status = excluded.status`,
    [user.id, user.email],
  );
}

export async function saveUserStatus(
  database: SqlConnection,
  userId: string,
  status: UserStatus,
): Promise<void> {
  await database.query('UPDATE users SET status = ? WHERE id = ?', [status, userId]);
}

/** Cascades to every row of the account. */
export async function deleteUser(database: SqlConnection, userId: string): Promise<void> {
  await database.query('DELETE FROM users WHERE id = ?', [userId]);
}

export async function readUserData(database: SqlConnection, userId: string): Promise<UserData> {
  const [row] = await database.query<UserDataRow>('SELECT * FROM users WHERE id = ?', [userId]);
  if (!row) throw new Error(`user ${userId} has no row`);
  return {
    capturerName: row.capturer_name,
    account: JSON.parse(row.account_json ?? 'null') as Account | null,
    collections: JSON.parse(row.collections_json) as CollectionSummary[],
  };
}

export async function saveCapturerName(
  database: SqlConnection,
  userId: string,
  name: string | null,
): Promise<void> {
  await database.query('UPDATE users SET capturer_name = ? WHERE id = ?', [name, userId]);
}

export async function saveAccount(database: SqlConnection, account: Account): Promise<void> {
  await database.query('UPDATE users SET account_json = ? WHERE id = ?', [
    JSON.stringify(account),
    account.id,
  ]);
}

export async function saveCollections(
  database: SqlConnection,
  userId: string,
  collections: CollectionSummary[],
): Promise<void> {
  await database.query('UPDATE users SET collections_json = ? WHERE id = ?', [
    JSON.stringify(collections),
    userId,
  ]);
}
