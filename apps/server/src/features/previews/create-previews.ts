import { Readable } from 'node:stream';
import type { Dependencies } from '../../dependencies';
import { getPackDirectory } from '../files/storage-keys';
import { readSealedPhoto } from './read-sealed-photo';
import { reducePhoto, type ReductionOptions } from './reduce-photo';

export type PreviewSize = 'preview' | 'thumbnail';
export type Previews = Record<PreviewSize, Buffer>;
export type PreviewDependencies = Pick<Dependencies, 'database' | 'storage' | 'logger'>;

const REDUCTION_BY_SIZE: Record<PreviewSize, ReductionOptions> = {
  preview: { maxEdgePixels: 1280, quality: 74, isProgressive: true },
  thumbnail: { maxEdgePixels: 400, quality: 72 },
};

export function getPreviewKey(packId: string, index: number, size: PreviewSize): string {
  return `${getPackDirectory(packId)}/${index}-${size}`;
}

async function storePreview(
  { database, storage }: PreviewDependencies,
  packId: string,
  key: string,
  jpeg: Buffer,
): Promise<void> {
  const stagedFile = await storage.stage(key, Readable.from(jpeg), jpeg.length);
  try {
    await database.transaction().execute(async (transaction) => {
      // Deletion updates this row before it removes the files, so it either waits for this commit or prevents it.
      const sealedPack = await transaction
        .selectFrom('packs')
        .select('id')
        .where('id', '=', packId)
        .where('state', '=', 'sealed')
        .forShare()
        .executeTakeFirst();
      if (sealedPack) await stagedFile.commit();
    });
  } finally {
    await stagedFile.discard();
  }
}

/** Renders and stores both sizes. Null unless the capture is a decodable photo whose stored bytes are the sealed ones. */
export async function createPreviews(
  dependencies: PreviewDependencies,
  packId: string,
  index: number,
): Promise<Previews | null> {
  const capture = await dependencies.database
    .selectFrom('captures')
    .innerJoin('packs', 'packs.id', 'captures.pack_id')
    .select(['index', 'bytes', 'sha256'])
    .where('pack_id', '=', packId)
    .where('index', '=', index)
    .where('mime', '=', 'image/jpeg')
    .where('state', '=', 'sealed')
    .executeTakeFirst();
  const original = capture && (await readSealedPhoto(dependencies.storage, packId, capture));
  const preview = original && (await reducePhoto(original, REDUCTION_BY_SIZE.preview));
  const thumbnail = preview && (await reducePhoto(preview.jpeg, REDUCTION_BY_SIZE.thumbnail));
  if (!preview || !thumbnail) return null;

  try {
    await storePreview(dependencies, packId, getPreviewKey(packId, index, 'preview'), preview.jpeg);
    await storePreview(dependencies, packId, getPreviewKey(packId, index, 'thumbnail'), thumbnail.jpeg);
  } catch (err) {
    dependencies.logger.warn({ err }, 'storing a preview failed; the next request renders it again');
  }
  return { preview: preview.jpeg, thumbnail: thumbnail.jpeg };
}
