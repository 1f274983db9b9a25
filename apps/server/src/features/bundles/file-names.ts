import type { Share } from '../shares/share';

const MAX_SLUG_LENGTH = 40;

/** Keeps the letters and digits of any script, so the result is one safe path segment on every system. */
function toSlug(text: string): string {
  // Latin accents go, since file systems disagree on their normalization form.
  const unaccentedText = text
    .normalize('NFKD')
    .replace(/(?<=[a-z])\p{M}+/giu, '')
    .normalize('NFC');
  const words = unaccentedText.toLowerCase().match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return Array.from(words.join('-')).slice(0, MAX_SLUG_LENGTH).join('').replace(/-$/, '');
}

function getPackSlug(share: Share, packIndex: number): string {
  const { id, pack } = share.packs[packIndex]!;
  return toSlug(pack.manifest.title ?? '') || id.slice(0, 8);
}

/** `suffix` includes the extension: `photo-proof-12-elm-st` + `-report.pdf`. */
export function getDownloadFileName(share: Share, suffix: string): string {
  const slug = share.collection ? toSlug(share.collection.name) || 'collection' : getPackSlug(share, 0);
  return `photo-proof-${slug}${suffix}`;
}

/** What precedes `pack.json` and `media/` in a zip: `01-kitchen/` in a collection, otherwise nothing. */
export function getPackPathPrefix(share: Share, packIndex: number): string {
  if (!share.collection) return '';
  return `${String(packIndex + 1).padStart(2, '0')}-${getPackSlug(share, packIndex)}/`;
}
