import { assertWithinLimit, type BundleEntry, MAX_DOCUMENT_BYTES } from '@photo-proof/protocol/bundle/rules';

/** Small enough to stay in the processor's cache between the read and the hash. */
export const CHUNK_BYTES = 256 * 1024;

export interface FileRange {
  filePath: string;
  offset: number;
  length: number;
}

/** A file on disk or in a zip. */
export interface InputFile extends BundleEntry {
  /** `chunk` is valid only during the call. */
  read(onChunk: (chunk: Uint8Array) => void): void | Promise<void>;
  /** Where the content lies on disk. Null if it is compressed. */
  range: FileRange | null;
}

/** Counts as it reads, because a pipe, as in `--keys <(curl ...)`, has no size. */
export async function readDocument(file: InputFile): Promise<Uint8Array> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  await file.read((chunk) => {
    byteCount += chunk.length;
    assertWithinLimit(`byte count of ${file.path}`, byteCount, MAX_DOCUMENT_BYTES);
    chunks.push(Buffer.from(chunk));
  });
  return Buffer.concat(chunks);
}
