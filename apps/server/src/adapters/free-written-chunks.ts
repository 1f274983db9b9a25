import type { WriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { MessageChannel } from 'node:worker_threads';

const { port1: closedPort } = new MessageChannel();
closedPort.close();

/** A buffer that is transferred to a closed port is freed at once. Node 20 lacks `ArrayBuffer.transfer`. */
function freeChunk({ buffer, byteLength }: Buffer<ArrayBuffer>): void {
  const isWholeBuffer = byteLength === buffer.byteLength;
  if (isWholeBuffer) closedPort.postMessage(null, [buffer]);
}

/**
 * Frees each chunk of `source` once `file` has written it. Left to the garbage collector, an upload's chunks
 * accumulate to 64 MB and then force a collection of the whole heap.
 */
export function freeWrittenChunks(source: Readable, file: WriteStream): void {
  const queue: { chunk: Buffer<ArrayBuffer>; endOffset: number }[] = [];
  let endOffset = 0;

  function drainQueue(): void {
    while (queue[0] && queue[0].endOffset <= file.bytesWritten) freeChunk(queue.shift()!.chunk);
  }

  file.on('finish', drainQueue);
  source.on('data', (chunk: Buffer<ArrayBuffer>) => {
    drainQueue();
    endOffset += chunk.length;
    queue.push({ chunk, endOffset });
  });
}
