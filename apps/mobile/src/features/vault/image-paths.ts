import type { FilePath } from '../../ports/files';
import { getUserDirectory } from '../session/user-directory';

/** The Vault's thumbnails share one directory, so that one listing finds them all. */
export function getCoverDirectory(userId: string): FilePath {
  return `${getUserDirectory('cache', userId)}/covers`;
}

export function getCoverPath(userId: string, packId: string): FilePath {
  return `${getCoverDirectory(userId)}/${packId}.jpg`;
}

export function getImageDirectory(userId: string, packId: string): FilePath {
  return `${getUserDirectory('cache', userId)}/packs/${packId}`;
}

export function getThumbnailPath(userId: string, packId: string, index: number): FilePath {
  return `${getImageDirectory(userId, packId)}/thumbnail-${index}.jpg`;
}

export function getMapPath(userId: string, packId: string): FilePath {
  return `${getImageDirectory(userId, packId)}/map.png`;
}

/** Holds the PDFs that were downloaded for sharing, in one subdirectory for each pack or collection. */
export function getReportDirectory(userId: string): FilePath {
  return `${getUserDirectory('cache', userId)}/reports`;
}
