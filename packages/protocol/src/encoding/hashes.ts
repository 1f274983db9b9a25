import { sha256 } from '@noble/hashes/sha2.js';
import { decodeBase64, encodeHex } from './bytes';
import { encodeCanonicalJson } from './canonical-json';

/** SHA-256 in JavaScript, since Hermes has no WebCrypto. For records and keys; too slow for media. */
export function hashBytes(bytes: Uint8Array): string {
  return encodeHex(sha256(bytes));
}

export function hashCanonicalJson(value: object): string {
  return hashBytes(encodeCanonicalJson(value));
}

/** The SHA-256 of a base64 SubjectPublicKeyInfo. */
export function getKeyFingerprint(publicKeySpki: string): string {
  return hashBytes(decodeBase64(publicKeySpki));
}
