import QuickLRU from 'quick-lru';
import { OIDS } from '../der/object-identifiers';
import { readChildren, readDer } from '../der/read-der';
import { readObjectIdentifier } from '../der/read-der-values';
import { type Bytes, decodeBase64 } from '../encoding/bytes';
import { hashBytes } from '../encoding/hashes';
import { getErrorMessage } from '../protocol-error';
import { toRawEcdsaSignature } from './ecdsa-signature';

export interface SignatureAlgorithm {
  name: string;
  hash?: string;
  /** For ECDSA. If omitted, the key's own curve is accepted. */
  namedCurve?: string;
}

export interface SignatureOutcome {
  status: 'valid' | 'invalid' | 'unsupported';
  description: string;
}

/** Never rejects. Strings are base64. */
export type SignatureVerifier = (message: Bytes, signature: Bytes | string) => Promise<SignatureOutcome>;

export const P256_SHA256: SignatureAlgorithm = { name: 'ECDSA', hash: 'SHA-256', namedCurve: 'P-256' };
export const ED25519: SignatureAlgorithm = { name: 'Ed25519' };

interface Curve {
  namedCurve: string;
  scalarLength: number;
}

const CURVES: Record<string, Curve> = {
  [OIDS.p256]: { namedCurve: 'P-256', scalarLength: 32 },
  [OIDS.p384]: { namedCurve: 'P-384', scalarLength: 48 },
  [OIDS.p521]: { namedCurve: 'P-521', scalarLength: 66 },
};

interface ImportedKey {
  key: Awaited<ReturnType<typeof crypto.subtle.importKey>>;
  curve: Curve | undefined;
}

// An import takes longer than a verification, and the same issuers, phones and server keys recur across packs.
const keyCache = new QuickLRU<string, ImportedKey['key']>({ maxSize: 500 });

/** Imports the key once, however many signatures are verified under it. */
export function createSignatureVerifier(
  publicKeySpki: Bytes | string,
  algorithm: SignatureAlgorithm,
): SignatureVerifier {
  let importedKey: Promise<ImportedKey> | undefined;
  return async (message, signature) => {
    try {
      const { key, curve } = await (importedKey ??= importPublicKey(publicKeySpki, algorithm));
      const encoded = toBytes(signature);
      const rawSignature = curve ? toRawEcdsaSignature(encoded, curve.scalarLength) : encoded;
      const status = (await crypto.subtle.verify(algorithm, key, rawSignature, message))
        ? 'valid'
        : 'invalid';
      return { status, description: `${status} signature` };
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotSupportedError') {
        return { status: 'unsupported', description: `this runtime does not support ${algorithm.name}` };
      }
      return { status: 'invalid', description: `malformed key or signature: ${getErrorMessage(error)}` };
    }
  };
}

export function isP256PublicKey(publicKeySpki: string): Promise<boolean> {
  return importPublicKey(publicKeySpki, P256_SHA256).then(
    () => true,
    () => false,
  );
}

async function importPublicKey(
  publicKeySpki: Bytes | string,
  algorithm: SignatureAlgorithm,
): Promise<ImportedKey> {
  const spki = toBytes(publicKeySpki);
  const curve = algorithm.name === 'ECDSA' ? readCurve(spki) : undefined;
  const parameters = { namedCurve: curve?.namedCurve, ...algorithm };
  const cacheKey = hashBytes(spki) + JSON.stringify(parameters);
  const key =
    keyCache.get(cacheKey) ?? (await crypto.subtle.importKey('spki', spki, parameters, false, ['verify']));
  keyCache.set(cacheKey, key);
  return { key, curve };
}

function readCurve(spki: Bytes): Curve {
  const [keyAlgorithm] = readChildren(readDer(spki));
  const oid = readObjectIdentifier(readChildren(keyAlgorithm)[1]);
  const curve = CURVES[oid];
  if (!curve) throw new RangeError(`curve is ${oid}, expected P-256, P-384 or P-521`);
  return curve;
}

function toBytes(value: Bytes | string): Bytes {
  return typeof value === 'string' ? decodeBase64(value) : value;
}
