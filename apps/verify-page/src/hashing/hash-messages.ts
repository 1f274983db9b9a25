import type { Bytes, FileDigest } from '@photo-proof/protocol';

export interface RemoteFile {
  url: string;
  sealedBytes: number;
}

export type FileInput = RemoteFile | Blob | Bytes;

export interface HashRequest {
  input: FileInput;
  isContentNeeded: boolean;
}

export interface HashResult {
  digest: FileDigest;
  /** The bytes that were hashed, if `isContentNeeded`. */
  content: Bytes | null;
}

export type HashMessage =
  | { type: 'progress'; receivedBytes: number }
  | { type: 'result'; result: HashResult }
  | { type: 'error'; message: string };
