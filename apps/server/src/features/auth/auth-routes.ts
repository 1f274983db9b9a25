import {
  codeConfirmationRequestSchema,
  googleSignInRequestSchema,
  passwordResetRequestSchema,
  refreshTokenRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  tokensResponseSchema,
} from '@photo-proof/api';
import * as z from 'zod';
import type { App } from '../../http/app';
import { getClientSubject } from '../rate-limits/consume-rate-limit';
import { authenticateWithPassword } from './authenticate-with-password';
import { confirmPasswordReset } from './confirm-password-reset';
import { confirmSignUp } from './confirm-sign-up';
import { requestCode } from './request-code';
import { createSession, endSession, refreshSession } from './sessions';
import { signInWithGoogle, type GoogleSignInDependencies } from './sign-in-with-google';

const RETURNS_TOKENS = { tags: ['auth'], response: { 200: tokensResponseSchema } };
const RETURNS_NO_CONTENT = { tags: ['auth'], response: { 204: z.undefined() } };

const SCHEMAS = {
  signUp: { ...RETURNS_NO_CONTENT, summary: 'Mail a sign-up code', body: signUpRequestSchema },
  verifyEmail: { ...RETURNS_TOKENS, summary: 'Create the account', body: codeConfirmationRequestSchema },
  signIn: { ...RETURNS_TOKENS, summary: 'Sign in with a password', body: signInRequestSchema },
  google: { ...RETURNS_TOKENS, summary: 'Sign in with a Google ID token', body: googleSignInRequestSchema },
  refresh: { ...RETURNS_TOKENS, summary: 'Rotate the tokens', body: refreshTokenRequestSchema },
  signOut: { ...RETURNS_NO_CONTENT, summary: 'End the session', body: refreshTokenRequestSchema },
  requestReset: { ...RETURNS_NO_CONTENT, summary: 'Mail a reset code', body: passwordResetRequestSchema },
  confirmReset: { ...RETURNS_TOKENS, summary: 'Set a new password', body: codeConfirmationRequestSchema },
};

export function registerAuthRoutes(app: App, dependencies: GoogleSignInDependencies): void {
  // The password is only validated here. It is stored when it arrives again with the code.
  app.post('/auth/sign-up', { schema: SCHEMAS.signUp }, async (request, reply) => {
    await requestCode(
      dependencies,
      { email: request.body.email, purpose: 'sign_up' },
      getClientSubject(request),
    );
    return reply.code(204).send();
  });

  app.post('/auth/verify-email', { schema: SCHEMAS.verifyEmail }, (request) =>
    confirmSignUp(dependencies, request.body, getClientSubject(request)),
  );

  app.post('/auth/sign-in', { schema: SCHEMAS.signIn }, async (request) => {
    const user = await authenticateWithPassword(dependencies, request.body, getClientSubject(request));
    return createSession(dependencies, user);
  });

  app.post('/auth/google', { schema: SCHEMAS.google }, (request) =>
    signInWithGoogle(dependencies, request.body, getClientSubject(request)),
  );

  app.post('/auth/refresh', { schema: SCHEMAS.refresh }, (request) =>
    refreshSession(dependencies, request.body.refresh_token),
  );

  app.post('/auth/sign-out', { schema: SCHEMAS.signOut }, async (request, reply) => {
    await endSession(dependencies, request.body.refresh_token);
    return reply.code(204).send();
  });

  app.post('/auth/password-reset', { schema: SCHEMAS.requestReset }, async (request, reply) => {
    await requestCode(
      dependencies,
      { email: request.body.email, purpose: 'password_reset' },
      getClientSubject(request),
    );
    return reply.code(204).send();
  });

  app.post('/auth/password-reset/confirm', { schema: SCHEMAS.confirmReset }, (request) =>
    confirmPasswordReset(dependencies, request.body, getClientSubject(request)),
  );
}
