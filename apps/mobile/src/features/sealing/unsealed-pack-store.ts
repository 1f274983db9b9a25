import { type Profile, TEXT_LIMITS } from '@photo-proof/protocol/signing';
import { action, actionBound, computed, makeObservable, observable, runInAction } from 'mobx';
import { listCaptures } from '../../database/captures';
import {
  deleteUnsealedPack,
  type Guide,
  insertUnsealedPack,
  listUnsealedPacks,
  saveSealingStatus,
  type SealingStatus,
  type UnsealedPackState,
} from '../../database/unsealed-packs';
import { AppError } from '../../errors/app-error';
import { reportError } from '../../errors/report-error';
import { cleanText } from '../../text/clean-text';
import type { CollectionChoice, CollectionStore } from '../collections/collection-store';
import type { DeviceKeyStore } from '../device-keys/device-key-store';
import type { UserContext } from '../session/user-context';
import type { ImageCache } from '../vault/image-cache';
import { savePackCopy } from './save-pack-copy';
import { UnsealedPack } from './unsealed-pack';

interface NewPack {
  profile: Profile;
  title: string | null;
  note: string | null;
  collection?: CollectionChoice | null;
  retake?: { guides: Guide[] };
}

interface Stores {
  collections: CollectionStore;
  deviceKey: DeviceKeyStore;
  images: ImageCache;
}

export class UnsealedPackStore {
  readonly #context: UserContext;
  readonly #stores: Stores;
  /** Oldest first. */
  readonly #allPacks = observable.array<UnsealedPack>([], { deep: false });

  constructor(context: UserContext, stores: Stores) {
    this.#context = context;
    this.#stores = stores;
    makeObservable(this, {
      packs: computed,
      start: actionBound,
      reopen: actionBound,
      delete: actionBound,
      saveCopy: actionBound,
      removeFromList: action,
    });
  }

  /** Newest first. */
  get packs(): UnsealedPack[] {
    return this.#allPacks.filter((pack) => !pack.status.isDeleted).reverse();
  }

  get deletedPacks(): UnsealedPack[] {
    return this.#allPacks.filter((pack) => pack.status.isDeleted);
  }

  /** Oldest first. */
  listByState(state: UnsealedPackState): UnsealedPack[] {
    return this.packs.filter((pack) => pack.state === state).reverse();
  }

  find(packId: string): UnsealedPack | undefined {
    return this.packs.find((pack) => pack.id === packId);
  }

  require(packId: string): UnsealedPack {
    const pack = this.find(packId);
    if (!pack) throw new AppError('pack_not_found', `pack ${packId} is not an unsealed pack on this phone`);
    return pack;
  }

  async load(): Promise<void> {
    const { ports, userId } = this.#context;
    const { images } = this.#stores;
    for (const stored of await listUnsealedPacks(ports.database, userId)) {
      const pack = new UnsealedPack(userId, images, stored, await listCaptures(ports.database, stored.id));
      await images.addDirectory(pack.thumbnailDirectory);
      runInAction(() => this.#allPacks.push(pack));
    }
  }

  /** Resolves to the new pack's id. Works offline once the sign-in has registered a key. */
  async start({ profile, title, note, collection, retake }: NewPack): Promise<string> {
    const { ports, userId, serverClock } = this.#context;
    await this.#stores.deviceKey.getSigner();
    await serverClock.ensureSynced();
    const id = ports.random.createUuid();
    const stored = await insertUnsealedPack(ports.database, userId, {
      id,
      profile,
      title: cleanText(title, TEXT_LIMITS.title),
      note: cleanText(note, TEXT_LIMITS.note),
      capturedStart: new Date(ports.clock.getWallTimeMs()).toISOString(),
      guides: retake?.guides ?? null,
    });
    runInAction(() => this.#allPacks.push(new UnsealedPack(userId, this.#stores.images, stored, [])));
    if (collection) await this.#assignCollection(id, collection, retake?.guides ?? []);
    ports.integrity.prepare();
    return id;
  }

  /** Does nothing to a pending pack, which the server may already have sealed. */
  async reopen(packId: string): Promise<void> {
    const pack = this.require(packId);
    const previousStatus = pack.status;
    if (pack.state === 'pending') return;
    pack.changeStatus({
      state: 'capturing',
      errorCode: null,
      errorCaptureIndex: null,
      integrityFailureCount: 0,
      integrityFailureTimeMs: null,
    });
    try {
      await saveSealingStatus(this.#context.ports.database, packId, pack.status);
    } catch (error) {
      pack.changeStatus(previousStatus);
      throw error;
    }
  }

  /** Works offline: the sealing queue deletes the server's partial copy later. */
  async delete(packId: string): Promise<void> {
    const { database, files } = this.#context.ports;
    const pack = this.require(packId);
    await this.recordStatus(pack, { isDeleted: true });
    await files.delete(pack.directory);
    await this.#stores.collections.cancelAssignment(packId);
    // Repeats the first write, which fails on a full disk until the files are gone.
    await saveSealingStatus(database, packId, pack.status);
  }

  /** False if the user cancels. */
  async saveCopy(packId: string): Promise<boolean> {
    return savePackCopy(this.#context.ports, this.require(packId));
  }

  /** Never rejects: a full disk must not stop the seal that frees it. */
  async recordStatus(pack: UnsealedPack, changes: Partial<SealingStatus>): Promise<void> {
    const { ports } = this.#context;
    pack.changeStatus(changes);
    await saveSealingStatus(ports.database, pack.id, pack.status).catch((error: unknown) =>
      reportError(ports, 'save_status', error),
    );
  }

  /** Erases a sealed or deleted pack from storage. The row goes last, so an interruption leaves no file behind. */
  async erase(pack: UnsealedPack): Promise<void> {
    const { database, files } = this.#context.ports;
    await files.delete(pack.directory);
    await deleteUnsealedPack(database, pack.id);
  }

  removeFromList(pack: UnsealedPack): void {
    this.#allPacks.remove(pack);
  }

  /** The earlier packs join too, so that one link shows each pair. */
  async #assignCollection(packId: string, choice: CollectionChoice, guides: Guide[]): Promise<void> {
    const { collections } = this.#stores;
    const collection = await collections.assign(packId, choice);
    for (const guide of guides) {
      if (!collections.findForPack(guide.packId)) await collections.assign(guide.packId, collection);
    }
  }
}
