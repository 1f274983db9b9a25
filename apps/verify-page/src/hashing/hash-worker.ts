import { encodeHex, type Bytes } from '@photo-proof/protocol/signing';
import { downloadFile } from './download-file';
import type { HashMessage, HashRequest, HashResult } from './hash-messages';

// Files whose content is not returned share one buffer, so that memory does not grow with their number.
let spareBuffer = new ArrayBuffer(0);

function sendMessage(message: HashMessage, transfer: Transferable[] = []): void {
  postMessage(message, { transfer });
}

async function readInput({ input, isContentNeeded }: HashRequest): Promise<Bytes> {
  if (input instanceof Uint8Array) return input;
  if (input instanceof Blob) return new Uint8Array(await input.arrayBuffer());
  return downloadFile(input, {
    allocateBuffer: (minByteLength) =>
      isContentNeeded || spareBuffer.byteLength < minByteLength
        ? new ArrayBuffer(minByteLength)
        : spareBuffer,
    onProgress: (receivedBytes) => sendMessage({ type: 'progress', receivedBytes }),
  });
}

async function hashInput(request: HashRequest): Promise<HashResult> {
  const content = await readInput(request);
  const sha256 = encodeHex(new Uint8Array(await crypto.subtle.digest('SHA-256', content)));
  if (!request.isContentNeeded) spareBuffer = content.buffer;
  return { digest: { bytes: content.length, sha256 }, content: request.isContentNeeded ? content : null };
}

addEventListener('message', ({ data }: MessageEvent<HashRequest>) => {
  hashInput(data).then(
    (result) => sendMessage({ type: 'result', result }, result.content ? [result.content.buffer] : []),
    (error: unknown) => sendMessage({ type: 'error', message: String(error) }),
  );
});
