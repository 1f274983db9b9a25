import type { FastifyReply } from 'fastify';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { sendPage } from '../../http/send-page';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import {
  createWebSession,
  endWebSession,
  findWebSessionUser,
  WEB_SESSION_LIFETIME_SECONDS,
} from '../auth/web-sessions';
import { getCookieOptions, getSessionToken, SESSION_COOKIE_NAME } from './cookies';
import { generateCsrfToken } from './require-csrf-token';
import { createSignInPage } from './sign-in-pages';

export async function startCookieSession(
  dependencies: Dependencies,
  reply: FastifyReply,
  user: AuthenticatedUser,
): Promise<void> {
  reply.setCookie(SESSION_COOKIE_NAME, await createWebSession(dependencies, user), {
    ...getCookieOptions(dependencies.settings),
    maxAge: WEB_SESSION_LIFETIME_SECONDS,
  });
}

export async function endCookieSession(dependencies: Dependencies, reply: FastifyReply): Promise<void> {
  await endWebSession(dependencies, getSessionToken(reply.request));
  reply.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(dependencies.settings));
}

/** Sets `request.userId` on the routes of this scope, or answers with the sign-in page. */
export function requireSessionCookie(app: App, dependencies: Dependencies): void {
  app.addHook('onRequest', async (request, reply) => {
    const user = await findWebSessionUser(dependencies, getSessionToken(request));
    if (!user) {
      reply.code(request.method === 'POST' ? 401 : 200);
      return sendPage(reply, createSignInPage({ csrfToken: generateCsrfToken(reply), email: '' }));
    }
    request.userId = user.id;
  });
}
