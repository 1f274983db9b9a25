import { createHash } from 'node:crypto';
import type { FileDigest } from '@photo-proof/protocol';
import type { Storage } from '../../ports/storage';

/** Null if the file does not exist. */
export async function hashStoredFile(storage: Storage, key: string): Promise<FileDigest | null> {
  const chunks = await storage.readChunks(key);
  if (!chunks) return null;
  const hash = createHash('sha256');
  let bytes = 0;
  for await (const chunk of chunks) {
    hash.update(chunk);
    bytes += chunk.length;
  }
  return { bytes, sha256: hash.digest('hex') };
}
