import type { SqlConnection } from '../ports/sql-database';

/** One registration. A key that the server has lost and registered again has two, with different ids. */
export interface RegisteredKey {
  id: string;
  publicKeySpki: string;
  /** Numbers the account's keys on this phone from 0, and selects the Keystore alias. */
  generation: number;
}

/** In order of generation, then of registration. */
export function listDeviceKeys(database: SqlConnection, userId: string): Promise<RegisteredKey[]> {
  return database.query(
    `SELECT id, public_key_spki AS publicKeySpki, generation FROM device_keys
     WHERE user_id = ? ORDER BY generation, rowid`,
    [userId],
  );
}

export async function saveDeviceKey(
  database: SqlConnection,
  userId: string,
  key: RegisteredKey,
): Promise<void> {
  await database.query(
    'INSERT OR REPLACE INTO device_keys (id, user_id, public_key_spki, generation) VALUES (?, ?, ?, ?)',
    [key.id, userId, key.publicKeySpki, key.generation],
  );
}
