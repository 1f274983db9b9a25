import { getMediaPath } from '@photo-proof/protocol';
import type { Storage } from '../../ports/storage';
import { getOriginalKey } from '../files/storage-keys';
import type { Share } from '../shares/share';
import { getPackPathPrefix } from './file-names';
import type { ZipEntry } from './stream-zip';

export function createJsonEntry(path: string, value: object): ZipEntry {
  return { path, content: Buffer.from(`${JSON.stringify(value, null, 2)}\n`) };
}

async function findStoredEntry(storage: Storage, key: string, path: string): Promise<ZipEntry | null> {
  const byteCount = await storage.getSize(key);
  if (byteCount === null) return null;
  return {
    path,
    byteCount,
    async open() {
      const body = await storage.read(key);
      if (!body) throw new Error('a stored file was deleted during the download');
      return body;
    },
  };
}

/**
 * Each pack's `pack.json` and originals. A damaged file goes in as it is stored and a missing one is left
 * out, so that the download succeeds and the verifier names the file.
 */
export async function listPackEntries(storage: Storage, share: Share): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  for (const [packIndex, { id, pack }] of share.packs.entries()) {
    const prefix = getPackPathPrefix(share, packIndex);
    const mediaEntries = await Promise.all(
      pack.captures.map(
        (record) =>
          record && findStoredEntry(storage, getOriginalKey(id, record), prefix + getMediaPath(record)),
      ),
    );
    entries.push(
      createJsonEntry(`${prefix}pack.json`, pack),
      ...mediaEntries.filter((entry) => entry !== null),
    );
  }
  return entries;
}
