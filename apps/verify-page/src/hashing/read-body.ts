import type { Bytes } from '@photo-proof/protocol';

type ProgressListener = (receivedBytes: number) => void;

/** Reads `body` into `buffer`, which it may detach, and returns the filled part. `buffer` must have a spare byte. */
export function readBody(
  body: ReadableStream<Bytes>,
  buffer: ArrayBuffer,
  onProgress: ProgressListener,
): Promise<Bytes> {
  try {
    return readInPlace(body.getReader({ mode: 'byob' }), buffer, onProgress);
  } catch {
    // In many Safari versions a response body is not a byte stream.
    return readChunks(body.getReader(), buffer, onProgress);
  }
}

/** Allocates nothing. Chunks would accumulate to hundreds of megabytes before they are garbage collected. */
async function readInPlace(
  reader: ReadableStreamBYOBReader,
  buffer: ArrayBuffer,
  onProgress: ProgressListener,
): Promise<Bytes> {
  let freeBytes = new Uint8Array(buffer);
  for (;;) {
    const { done, value } = await reader.read(freeBytes);
    if (!value) throw new Error('the body was cancelled');
    const length = value.byteOffset + value.length;
    if (done) return new Uint8Array(value.buffer, 0, length);
    freeBytes = new Uint8Array(value.buffer, length);
    onProgress(length);
  }
}

async function readChunks(
  reader: ReadableStreamDefaultReader<Bytes>,
  buffer: ArrayBuffer,
  onProgress: ProgressListener,
): Promise<Bytes> {
  const content = new Uint8Array(buffer);
  let length = 0;
  for (;;) {
    const { done, value } = await reader.read();
    if (done) return content.subarray(0, length);
    content.set(value, length);
    length += value.length;
    onProgress(length);
  }
}
