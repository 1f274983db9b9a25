import { getKeyFingerprint } from '@photo-proof/protocol/signing';
import { computed, makeObservable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';
import { coalesceCalls } from '../../concurrency/coalesce-calls';
import { listDeviceKeys, type RegisteredKey, saveDeviceKey } from '../../database/device-keys';
import { AppError } from '../../errors/app-error';
import { reportError } from '../../errors/report-error';
import type { AttestedKey } from '../../ports/key-store';
import type { UserContext } from '../session/user-context';
import { getKeyAlias } from './key-alias';
import { getNextGeneration, isKeyOnServer, registerExistingKey, registerNewKey } from './key-registration';

export interface DeviceSigner extends RegisteredKey {
  sign(message: Uint8Array): Promise<string>;
}

/**
 * New packs use the current key, which is replaced when the Keystore or the server loses it. One key must
 * sign a whole pack, so a replaced key that is still in the Keystore continues the packs that it began.
 */
export class DeviceKeyStore {
  /** In order of generation, then of registration. */
  keys: RegisteredKey[] = [];
  /** Replaces the current key if the Keystore or the server has lost it. Never rejects. */
  readonly synchronize = coalesceCalls(() => this.prepare().then(() => this.#checkServer()));
  readonly #context: UserContext;
  readonly #runExclusively = pLimit(1);
  #keyStoreCheck: Promise<void> | null = null;
  /** Of the keys that were not in the Keystore at the last check. */
  #lostKeyIds = new Set<string>();

  constructor(context: UserContext, keys: RegisteredKey[]) {
    this.#context = context;
    this.keys = keys;
    makeObservable(this, { keys: observableRef, fingerprint: computed });
  }

  get currentKey(): RegisteredKey | null {
    return this.keys.at(-1) ?? null;
  }

  get fingerprint(): string | null {
    return this.currentKey && getKeyFingerprint(this.currentKey.publicKeySpki);
  }

  /** The last registration of the key with `preferredKeyId`, or the current key if that one cannot sign. */
  selectKey(preferredKeyId: string | null): RegisteredKey | null {
    const key = this.keys.findLast(({ id }) => this.isSameKey(id, preferredKeyId));
    return key && !this.#lostKeyIds.has(key.id) ? key : this.currentKey;
  }

  /** Whether both ids are registrations of one public key. */
  isSameKey(firstId: string, secondId: string | null): boolean {
    if (firstId === secondId) return true;
    const firstKey = this.#findKey(firstId);
    return firstKey !== undefined && firstKey.publicKeySpki === this.#findKey(secondId)?.publicKeySpki;
  }

  /** Registers a key ahead of its first use. Never rejects. */
  async prepare(): Promise<void> {
    await Promise.allSettled([this.getSigner()]);
  }

  /** Signs with the result of `selectKey`. Needs the network only if the Keystore lacks the current key. */
  async getSigner(preferredKeyId: string | null = null): Promise<DeviceSigner> {
    const { ports, userId } = this.#context;
    this.#keyStoreCheck ??= this.#checkKeyStore().catch((error: unknown) => this.#throwUnavailable(error));
    await this.#keyStoreCheck;
    const key = this.selectKey(preferredKeyId);
    if (!key) this.#throwUnavailable(new Error('no key is registered'));
    const alias = getKeyAlias('device', userId, key.generation);
    return {
      ...key,
      sign: (message) =>
        ports.keyStore.sign(alias, message).catch((error: unknown) => this.#throwUnavailable(error)),
    };
  }

  /**
   * Registers a key that the server has lost again, so that the packs it began can be finished. It is
   * replaced first, since no new pack may use a registration that fails `device_attest`.
   */
  async restoreRegistration(keyId: string): Promise<void> {
    await this.#replaceIfCurrent(keyId);
    const key = this.#findKey(keyId);
    const storedKey = key && (await this.#readStoredKey(key));
    if (!key || !storedKey) {
      throw new AppError('device_key_replaced', `device key ${keyId} is not in the Keystore`);
    }
    await this.#addKey({ ...key, id: await registerExistingKey(this.#context, storedKey) });
  }

  async #checkKeyStore(): Promise<void> {
    const { keys, currentKey } = this;
    const lostKeyIds = new Set<string>();
    for (const key of keys) if (!(await this.#readStoredKey(key))) lostKeyIds.add(key.id);
    this.#lostKeyIds = lostKeyIds;
    if (!currentKey || lostKeyIds.has(currentKey.id)) await this.#replaceIfCurrent(currentKey?.id);
  }

  /** A server that was restored from a backup lacks the keys that were registered after it. */
  async #checkServer(): Promise<void> {
    const key = this.currentKey;
    if (!key) return;
    try {
      if (!(await isKeyOnServer(this.#context, key.publicKeySpki))) await this.#replaceIfCurrent(key.id);
    } catch (error) {
      reportError(this.#context.ports, 'device_key', error);
    }
  }

  /** `keyId` is undefined for the account's first key. Concurrent calls register one key between them. */
  #replaceIfCurrent(keyId: string | undefined): Promise<void> {
    return this.#runExclusively(async () => {
      if (this.currentKey?.id !== keyId) return;
      await this.#addKey(await registerNewKey(this.#context, getNextGeneration(this.keys)));
    });
  }

  async #addKey(key: RegisteredKey): Promise<void> {
    const { ports, userId } = this.#context;
    await saveDeviceKey(ports.database, userId, key);
    const keys = await listDeviceKeys(ports.database, userId);
    runInAction(() => (this.keys = keys));
  }

  #findKey(keyId: string | null): RegisteredKey | undefined {
    return this.keys.find(({ id }) => id === keyId);
  }

  async #readStoredKey({ generation, publicKeySpki }: RegisteredKey): Promise<AttestedKey | null> {
    const { ports, userId } = this.#context;
    const storedKey = await ports.keyStore.getKey(getKeyAlias('device', userId, generation));
    return storedKey?.publicKeySpki === publicKeySpki ? storedKey : null;
  }

  /** The next `getSigner` looks in the Keystore again. */
  #throwUnavailable(cause: unknown): never {
    this.#keyStoreCheck = null;
    reportError(this.#context.ports, 'device_key', cause);
    throw new AppError(
      'device_key_unavailable',
      `the device key of user ${this.#context.userId} cannot sign`,
      { cause },
    );
  }
}
