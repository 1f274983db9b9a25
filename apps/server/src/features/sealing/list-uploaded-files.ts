import { getMediaPath, type CaptureRecord, type FileDigests } from '@photo-proof/protocol';
import { runWithAccountLock } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { getOriginalKey, getPackDirectory } from '../files/storage-keys';

/**
 * The digests that were computed during the uploads, so a seal reads no media. The phone deletes its
 * originals after a seal, so the storage must also confirm that each file is still there.
 */
export async function listUploadedFiles(
  { database, storage }: Pick<Dependencies, 'database' | 'storage'>,
  userId: string,
  packId: string,
  records: CaptureRecord[],
): Promise<FileDigests> {
  const uploads = await database
    .selectFrom('captures')
    .select(['index', 'mime', 'bytes', 'sha256'])
    .where('pack_id', '=', packId)
    .where('uploaded_at', 'is not', null)
    .execute();
  const storedKeys = new Set(await storage.listKeys(getPackDirectory(packId)));

  const lostIndexes = uploads
    .filter((upload) => !storedKeys.has(getOriginalKey(packId, upload)))
    .map(({ index }) => index);
  if (lostIndexes.length > 0) {
    await runWithAccountLock(database, userId, (transaction) =>
      transaction
        .updateTable('captures')
        .from('packs')
        .set({ uploaded_at: null })
        .where((builder) => builder.and({ pack_id: packId, 'packs.id': packId, 'packs.state': 'pending' }))
        .where('index', 'in', lostIndexes)
        .execute(),
    );
  }

  const missingIndexes = records
    .filter(
      ({ index, sha256 }) =>
        lostIndexes.includes(index) ||
        !uploads.some((upload) => upload.index === index && upload.sha256 === sha256),
    )
    .map(({ index }) => index);
  if (missingIndexes.length > 0) {
    throw new ApiError(
      'uploads_incomplete',
      `no file has been uploaded for index ${missingIndexes.join(', ')}`,
    );
  }
  return new Map(uploads.map((upload) => [getMediaPath(upload), upload]));
}
