import { once } from 'node:events';
import { JWT } from 'google-auth-library';
import * as z from 'zod';
import { ATTESTOR_TIMEOUT_MS, type Attestor } from '../ports/attestor';
import type { ServiceAccountKey } from '../settings/service-settings';
import { readResponseBody } from './read-response-body';

const SCOPE = 'https://www.googleapis.com/auth/playintegrity';
const MAX_RESPONSE_BYTES = 64 * 1024;

const decodeResponseSchema = z.object({ tokenPayloadExternal: z.record(z.string(), z.unknown()) });

interface PlayIntegrityOptions {
  apiUrl: string;
  packageName: string;
  serviceAccountKey: ServiceAccountKey;
  timeoutMs?: number;
}

/** The client only obtains, caches and renews the access token. */
function createAuthClient(key: ServiceAccountKey, timeoutMs: number): JWT {
  return new JWT({
    email: key.client_email,
    key: key.private_key,
    scopes: [SCOPE],
    transporterOptions: {
      timeout: timeoutMs,
      // The library ignores the key file's token_uri.
      fetchImplementation: (_url, init) => fetch(key.token_uri, init),
    },
  });
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw signal.reason;
}

export function createPlayIntegrityAttestor({
  apiUrl,
  packageName,
  serviceAccountKey,
  timeoutMs = ATTESTOR_TIMEOUT_MS,
}: PlayIntegrityOptions): Attestor {
  const authClient = createAuthClient(serviceAccountKey, timeoutMs);
  const decodeUrl = new URL(`/v1/${packageName}:decodeIntegrityToken`, apiUrl);
  return {
    async decodeIntegrityToken(integrityToken) {
      const signal = AbortSignal.timeout(timeoutMs);
      const { token } = await Promise.race([authClient.getAccessToken(), rejectOnAbort(signal)]);
      const request = {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ integrityToken }),
        signal,
      };
      let response = await fetch(decodeUrl, request);
      // Only 503 is retried. After another failure Google may have decoded the token, and would then
      // answer with an empty verdict, which reads as a failed device.
      if (response.status === 503) {
        await response.body?.cancel();
        response = await fetch(decodeUrl, request);
      }
      const body = await readResponseBody(response, MAX_RESPONSE_BYTES);
      return decodeResponseSchema.parse(JSON.parse(body.toString())).tokenPayloadExternal;
    },
  };
}
