import { type PackDetail, type PackSummary, packSummarySchema } from '@photo-proof/api';
import { compareStructural, computed, makeObservable, observable, runInAction } from 'mobx';
import {
  deleteCachedPack,
  listPackSummaries,
  readPackDetail,
  savePackDetail,
  savePackSummaries,
} from '../../database/cached-packs';
import { hasErrorCode } from '../../errors/app-error';
import { reportError } from '../../errors/report-error';
import type { UserContext } from '../session/user-context';
import type { ImageCache } from './image-cache';
import {
  getCoverDirectory,
  getCoverPath,
  getImageDirectory,
  getMapPath,
  getReportDirectory,
  getThumbnailPath,
} from './image-paths';

/** What the phone knows of the account's sealed packs. A failed write costs only the offline copy. */
export class PackCache {
  readonly #context: UserContext;
  readonly #images: ImageCache;
  readonly #summaries = observable.map<string, PackSummary>({}, { deep: false });
  readonly #details = observable.map<string, PackDetail>({}, { deep: false });
  /** Keeps a response that was in flight during a deletion from restoring the pack. */
  readonly #deletedIds = new Set<string>();

  constructor(context: UserContext, images: ImageCache) {
    this.#context = context;
    this.#images = images;
    makeObservable(this, { summaries: computed });
  }

  /** Newest first. */
  get summaries(): PackSummary[] {
    return [...this.#summaries.values()].sort((first, second) =>
      first.sealed_at + first.id < second.sealed_at + second.id ? 1 : -1,
    );
  }

  findSummary(packId: string): PackSummary | undefined {
    return this.#summaries.get(packId);
  }

  /** The summary's fields win, since a list may have been fetched after the detail. */
  findDetail(packId: string): PackDetail | null {
    const detail = this.#details.get(packId);
    return detail ? { ...detail, ...this.findSummary(packId) } : null;
  }

  async load(): Promise<void> {
    const { ports, userId } = this.#context;
    const summaries = await listPackSummaries(ports.database, userId);
    runInAction(() => summaries.forEach((summary) => this.#summaries.set(summary.id, summary)));
    await this.#images.addDirectory(getCoverDirectory(userId));
  }

  async loadDetail(packId: string): Promise<void> {
    const { ports, userId } = this.#context;
    await this.#images.addDirectory(getImageDirectory(userId, packId));
    const detail = await readPackDetail(ports.database, userId, packId);
    if (detail && !this.#details.has(packId)) runInAction(() => this.#details.set(packId, detail));
  }

  /** Null if the server no longer has the pack, which then leaves the cache. */
  async fetchDetail(packId: string): Promise<PackDetail | null> {
    const { api, ports } = this.#context;
    try {
      const detail = await api.getPack(packId);
      await this.putSummaries([packSummarySchema.parse(detail)]);
      if (this.#deletedIds.has(packId)) return null;
      runInAction(() => this.#details.set(packId, detail));
      await this.#persist(savePackDetail(ports.database, packId, detail));
      return detail;
    } catch (error) {
      if (!hasErrorCode(error, 'pack_not_found')) throw error;
      if (this.#summaries.has(packId)) await this.remove(packId);
      return null;
    }
  }

  /** Stores the thumbnails and the map for offline use. Never rejects. */
  async downloadImages({ id, captures, map_url }: PackDetail): Promise<void> {
    const { userId } = this.#context;
    const downloads = captures.flatMap(({ record, thumbnail_url }) =>
      thumbnail_url ? this.#images.download(thumbnail_url, getThumbnailPath(userId, id, record.index)) : [],
    );
    if (map_url) downloads.push(this.#images.download(map_url, getMapPath(userId, id)));
    await Promise.all(downloads);
  }

  async putSummaries(summaries: PackSummary[]): Promise<void> {
    const { ports, userId } = this.#context;
    const existing = summaries.filter(({ id }) => !this.#deletedIds.has(id));
    for (const { id, thumbnail_url } of existing) {
      if (thumbnail_url) void this.#images.download(thumbnail_url, getCoverPath(userId, id));
    }
    // The signed URL differs in every response; without it an unchanged row needs no write and no render.
    const changed = existing
      .map((summary) => ({ ...summary, thumbnail_url: null }))
      .filter((summary) => !compareStructural(summary, this.findSummary(summary.id)));
    if (changed.length === 0) return;
    runInAction(() => changed.forEach((summary) => this.#summaries.set(summary.id, summary)));
    await this.#persist(savePackSummaries(ports.database, userId, changed));
    for (const { id, state } of changed) {
      if (state === 'expired') await this.#persist(this.#removeContent(id));
    }
  }

  /** A null `name` means that the collection was deleted. */
  setCollectionName(id: string, name: string | null): Promise<void> {
    const members = this.summaries.filter((pack) => pack.collection?.id === id);
    return this.putSummaries(
      members.map((pack) => ({ ...pack, collection: name === null ? null : { id, name } })),
    );
  }

  async remove(packId: string): Promise<void> {
    const { ports, userId } = this.#context;
    this.#deletedIds.add(packId);
    if (!this.#summaries.has(packId)) return;
    runInAction(() => this.#summaries.delete(packId));
    await this.#persist(this.#removeContent(packId));
    await this.#persist(deleteCachedPack(ports.database, userId, packId));
  }

  async #removeContent(packId: string): Promise<void> {
    const { ports, userId } = this.#context;
    runInAction(() => this.#details.delete(packId));
    await this.#images.delete(getCoverPath(userId, packId));
    await this.#images.delete(getImageDirectory(userId, packId));
    // The pack may be in the PDF of any collection, including one that it has since left.
    await ports.files.delete(getReportDirectory(userId));
    await savePackDetail(ports.database, packId, null);
  }

  #persist(write: Promise<void>): Promise<void> {
    return write.catch((error: unknown) => reportError(this.#context.ports, 'cache_pack', error));
  }
}
