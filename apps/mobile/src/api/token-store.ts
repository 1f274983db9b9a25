import { type TokensResponse, tokensResponseSchema } from '@photo-proof/api';
import { action, makeObservable, observableRef, runInAction } from 'mobx';
import { AppError, hasErrorCode } from '../errors/app-error';
import { reportError } from '../errors/report-error';
import type { Ports } from '../ports/ports';
import type { PublicApi } from './public-api';

const STORAGE_KEY = 'session-tokens';

/** The session's tokens, mirrored in secure storage. A storage failure costs at most a new sign-in. */
export class TokenStore {
  tokens: TokensResponse | null = null;
  readonly #ports: Ports;
  readonly #publicApi: PublicApi;
  #pendingRefresh: Promise<void> | null = null;

  constructor(ports: Ports, publicApi: PublicApi) {
    this.#ports = ports;
    this.#publicApi = publicApi;
    makeObservable(this, { tokens: observableRef, replace: action });
  }

  async load(userId: string): Promise<void> {
    try {
      const json = await this.#ports.secureStorage.getItem(STORAGE_KEY);
      const tokens = json === null ? null : tokensResponseSchema.parse(JSON.parse(json));
      if (tokens?.user.id === userId) runInAction(() => (this.tokens = tokens));
    } catch (error) {
      reportError(this.#ports, 'load_tokens', error);
    }
  }

  async replace(tokens: TokensResponse | null): Promise<void> {
    const { secureStorage } = this.#ports;
    this.tokens = tokens;
    try {
      if (tokens) await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
      else await secureStorage.deleteItem(STORAGE_KEY);
    } catch (error) {
      reportError(this.#ports, 'save_tokens', error);
    }
  }

  requireTokens(): TokensResponse {
    if (!this.tokens) throw new AppError('session_expired', 'the session has no valid refresh token');
    return this.tokens;
  }

  /** Replaces `refusedTokens` unless that has already happened. Concurrent calls share one request. */
  async refresh(refusedTokens: TokensResponse): Promise<void> {
    if (this.tokens !== refusedTokens) return;
    this.#pendingRefresh ??= this.#rotate(refusedTokens).finally(() => (this.#pendingRefresh = null));
    await this.#pendingRefresh;
  }

  async #rotate(oldTokens: TokensResponse): Promise<void> {
    const newTokens = await this.#publicApi.refreshTokens(oldTokens.refresh_token).catch((error: unknown) => {
      if (hasErrorCode(error, 'invalid_refresh_token')) return null;
      throw error;
    });
    // The user may have signed out, or in again, during the request.
    if (this.tokens === oldTokens) await this.replace(newTokens);
  }
}
