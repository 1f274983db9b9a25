import {
  assertWithinLimit,
  MAX_BUNDLE_DOCUMENT_BYTES,
  MAX_BUNDLE_ENTRY_COUNT,
  MAX_BUNDLE_PACK_COUNT,
  MAX_CAPTURE_COUNT,
  MAX_DOCUMENT_BYTES,
  MAX_MEDIA_BYTES,
} from '../limits';
import { ProtocolError } from '../protocol-error';
import { assertUniquePaths, isFileManagerArtifact, normalizePath } from './bundle-paths';

const PACK_FILE_NAME = 'pack.json';
const MEDIA_PATH_PATTERN = /(^|\/)media\/\d+\.(jpg|mp4)$/;

/** A file of a zip or a directory. */
export interface BundleEntry {
  path: string;
  bytes: number;
}

export interface BundledPack<Entry extends BundleEntry> {
  /** Empty for a pack at the bundle's root. */
  directory: string;
  packEntry: Entry;
  /** Every file under the pack's `media/`, keyed as `getMediaPath` spells it. */
  mediaEntries: Map<string, Entry>;
}

/** Finds the packs of a pack zip, a collection zip, a court bundle or an unpacked copy of one, in name order. */
export function groupBundleEntries<Entry extends BundleEntry>(entries: Entry[]): BundledPack<Entry>[] {
  assertWithinLimit('entry count', entries.length, MAX_BUNDLE_ENTRY_COUNT);
  const allFiles = entries.map((entry) => ({ path: normalizePath(entry.path), entry }));
  assertUniquePaths(allFiles.map(({ path }) => path));
  const files = allFiles.filter(({ path }) => !isFileManagerArtifact(path));

  const packFiles = files.filter(({ path }) => path.split('/').at(-1) === PACK_FILE_NAME);
  if (packFiles.length === 0) throw new ProtocolError('pack_not_found', `bundle has no ${PACK_FILE_NAME}`);
  assertWithinLimit('pack count', packFiles.length, MAX_BUNDLE_PACK_COUNT);

  const packs = packFiles.map((packFile) => {
    const prefix = packFile.path.slice(0, -PACK_FILE_NAME.length);
    const mediaFiles = files.filter(({ path }) => path.startsWith(`${prefix}media/`));
    const mediaEntries = new Map(mediaFiles.map(({ path, entry }) => [path.slice(prefix.length), entry]));
    return { directory: prefix.slice(0, -1), packEntry: packFile.entry, mediaEntries };
  });
  assertMediaBelongsToPacks(files, packs);
  assertSizes(packs);
  return packs.sort((left, right) => (left.directory < right.directory ? -1 : 1));
}

// Otherwise deleting one pack.json from a collection would leave its changed photos inside a "verified" zip.
function assertMediaBelongsToPacks(
  files: { path: string; entry: BundleEntry }[],
  packs: BundledPack<BundleEntry>[],
): void {
  const groupedEntries = new Set(packs.flatMap(({ mediaEntries }) => [...mediaEntries.values()]));
  const ungrouped = files.find(
    ({ path, entry }) => MEDIA_PATH_PATTERN.test(path) && !groupedEntries.has(entry),
  );
  if (ungrouped) throw new ProtocolError('pack_not_found', `${ungrouped.path} has no ${PACK_FILE_NAME}`);
}

function assertSizes(packs: BundledPack<BundleEntry>[]): void {
  let documentBytes = 0;
  for (const { packEntry, mediaEntries } of packs) {
    documentBytes += packEntry.bytes;
    assertWithinLimit(`byte count of ${packEntry.path}`, packEntry.bytes, MAX_DOCUMENT_BYTES);
    assertWithinLimit(`byte count of all ${PACK_FILE_NAME} files`, documentBytes, MAX_BUNDLE_DOCUMENT_BYTES);
    assertWithinLimit(`media file count of ${packEntry.path}`, mediaEntries.size, MAX_CAPTURE_COUNT);
    for (const { path, bytes } of mediaEntries.values()) {
      assertWithinLimit(`byte count of ${path}`, bytes, MAX_MEDIA_BYTES);
    }
  }
}
