import { parsePack, type Bytes } from '@photo-proof/protocol';
import {
  BlobReader,
  groupBundleEntries,
  readZipEntries,
  readZipEntryBytes,
  type BundledPack,
  type BundleEntry,
  type ZipEntry,
} from '@photo-proof/protocol/bundle';
import type { LocalFile } from './local-files';
import type { PackSource, ReportSource } from './report-source';

interface ReadableEntry extends BundleEntry {
  openInput: () => Promise<Blob | Bytes>;
}

/** Loads a zip, an unpacked directory or a lone `pack.json`. A trust document among the files is ignored. */
export async function loadBundle(localFiles: LocalFile[]): Promise<ReportSource> {
  const packs = await Promise.all(groupBundleEntries(await listEntries(localFiles)).map(loadPack));
  return {
    collection:
      packs.length > 1 ? { name: `${packs.length} downloaded packs`, unavailablePackCount: 0 } : null,
    initialPacks: packs,
    loadRemainingPacks: () => Promise.resolve([]),
  };
}

async function listEntries(localFiles: LocalFile[]): Promise<ReadableEntry[]> {
  const [first] = localFiles;
  if (!first || localFiles.length > 1) return localFiles.map(createFileEntry);
  if (first.file.name.toLowerCase().endsWith('.json'))
    return [createFileEntry({ ...first, path: 'pack.json' })];
  const entries = await readZipEntries(new BlobReader(first.file));
  return entries.map((entry) => ({ ...entry, openInput: () => openZipEntry(first.file, entry) }));
}

function createFileEntry({ path, file }: LocalFile): ReadableEntry {
  return { path, bytes: file.size, openInput: () => Promise.resolve(file) };
}

/** A stored entry is a slice of the zip, which a worker reads without a copy on the main thread. */
async function openZipEntry(zip: Blob, entry: ZipEntry): Promise<Blob | Bytes> {
  const offset = entry.storedOffset;
  return offset === null ? readZipEntryBytes(entry) : zip.slice(offset, offset + entry.bytes);
}

async function loadPack({ packEntry, mediaEntries }: BundledPack<ReadableEntry>): Promise<PackSource> {
  const pack = parsePack(new Uint8Array(await new Blob([await packEntry.openInput()]).arrayBuffer()));
  const files = new Map(
    [...mediaEntries].map(([mediaPath, { path, bytes, openInput }]) => [
      mediaPath,
      { id: path, bytes, openInput },
    ]),
  );
  return { pack, files, link: null };
}
