import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares libuv's four threads with file I/O, so a burst of sign-ins must leave some to uploads.
const limitConcurrency = pLimit(2);

/** Keyboards encode the same character in different ways. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Argon2id with the library's defaults: 19 MiB, 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => hash(normalizePassword(password)));
}

/** Does the same work when `passwordHash` is null, so that the duration does not reveal an account. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return limitConcurrency(() => verify(passwordHash, normalizePassword(password)));
}
