import { assertWithinLimit, MAX_PATH_LENGTH } from '../limits';
import { ProtocolError } from '../protocol-error';

const ABSOLUTE_PATH_PATTERN = /^([/\\]|[a-z]:)/i;
const FILE_MANAGER_NAME_PATTERN = /^\.|^(__MACOSX|Thumbs\.db|desktop\.ini)$|:Zone\.Identifier$/i;

/** Some Windows tools write backslashes into a zip, and some Unix tools a leading `./`. */
export function normalizePath(path: string): string {
  assertWithinLimit('path length', path.length, MAX_PATH_LENGTH);
  const segments = path.split(/[/\\]/).filter((segment) => segment !== '' && segment !== '.');
  if (ABSOLUTE_PATH_PATTERN.test(path) || segments.includes('..') || path.includes('\0')) {
    throw new ProtocolError('unsafe_path', `path ${JSON.stringify(path)} is not inside the bundle`);
  }
  return segments.join('/');
}

export function isFileManagerArtifact(normalizedPath: string): boolean {
  return normalizedPath.split('/').some((segment) => FILE_MANAGER_NAME_PATTERN.test(segment));
}

/** Compares as macOS and Windows do. There, an unverified `Media/0.jpg` is unpacked over `media/0.jpg`. */
export function assertUniquePaths(normalizedPaths: string[]): void {
  const seenKeys = new Set<string>();
  for (const path of normalizedPaths) {
    const key = path
      .normalize('NFC')
      .toLowerCase()
      .replace(/(?<![. ])[. ]+(?=\/|$)/g, '');
    if (seenKeys.has(key))
      throw new ProtocolError('duplicate_entry', `path ${JSON.stringify(path)} occurs twice`);
    seenKeys.add(key);
  }
}
