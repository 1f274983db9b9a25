import { base64, hex } from '@scure/base';

/** Bytes that WebCrypto accepts: not backed by a SharedArrayBuffer. */
export type Bytes = Uint8Array<ArrayBuffer>;

export function encodeBase64(bytes: Uint8Array): string {
  return base64.encode(bytes);
}

/** Throws unless `text` is standard padded base64. */
export function decodeBase64(text: string): Bytes {
  return base64.decode(text) as Bytes;
}

export function encodeHex(bytes: Uint8Array): string {
  return hex.encode(bytes);
}

export function decodeHex(text: string): Bytes {
  return hex.decode(text) as Bytes;
}
