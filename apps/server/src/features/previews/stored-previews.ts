import { hash, timingSafeEqual } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Dependencies } from '../../dependencies';
import type { Settings } from '../../settings/settings';
import { computeHmac } from '../auth/secrets';
import { getPackDirectory } from '../files/storage-keys';

export type PreviewSize = 'preview' | 'thumbnail';
export type PreviewDependencies = Pick<Dependencies, 'database' | 'storage' | 'settings' | 'logger'>;

export interface SealedPhoto {
  packId: string;
  index: number;
  sha256: string;
}

const TAG_BYTES = 32;

export function getPreviewKey(packId: string, index: number, size: PreviewSize): string {
  return `${getPackDirectory(packId)}/${index}-${size}`;
}

/** Precedes the JPEG in the storage, and proves that this service reduced it from an original with `sha256`. */
function computeTag(settings: Settings, { sha256 }: SealedPhoto, size: PreviewSize, jpeg: Buffer): Buffer {
  const message = `${sha256} ${size} ${hash('sha256', jpeg)}`;
  return Buffer.from(computeHmac(settings, 'preview', message), 'base64url');
}

export async function storePreview(
  { database, storage, settings }: PreviewDependencies,
  photo: SealedPhoto,
  size: PreviewSize,
  jpeg: Buffer,
): Promise<void> {
  const key = getPreviewKey(photo.packId, photo.index, size);
  const content = Buffer.concat([computeTag(settings, photo, size, jpeg), jpeg]);
  const stagedFile = await storage.stage(key, Readable.from(content), content.length);
  try {
    await database.transaction().execute(async (transaction) => {
      // Deletion updates this row before it removes the files, so it either waits for this commit or prevents it.
      const sealedPack = await transaction
        .selectFrom('packs')
        .select('id')
        .where('id', '=', photo.packId)
        .where('state', '=', 'sealed')
        .forShare()
        .executeTakeFirst();
      if (sealedPack) await stagedFile.commit();
    });
  } finally {
    await stagedFile.discard();
  }
}

/** Null if none is stored, or if its tag is wrong: the file was replaced, or TOKEN_SECRET has changed. */
export async function readStoredPreview(
  { storage, settings }: PreviewDependencies,
  photo: SealedPhoto,
  size: PreviewSize,
): Promise<Buffer | null> {
  const body = await storage.read(getPreviewKey(photo.packId, photo.index, size));
  if (!body) return null;
  const content = Buffer.concat(await body.toArray());
  if (content.length < TAG_BYTES) return null;
  const [tag, jpeg] = [content.subarray(0, TAG_BYTES), content.subarray(TAG_BYTES)];
  return timingSafeEqual(tag, computeTag(settings, photo, size, jpeg)) ? jpeg : null;
}
