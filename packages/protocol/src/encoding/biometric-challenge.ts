import { decodeHex, encodeBase64 } from './bytes';
import { getKeyFingerprint } from './hashes';

/** The attestation challenge of a biometric key, in base64: the 32 bytes of the device key's fingerprint. */
export function getBiometricChallenge(devicePublicKeySpki: string): string {
  return encodeBase64(decodeHex(getKeyFingerprint(devicePublicKeySpki)));
}
