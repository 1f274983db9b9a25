// This entry point of zip.js embeds no codec and no worker: it inflates with the runtime's DecompressionStream.
import {
  configure,
  type FileEntry,
  type Reader,
  WARNING_DUPLICATE_FILENAME,
  ZipReader,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import type { Bytes } from '../encoding/bytes';
import { assertWithinLimit, getMaxInflatedBytes, MAX_BUNDLE_ENTRY_COUNT } from '../limits';
import { getErrorMessage, ProtocolError } from '../protocol-error';
import type { BundleEntry } from './group-bundle-entries';

/** Inflating in the default 256 KiB chunks takes more time and more memory. */
const CHUNK_BYTES = 64 * 1024;

type ZipSource = Reader<unknown>;

export interface ZipEntry extends BundleEntry {
  /** Streams the content. Rejects with `invalid_zip` unless it has exactly `bytes` bytes. */
  read(onChunk: (chunk: Uint8Array) => void): Promise<void>;
  /** Where the content starts in the zip, so that it can be read in place. Null if it is compressed. */
  storedOffset: number | null;
}

/** Lists the files of a zip. Pass them to `groupBundleEntries`, which checks their paths, before reading any. */
export function readZipEntries(source: ZipSource): Promise<ZipEntry[]> {
  configure({ chunkSize: CHUNK_BYTES, useWebWorkers: false });
  return translateZipErrors(async () => {
    // `strict` refuses a zip that another tool could unpack to other files than the ones verified here. CRC-32 is
    // left unchecked, so that a changed photo is reported by name instead of making the whole zip unreadable.
    const reader = new ZipReader(source, {
      strictness: 'strict',
      filenameValidation: 'tolerant',
    });
    const entries = await listFileEntries(reader, source.size);
    // This option makes zip.js compare the local header with the central directory, and skip the content.
    for (const entry of entries)
      await entry.getData(new WritableStream(), { checkOverlappingEntryOnly: true });
    return entries.map(toZipEntry);
  });
}

export async function readZipEntryBytes(entry: Pick<ZipEntry, 'bytes' | 'read'>): Promise<Bytes> {
  const content = new Uint8Array(entry.bytes);
  let offset = 0;
  await entry.read((chunk) => {
    content.set(chunk, offset);
    offset += chunk.length;
  });
  return content;
}

async function listFileEntries(reader: ZipReader<unknown>, zipBytes: number): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  let entryCount = 0;
  let inflatedBytes = 0;
  for await (const entry of reader.getEntriesGenerator()) {
    inflatedBytes += entry.uncompressedSize;
    assertWithinLimit('entry count', ++entryCount, MAX_BUNDLE_ENTRY_COUNT);
    assertWithinLimit('inflated byte count', inflatedBytes, getMaxInflatedBytes(zipBytes));
    if (!entry.directory && !entry.filename.endsWith('\\')) entries.push(entry);
  }
  return entries;
}

function toZipEntry(entry: FileEntry): ZipEntry {
  const isStored =
    entry.compressionMethod === 0 && !entry.encrypted && entry.compressedSize === entry.uncompressedSize;
  return {
    path: entry.filename,
    bytes: entry.uncompressedSize,
    read: (onChunk) =>
      translateZipErrors(async () => {
        await entry.getData(new WritableStream<Uint8Array>({ write: onChunk }));
      }),
    storedOffset: isStored ? (entry.localDirectory?.dataOffset ?? null) : null,
  };
}

async function translateZipErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof ProtocolError) throw error;
    const { reason } = error as { reason?: string };
    const code = reason === WARNING_DUPLICATE_FILENAME ? 'duplicate_entry' : 'invalid_zip';
    throw new ProtocolError(code, `zip is unreadable: ${reason ?? getErrorMessage(error)}`);
  }
}
