import type { FilePath } from './files';

export interface FileCopy {
  path: FilePath;
  fileName: string;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** The recipient sees the last segment of `path` as the file name. */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
  /** Copies `files` into a new `directoryName` under a directory that the user picks. False if cancelled. */
  saveCopies(directoryName: string, files: FileCopy[]): Promise<boolean>;
}
