import {
  type CodeConfirmationRequest,
  type GoogleSignInRequest,
  type SignInRequest,
  type SignUpRequest,
  timeResponseSchema,
  type TokensResponse,
  tokensResponseSchema,
} from '@photo-proof/api';
import type { SendRequest } from './http-client';
import { noContentSchema } from './parse-response';

/** The routes that need no access token. */
export interface PublicApi {
  getTime(): Promise<string>;
  signUp(request: SignUpRequest): Promise<void>;
  verifyEmail(request: CodeConfirmationRequest): Promise<TokensResponse>;
  signIn(request: SignInRequest): Promise<TokensResponse>;
  signInWithGoogle(request: GoogleSignInRequest): Promise<TokensResponse>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(request: CodeConfirmationRequest): Promise<TokensResponse>;
  refreshTokens(refreshToken: string): Promise<TokensResponse>;
  signOut(refreshToken: string): Promise<void>;
}

export function createPublicApi(send: SendRequest): PublicApi {
  return {
    getTime: async () => (await send('GET', 'time', timeResponseSchema)).now,
    signUp: (json) => send('POST', 'auth/sign-up', noContentSchema, { json }),
    verifyEmail: (json) => send('POST', 'auth/verify-email', tokensResponseSchema, { json }),
    signIn: (json) => send('POST', 'auth/sign-in', tokensResponseSchema, { json }),
    signInWithGoogle: (json) => send('POST', 'auth/google', tokensResponseSchema, { json }),
    requestPasswordReset: (email) =>
      send('POST', 'auth/password-reset', noContentSchema, { json: { email } }),
    confirmPasswordReset: (json) =>
      send('POST', 'auth/password-reset/confirm', tokensResponseSchema, { json }),
    refreshTokens: (refreshToken) =>
      send('POST', 'auth/refresh', tokensResponseSchema, { json: { refresh_token: refreshToken } }),
    signOut: (refreshToken) =>
      send('POST', 'auth/sign-out', noContentSchema, { json: { refresh_token: refreshToken } }),
  };
}
