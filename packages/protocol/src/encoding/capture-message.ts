import type { CaptureRecord } from '../schemas/capture-record';
import type { Bytes } from './bytes';
import { encodeCanonicalJson } from './canonical-json';

export type SignedCaptureFields = Pick<CaptureRecord, 'sha256' | 'captured_at' | 'lat' | 'lon' | 'index'>;

/** The bytes that the device key signs at the shutter. */
export function encodeCaptureMessage(packId: string, capture: SignedCaptureFields): Bytes {
  const { sha256, captured_at, lat, lon, index } = capture;
  return encodeCanonicalJson({ sha256, captured_at, lat, lon, pack_id: packId, index });
}
