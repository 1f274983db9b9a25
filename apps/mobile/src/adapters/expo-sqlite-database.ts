import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlDatabase } from '../ports/sql-database';
import { createSerialSqlDatabase } from './serial-sql-database';

export function createExpoSqliteDatabase(): SqlDatabase {
  let connection: SQLiteDatabase | null = null;

  // Opened on first use, so that a failure reaches a caller and the next call tries again.
  async function getConnection(): Promise<SQLiteDatabase> {
    return (connection ??= await openConnection());
  }

  return createSerialSqlDatabase({
    query: async (sql, parameters = []) => (await getConnection()).getAllAsync(sql, parameters),
    executeScript: async (sql) => (await getConnection()).execAsync(sql),
  });
}

async function openConnection(): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync('photo-proof.db', { useNewConnection: true });
  // In WAL mode, only synchronous = FULL makes a commit survive a power loss.
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
  return connection;
}
