export interface CacheEntry {
  bytes: number;
  isDisplayed(): boolean;
  evict(): void;
}

export interface OriginalCache {
  /** Reserves space for `entry`. A displayed entry always gets it, at the cost of the least recently used. */
  admit(entry: CacheEntry): boolean;
  has(entry: CacheEntry): boolean;
  markUsed(entry: CacheEntry): void;
  delete(entry: CacheEntry): void;
}

/** Decides which originals stay in memory after they have been hashed. */
export function createOriginalCache(getCapacityBytes: () => number): OriginalCache {
  const entries = new Set<CacheEntry>();

  function hasSpaceFor(entry: CacheEntry): boolean {
    return [...entries].reduce((sum, { bytes }) => sum + bytes, entry.bytes) <= getCapacityBytes();
  }

  function admit(entry: CacheEntry): boolean {
    if (!entry.isDisplayed() && !hasSpaceFor(entry)) return false;
    for (const candidate of entries) {
      if (hasSpaceFor(entry)) break;
      if (candidate.isDisplayed()) continue;
      entries.delete(candidate);
      candidate.evict();
    }
    entries.add(entry);
    return true;
  }

  function markUsed(entry: CacheEntry): void {
    if (entries.delete(entry)) entries.add(entry);
  }

  return { admit, markUsed, has: (entry) => entries.has(entry), delete: (entry) => entries.delete(entry) };
}
