import type { Profile, Submission } from '@photo-proof/protocol/signing';
import type { SqlConnection } from '../ports/sql-database';

export type UnsealedPackState = 'capturing' | 'pending' | 'waiting_for_plan' | 'failed';

export interface SealingStatus {
  state: UnsealedPackState;
  /** The last transient error of a pending pack, or the reason for a failed one. */
  errorCode: string | null;
  errorCaptureIndex: number | null;
  /** Whether the server may know the pack. */
  isSubmitted: boolean;
  /** The row of a deleted pack remains until the server's partial copy has been deleted too. */
  isDeleted: boolean;
  integrityFailureCount: number;
  /** The server's time at the last failure that was counted. */
  integrityFailureTimeMs: number | null;
}

/** An earlier photo to take again. `ordinal` and `total` count across all packs of the job. */
export interface Guide {
  packId: string;
  index: number;
  sha256: string;
  caption: string | null;
  ordinal: number;
  total: number;
}

export interface StoredPack {
  id: string;
  profile: Profile;
  title: string | null;
  note: string | null;
  capturedStart: string;
  /** Null unless the pack repeats earlier photos. A skipped guide is removed. */
  guides: Guide[] | null;
  nextIndex: number;
  status: SealingStatus;
}

interface PackRow {
  id: string;
  profile: Profile;
  title: string | null;
  note: string | null;
  captured_start: string;
  guides_json: string;
  next_index: number;
  submission_json: string | null;
  state: UnsealedPackState;
  error_code: string | null;
  error_capture_index: number | null;
  is_submitted: number;
  is_deleted: number;
  integrity_failure_count: number;
  integrity_failure_time_ms: number | null;
}

/** In order of creation, whatever the phone's clock said. */
export async function listUnsealedPacks(database: SqlConnection, userId: string): Promise<StoredPack[]> {
  const rows = await database.query<PackRow>(
    'SELECT * FROM unsealed_packs WHERE user_id = ? ORDER BY rowid',
    [userId],
  );
  return rows.map(toStoredPack);
}

export async function insertUnsealedPack(
  database: SqlConnection,
  userId: string,
  pack: Omit<StoredPack, 'nextIndex' | 'status'>,
): Promise<StoredPack> {
  const [row] = await database.query<PackRow>(
    `INSERT INTO unsealed_packs (id, user_id, profile, title, note, captured_start, guides_json)
     VALUES (?, ?, ?, ?, ?, ?, ?) RETURNING *`,
    [pack.id, userId, pack.profile, pack.title, pack.note, pack.capturedStart, JSON.stringify(pack.guides)],
  );
  if (!row) throw new Error(`the insert of pack ${pack.id} returned no row`);
  return toStoredPack(row);
}

export async function saveSealingStatus(
  database: SqlConnection,
  packId: string,
  status: SealingStatus,
): Promise<void> {
  await database.query(
    `UPDATE unsealed_packs
     SET state = ?, error_code = ?, error_capture_index = ?, is_submitted = ?, is_deleted = ?,
       integrity_failure_count = ?, integrity_failure_time_ms = ?
     WHERE id = ?`,
    [
      status.state,
      status.errorCode,
      status.errorCaptureIndex,
      Number(status.isSubmitted),
      Number(status.isDeleted),
      status.integrityFailureCount,
      status.integrityFailureTimeMs,
      packId,
    ],
  );
}

export async function saveGuides(database: SqlConnection, packId: string, guides: Guide[]): Promise<void> {
  await database.query('UPDATE unsealed_packs SET guides_json = ? WHERE id = ?', [
    JSON.stringify(guides),
    packId,
  ]);
}

/** Makes the pack pending. */
export async function saveSubmission(database: SqlConnection, submission: Submission): Promise<void> {
  await database.query(`UPDATE unsealed_packs SET submission_json = ?, state = 'pending' WHERE id = ?`, [
    JSON.stringify(submission),
    submission.manifest.pack_id,
  ]);
}

export async function readSubmission(database: SqlConnection, packId: string): Promise<Submission> {
  const [row] = await database.query<PackRow>('SELECT * FROM unsealed_packs WHERE id = ?', [packId]);
  if (!row?.submission_json) throw new Error(`pack ${packId} has no submission`);
  return JSON.parse(row.submission_json) as Submission;
}

export async function deleteUnsealedPack(database: SqlConnection, packId: string): Promise<void> {
  await database.query('DELETE FROM unsealed_packs WHERE id = ?', [packId]);
}

function toStoredPack(row: PackRow): StoredPack {
  return {
    id: row.id,
    profile: row.profile,
    title: row.title,
    note: row.note,
    capturedStart: row.captured_start,
    guides: JSON.parse(row.guides_json) as Guide[] | null,
    nextIndex: row.next_index,
    status: {
      state: row.state,
      errorCode: row.error_code,
      errorCaptureIndex: row.error_capture_index,
      isSubmitted: row.is_submitted === 1,
      isDeleted: row.is_deleted === 1,
      integrityFailureCount: row.integrity_failure_count,
      integrityFailureTimeMs: row.integrity_failure_time_ms,
    },
  };
}
