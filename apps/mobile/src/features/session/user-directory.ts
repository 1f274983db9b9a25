import type { FilePath } from '../../ports/files';

/** Every file of an account is below one of its two directories. */
export function getUserDirectory(storage: 'durable' | 'cache', userId: string): FilePath {
  return `${storage}/users/${userId}`;
}
