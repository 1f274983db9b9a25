import type { Guide } from '../../database/unsealed-packs';
import type { FilePath } from '../../ports/files';
import type { UserContext } from '../session/user-context';
import { getUserDirectory } from '../session/user-directory';
import type { ImageCache } from '../vault/image-cache';
import { getImageDirectory, getThumbnailPath } from '../vault/image-paths';

/** Durable, so that Android cannot remove a guide in the middle of an offline job. */
function getGuideDirectory(userId: string): FilePath {
  return `${getUserDirectory('durable', userId)}/guides`;
}

export function getGuidePath(userId: string, sha256: string): FilePath {
  return `${getGuideDirectory(userId)}/${sha256}.jpg`;
}

/** The earlier photo's preview or, until that has been downloaded, its cached thumbnail. */
export function getGuideUri(userId: string, images: ImageCache, guide: Guide): string | null {
  return (
    images.getUri(getGuidePath(userId, guide.sha256)) ??
    images.getUri(getThumbnailPath(userId, guide.packId, guide.index))
  );
}

/** Finds the stored images of the unsealed packs' `guides`, or deletes them once no pack has any. */
export async function loadGuideImages(
  { userId }: UserContext,
  images: ImageCache,
  guides: Guide[],
): Promise<void> {
  if (guides.length === 0) return images.delete(getGuideDirectory(userId));
  const thumbnailDirectories = new Set(guides.map((guide) => getImageDirectory(userId, guide.packId)));
  await Promise.all(
    [getGuideDirectory(userId), ...thumbnailDirectories].map((directory) => images.addDirectory(directory)),
  );
}
