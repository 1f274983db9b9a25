import {
  EXPIRES_SOON_DAYS,
  MAX_SEARCH_LENGTH,
  normalizeSearchText,
  type PackListQuery,
  type PackSummary,
  splitSearchWords,
} from '@photo-proof/api';
import { cleanText } from '../../text/clean-text';
import type { UnsealedPack } from '../sealing/unsealed-pack';

export const DAY_MS = 24 * 60 * 60 * 1000;

export interface VaultFilter {
  query: string;
  /** Inclusive. */
  sealedFrom: string | null;
  /** Exclusive. */
  sealedBefore: string | null;
  expiresSoon: boolean;
}

export const EMPTY_FILTER: VaultFilter = {
  query: '',
  sealedFrom: null,
  sealedBefore: null,
  expiresSoon: false,
};

export function toListQuery(filter: VaultFilter): Partial<PackListQuery> {
  return {
    q: cleanText(filter.query.slice(0, MAX_SEARCH_LENGTH), MAX_SEARCH_LENGTH) ?? undefined,
    sealed_from: filter.sealedFrom ?? undefined,
    sealed_before: filter.sealedBefore ?? undefined,
    expires_soon: filter.expiresSoon || undefined,
  };
}

/** Applies the rules of `GET /packs` to cached rows. */
export function filterSummaries(packs: PackSummary[], filter: VaultFilter, nowMs: number): PackSummary[] {
  const words = getSearchWords(filter);
  return packs.filter(
    (pack) =>
      (!filter.expiresSoon || isExpiringSoon(pack, nowMs)) &&
      isInDateRange(pack.sealed_at, filter) &&
      containsWords([pack.title, pack.note, pack.collection?.name, ...pack.captions], words),
  );
}

/** An unsealed pack never expires, and its start stands for its date. */
export function matchesUnsealedPack(
  pack: UnsealedPack,
  collectionName: string | undefined,
  filter: VaultFilter,
): boolean {
  const captions = pack.captures.map((capture) => capture.caption);
  return (
    !filter.expiresSoon &&
    isInDateRange(pack.capturedStart, filter) &&
    containsWords([pack.title, pack.note, collectionName, ...captions], getSearchWords(filter))
  );
}

function getSearchWords(filter: VaultFilter): string[] {
  return splitSearchWords(toListQuery(filter).q ?? '');
}

function isExpiringSoon(pack: PackSummary, nowMs: number): boolean {
  return pack.state === 'sealed' && Date.parse(pack.available_until) <= nowMs + EXPIRES_SOON_DAYS * DAY_MS;
}

function isInDateRange(time: string, { sealedFrom, sealedBefore }: VaultFilter): boolean {
  return (
    (sealedFrom === null || Date.parse(time) >= Date.parse(sealedFrom)) &&
    (sealedBefore === null || Date.parse(time) < Date.parse(sealedBefore))
  );
}

function containsWords(texts: (string | null | undefined)[], words: string[]): boolean {
  if (words.length === 0) return true;
  const searchText = normalizeSearchText(texts.join('\n'));
  return words.every((word) => searchText.includes(word));
}
