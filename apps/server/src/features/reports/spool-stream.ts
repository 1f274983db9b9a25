import { createHash, randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { createBusyError } from '../previews/bounded-queue';

/** Bounds the disk space that slow downloads can hold. */
const MAX_SPOOLED_BYTES = 1024 ** 3;

let spooledByteCount = 0;

export interface SpooledFile {
  /** Consuming or destroying it frees the file. */
  body: Readable;
  byteCount: number;
  sha256: string;
}

/**
 * Copies `source` to a temporary file while `produce` fills it, so that a slow download holds neither memory
 * nor a slot in the queue. The file is unlinked at once, so not even a crash leaves a copy on disk.
 */
export async function spoolStream(
  source: NodeJS.ReadableStream,
  produce: () => Promise<void>,
): Promise<SpooledFile> {
  if (spooledByteCount >= MAX_SPOOLED_BYTES) throw createBusyError('too many reports are being downloaded');
  const filePath = path.join(tmpdir(), `photo-proof-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  const hash = createHash('sha256');
  let byteCount = 0;

  async function copyChunks(): Promise<void> {
    for await (const chunk of source) {
      hash.update(chunk);
      byteCount += chunk.length;
      await file.appendFile(chunk);
    }
  }

  try {
    await unlink(filePath);
    await Promise.all([copyChunks(), produce()]);
  } catch (error) {
    await file.close();
    throw error;
  }

  spooledByteCount += byteCount;
  const body = file.createReadStream({ start: 0 }).on('close', () => (spooledByteCount -= byteCount));
  return { body, byteCount, sha256: hash.digest('hex') };
}
