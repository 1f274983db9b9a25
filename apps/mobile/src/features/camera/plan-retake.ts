import { type PackDetail, PROFILE_LIMITS } from '@photo-proof/api';
import type { Profile } from '@photo-proof/protocol/signing';
import { withTimeout } from '../../concurrency/with-timeout';
import type { Guide } from '../../database/unsealed-packs';
import { AppError } from '../../errors/app-error';
import type { CollectionOption, CollectionStore } from '../collections/collection-store';
import type { UserContext } from '../session/user-context';
import type { ImageCache } from '../vault/image-cache';
import type { PackCache } from '../vault/pack-cache';
import { getGuidePath, getGuideUri, retainGuideImages } from './guide-images';

/** On a weak signal the plan is made from the cache after this long. */
const REFRESH_TIMEOUT_MS = 4000;

export interface RetakePlan {
  profile: Profile;
  title: string | null;
  collection: CollectionOption | null;
  guides: Guide[];
  guideCount: number;
}

interface Stores {
  collections: CollectionStore;
  images: ImageCache;
  packCache: PackCache;
}

/** Lists the photos of a sealed pack and of the packs that continue it, and starts to download them. */
export async function planRetake(context: UserContext, stores: Stores, packId: string): Promise<RetakePlan> {
  const { userId } = context;
  const { collections, images } = stores;
  const packs = await listVisitPacks(stores, packId);
  await Promise.all(packs.map(({ id }) => retainGuideImages(context, images, id)));
  const photos = packs.flatMap(({ id, captures }) =>
    captures.filter(({ record }) => record.kind === 'photo').map((capture) => ({ ...capture, packId: id })),
  );
  const guides = photos.map(({ packId, record: { index, sha256, caption } }, position) => ({
    packId,
    index,
    sha256,
    caption,
    ordinal: position + 1,
    total: photos.length,
  }));
  const [firstDownload] = photos.flatMap(({ packId, record, preview_url }) =>
    preview_url ? images.download(preview_url, getGuidePath(userId, packId, record.index)) : [],
  );

  const [firstPack] = packs;
  const [firstGuide] = guides;
  if (firstGuide && !getGuideUri(userId, images, firstGuide)) await firstDownload;
  if (!firstPack || !firstGuide || !getGuideUri(userId, images, firstGuide)) {
    throw new AppError('guide_unavailable', `no photo of pack ${packId} is cached or can be downloaded`);
  }
  return {
    profile: guides.length > PROFILE_LIMITS[firstPack.profile].maxPhotoCount ? 'extended' : firstPack.profile,
    title: firstPack.title,
    collection: collections.findForPack(packId),
    guides,
    guideCount: guides.length,
  };
}

/** The pack and the later packs of its collection, up to the first that belongs to another visit. */
async function listVisitPacks(stores: Stores, packId: string): Promise<PackDetail[]> {
  const packIds = [packId, ...(await listLaterPackIds(stores, packId))];
  const packs: PackDetail[] = [];
  for (const pack of await Promise.all(packIds.map((id) => getFreshOrCachedDetail(stores.packCache, id)))) {
    if (!pack || isAnotherVisit(pack, packs)) break;
    packs.push(pack);
  }
  return packs;
}

async function listLaterPackIds({ collections, packCache }: Stores, packId: string): Promise<string[]> {
  const collectionId = collections.findForPack(packId)?.id;
  if (!collectionId) return [];
  await waitForRefresh(Promise.all([collections.refresh(), collections.loadDetail(collectionId)]));
  const memberIds = packCache.summaries
    .filter((pack) => pack.state === 'sealed' && collections.findForPack(pack.id)?.id === collectionId)
    .map((pack) => pack.id)
    .reverse();
  return memberIds.slice(memberIds.indexOf(packId) + 1);
}

async function getFreshOrCachedDetail(packCache: PackCache, packId: string): Promise<PackDetail | null> {
  await packCache.loadDetail(packId);
  const refresh = Promise.allSettled([packCache.fetchDetail(packId)]);
  await (packCache.findDetail(packId) ? waitForRefresh(refresh) : refresh);
  return packCache.findDetail(packId);
}

async function waitForRefresh(refresh: Promise<unknown>): Promise<void> {
  await Promise.allSettled([withTimeout(refresh, REFRESH_TIMEOUT_MS)]);
}

/** True if `pack` repeats a photo of `earlierPacks`, or is a repeat while they are originals. */
function isAnotherVisit(pack: PackDetail, earlierPacks: PackDetail[]): boolean {
  const references = pack.captures.flatMap(({ record }) => record.reference_sha256 ?? []);
  const earlierRecords = earlierPacks.flatMap(({ captures }) => captures.map(({ record }) => record));
  if (references.length === 0 || earlierRecords.length === 0) return false;
  return (
    earlierRecords.every((record) => !record.reference_sha256) ||
    earlierRecords.some((record) => references.includes(record.sha256))
  );
}
