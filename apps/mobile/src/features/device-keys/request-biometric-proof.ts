import { type BiometricProof, decodeBase64, getBiometricChallenge } from '@photo-proof/protocol/signing';
import type { RegisteredKey } from '../../database/device-keys';
import { reportError } from '../../errors/report-error';
import type { AttestedKey, BiometricPromptText } from '../../ports/key-store';
import type { UserContext } from '../session/user-context';
import { getKeyAlias } from './key-alias';

const PROMPT_TEXT: BiometricPromptText = {
  title: 'Confirm this pack',
  subtitle: 'Adds your confirmation to the proof',
  cancelLabel: 'Seal without it',
};

/** Shows the biometric prompt. Null if the user declines or the phone cannot: neither stops a seal. */
export async function requestBiometricProof(
  { ports, userId }: UserContext,
  deviceKey: RegisteredKey,
  message: Uint8Array,
): Promise<BiometricProof | null> {
  const { keyStore } = ports;
  const alias = getKeyAlias('biometric', userId, deviceKey.generation);

  function generateKey(): Promise<AttestedKey | null> {
    return keyStore.generateBiometricKey(alias, decodeBase64(getBiometricChallenge(deviceKey.publicKeySpki)));
  }

  try {
    let key = (await keyStore.getKey(alias)) ?? (await generateKey());
    let result = key && (await keyStore.signWithBiometric(alias, message, PROMPT_TEXT));
    if (result?.status === 'key_invalidated') {
      key = await generateKey();
      result = key && (await keyStore.signWithBiometric(alias, message, PROMPT_TEXT));
    }
    if (!key || result?.status !== 'signed') return null;
    return {
      public_key_spki: key.publicKeySpki,
      attestation_chain: key.attestationChain,
      signature: result.signature,
    };
  } catch (error) {
    reportError(ports, 'biometric', error);
    return null;
  }
}
