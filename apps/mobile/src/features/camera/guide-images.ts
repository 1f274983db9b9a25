import { reaction } from 'mobx';
import { coalesceCalls } from '../../concurrency/coalesce-calls';
import { readGuideRequestTime, saveGuideRequestTime } from '../../database/cached-packs';
import type { Guide } from '../../database/unsealed-packs';
import { reportError } from '../../errors/report-error';
import type { FilePath } from '../../ports/files';
import type { UnsealedPackStore } from '../sealing/unsealed-pack-store';
import type { UserContext } from '../session/user-context';
import { getUserDirectory } from '../session/user-directory';
import type { ImageCache } from '../vault/image-cache';
import { getImageDirectory, getThumbnailPath } from '../vault/image-paths';
import type { PackCache } from '../vault/pack-cache';
import { DAY_MS } from '../vault/vault-filter';

/** How long a pack's guide images are kept after the last request, if no unsealed pack uses them. */
const RETENTION_MS = 30 * DAY_MS;

interface Stores {
  images: ImageCache;
  packCache: PackCache;
  unsealedPacks: UnsealedPackStore;
}

/** Durable, so that Android cannot remove a guide before or during an offline job. */
function getRootDirectory(userId: string): FilePath {
  return `${getUserDirectory('durable', userId)}/guides`;
}

function getGuideDirectory(userId: string, sourcePackId: string): FilePath {
  return `${getRootDirectory(userId)}/${sourcePackId}`;
}

export function getGuidePath(userId: string, sourcePackId: string, index: number): FilePath {
  return `${getGuideDirectory(userId, sourcePackId)}/${index}.jpg`;
}

/** The earlier photo's preview or, until that has been downloaded, its cached thumbnail. */
export function getGuideUri(userId: string, images: ImageCache, { packId, index }: Guide): string | null {
  return (
    images.getUri(getGuidePath(userId, packId, index)) ??
    images.getUri(getThumbnailPath(userId, packId, index))
  );
}

/** Finds the stored guide images of a sealed pack and restarts their retention period. */
export async function retainGuideImages(
  { ports, serverClock, userId }: UserContext,
  images: ImageCache,
  sourcePackId: string,
): Promise<void> {
  await saveGuideRequestTime(ports.database, sourcePackId, serverClock.estimateTimeMs());
  await images.addDirectory(getGuideDirectory(userId, sourcePackId));
}

/** Finds the stored images of the unsealed packs' guides. */
export async function loadGuideImages(
  { userId }: UserContext,
  { images, unsealedPacks }: Stores,
): Promise<void> {
  const directories = [...listSourcePackIds(unsealedPacks)].flatMap((packId) => [
    getGuideDirectory(userId, packId),
    getImageDirectory(userId, packId),
  ]);
  await Promise.all(directories.map((directory) => images.addDirectory(directory)));
}

/** Deletes the guide images that are no longer needed, now and whenever the account's packs change. */
export function watchGuideImages(context: UserContext, stores: Stores): void {
  const requestDeletion = coalesceCalls(() => deleteUnneededImages(context, stores));
  reaction(
    () => [stores.packCache.summaries, stores.unsealedPacks.packs],
    () => void requestDeletion(),
    { signal: context.signal, fireImmediately: true },
  );
}

async function deleteUnneededImages(context: UserContext, stores: Stores): Promise<void> {
  const { ports, userId } = context;
  try {
    for (const sourcePackId of await ports.files.list(getRootDirectory(userId))) {
      if (await areImagesNeeded(context, stores, sourcePackId)) continue;
      await stores.images.delete(getGuideDirectory(userId, sourcePackId));
    }
  } catch (error) {
    reportError(ports, 'delete_guides', error);
  }
}

async function areImagesNeeded(
  { ports, serverClock }: UserContext,
  { packCache, unsealedPacks }: Stores,
  sourcePackId: string,
): Promise<boolean> {
  if (listSourcePackIds(unsealedPacks).has(sourcePackId)) return true;
  if (packCache.findSummary(sourcePackId)?.state !== 'sealed') return false;
  const requestTimeMs = await readGuideRequestTime(ports.database, sourcePackId);
  return requestTimeMs !== null && serverClock.estimateTimeMs() - requestTimeMs < RETENTION_MS;
}

/** The packs whose photos the unsealed packs repeat. */
function listSourcePackIds({ packs }: UnsealedPackStore): Set<string> {
  return new Set(packs.flatMap((pack) => pack.guides ?? []).map((guide) => guide.packId));
}
