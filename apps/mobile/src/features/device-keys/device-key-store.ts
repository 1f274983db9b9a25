import { decodeBase64, getKeyFingerprint } from '@photo-proof/protocol/signing';
import { computed, makeObservable, observableRef, runInAction } from 'mobx';
import { throwIfAborted } from '../../concurrency/abort-signals';
import { type RegisteredKey, saveDeviceKey } from '../../database/users';
import { AppError } from '../../errors/app-error';
import { reportError } from '../../errors/report-error';
import type { UserContext } from '../session/user-context';
import { getKeyAlias } from './key-alias';

export interface DeviceSigner extends RegisteredKey {
  sign(message: Uint8Array): Promise<string>;
}

export class DeviceKeyStore {
  registeredKey: RegisteredKey | null = null;
  readonly #context: UserContext;
  readonly #alias: string;
  #verifiedKey: Promise<RegisteredKey> | null = null;

  constructor(context: UserContext, registeredKey: RegisteredKey | null) {
    this.#context = context;
    this.#alias = getKeyAlias('device', context.userId);
    this.registeredKey = registeredKey;
    makeObservable(this, { registeredKey: observableRef, fingerprint: computed });
  }

  get fingerprint(): string | null {
    return this.registeredKey && getKeyFingerprint(this.registeredKey.publicKeySpki);
  }

  /** Registers a key ahead of its first use. Never rejects. */
  async prepare(): Promise<void> {
    await Promise.allSettled([this.getSigner()]);
  }

  /** Needs the network only if the Keystore does not hold the registered key. */
  async getSigner(): Promise<DeviceSigner> {
    const { keyStore } = this.#context.ports;
    this.#verifiedKey ??= this.#findOrRegisterKey().catch((error: unknown) => this.#throwUnavailable(error));
    return {
      ...(await this.#verifiedKey),
      sign: (message) =>
        keyStore.sign(this.#alias, message).catch((error: unknown) => this.#throwUnavailable(error)),
    };
  }

  async #findOrRegisterKey(): Promise<RegisteredKey> {
    const storedKey = await this.#context.ports.keyStore.getKey(this.#alias);
    if (storedKey && this.registeredKey?.publicKeySpki === storedKey.publicKeySpki) return this.registeredKey;
    return this.#registerNewKey();
  }

  async #registerNewKey(): Promise<RegisteredKey> {
    const { api, ports, userId, signal } = this.#context;
    const challenge = await api.createAttestationChallenge();
    // After a sign-out, the next session of the account may already be using this alias.
    throwIfAborted(signal);
    // The biometric key is attested with the fingerprint of the device key that is being replaced.
    await ports.keyStore.deleteKey(getKeyAlias('biometric', userId));
    const { publicKeySpki, attestationChain } = await ports.keyStore.generateDeviceKey(
      this.#alias,
      decodeBase64(challenge),
    );
    const id = await api.registerDeviceKey({
      platform: 'android',
      public_key_spki: publicKeySpki,
      attestation_chain: attestationChain,
      attestation_challenge: challenge,
    });
    const key = { id, publicKeySpki };
    await saveDeviceKey(ports.database, userId, key);
    runInAction(() => (this.registeredKey = key));
    return key;
  }

  /** The next `getSigner` looks in the Keystore again. */
  #throwUnavailable(cause: unknown): never {
    this.#verifiedKey = null;
    reportError(this.#context.ports, 'device_key', cause);
    throw new AppError('device_key_unavailable', `the key with alias ${this.#alias} cannot sign`, { cause });
  }
}
