import CachePolicy from 'http-cache-semantics';
import * as z from 'zod';
import type { RevocationSource } from '../ports/revocation-source';
import { readResponseBody } from './read-response-body';

const MAX_LIST_BYTES = 32 * 1024 * 1024;

const statusListSchema = z.object({ entries: z.record(z.string(), z.object({ status: z.string() })) });

/** The list names only certificates that must not be trusted, so every status counts. */
function parseSerials(body: Buffer): string[] {
  const serials = Object.keys(statusListSchema.parse(JSON.parse(body.toString())).entries);
  // Leaked keys stay revoked, so an empty list is a fault that must not replace the stored copy.
  if (serials.length === 0) throw new Error('the attestation status list has no entries');
  return serials.map((serial) => serial.toLowerCase());
}

function getFreshSeconds(headers: Headers): number {
  // A 304 carries the cache headers of the 200 that it stands for.
  const response = { status: 200, headers: Object.fromEntries(headers) };
  const policy = new CachePolicy({ headers: {} }, response, { shared: false });
  return Math.max(0, Math.round(policy.maxAge() - policy.age()));
}

export function createGoogleRevocationSource(url: string, timeoutMs: number = 30_000): RevocationSource {
  return {
    async fetchList(storedEtag) {
      const response = await fetch(url, {
        headers: storedEtag ? { 'if-none-match': storedEtag } : {},
        signal: AbortSignal.timeout(timeoutMs),
      });
      const freshSeconds = getFreshSeconds(response.headers);
      if (storedEtag && response.status === 304)
        return { serials: 'not_modified', etag: storedEtag, freshSeconds };

      const serials = parseSerials(await readResponseBody(response, MAX_LIST_BYTES));
      return { serials, etag: response.headers.get('etag'), freshSeconds };
    },
  };
}
