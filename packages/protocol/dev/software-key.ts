import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { encodeSequence } from '../src/der/encode-der';
import { OIDS } from '../src/der/object-identifiers';
import { decodeBase64, encodeBase64 } from '../src/encoding/bytes';
import { encodeAlgorithm, encodeBitString } from './encode-der-values';

/** A P-256 key pair in base64. */
export interface SoftwareKey {
  privateKey: string;
  publicKeySpki: string;
}

/** A deliberately public secret: every process derives the same one from `label`. */
export function derivePublicSecret(label: string): Uint8Array {
  return sha256(new TextEncoder().encode(label));
}

export function createSoftwareKey(secretKey: Uint8Array = p256.utils.randomSecretKey()): SoftwareKey {
  const spki = encodeSequence(
    encodeAlgorithm(OIDS.ecPublicKey, OIDS.p256),
    encodeBitString(p256.getPublicKey(secretKey, false)),
  );
  return { privateKey: encodeBase64(secretKey), publicKeySpki: encodeBase64(spki) };
}

/** Signs as Android Keystore does: SHA-256, DER, and S not normalised. Returns base64. */
export function signWithSimulatedKey(key: Pick<SoftwareKey, 'privateKey'>, message: Uint8Array): string {
  return encodeBase64(p256.sign(message, decodeBase64(key.privateKey), { format: 'der', lowS: false }));
}
