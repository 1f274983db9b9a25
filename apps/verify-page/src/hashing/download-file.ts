import type { Bytes } from '@photo-proof/protocol';
import type { RemoteFile } from './hash-messages';
import { readBody } from './read-body';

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
  const { status, headers, body } = await fetch(file.url, { cache: 'no-store', priority: 'low' });
  // A captive portal answers 200 with its own page.
  if (status !== 200 || !body || headers.get('content-type')?.startsWith('text/html')) {
    throw new Error(`response with status ${status} is not a media file`);
  }

  const expectedBytes = getBodyLength(headers) ?? file.sealedBytes;
  let reportedAt = performance.now();
  const content = await readBody(body, allocateBuffer(expectedBytes + 1), (receivedBytes) => {
    if (performance.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = performance.now();
    onProgress(receivedBytes);
  });
  if (content.length !== expectedBytes) {
    throw new Error(`received ${content.length} bytes, expected ${expectedBytes}`);
  }
  return content;
}

/** Null if a proxy has removed Content-Length, or has made it the length of a compressed body. */
function getBodyLength(headers: Headers): number | null {
  const contentLength = headers.get('content-length');
  return contentLength === null || headers.has('content-encoding') ? null : Number(contentLength);
}
