import { ProtocolError } from './protocol-error';

const MEBIBYTE = 1024 * 1024;

/** For one `pack.json` or trust document. */
export const MAX_DOCUMENT_BYTES = 4 * MEBIBYTE;
export const MAX_NESTING_DEPTH = 32;
export const MAX_VALUE_COUNT = 50_000;
export const MAX_CAPTURE_COUNT = 1000;

export const MAX_TIMESTAMP_TOKEN_BYTES = 32 * 1024;
/** ASN.1 elements. Real tokens have several hundred. */
export const MAX_TIMESTAMP_NODE_COUNT = 2000;
export const MAX_TIMESTAMP_CERTIFICATE_COUNT = 8;

/** The largest collection, zipped again on macOS, has about 3,100 entries. */
export const MAX_BUNDLE_ENTRY_COUNT = 4000;
export const MAX_BUNDLE_PACK_COUNT = 100;
export const MAX_PATH_LENGTH = 1024;
export const MAX_MEDIA_BYTES = 1024 * MEBIBYTE;
/** For all `pack.json` files together, which are held in memory. */
export const MAX_BUNDLE_DOCUMENT_BYTES = 16 * MEBIBYTE;

/** Photos and videos barely compress, so a zip that inflates further is not a pack. */
export function getMaxInflatedBytes(zipBytes: number): number {
  return 2 * zipBytes + 64 * MEBIBYTE;
}

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new ProtocolError('limit_exceeded', `${name} exceeds the limit of ${limit}`);
}
