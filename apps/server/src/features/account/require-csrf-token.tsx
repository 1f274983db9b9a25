import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../../http/app';
import { sendPage, type Page } from '../../http/send-page';
import type { Settings } from '../../settings/settings';
import { CSRF_COOKIE_NAME, getCookieOptions, getSessionToken } from './cookies';

const EXPIRED_FORM_PAGE: Page = {
  title: 'This form has expired',
  content: (
    <p>
      Nothing was changed. Check that your browser allows cookies, then{' '}
      <a href="/account">open your account</a> and try again.
    </p>
  ),
};

/** A token is bound to its session, so a secret cookie planted from a sibling domain is of no use. */
function getUserInfo(request: FastifyRequest): string {
  return `session:${getSessionToken(request)}`;
}

export function generateCsrfToken(reply: FastifyReply): string {
  return reply.generateCsrf({ userInfo: getUserInfo(reply.request) });
}

/** Enables cookies in this scope, and refuses every POST that lacks a token of `generateCsrfToken`. */
export async function requireCsrfToken(app: App, settings: Settings): Promise<void> {
  await app.register(cookie);
  await app.register(csrfProtection, {
    cookieKey: CSRF_COOKIE_NAME,
    cookieOpts: getCookieOptions(settings),
    csrfOpts: { hmacKey: `csrf\n${settings.TOKEN_SECRET}` },
    getUserInfo,
  });

  app.addHook('preValidation', (request, reply, done) =>
    request.method === 'POST' ? app.csrfProtection(request, reply, done) : done(),
  );
  app.setErrorHandler((error: FastifyError, _request, reply) => {
    if (!String(error.code).startsWith('FST_CSRF_')) throw error;
    return sendPage(reply.code(403), EXPIRED_FORM_PAGE);
  });
}
