import { readSealedPhoto } from './read-sealed-photo';
import { reducePhoto, type ReductionOptions } from './reduce-photo';
import { storePreview, type PreviewDependencies, type PreviewSize } from './stored-previews';

type Previews = Record<PreviewSize, Buffer>;

const REDUCTION_BY_SIZE: Record<PreviewSize, ReductionOptions> = {
  preview: { maxEdgePixels: 1280, quality: 74, isProgressive: true },
  thumbnail: { maxEdgePixels: 400, quality: 72 },
};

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
  if (!capture || !preview || !thumbnail) return null;

  try {
    await storePreview(dependencies, { packId, ...capture }, 'preview', preview.jpeg);
    await storePreview(dependencies, { packId, ...capture }, 'thumbnail', thumbnail.jpeg);
  } catch (err) {
    dependencies.logger.warn({ err }, 'storing a preview failed; the next request renders it again');
  }
  return { preview: preview.jpeg, thumbnail: thumbnail.jpeg };
}
