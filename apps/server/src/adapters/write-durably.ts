import type { FileHandle } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { freeWrittenChunks } from './free-written-chunks';

const BUFFER_BYTES = 1024 * 1024;
const EARLY_SYNC_INTERVAL_BYTES = 2 * 1024 * 1024;

/**
 * Writes `body`, calls fsync and closes `handle`. The disk starts on the first bytes while the rest is still
 * arriving, so the final fsync has little left to do. Returns the number of bytes written.
 */
export async function writeDurably(handle: FileHandle, body: Readable): Promise<number> {
  // `flush` calls fsync before the stream closes.
  const file = handle.createWriteStream({ flush: true, highWaterMark: BUFFER_BYTES });
  let nextSyncOffset = EARLY_SYNC_INTERVAL_BYTES;
  let earlySync = Promise.resolve();

  async function syncEarly(): Promise<void> {
    const syncedOffset = file.bytesWritten;
    nextSyncOffset = Infinity;
    await handle.datasync();
    nextSyncOffset = syncedOffset + EARLY_SYNC_INTERVAL_BYTES;
  }

  const completion = pipeline(body, file);
  freeWrittenChunks(body, file);
  body.on('data', () => {
    if (file.bytesWritten < nextSyncOffset) return;
    earlySync = syncEarly();
    earlySync.catch((error: Error) => file.destroy(error));
  });
  await completion;
  // Linux reports a write error to only one sync call, so the final fsync would not report this call's error.
  await earlySync;
  return file.bytesWritten;
}
