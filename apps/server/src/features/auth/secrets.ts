import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Settings } from '../../settings/settings';

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** For values too random to guess. The hash does not depend on TOKEN_SECRET, so it survives a rotation. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** `domain` separates the uses of TOKEN_SECRET, so that one use cannot compute the values of another. */
export function computeHmac(settings: Settings, domain: string, message: string): string {
  return createHmac('sha256', settings.TOKEN_SECRET).update(`${domain}\n${message}`).digest('base64url');
}
