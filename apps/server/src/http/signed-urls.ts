import { createHmac, timingSafeEqual } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from './api-error';

export type UrlSigner = Pick<Dependencies, 'settings' | 'clock'>;

const URL_LIFETIME_MINUTES = 15;

export const signedQuerySchema = z.object({ expires: z.string(), signature: z.string() });

function computeSignature({ settings }: UrlSigner, path: string, expires: string): string {
  return createHmac('sha256', settings.TOKEN_SECRET).update(`url\n${path}\n${expires}`).digest('hex');
}

/** The signature covers the path and the expiry, so the path must hold everything that the URL grants. */
export function signPath(signer: UrlSigner, path: string, expiresAt?: Date): string {
  const expires = String(getUnixTime(expiresAt ?? addMinutes(signer.clock.now(), URL_LIFETIME_MINUTES)));
  return `${path}?expires=${expires}&signature=${computeSignature(signer, path, expires)}`;
}

export function signUrl(signer: UrlSigner, path: string, expiresAt?: Date): string {
  return signer.settings.PUBLIC_URL + signPath(signer, path, expiresAt);
}

export function assertValidSignedUrl(signer: UrlSigner, request: FastifyRequest): void {
  const { expires = '', signature = '' } = signedQuerySchema.safeParse(request.query).data ?? {};
  const [path = ''] = request.url.split('?');
  const expected = Buffer.from(computeSignature(signer, path, expires));
  const actual = Buffer.from(signature);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new ApiError('invalid_url_signature', 'signature does not match this URL');
  }
  const expiresAt = new Date(Number(expires) * 1000);
  if (signer.clock.now() > expiresAt) {
    throw new ApiError('url_expired', `the URL expired at ${expiresAt.toISOString()}; request a new one`);
  }
}
