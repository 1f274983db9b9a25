import type { Readable } from 'node:stream';

/** Both ends are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Durable bytes that no reader can see yet. */
export interface StagedFile {
  /** Publishes the file under its key, atomically and durably. */
  commit(): Promise<void>;
  /** Removes the staged bytes. Does nothing after `commit`. */
  discard(): Promise<void>;
}

export interface Storage {
  /** Rejects, and leaves nothing behind, if `body` fails. It owns the chunks of `body`, and may detach them. */
  stage(key: string, body: Readable, byteCount: number): Promise<StagedFile>;
  /** Null if the key does not exist. */
  getSize(key: string): Promise<number | null>;
  /** Null if the key does not exist. The caller consumes or destroys the stream. */
  read(key: string): Promise<Readable | null>;
  /**
   * Null if the key does not exist. A chunk is valid only until the next is requested, which spares the garbage
   * collector a buffer for each. The caller must start the iteration, whose end releases the file.
   */
  readChunks(key: string, range?: ByteRange): Promise<AsyncIterable<Uint8Array> | null>;
  /** The keys directly below `directory`. */
  listKeys(directory: string): Promise<string[]>;
  /** Both deletions succeed when there is nothing to delete. */
  deleteFile(key: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
  /** Removes what a killed process staged before `time` and never committed. */
  discardStagedBefore(time: Date): Promise<void>;
  /** Rejects unless the store accepts writes. */
  checkHealth(): Promise<void>;
}
