import { actionBound, computed, makeObservable, observable, reaction, runInAction, when } from 'mobx';
import { subscribeToAbort } from '../../concurrency/abort-signals';
import { coalesceCalls } from '../../concurrency/coalesce-calls';
import { AppError, ignoreErrorCode } from '../../errors/app-error';
import { reportError } from '../../errors/report-error';
import type { CollectionStore } from '../collections/collection-store';
import type { DeviceKeyStore } from '../device-keys/device-key-store';
import type { AccountStore } from '../session/account-store';
import type { UserContext } from '../session/user-context';
import type { PackCache } from '../vault/pack-cache';
import { scheduleBackgroundSealing } from './schedule-background-sealing';
import { assertSealCoversPack, getStatusAfterFailure, type SealingProgress, sealPack } from './seal-pack';
import type { UnsealedPack } from './unsealed-pack';
import type { UnsealedPackStore } from './unsealed-pack-store';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 120_000;

interface Stores {
  account: AccountStore;
  collections: CollectionStore;
  deviceKey: DeviceKeyStore;
  packCache: PackCache;
  unsealedPacks: UnsealedPackStore;
}

/**
 * Works in passes. A pass gives each pending pack one attempt, oldest first, so a pack that keeps failing
 * blocks no other. While work remains, a timer starts the next pass.
 */
export class SealingQueue {
  readonly #context: UserContext;
  readonly #stores: Stores;
  readonly #progressByPackId = observable.map<string, SealingProgress>({}, { deep: false });
  readonly #requestPass = coalesceCalls(() => this.#runPass());
  #retryDelayMs = FIRST_RETRY_DELAY_MS;
  #retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(context: UserContext, stores: Stores) {
    const { ports, signal } = context;
    this.#context = context;
    this.#stores = stores;
    makeObservable(this, { taskCount: computed, retry: actionBound });

    reaction(
      () => this.taskCount,
      (taskCount, previousTaskCount) => {
        if (taskCount > previousTaskCount) void this.#requestPass();
      },
      { signal },
    );
    reaction(
      () => stores.account.isLimitReached,
      () => void this.resume(),
      { signal },
    );
    reaction(
      () => this.taskCount > 0,
      (hasTasks) => void scheduleBackgroundSealing(ports, hasTasks),
      { signal, fireImmediately: true },
    );
    subscribeToAbort(signal, () => clearTimeout(this.#retryTimer));
  }

  /** The seals, deletions and collection assignments that the server has yet to confirm. */
  get taskCount(): number {
    const { collections, unsealedPacks } = this.#stores;
    return (
      unsealedPacks.listByState('pending').length +
      unsealedPacks.deletedPacks.length +
      collections.unsentAssignments.length
    );
  }

  getProgress(packId: string): SealingProgress {
    const captures = this.#stores.unsealedPacks.find(packId)?.captures ?? [];
    const totalBytes = captures.reduce((sum, capture) => sum + (capture.signedFile?.bytes ?? 0), 0);
    return this.#progressByPackId.get(packId) ?? { step: 'waiting', sentBytes: 0, totalBytes };
  }

  /** Runs a pass at once, with the packs that the plan now has room for. Never rejects. */
  async resume(): Promise<void> {
    const { account, unsealedPacks } = this.#stores;
    this.#retryDelayMs = FIRST_RETRY_DELAY_MS;
    const unblockedPacks = account.isLimitReached ? [] : unsealedPacks.listByState('waiting_for_plan');
    await Promise.all([...unblockedPacks.map((pack) => this.#markPending(pack)), this.#requestPass()]);
  }

  async retry(packId: string): Promise<void> {
    const pack = this.#stores.unsealedPacks.find(packId);
    if (!pack || pack.state === 'capturing') return;
    await Promise.all([this.#markPending(pack), this.resume()]);
  }

  #markPending(pack: UnsealedPack): Promise<void> {
    return this.#stores.unsealedPacks.recordStatus(pack, {
      state: 'pending',
      errorCode: null,
      errorCaptureIndex: null,
    });
  }

  async #runPass(): Promise<void> {
    const { collections, unsealedPacks } = this.#stores;
    clearTimeout(this.#retryTimer);
    // Deletions go first: they free the server's slots for unsealed packs.
    for (const pack of unsealedPacks.deletedPacks) await this.#attemptDeletion(pack);
    for (const pack of unsealedPacks.listByState('pending')) await this.#attemptSeal(pack);
    if (collections.unsentAssignments.length > 0) await collections.refresh();

    if (this.taskCount === 0 || this.#context.signal.aborted) {
      this.#retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    this.#retryTimer = setTimeout(() => void this.#requestPass(), this.#retryDelayMs);
    this.#retryDelayMs = Math.min(this.#retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async #attemptDeletion(pack: UnsealedPack): Promise<void> {
    const { api, ports } = this.#context;
    try {
      if (pack.status.isSubmitted) await ignoreErrorCode('pack_not_found', api.deletePack(pack.id));
      await this.#stores.packCache.remove(pack.id);
      await this.#stores.unsealedPacks.erase(pack);
      this.#stores.unsealedPacks.removeFromList(pack);
    } catch (error) {
      reportError(ports, 'delete_pack', error);
    }
  }

  async #attemptSeal(pack: UnsealedPack): Promise<void> {
    const { account, deviceKey, unsealedPacks } = this.#stores;
    const abortController = new AbortController();
    const { signal } = abortController;
    const stopWatchingSession = subscribeToAbort(this.#context.signal, () => abortController.abort());
    const stopWatchingDeletion = when(
      () => pack.status.isDeleted,
      () => abortController.abort(),
    );
    try {
      if (signal.aborted) return;
      if (!pack.status.isSubmitted) await this.#beginSubmission(pack);
      await sealPack(this.#context, deviceKey, pack, signal, (changes) =>
        this.#changeProgress(pack, changes),
      );
      await this.#moveToVault(pack);
    } catch (error) {
      if (signal.aborted) return;
      reportError(this.#context.ports, 'seal', error);
      runInAction(() => this.#progressByPackId.delete(pack.id));
      const failureTimeMs = this.#context.serverClock.estimateTimeMs();
      await unsealedPacks.recordStatus(pack, getStatusAfterFailure(pack.status, error, failureTimeMs));
      if (pack.state === 'waiting_for_plan') await account.refresh();
    } finally {
      stopWatchingSession();
      stopWatchingDeletion();
    }
  }

  /**
   * Skips the upload of a pack that exceeds the plan's quota. A pack that was submitted before skips this
   * check, since its own seal may be what used up the quota.
   */
  async #beginSubmission(pack: UnsealedPack): Promise<void> {
    const { account, unsealedPacks } = this.#stores;
    if (account.isLimitReached) await account.refresh();
    if (account.isLimitReached) throw new AppError('pack_limit_reached', 'packs_used has reached pack_limit');
    await unsealedPacks.recordStatus(pack, { isSubmitted: true });
  }

  async #moveToVault(pack: UnsealedPack): Promise<void> {
    const { account, packCache, unsealedPacks } = this.#stores;
    const [detail] = await Promise.all([packCache.fetchDetail(pack.id), account.refresh()]);
    assertSealCoversPack(detail, pack);
    await unsealedPacks.erase(pack);
    runInAction(() => {
      this.#changeProgress(pack, { step: 'sealed' });
      unsealedPacks.removeFromList(pack);
    });
    void packCache.downloadImages(detail);
  }

  #changeProgress(pack: UnsealedPack, changes: Partial<SealingProgress>): void {
    runInAction(() => this.#progressByPackId.set(pack.id, { ...this.getProgress(pack.id), ...changes }));
  }
}
