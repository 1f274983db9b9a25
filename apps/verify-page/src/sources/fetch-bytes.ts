import { PageError } from '../checking/page-error';

const TIMEOUT_MS = 30_000;

/** Fetches one of the server's JSON documents. */
export async function fetchBytes(path: string): Promise<Uint8Array> {
  const response = await fetch(path, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (response.status === 404) throw new PageError('link_unavailable', `GET ${path} answered 404`);
  const contentType = response.headers.get('content-type');
  if (!response.ok || !contentType?.startsWith('application/json')) {
    throw new Error(`GET ${path} answered ${response.status} with ${contentType}, expected JSON`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
