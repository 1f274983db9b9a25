/** A path in the app's private storage. Android may delete anything under `cache/` at any time. */
export type FilePath = `${'durable' | 'cache'}/${string}`;

export interface FileDigest {
  sha256: string;
  byteCount: number;
}

export interface UploadRequest {
  path: FilePath;
  url: string;
  contentType: string;
  onProgress(sentByteCount: number): void;
  signal: AbortSignal;
}

export class DiskFullError extends Error {
  override name = 'DiskFullError';
}

/** Every method that writes creates the parent directories. */
export interface Files {
  /** Hashes and writes `bytes` atomically, with fsync. Rejects with `DiskFullError` and leaves no file. */
  write(path: FilePath, bytes: Uint8Array): Promise<FileDigest>;
  /** Calls fsync on a file that the recorder wrote and hashes it in native code, in one pass. */
  syncAndHash(path: FilePath): Promise<FileDigest>;
  /** Null if the file is missing or is not a playable video. */
  getVideoDurationMs(path: FilePath): Promise<number | null>;
  /** Writes an upright JPEG of about 480 px from a `.jpg` or an `.mp4`. */
  createThumbnail(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  exists(path: FilePath): Promise<boolean>;
  /** The names of the files and directories directly in `directory`. Empty if it does not exist. */
  list(directory: FilePath): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. Does nothing if `path` does not exist. */
  delete(path: FilePath): Promise<void>;
  getFreeByteCount(): number;
  /** A URI for an image or video component. Call it once the file exists. */
  getUri(path: FilePath): string;
  /** Streams the file as a PUT body. Resolves for any HTTP status; rejects on a network failure or abort. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Streams to `path` and replaces it atomically. Rejects on a network failure or a status outside 2xx. */
  download(url: string, path: FilePath): Promise<void>;
}
