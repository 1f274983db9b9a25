import type { SqlConnection } from '../ports/sql-database';

/** A response of `GET /time`, with the phone's monotonic clock when it arrived. */
export interface ClockSync {
  serverTime: string;
  monotonicTimeMs: number;
  bootCount: number | null;
}

export async function readClockSync(database: SqlConnection): Promise<ClockSync | null> {
  const [sync] = await database.query<ClockSync>(
    'SELECT server_time AS serverTime, monotonic_time_ms AS monotonicTimeMs, boot_count AS bootCount FROM clock_sync',
  );
  return sync ?? null;
}

export async function saveClockSync(database: SqlConnection, sync: ClockSync): Promise<void> {
  await database.query(
    'INSERT OR REPLACE INTO clock_sync (id, server_time, monotonic_time_ms, boot_count) VALUES (1, ?, ?, ?)',
    [sync.serverTime, sync.monotonicTimeMs, sync.bootCount],
  );
}
