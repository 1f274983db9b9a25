import { encodeHex, type Bytes } from '@photo-proof/protocol/signing';
import { downloadFile } from './download-file';
import type { HashMessage, HashRequest, HashResult } from './hash-messages';

let scratchBytes = new Uint8Array(0);

/** Files whose content is not returned share one buffer, so that memory does not grow with their number. */
function allocateScratchBytes(length: number): Bytes {
  if (scratchBytes.length < length) scratchBytes = new Uint8Array(length);
  return scratchBytes.subarray(0, length);
}

function sendMessage(message: HashMessage, transfer: Transferable[] = []): void {
  postMessage(message, { transfer });
}

async function readInput({ input, isContentNeeded }: HashRequest): Promise<Bytes> {
  if (input instanceof Uint8Array) return input;
  if (input instanceof Blob) return new Uint8Array(await input.arrayBuffer());
  return downloadFile(input, {
    allocateBytes: isContentNeeded ? (length) => new Uint8Array(length) : allocateScratchBytes,
    onProgress: (receivedBytes) => sendMessage({ type: 'progress', receivedBytes }),
  });
}

async function hashInput(request: HashRequest): Promise<HashResult> {
  const content = await readInput(request);
  const sha256 = encodeHex(new Uint8Array(await crypto.subtle.digest('SHA-256', content)));
  return { digest: { bytes: content.length, sha256 }, content: request.isContentNeeded ? content : null };
}

addEventListener('message', ({ data }: MessageEvent<HashRequest>) => {
  hashInput(data).then(
    (result) => sendMessage({ type: 'result', result }, result.content ? [result.content.buffer] : []),
    (error: unknown) => sendMessage({ type: 'error', message: String(error) }),
  );
});
