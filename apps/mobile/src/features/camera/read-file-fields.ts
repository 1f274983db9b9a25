import type { FileFields, StoredCapture } from '../../database/captures';
import type { Files } from '../../ports/files';
import type { UnsealedPack } from '../sealing/unsealed-pack';

/** Hashes the stored file of `capture`. Null if it is missing or is a video that was never closed. */
export async function readFileFields(
  files: Files,
  pack: UnsealedPack,
  capture: StoredCapture,
): Promise<FileFields | null> {
  const path = pack.getFilePath(capture);
  if (!(await files.exists(path))) return null;
  const durationMs = capture.kind === 'video' ? await files.getVideoDurationMs(path) : null;
  if (capture.kind === 'video' && durationMs === null) return null;
  const { sha256, byteCount } = await files.syncAndHash(path);
  return { sha256, bytes: byteCount, duration_ms: durationMs };
}
