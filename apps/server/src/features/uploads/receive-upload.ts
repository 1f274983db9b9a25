import type { IncomingMessage } from 'node:http';
import type { FileDigest } from '@photo-proof/protocol';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { StagedFile } from '../../ports/storage';
import { getOriginalKey } from '../files/storage-keys';
import { createCheckedStream, createLengthError } from './create-checked-stream';

type UploadDependencies = Pick<Dependencies, 'database' | 'storage' | 'clock'>;

/** What a signed upload URL names. */
export interface UploadTarget {
  pack_id: string;
  index: number;
  sha256: string;
}

function createCaptureNotFoundError({ pack_id, index }: UploadTarget): ApiError {
  return new ApiError(
    'capture_not_found',
    `pack_id ${pack_id} no longer expects this file at index ${index}`,
  );
}

function checkHeaders({ headers }: IncomingMessage, expected: FileDigest & { mime: string }): void {
  if (headers['content-type']?.split(';')[0]?.trim().toLowerCase() !== expected.mime) {
    throw new ApiError('unsupported_media_type', `content-type: expected ${expected.mime}`);
  }
  const contentLength = headers['content-length'];
  if (contentLength !== undefined && Number(contentLength) !== expected.bytes) {
    throw createLengthError(contentLength, expected.bytes);
  }
}

/**
 * Publishes the file while holding its capture's row lock. Deleting the pack or replacing its manifest deletes
 * that row, and a seal needs `uploaded_at`, so an upload can neither revive a file nor change a sealed one.
 */
function publishFile(
  { database, clock }: UploadDependencies,
  target: UploadTarget & FileDigest,
  stagedFile: StagedFile,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const capture = await transaction
      .selectFrom('captures')
      .select('uploaded_at')
      .where((builder) => builder.and(target))
      .forUpdate()
      .executeTakeFirst();
    if (!capture) throw createCaptureNotFoundError(target);
    if (capture.uploaded_at) return;

    await stagedFile.commit();
    await transaction
      .updateTable('captures')
      .set({ uploaded_at: clock.now() })
      .where((builder) => builder.and(target))
      .execute();
  });
}

export async function receiveUpload(
  dependencies: UploadDependencies,
  target: UploadTarget,
  request: IncomingMessage,
): Promise<void> {
  const { database, storage } = dependencies;
  const capture = await database
    .selectFrom('captures')
    .innerJoin('packs', 'packs.id', 'captures.pack_id')
    .select(['mime', 'bytes', 'sha256'])
    .where((builder) => builder.and(target))
    .where('packs.state', 'in', ['pending', 'sealed'])
    .executeTakeFirst();
  if (!capture) throw createCaptureNotFoundError(target);
  checkHeaders(request, capture);

  const key = getOriginalKey(target.pack_id, target);
  const body = createCheckedStream(request, capture);
  const stagedFile = await storage.stage(key, body, capture.bytes).catch((error: Error) => {
    // This discards the rest of the request, which would otherwise block the next one on its connection.
    body.destroy(error);
    throw error;
  });
  try {
    await publishFile(dependencies, { ...target, bytes: capture.bytes }, stagedFile);
  } finally {
    await stagedFile.discard();
  }
}
