import { codeSchema, emailSchema, signInRequestSchema } from '@photo-proof/api';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/app';
import { sendPage } from '../../http/send-page';
import { authenticateWithCode } from '../auth/authenticate-with-code';
import { authenticateWithPassword } from '../auth/authenticate-with-password';
import { requestCode } from '../auth/request-code';
import { getClientSubject } from '../rate-limits/consume-rate-limit';
import { generateCsrfToken } from './require-csrf-token';
import { sendFailedForm } from './send-failed-form';
import { startCookieSession } from './session-cookie';
import { createCodePage, createSignInPage } from './sign-in-pages';

/** Accepts any text, so that a mistyped value gets the form again, with its error beside the field. */
const schema = { body: z.looseObject({ email: z.string() }) };
const codeRequestSchema = z.object({ email: emailSchema });
const codeSignInSchema = z.object({ email: emailSchema, code: codeSchema });

export function registerSignInRoutes(app: App, dependencies: Dependencies): void {
  app.post('/account/sign-in', { schema }, async (request, reply) => {
    try {
      const credentials = signInRequestSchema.parse(request.body);
      const user = await authenticateWithPassword(dependencies, credentials, getClientSubject(request));
      await startCookieSession(dependencies, reply, user);
      return reply.redirect('/account', 303);
    } catch (error) {
      return sendFailedForm(reply, createSignInPage, request.body.email, error);
    }
  });

  app.post('/account/code-request', { schema }, async (request, reply) => {
    try {
      const { email } = codeRequestSchema.parse(request.body);
      await requestCode(dependencies, { email, purpose: 'sign_in' }, getClientSubject(request));
      return sendPage(reply, createCodePage({ csrfToken: generateCsrfToken(reply), email }));
    } catch (error) {
      return sendFailedForm(reply, createSignInPage, request.body.email, error);
    }
  });

  app.post('/account/code', { schema }, async (request, reply) => {
    try {
      const credentials = codeSignInSchema.parse(request.body);
      const user = await authenticateWithCode(dependencies, credentials, getClientSubject(request));
      await startCookieSession(dependencies, reply, user);
      return reply.redirect('/account', 303);
    } catch (error) {
      return sendFailedForm(reply, createCodePage, request.body.email, error);
    }
  });

  // A form's action stays in the address bar, from where it is reopened or bookmarked.
  for (const path of ['/account/sign-in', '/account/code-request', '/account/code']) {
    app.get(path, (_request, reply) => reply.redirect('/account'));
  }
}
