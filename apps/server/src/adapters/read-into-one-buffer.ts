import type { FileHandle } from 'node:fs/promises';
import type { ByteRange } from '../ports/storage';

const BUFFER_BYTES = 512 * 1024;

/** Each chunk overwrites the previous one. Closes `handle` when the iteration ends. */
export async function* readIntoOneBuffer(
  handle: FileHandle,
  { start, end }: ByteRange = { start: 0, end: Infinity },
): AsyncGenerator<Uint8Array> {
  const buffer = Buffer.allocUnsafeSlow(BUFFER_BYTES);
  try {
    let position = start;
    while (position <= end) {
      const { bytesRead } = await handle.read(
        buffer,
        0,
        Math.min(BUFFER_BYTES, end + 1 - position),
        position,
      );
      if (bytesRead === 0) return;
      position += bytesRead;
      yield buffer.subarray(0, bytesRead);
    }
  } finally {
    await handle.close();
  }
}
