import type { SqlDatabase } from '../ports/sql-database';

/**
 * Append only: `PRAGMA user_version` counts the migrations that a phone has applied. Cached responses are
 * read without validation, so a release that changes their schema clears them in a migration.
 */
const MIGRATIONS = [
  `CREATE TABLE users (
     id TEXT PRIMARY KEY,
     email TEXT NOT NULL,
     status TEXT NOT NULL,
     capturer_name TEXT,
     account_json TEXT,
     collections_json TEXT NOT NULL DEFAULT '[]'
   );

   CREATE TABLE device_keys (
     id TEXT PRIMARY KEY,
     user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
     public_key_spki TEXT NOT NULL,
     generation INTEGER NOT NULL
   );

   CREATE TABLE clock_sync (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     server_time TEXT NOT NULL,
     monotonic_time_ms INTEGER NOT NULL,
     boot_count INTEGER
   );

   CREATE TABLE unsealed_packs (
     id TEXT PRIMARY KEY,
     user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
     profile TEXT NOT NULL,
     title TEXT,
     note TEXT,
     captured_start TEXT NOT NULL,
     guides_json TEXT NOT NULL,
     next_index INTEGER NOT NULL DEFAULT 0,
     submission_json TEXT,
     state TEXT NOT NULL DEFAULT 'capturing',
     error_code TEXT,
     error_capture_index INTEGER,
     is_submitted INTEGER NOT NULL DEFAULT 0,
     is_deleted INTEGER NOT NULL DEFAULT 0,
     integrity_failure_count INTEGER NOT NULL DEFAULT 0,
     integrity_failure_time_ms INTEGER
   );

   CREATE TABLE captures (
     pack_id TEXT NOT NULL REFERENCES unsealed_packs ON DELETE CASCADE,
     capture_index INTEGER NOT NULL,
     kind TEXT NOT NULL,
     shutter_json TEXT NOT NULL,
     device_key_id TEXT,
     caption TEXT,
     signed_file_json TEXT,
     PRIMARY KEY (pack_id, capture_index)
   );

   CREATE TABLE cached_packs (
     id TEXT PRIMARY KEY,
     user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
     summary_json TEXT NOT NULL,
     detail_json TEXT,
     guide_request_time_ms INTEGER
   );

   CREATE TABLE collection_assignments (
     pack_id TEXT PRIMARY KEY,
     user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
     collection_id TEXT NOT NULL,
     collection_name TEXT NOT NULL,
     is_new_collection INTEGER NOT NULL,
     is_link_acknowledged INTEGER NOT NULL,
     refusal_code TEXT
   );`,
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const [row] = await transaction.query<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
      throw new RangeError(`user_version is ${version}, expected at most ${MIGRATIONS.length}`);
    }
    if (version === MIGRATIONS.length) return;
    for (const migration of MIGRATIONS.slice(version)) await transaction.executeScript(migration);
    await transaction.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
