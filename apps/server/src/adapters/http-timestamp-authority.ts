import { unescape } from 'node:querystring';
import type { TimestampAuthority } from '../ports/timestamp-authority';
import { readResponseBody } from './read-response-body';

const MAX_RESPONSE_BYTES = 64 * 1024;

/** Credentials in `authorityUrl` are sent as Basic authentication. */
export function createHttpTimestampAuthority(
  authorityUrl: string,
  timeoutMs: number = 10_000,
): TimestampAuthority {
  const { origin, pathname, search, username, password } = new URL(authorityUrl);
  const url = origin + pathname + search;
  const headers = new Headers({ 'content-type': 'application/timestamp-query' });
  if (username) {
    headers.set(
      'authorization',
      `Basic ${Buffer.from(unescape(`${username}:${password}`)).toString('base64')}`,
    );
  }
  return {
    url,
    async requestTimestamp(body) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body,
        signal: AbortSignal.timeout(timeoutMs),
      });
      return readResponseBody(response, MAX_RESPONSE_BYTES);
    },
  };
}
