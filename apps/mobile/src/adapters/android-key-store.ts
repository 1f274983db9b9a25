import { encodeBase64 } from '@photo-proof/protocol/signing';
import pLimit from 'p-limit';
import type { NativeKey, NativeKeyStore } from '../../modules/photo-proof/src/native-key-store';
import type { AttestedKey, BiometricResult, KeyStore } from '../ports/key-store';
import { getNativeErrorCode } from './get-native-error-code';

const MAX_SIGNING_ATTEMPT_COUNT = 3;
const BIOMETRIC_RESULT_BY_ERROR_CODE: Record<string, BiometricResult> = {
  ERR_KEY_INVALIDATED: { status: 'key_invalidated' },
  ERR_BIOMETRIC_10: { status: 'declined' }, // ERROR_USER_CANCELED
  ERR_BIOMETRIC_13: { status: 'declined' }, // ERROR_NEGATIVE_BUTTON
};

export function createAndroidKeyStore(nativeKeyStore: NativeKeyStore): KeyStore {
  // StrongBox has few operation slots, and Keystore aborts the oldest operation when they run out.
  const runSerially = pLimit(1);

  return {
    async generateDeviceKey(alias, challenge) {
      return toAttestedKey(await generateStrongestKey(nativeKeyStore, alias, encodeBase64(challenge)));
    },
    async generateBiometricKey(alias, challenge) {
      // In the TEE, because the user waits for this key after tapping Done and StrongBox is slower.
      const options = {
        challenge: encodeBase64(challenge),
        usesStrongBox: false,
        requiresBiometric: true,
      };
      const key = await nativeKeyStore.generateKey(alias, options).then(toAttestedKey, () => null);
      return key?.attestationChain.length ? key : null;
    },
    async getKey(alias) {
      const key = await nativeKeyStore.getKey(alias);
      return key && toAttestedKey(key);
    },
    deleteKey: (alias) => nativeKeyStore.deleteKey(alias),
    sign: (alias, message) => runSerially(() => signOrDeleteKey(nativeKeyStore, alias, message)),
    async signWithBiometric(alias, message, prompt) {
      try {
        return {
          status: 'signed',
          signature: await nativeKeyStore.signWithBiometric(alias, message, prompt),
        };
      } catch (error) {
        return BIOMETRIC_RESULT_BY_ERROR_CODE[getNativeErrorCode(error)] ?? { status: 'unavailable' };
      }
    },
  };
}

/** Tries StrongBox, the TEE, then the TEE without attestation. Keystore has no fallback of its own. */
async function generateStrongestKey(
  nativeKeyStore: NativeKeyStore,
  alias: string,
  challenge: string,
): Promise<NativeKey> {
  const teeOptions = { challenge, usesStrongBox: false, requiresBiometric: false };
  if (nativeKeyStore.hasStrongBox()) {
    try {
      return await nativeKeyStore.generateKey(alias, { ...teeOptions, usesStrongBox: true });
    } catch {
      // Some phones advertise StrongBox but cannot generate or attest a key in it.
    }
  }
  try {
    return await nativeKeyStore.generateKey(alias, teeOptions);
  } catch (error) {
    // An unattested key fails `device_attest` in every later pack, so a transient failure must not cause one.
    if (getNativeErrorCode(error) === 'ERR_KEY_STORE_TRANSIENT') throw error;
    return nativeKeyStore.generateKey(alias, { ...teeOptions, challenge: null });
  }
}

/**
 * An invalidated key keeps its certificates, so `getKey` would report it as present and it would never be
 * replaced. Before Android 13 a transient failure has the same code, hence the repeated attempts.
 */
async function signOrDeleteKey(
  nativeKeyStore: NativeKeyStore,
  alias: string,
  message: Uint8Array,
): Promise<string> {
  for (let attemptCount = 0; attemptCount < MAX_SIGNING_ATTEMPT_COUNT; attemptCount++) {
    try {
      return await nativeKeyStore.sign(alias, message);
    } catch (error) {
      if (getNativeErrorCode(error) !== 'ERR_KEY_INVALIDATED') throw error;
    }
  }
  await nativeKeyStore.deleteKey(alias);
  throw new Error(`the key with alias ${alias} was invalidated and has been deleted`);
}

function toAttestedKey({ publicKeySpki, certificateChain }: NativeKey): AttestedKey {
  return { publicKeySpki, attestationChain: certificateChain.length > 1 ? certificateChain : [] };
}
