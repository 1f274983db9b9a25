import { createPrivateKey, createPublicKey, generateKeyPairSync, sign, type KeyObject } from 'node:crypto';
import { getKeyFingerprint } from '@photo-proof/protocol';

export interface SealKey {
  id: string;
  publicKeySpki: string;
  sign(message: Uint8Array): Uint8Array;
}

function importPrivateKey(pkcs8Base64: string): KeyObject {
  return createPrivateKey({ key: Buffer.from(pkcs8Base64, 'base64'), format: 'der', type: 'pkcs8' });
}

export function isSealPrivateKey(pkcs8Base64: string): boolean {
  try {
    return importPrivateKey(pkcs8Base64).asymmetricKeyType === 'ed25519';
  } catch {
    return false;
  }
}

/** A value for `SEAL_PRIVATE_KEY`. */
export function generateSealPrivateKey(): string {
  return generateKeyPairSync('ed25519')
    .privateKey.export({ format: 'der', type: 'pkcs8' })
    .toString('base64');
}

export function loadSealKey(pkcs8Base64: string): SealKey {
  const privateKey = importPrivateKey(pkcs8Base64);
  const publicKeySpki = createPublicKey(privateKey)
    .export({ format: 'der', type: 'spki' })
    .toString('base64');
  return {
    id: getKeyFingerprint(publicKeySpki),
    publicKeySpki,
    sign: (message) => sign(null, message, privateKey),
  };
}
