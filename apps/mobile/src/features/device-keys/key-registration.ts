import { decodeBase64, encodeBase64 } from '@photo-proof/protocol/signing';
import { throwIfAborted } from '../../concurrency/abort-signals';
import type { RegisteredKey } from '../../database/device-keys';
import { hasErrorCode } from '../../errors/app-error';
import type { AttestedKey } from '../../ports/key-store';
import type { UserContext } from '../session/user-context';
import { getKeyAlias } from './key-alias';

const UNISSUED_CHALLENGE = encodeBase64(new Uint8Array(32));

/** `keys` is in order of generation. */
export function getNextGeneration(keys: RegisteredKey[]): number {
  return (keys.at(-1)?.generation ?? -1) + 1;
}

export async function registerNewKey(context: UserContext, generation: number): Promise<RegisteredKey> {
  const { api, ports, userId, signal } = context;
  const challenge = await api.createAttestationChallenge();
  // After a sign-out, the next session of the account may already be using this alias.
  throwIfAborted(signal);
  // A biometric key left under this generation is attested with the fingerprint of another device key.
  await ports.keyStore.deleteKey(getKeyAlias('biometric', userId, generation));
  const key = await ports.keyStore.generateDeviceKey(
    getKeyAlias('device', userId, generation),
    decodeBase64(challenge),
  );
  return { id: await sendKey(context, key, challenge), publicKeySpki: key.publicKeySpki, generation };
}

/** Resolves to the key's new id. Its chain holds an earlier challenge, so its packs fail `device_attest`. */
export async function registerExistingKey(context: UserContext, key: AttestedKey): Promise<string> {
  return sendKey(context, key, await context.api.createAttestationChallenge());
}

/** Registers nothing: the server answers for a key that it has before it checks the challenge. */
export async function isKeyOnServer(context: UserContext, publicKeySpki: string): Promise<boolean> {
  try {
    await sendKey(context, { publicKeySpki, attestationChain: [] }, UNISSUED_CHALLENGE);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'invalid_challenge')) return false;
    throw error;
  }
}

function sendKey({ api }: UserContext, key: AttestedKey, challenge: string): Promise<string> {
  return api.registerDeviceKey({
    platform: 'android',
    public_key_spki: key.publicKeySpki,
    attestation_chain: key.attestationChain,
    attestation_challenge: challenge,
  });
}
