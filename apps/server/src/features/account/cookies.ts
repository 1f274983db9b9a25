import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import type { Settings } from '../../settings/settings';

export const SESSION_COOKIE_NAME = 'photo_proof_session';
export const CSRF_COOKIE_NAME = 'photo_proof_csrf';

/** The path keeps both cookies away from the verify pages. Lax lets a link in a mail open signed in. */
export function getCookieOptions(settings: Settings): CookieSerializeOptions {
  return {
    path: '/account',
    httpOnly: true,
    sameSite: 'lax',
    secure: settings.PUBLIC_URL.startsWith('https:'),
  };
}

/** Empty if the browser is signed out. */
export function getSessionToken(request: FastifyRequest): string {
  return request.cookies[SESSION_COOKIE_NAME] ?? '';
}
