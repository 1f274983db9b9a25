import type { Metadata } from 'sharp';
import { runSharp } from './run-sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const START_OF_SCAN_MARKER = Buffer.from([0xff, 0xda]);
const TIMEOUT_SECONDS = 20;

/** Admits a 200-megapixel sensor. Cameras write a single scan, which is decoded a few rows at a time. */
const MAX_PIXEL_COUNT = 210_000_000;
/** A progressive JPEG is held whole in memory, and every scan is a pass over all of it. */
const MAX_PROGRESSIVE_PIXEL_COUNT = 25_000_000;
const MAX_PROGRESSIVE_SCAN_COUNT = 64;

export interface ReductionOptions {
  maxEdgePixels: number;
  quality: number;
  isProgressive?: boolean;
}

export interface ReducedPhoto {
  jpeg: Buffer;
  width: number;
  height: number;
}

function hasTooManyScans(jpeg: Buffer): boolean {
  let offset = 0;
  for (let scanCount = 0; scanCount <= MAX_PROGRESSIVE_SCAN_COUNT; scanCount++) {
    offset = jpeg.indexOf(START_OF_SCAN_MARKER, offset + 1);
    if (offset === -1) return false;
  }
  return true;
}

function isWithinDecodingLimits(jpeg: Buffer, { isProgressive, width, height }: Metadata): boolean {
  return !isProgressive || (width * height <= MAX_PROGRESSIVE_PIXEL_COUNT && !hasTooManyScans(jpeg));
}

/** An upright sRGB copy without metadata. Null unless `original` is a JPEG that decodes within the limits. */
export async function reducePhoto(
  original: Buffer,
  { maxEdgePixels, quality, isProgressive = false }: ReductionOptions,
): Promise<ReducedPhoto | null> {
  // sharp picks a decoder by content, so this check keeps users' bytes away from its SVG, TIFF and HEIF parsers.
  if (!original.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return null;

  return runSharp(async (createImage) => {
    try {
      // Some cameras write JPEGs that raise harmless warnings, which sharp refuses by default.
      const image = createImage(original, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' });
      if (!isWithinDecodingLimits(original, await image.metadata())) return null;
      const { data, info } = await image
        .autoOrient()
        .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true, kernel: 'cubic' })
        .jpeg({ quality, progressive: isProgressive })
        .timeout({ seconds: TIMEOUT_SECONDS })
        .toBuffer({ resolveWithObject: true });
      return { jpeg: data, width: info.width, height: info.height };
    } catch {
      return null;
    }
  });
}
