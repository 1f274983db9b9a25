import { randomBytes } from 'node:crypto';
import type { Settings } from '../../settings/settings';

/** 128 random bits in 22 URL-safe characters. */
export function generateSlug(): string {
  return randomBytes(16).toString('base64url');
}

/** Drops the punctuation that follows a link pasted into a sentence. */
export function cleanPastedSlug(text: string): string {
  return text.replace(/[^\w-]+$/, '');
}

export function getLinkPath(slug: string): string {
  return `/v/${slug}`;
}

export function getVerifyUrl(settings: Pick<Settings, 'PUBLIC_URL'>, slug: string): string {
  return settings.PUBLIC_URL + getLinkPath(slug);
}
