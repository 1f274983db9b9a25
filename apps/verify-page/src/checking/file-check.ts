import type { FileDigest, Mime } from '@photo-proof/protocol';
import { batch, effect, signal, untracked, type ReadonlySignal } from '@preact/signals';
import type PQueue from 'p-queue';
import { hashInWorker } from '../hashing/hash-in-worker';
import type { HashResult } from '../hashing/hash-messages';
import type { FileSource } from '../sources/report-source';
import { createOriginal, type Original } from './original';
import type { CacheEntry, OriginalCache } from './original-cache';

export interface FileCheck {
  bytes: number;
  getReceivedBytes(): number;
  /** Of the latest complete read. While `original` is set, it is the digest of those bytes. */
  digest: ReadonlySignal<FileDigest | null>;
  original: ReadonlySignal<Original | null>;
  hasReadFailed: ReadonlySignal<boolean>;
  /** Reads the file unless that has been done. A failure sets `hasReadFailed`. */
  loadDigest(): Promise<void>;
  retryRead: () => void;
  /** Keeps `original` in memory until the returned function is called. */
  retainOriginal(): () => void;
}

interface FileCheckOptions {
  mime: Mime;
  queue: PQueue;
  cache: OriginalCache;
  /** Called when a verdict that rests on this file's first read is out of date. */
  onVerdictStale: () => void;
}

export function createFileCheck(
  source: FileSource,
  { mime, queue, cache, onVerdictStale }: FileCheckOptions,
): FileCheck {
  let receivedBytes = 0;
  let isQueued = false;
  const digest = signal<FileDigest | null>(null);
  const original = signal<Original | null>(null);
  const hasReadFailed = signal(false);
  const retainCount = signal(0);
  const pendingRead = signal<Promise<void> | null>(null);
  const cacheEntry: CacheEntry = {
    bytes: source.bytes,
    isDisplayed: () => retainCount.value > 0,
    evict: () => {
      original.value?.release();
      original.value = null;
    },
  };

  function storeResult(result: HashResult): void {
    const hasChanged = digest.value !== null && digest.value.sha256 !== result.digest.sha256;
    digest.value = result.digest;
    receivedBytes = source.bytes;
    original.value = result.content && cache.has(cacheEntry) ? createOriginal(result.content, mime) : null;
    if (hasChanged) onVerdictStale();
  }

  async function readFile(): Promise<void> {
    isQueued = false;
    const isObsolete = digest.value !== null && retainCount.value === 0;
    if (isObsolete) return;
    try {
      const request = { isContentNeeded: cache.admit(cacheEntry), input: await source.openInput() };
      const result = await hashInWorker(request, (byteCount) => (receivedBytes = byteCount));
      batch(() => storeResult(result));
    } catch (error) {
      console.warn(error);
      cache.delete(cacheEntry);
      hasReadFailed.value = true;
    }
  }

  /** What the reader is looking at is read first. */
  function getPriority(): number {
    return retainCount.value > 0 ? 1 : 0;
  }

  function queueRead(): Promise<void> {
    if (pendingRead.value) return pendingRead.value;
    isQueued = true;
    pendingRead.value = queue
      .add(readFile, { id: source.id, priority: getPriority() })
      .finally(() => (pendingRead.value = null));
    return pendingRead.value;
  }

  async function loadDigest(): Promise<void> {
    hasReadFailed.value = false;
    if (!digest.value) await queueRead();
  }

  function retryRead(): void {
    if (!digest.value) onVerdictStale();
    void loadDigest();
  }

  function addRetainCount(difference: number): void {
    retainCount.value += difference;
    if (isQueued) queue.setPriority(source.id, getPriority());
  }

  function retainOriginal(): () => void {
    addRetainCount(1);
    return () => {
      addRetainCount(-1);
      cache.markUsed(cacheEntry);
    };
  }

  // An original that was dropped from memory is read, and so hashed, again before it is displayed.
  effect(() => {
    const isOriginalMissing = retainCount.value > 0 && digest.value !== null && original.value === null;
    if (isOriginalMissing && !pendingRead.value && !hasReadFailed.value) {
      void untracked(queueRead);
    }
  });

  return {
    bytes: source.bytes,
    getReceivedBytes: () => receivedBytes,
    digest,
    original,
    hasReadFailed,
    loadDigest,
    retryRead,
    retainOriginal,
  };
}
