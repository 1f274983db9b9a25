import type { Readable } from 'node:stream';

export interface Download {
  fileName: string;
  /** Holds an open file until the caller consumes or destroys it. */
  body: Readable;
  byteCount: number;
}
