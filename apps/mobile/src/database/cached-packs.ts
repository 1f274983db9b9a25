import type { PackDetail, PackSummary } from '@photo-proof/api';
import type { SqlConnection } from '../ports/sql-database';

export async function listPackSummaries(database: SqlConnection, userId: string): Promise<PackSummary[]> {
  const rows = await database.query<{ summary_json: string }>(
    'SELECT summary_json FROM cached_packs WHERE user_id = ?',
    [userId],
  );
  return rows.map((row) => JSON.parse(row.summary_json) as PackSummary);
}

export async function savePackSummaries(
  database: SqlConnection,
  userId: string,
  summaries: PackSummary[],
): Promise<void> {
  // Without a WHERE clause SQLite parses ON CONFLICT as a join constraint.
  await database.query(
    `INSERT INTO cached_packs (id, user_id, summary_json)
     SELECT value ->> 'id', ?, value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET summary_json = excluded.summary_json`,
    [userId, JSON.stringify(summaries)],
  );
}

export async function readPackDetail(
  database: SqlConnection,
  userId: string,
  packId: string,
): Promise<PackDetail | null> {
  const [row] = await database.query<{ detail_json: string | null }>(
    'SELECT detail_json FROM cached_packs WHERE user_id = ? AND id = ?',
    [userId, packId],
  );
  return JSON.parse(row?.detail_json ?? 'null') as PackDetail | null;
}

/** The pack's summary must have been saved. */
export async function savePackDetail(
  database: SqlConnection,
  packId: string,
  detail: PackDetail | null,
): Promise<void> {
  await database.query('UPDATE cached_packs SET detail_json = ? WHERE id = ?', [
    detail && JSON.stringify(detail),
    packId,
  ]);
}

/** When the pack's photos were last requested as guides. Null if never, or if the pack is not cached. */
export async function readGuideRequestTime(database: SqlConnection, packId: string): Promise<number | null> {
  const [row] = await database.query<{ guide_request_time_ms: number | null }>(
    'SELECT guide_request_time_ms FROM cached_packs WHERE id = ?',
    [packId],
  );
  return row?.guide_request_time_ms ?? null;
}

export async function saveGuideRequestTime(
  database: SqlConnection,
  packId: string,
  timeMs: number,
): Promise<void> {
  await database.query('UPDATE cached_packs SET guide_request_time_ms = ? WHERE id = ?', [timeMs, packId]);
}

export async function deleteCachedPack(
  database: SqlConnection,
  userId: string,
  packId: string,
): Promise<void> {
  await database.query('DELETE FROM cached_packs WHERE user_id = ? AND id = ?', [userId, packId]);
}
