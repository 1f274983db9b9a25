import type { PackSummary } from '@photo-proof/api';
import {
  actionBound,
  computed,
  makeObservable,
  observable,
  observableRef,
  observableStruct,
  reaction,
  runInAction,
} from 'mobx';
import pLimit from 'p-limit';
import { coalesceCalls } from '../../concurrency/coalesce-calls';
import { reportError } from '../../errors/report-error';
import type { CollectionStore } from '../collections/collection-store';
import type { UnsealedPack } from '../sealing/unsealed-pack';
import type { UnsealedPackStore } from '../sealing/unsealed-pack-store';
import type { UserContext } from '../session/user-context';
import { fetchPackPage, type PageBoundary } from './fetch-pack-page';
import type { ImageCache } from './image-cache';
import { getCoverPath } from './image-paths';
import type { PackCache } from './pack-cache';
import {
  EMPTY_FILTER,
  filterSummaries,
  matchesUnsealedPack,
  toListQuery,
  type VaultFilter,
} from './vault-filter';

const SEARCH_DELAY_MS = 250;
/** Cached rows are marked as stale when the server takes longer than this. */
const SLOW_RESPONSE_MS = 3000;

export type VaultRow = PackSummary & { thumbnailUri: string | null };

interface Stores {
  collections: CollectionStore;
  images: ImageCache;
  packCache: PackCache;
  unsealedPacks: UnsealedPackStore;
}

/** How far the server's list has been fetched under one filter. */
interface Listing {
  filter: VaultFilter;
  pageCount: number;
  end: PageBoundary | null;
}

/** The rows always come from the cache; requests only update it. */
export class VaultStore {
  filter = EMPTY_FILTER;
  listing: Listing | null = null;
  isLoadingMore = false;
  isStale = false;
  /** Fetches again as many pages as are shown, so that the list keeps its scroll position. */
  readonly refresh = coalesceCalls(() => this.#runRequest(() => this.#fetchShownPages()));
  readonly #context: UserContext;
  readonly #stores: Stores;
  readonly #runExclusively = pLimit(1);

  constructor(context: UserContext, stores: Stores) {
    this.#context = context;
    this.#stores = stores;
    makeObservable(this, {
      filter: observableStruct,
      listing: observableRef,
      isLoadingMore: observable,
      isStale: observable,
      rows: computed,
      unsealedRows: computed,
      setFilter: actionBound,
      clearFilter: actionBound,
      loadMore: actionBound,
    });
    reaction(
      () => this.filter,
      () => void this.refresh(),
      { delay: SEARCH_DELAY_MS, signal: context.signal },
    );
  }

  get rows(): VaultRow[] {
    // Beyond the fetched pages the cache may have gaps, so it is shown only when the server is unreachable.
    const oldestSealedAt = (this.isStale ? null : this.#currentListing?.end?.sealedAt) ?? '';
    const summaries = this.#stores.packCache.summaries.filter((pack) => pack.sealed_at >= oldestSealedAt);
    return filterSummaries(summaries, this.filter, this.#context.serverClock.estimateTimeMs()).map((pack) =>
      this.#toRow(pack),
    );
  }

  get unsealedRows(): UnsealedPack[] {
    const { collections, packCache, unsealedPacks } = this.#stores;
    return unsealedPacks.packs.filter(
      (pack) =>
        // A pack whose seal has yet to be confirmed may already be among `rows`.
        !(pack.state === 'pending' && packCache.findSummary(pack.id)) &&
        matchesUnsealedPack(pack, collections.findForPack(pack.id)?.name, this.filter),
    );
  }

  get isLoading(): boolean {
    return !this.#currentListing && !this.isStale && this.rows.length === 0;
  }

  get hasMore(): boolean {
    return Boolean(this.#currentListing?.end);
  }

  get isFiltered(): boolean {
    return Object.values(toListQuery(this.filter)).some(Boolean);
  }

  setFilter(changes: Partial<VaultFilter>): void {
    this.filter = { ...this.filter, ...changes };
  }

  clearFilter(): void {
    this.setFilter(EMPTY_FILTER);
  }

  async loadMore(): Promise<void> {
    if (!this.hasMore || this.isLoadingMore) return;
    this.isLoadingMore = true;
    await this.#runRequest(async () => {
      const listing = this.#currentListing;
      return listing?.end ? this.#fetchNextPage(listing) : this.listing;
    });
    runInAction(() => (this.isLoadingMore = false));
  }

  /** Oldest first. */
  getCollectionRows(collectionId: string): VaultRow[] {
    const { collections, packCache } = this.#stores;
    return packCache.summaries
      .filter((pack) => collections.findForPack(pack.id)?.id === collectionId)
      .map((pack) => this.#toRow(pack))
      .reverse();
  }

  get #currentListing(): Listing | null {
    return this.listing?.filter === this.filter ? this.listing : null;
  }

  #toRow(pack: PackSummary): VaultRow {
    return { ...pack, thumbnailUri: this.#stores.images.getUri(getCoverPath(this.#context.userId, pack.id)) };
  }

  async #fetchShownPages(): Promise<Listing> {
    const shownPageCount = this.#currentListing?.pageCount ?? 1;
    let listing = await this.#fetchNextPage({ filter: this.filter, pageCount: 0, end: null });
    while (listing.end && listing.pageCount < shownPageCount) listing = await this.#fetchNextPage(listing);
    return listing;
  }

  async #fetchNextPage({ filter, pageCount, end }: Listing): Promise<Listing> {
    return {
      filter,
      pageCount: pageCount + 1,
      end: await fetchPackPage(this.#context, this.#stores.packCache, filter, end),
    };
  }

  async #runRequest(fetchListing: () => Promise<Listing | null>): Promise<void> {
    const slowResponseTimer = setTimeout(() => runInAction(() => (this.isStale = true)), SLOW_RESPONSE_MS);
    try {
      await this.#runExclusively(async () => {
        const listing = await fetchListing();
        runInAction(() => {
          this.listing = listing;
          this.isStale = false;
        });
      });
    } catch (error) {
      runInAction(() => (this.isStale = true));
      reportError(this.#context.ports, 'list_packs', error);
    } finally {
      clearTimeout(slowResponseTimer);
    }
  }
}
