import type { Bytes } from '@photo-proof/protocol';
import type { RemoteFile } from './hash-messages';
import { readBody } from './read-body';

const IDLE_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 250;

interface DownloadOptions {
  allocateBuffer: (minByteLength: number) => ArrayBuffer;
  onProgress: (receivedBytes: number) => void;
}

/** Rejects unless the whole file arrived: the hash of anything else would report a false change. */
export async function downloadFile(
  file: RemoteFile,
  { allocateBuffer, onProgress }: DownloadOptions,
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
    const expectedBytes = getBodyLength(response.headers) ?? file.sealedBytes;
    const content = await readBody(response.body, allocateBuffer(expectedBytes + 1), (byteCount) => {
      receivedBytes = byteCount;
      idleMs = 0;
    });
    if (content.length !== expectedBytes) {
      throw new Error(`received ${content.length} bytes, expected ${expectedBytes}`);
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
