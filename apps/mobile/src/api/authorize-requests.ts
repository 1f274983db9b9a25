import type { TokensResponse } from '@photo-proof/api';
import { throwIfAborted } from '../concurrency/abort-signals';
import { hasErrorCode } from '../errors/app-error';
import type { SendRequest } from './http-client';
import type { TokenStore } from './token-store';

/**
 * Adds the access token to each request, and repeats a refused request once with a refreshed token.
 * `signal` aborts at sign-out, so that no request of one account is sent with the token of the next.
 */
export function authorizeRequests(
  send: SendRequest,
  tokenStore: TokenStore,
  signal: AbortSignal,
): SendRequest {
  function getTokens(): TokensResponse {
    throwIfAborted(signal);
    return tokenStore.requireTokens();
  }

  return async (method, path, responseSchema, options) => {
    const tokens = getTokens();
    try {
      return await send(method, path, responseSchema, { ...options, headers: toHeaders(tokens) });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      await tokenStore.refresh(tokens);
      return send(method, path, responseSchema, { ...options, headers: toHeaders(getTokens()) });
    }
  };
}

function toHeaders(tokens: TokensResponse): Record<string, string> {
  return { authorization: `Bearer ${tokens.access_token}` };
}
