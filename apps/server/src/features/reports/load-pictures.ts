import type { CaptureRecord } from '@photo-proof/protocol';
import pLimit from 'p-limit';
import { readSealedPhoto } from '../previews/read-sealed-photo';
import { reducePhoto } from '../previews/reduce-photo';
import { readStoredPreview, type PreviewDependencies } from '../previews/stored-previews';
import type { Exhibit } from './verify-share';

const DECODE_CONCURRENCY = 3;
const JPEG_QUALITY = 75;
/** 250 dots per inch on the page. Much larger, and a 12-megapixel JPEG could not be decoded at half scale. */
const MAX_EDGE_PIXELS = 1280;
const TYPICAL_BYTES_PER_SQUARED_EDGE = 0.15;

/** 25 pictures of this size leave room for the rest of a 10 MB report. */
const MAX_PICTURE_BYTES = 360_000;
const MIN_PICTURE_BYTES = 60_000;
/** Keeps the report of a large collection small enough to e-mail. */
const TOTAL_PICTURE_BYTES = 18_000_000;

/** pdfkit's handle to an image. It is written once, however often it is drawn, and then frees its bytes. */
export type Picture = PDFKit.Mixins.ImageSrc;

export type PictureLoader = (exhibit: Exhibit) => Promise<Picture | null>;

/** pdfkit has this method, but its type definitions lack it. */
interface ImageOpener {
  openImage(bytes: Buffer): Picture;
}

async function reduceToSize(photo: Buffer, maxEdgePixels: number, maxBytes: number): Promise<Buffer | null> {
  const reduced = await reducePhoto(photo, {
    maxEdgePixels: Math.floor(maxEdgePixels),
    quality: JPEG_QUALITY,
  });
  if (!reduced) return null;
  if (reduced.jpeg.length <= maxBytes) return reduced.jpeg;
  const scale = 0.95 * Math.sqrt(maxBytes / reduced.jpeg.length);
  return reduceToSize(reduced.jpeg, Math.max(reduced.width, reduced.height) * scale, maxBytes);
}

/**
 * Each picture comes from a stored preview whose tag names the sealed hash, or else from original bytes that
 * have just matched that hash. So a swapped file never appears beside a check mark.
 */
export function createPictureLoader(
  dependencies: PreviewDependencies,
  document: PDFKit.PDFDocument,
  exhibitCount: number,
): PictureLoader {
  const maxBytes = Math.min(
    Math.max(TOTAL_PICTURE_BYTES / exhibitCount, MIN_PICTURE_BYTES),
    MAX_PICTURE_BYTES,
  );
  const maxEdgePixels = Math.min(Math.sqrt(maxBytes / TYPICAL_BYTES_PER_SQUARED_EDGE), MAX_EDGE_PIXELS);
  const limit = pLimit(DECODE_CONCURRENCY);
  const picturesByRecord = new Map<CaptureRecord, Promise<Picture | null>>();

  async function loadJpeg({ packId, record }: Exhibit): Promise<Buffer | null> {
    const preview = await readStoredPreview(dependencies, { ...record, packId }, 'preview');
    if (preview && preview.length <= maxBytes) return preview;
    const source = preview ?? (await readSealedPhoto(dependencies.storage, packId, record));
    if (!source) throw new Error('a stored file changed or was deleted while its report was rendered');
    return reduceToSize(source, maxEdgePixels, maxBytes);
  }

  async function loadPicture(exhibit: Exhibit): Promise<Picture | null> {
    if (exhibit.record.kind !== 'photo' || exhibit.status !== 'unchanged') return null;
    const jpeg = await loadJpeg(exhibit);
    return jpeg && (document as unknown as ImageOpener).openImage(jpeg);
  }

  return (exhibit) => {
    const picture = picturesByRecord.get(exhibit.record) ?? limit(loadPicture, exhibit);
    picturesByRecord.set(exhibit.record, picture);
    return picture;
  };
}
