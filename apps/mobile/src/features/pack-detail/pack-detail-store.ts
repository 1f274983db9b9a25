import type { PackDetail } from '@photo-proof/api';
import type { CaptureRecord } from '@photo-proof/protocol/signing';
import { actionBound, computed, makeObservable, observable, runInAction } from 'mobx';
import { coalesceCalls } from '../../concurrency/coalesce-calls';
import { ignoreErrorCode } from '../../errors/app-error';
import { reportError } from '../../errors/report-error';
import type { CollectionStore } from '../collections/collection-store';
import type { UserContext } from '../session/user-context';
import type { ImageCache } from '../vault/image-cache';
import { getMapPath, getThumbnailPath } from '../vault/image-paths';
import type { PackCache } from '../vault/pack-cache';

export interface DetailCapture {
  record: CaptureRecord;
  /** A local file. Null for a video, and until the file has been downloaded. */
  thumbnailUri: string | null;
  /** Falls back to `thumbnailUri` while the server is unreachable. */
  previewUri: string | null;
  originalUrl: string;
}

interface Stores {
  collections: CollectionStore;
  images: ImageCache;
  packCache: PackCache;
}

export class PackDetailStore {
  lastResult: 'found' | 'not_found' | 'failed' | null = null;
  /** Shows the cached detail at once, then the server's. Never rejects. */
  readonly refresh = coalesceCalls(() => this.#fetchDetail());
  readonly #context: UserContext;
  readonly #stores: Stores;
  readonly #packId: string;

  constructor(context: UserContext, stores: Stores, packId: string) {
    this.#context = context;
    this.#stores = stores;
    this.#packId = packId;
    makeObservable(this, {
      lastResult: observable,
      detail: computed,
      captures: computed,
      delete: actionBound,
    });
  }

  get detail(): PackDetail | null {
    return this.#stores.packCache.findDetail(this.#packId);
  }

  get status(): 'loading' | 'ready' | 'unavailable' | 'not_found' {
    if (this.detail) return 'ready';
    if (this.lastResult === 'not_found') return 'not_found';
    return this.lastResult === 'failed' ? 'unavailable' : 'loading';
  }

  get isStale(): boolean {
    return this.lastResult === 'failed';
  }

  get captures(): DetailCapture[] {
    return (this.detail?.captures ?? []).map(({ record, preview_url, original_url }) => {
      const thumbnailUri = this.#stores.images.getUri(
        getThumbnailPath(this.#context.userId, this.#packId, record.index),
      );
      const previewUri = this.lastResult === 'found' ? preview_url : thumbnailUri;
      return { record, thumbnailUri, previewUri, originalUrl: original_url };
    });
  }

  get mapUri(): string | null {
    return this.#stores.images.getUri(getMapPath(this.#context.userId, this.#packId));
  }

  async delete(): Promise<void> {
    await ignoreErrorCode('pack_not_found', this.#context.api.deletePack(this.#packId));
    runInAction(() => (this.lastResult = 'not_found'));
    await this.#stores.packCache.remove(this.#packId);
    await this.#stores.collections.cancelAssignment(this.#packId);
    void this.#stores.collections.refresh();
  }

  async #fetchDetail(): Promise<void> {
    const { packCache } = this.#stores;
    try {
      if (!this.detail) await packCache.loadDetail(this.#packId);
      const detail = await packCache.fetchDetail(this.#packId);
      runInAction(() => (this.lastResult = detail ? 'found' : 'not_found'));
      if (detail) void packCache.downloadImages(detail);
    } catch (error) {
      runInAction(() => (this.lastResult = 'failed'));
      reportError(this.#context.ports, 'get_pack', error);
    }
  }
}
