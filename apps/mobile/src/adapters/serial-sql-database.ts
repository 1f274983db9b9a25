import pLimit from 'p-limit';
import type { SqlConnection, SqlDatabase } from '../ports/sql-database';
import { rethrowStorageError } from './rethrow-storage-error';

/** Runs one call at a time on `connection`, so that no unrelated statement joins an open transaction. */
export function createSerialSqlDatabase(connection: SqlConnection): SqlDatabase {
  const runSerially = pLimit(1);

  function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return runSerially(task).catch(rethrowStorageError);
  }

  return {
    query: (sql, parameters) => runExclusive(() => connection.query(sql, parameters)),
    executeScript: (sql) => runExclusive(() => connection.executeScript(sql)),
    runTransaction: (task) =>
      runExclusive(async () => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await task(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
          await connection.executeScript('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
  };
}
