import { DiskFullError } from '../ports/files';

// The messages of errno ENOSPC, errno EDQUOT and SQLITE_FULL. No library passes these codes to JavaScript.
const DISK_FULL_PATTERN = /ENOSPC|No space left on device|EDQUOT|database or disk is full/;

export function rethrowStorageError(error: unknown): never {
  throw DISK_FULL_PATTERN.test(String(error))
    ? new DiskFullError('storage is full', { cause: error })
    : error;
}
