import type { CaptureKind, CaptureRecord } from '@photo-proof/protocol/signing';
import type { SqlConnection, SqlDatabase } from '../ports/sql-database';

export type ClockFields = Pick<
  CaptureRecord,
  'captured_at' | 'utc_offset_minutes' | 'clock_synced_at' | 'clock_elapsed_ms'
>;
export type LocationFields = Pick<
  CaptureRecord,
  'lat' | 'lon' | 'accuracy_m' | 'location_status' | 'location_age_ms'
>;
export type FileFields = Pick<CaptureRecord, 'sha256' | 'bytes' | 'duration_ms'>;

/** The part of a record that is known at the shutter press. */
type ShutterFields = ClockFields & LocationFields & { reference_sha256: string | null };

type SignedFile = FileFields & { device_sig: string };

export interface StoredCapture {
  index: number;
  kind: CaptureKind;
  shutter: ShutterFields;
  /** The key that was selected at the shutter press. No other key may sign the capture. */
  deviceKeyId: string | null;
  caption: string | null;
  /** Null until the file is durable, hashed and signed. */
  signedFile: SignedFile | null;
}

interface CaptureRow {
  capture_index: number;
  kind: CaptureKind;
  shutter_json: string;
  device_key_id: string | null;
  caption: string | null;
  signed_file_json: string | null;
}

export async function listCaptures(database: SqlConnection, packId: string): Promise<StoredCapture[]> {
  const rows = await database.query<CaptureRow>(
    'SELECT * FROM captures WHERE pack_id = ? ORDER BY capture_index',
    [packId],
  );
  return rows.map((row) => ({
    index: row.capture_index,
    kind: row.kind,
    shutter: JSON.parse(row.shutter_json) as ShutterFields,
    deviceKeyId: row.device_key_id,
    caption: row.caption,
    signedFile: JSON.parse(row.signed_file_json ?? 'null') as SignedFile | null,
  }));
}

/** Also advances the pack's `next_index`, so that the index is not reused after a discard. */
export async function insertCapture(
  database: SqlDatabase,
  packId: string,
  capture: StoredCapture,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await transaction.query(
      'INSERT INTO captures (pack_id, capture_index, kind, shutter_json, device_key_id) VALUES (?, ?, ?, ?, ?)',
      [packId, capture.index, capture.kind, JSON.stringify(capture.shutter), capture.deviceKeyId],
    );
    await transaction.query('UPDATE unsealed_packs SET next_index = max(next_index, ?) WHERE id = ?', [
      capture.index + 1,
      packId,
    ]);
  });
}

export async function saveSignedFile(
  database: SqlConnection,
  packId: string,
  index: number,
  signedFile: SignedFile,
): Promise<void> {
  await database.query('UPDATE captures SET signed_file_json = ? WHERE pack_id = ? AND capture_index = ?', [
    JSON.stringify(signedFile),
    packId,
    index,
  ]);
}

export async function saveCaption(
  database: SqlConnection,
  packId: string,
  index: number,
  caption: string | null,
): Promise<void> {
  await database.query('UPDATE captures SET caption = ? WHERE pack_id = ? AND capture_index = ?', [
    caption,
    packId,
    index,
  ]);
}

export async function deleteCapture(database: SqlConnection, packId: string, index: number): Promise<void> {
  await database.query('DELETE FROM captures WHERE pack_id = ? AND capture_index = ?', [packId, index]);
}
