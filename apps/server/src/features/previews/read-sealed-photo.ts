import { createHash } from 'node:crypto';
import type { CaptureRecord } from '@photo-proof/protocol';
import type { Storage } from '../../ports/storage';
import { getOriginalKey } from '../files/storage-keys';

/** Null if the stored file is missing or is not the one that was sealed. */
export async function readSealedPhoto(
  storage: Storage,
  packId: string,
  record: Pick<CaptureRecord, 'index' | 'bytes' | 'sha256'>,
): Promise<Buffer | null> {
  const body = await storage.read(getOriginalKey(packId, record));
  if (!body) return null;

  const hash = createHash('sha256');
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of body as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > record.bytes) return null;
    hash.update(chunk);
    chunks.push(chunk);
  }
  return hash.digest('hex') === record.sha256 ? Buffer.concat(chunks) : null;
}
