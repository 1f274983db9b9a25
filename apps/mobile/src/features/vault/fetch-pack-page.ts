import { reportError } from '../../errors/report-error';
import type { UserContext } from '../session/user-context';
import type { PackCache } from './pack-cache';
import { EMPTY_FILTER, filterSummaries, toListQuery, type VaultFilter } from './vault-filter';

/** The end of a page that is followed by another. */
export interface PageBoundary {
  cursor: string;
  /** Of the page's last pack. */
  sealedAt: string;
}

/** Fetches the page after `start` into the cache. Resolves to null if it is the last. */
export async function fetchPackPage(
  { api, serverClock }: UserContext,
  packCache: PackCache,
  filter: VaultFilter,
  start: PageBoundary | null,
): Promise<PageBoundary | null> {
  const { packs, next_cursor } = await api.listPacks({ ...toListQuery(filter), cursor: start?.cursor });
  await packCache.putSummaries(packs);
  const lastPack = packs.at(-1);
  const end = next_cursor && lastPack ? { cursor: next_cursor, sealedAt: lastPack.sealed_at } : null;

  // A cached pack that belongs on this page but is not on it was deleted or changed elsewhere.
  const listedIds = new Set(packs.map((pack) => pack.id));
  const unlistedPacks = packCache.summaries.filter(
    ({ id, sealed_at }) =>
      !listedIds.has(id) && (!start || sealed_at < start.sealedAt) && (!end || sealed_at > end.sealedAt),
  );
  for (const pack of filterSummaries(unlistedPacks, filter, serverClock.estimateTimeMs())) {
    await packCache.fetchDetail(pack.id);
  }
  return end;
}

/** The packs that expire first are on the Vault's last pages, which the user may never open. Never rejects. */
export async function fetchExpiringPacks(context: UserContext, packCache: PackCache): Promise<void> {
  try {
    let boundary: PageBoundary | null = null;
    do {
      boundary = await fetchPackPage(context, packCache, { ...EMPTY_FILTER, expiresSoon: true }, boundary);
    } while (boundary);
  } catch (error) {
    reportError(context.ports, 'list_expiring_packs', error);
  }
}
