import type { Bytes } from '@photo-proof/protocol';
import type { RemoteFile } from './hash-messages';

const IDLE_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 250;

interface DownloadOptions {
  allocateBytes: (length: number) => Bytes;
  onProgress: (receivedBytes: number) => void;
}

/** Rejects unless the whole file arrived: the hash of anything else would report a false change. */
export async function downloadFile(
  file: RemoteFile,
  { allocateBytes, onProgress }: DownloadOptions,
): Promise<Bytes> {
  const controller = new AbortController();
  let receivedBytes = 0;
  let idleMs = 0;
  const interval = setInterval(() => {
    onProgress(receivedBytes);
    idleMs += PROGRESS_INTERVAL_MS;
    if (idleMs > IDLE_TIMEOUT_MS) controller.abort();
  }, PROGRESS_INTERVAL_MS);

  try {
    const response = await fetch(file.url, { cache: 'no-store', priority: 'low', signal: controller.signal });
    // A captive portal answers 200 with its own page.
    if (
      response.status !== 200 ||
      !response.body ||
      response.headers.get('content-type')?.startsWith('text/html')
    ) {
      throw new Error(`response with status ${response.status} is not a media file`);
    }
    const content = allocateBytes(getBodyLength(response.headers) ?? file.sealedBytes);
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      content.set(chunk.value, receivedBytes);
      receivedBytes += chunk.value.length;
      idleMs = 0;
    }
    if (receivedBytes !== content.length) {
      throw new Error(`received ${receivedBytes} bytes, expected ${content.length}`);
    }
    return content;
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearInterval(interval);
  }
}

/** Null if a proxy has removed Content-Length, or has made it the length of a compressed body. */
function getBodyLength(headers: Headers): number | null {
  const contentLength = headers.get('content-length');
  return contentLength === null || headers.has('content-encoding') ? null : Number(contentLength);
}
