import { MAX_FILE_BYTES } from '@photo-proof/api';
import { MIME_BY_KIND, type CaptureKind } from '@photo-proof/protocol';
import PQueue from 'p-queue';
import { MAX_WORKER_COUNT } from '../hashing/hash-in-worker';
import type { FileSource } from '../sources/report-source';
import { createFileCheck, type FileCheck } from './file-check';
import { createOriginalCache } from './original-cache';

// A photo on display takes about three times its size. A typical Extended pack keeps all of its photos;
// a larger report keeps little more than those on screen.
const FULL_PHOTO_CACHE_BYTES = 128_000_000;
const PARTIAL_PHOTO_CACHE_BYTES = 24_000_000;
const MAX_IN_FLIGHT_BYTES = 400_000_000;

/** The files of one report. It outlives a retry, which therefore reads only the files that failed. */
export interface FileStore {
  getFileCheck(source: FileSource, kind: CaptureKind): FileCheck;
  /** Nothing is read before this call. */
  startReading(): void;
  /** Until this call, one file is read at a time. */
  raiseConcurrency(): void;
}

export function createFileStore(onVerdictStale: () => void): FileStore {
  const queue = new PQueue({ concurrency: 1, autoStart: false });
  let totalPhotoBytes = 0;
  const caches = {
    photo: createOriginalCache(() =>
      totalPhotoBytes <= FULL_PHOTO_CACHE_BYTES ? FULL_PHOTO_CACHE_BYTES : PARTIAL_PHOTO_CACHE_BYTES,
    ),
    video: createOriginalCache(() => MAX_FILE_BYTES.video),
  };
  const files = new Map<string, FileCheck>();

  function getFileCheck(source: FileSource, kind: CaptureKind): FileCheck {
    const knownFile = files.get(source.id);
    if (knownFile) return knownFile;
    const file = createFileCheck(source, {
      mime: MIME_BY_KIND[kind],
      queue,
      cache: caches[kind],
      onVerdictStale,
    });
    files.set(source.id, file);
    if (kind === 'photo') totalPhotoBytes += source.bytes;
    return file;
  }

  function raiseConcurrency(): void {
    // WebCrypto cannot hash a stream, so each read holds its whole file.
    const largestBytes = Math.max(1, ...Array.from(files.values(), (file) => file.bytes));
    queue.concurrency = Math.min(MAX_WORKER_COUNT, Math.ceil(MAX_IN_FLIGHT_BYTES / largestBytes));
  }

  return { getFileCheck, raiseConcurrency, startReading: () => queue.start() };
}
