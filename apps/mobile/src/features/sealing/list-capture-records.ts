import { type CaptureRecord, MIME_BY_KIND } from '@photo-proof/protocol/signing';
import type { UnsealedPack } from './unsealed-pack';

/** The records of the captures that have been signed. */
export function listCaptureRecords(pack: UnsealedPack): CaptureRecord[] {
  return pack.captures.flatMap(({ index, kind, shutter, caption, signedFile }) => {
    if (!signedFile) return [];
    const { sha256, bytes, duration_ms, device_sig } = signedFile;
    return {
      index,
      kind,
      mime: MIME_BY_KIND[kind],
      bytes,
      duration_ms,
      sha256,
      ...shutter,
      caption,
      device_sig,
    };
  });
}
