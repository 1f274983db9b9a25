import type {
  CodeConfirmationRequest,
  GoogleSignInRequest,
  SignInRequest,
  SignUpRequest,
  TokensResponse,
} from '@photo-proof/api';
import { actionBound, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { authorizeRequests } from '../../api/authorize-requests';
import type { SendRequest } from '../../api/http-client';
import { createPublicApi, type PublicApi } from '../../api/public-api';
import { TokenStore } from '../../api/token-store';
import { createUserApi } from '../../api/user-api';
import { migrateDatabase } from '../../database/migrations';
import { listUsers, saveSignedInUser, saveUserStatus, type User } from '../../database/users';
import { hasErrorCode, ignoreErrorCode } from '../../errors/app-error';
import { reportError } from '../../errors/report-error';
import type { Ports } from '../../ports/ports';
import { ServerClock } from '../clock/server-clock';
import { reconcileExpiryAlerts } from '../expiry-alerts/expiry-alerts';
import { scheduleBackgroundSealing } from '../sealing/schedule-background-sealing';
import { createUserServices, type UserServices } from './user-services';
import { wipeDeletedUsers } from './wipe-deleted-users';

export class SessionStore {
  status: 'starting' | 'start_failed' | 'signed_out' | 'signed_in' = 'starting';
  current: UserServices | null = null;
  readonly #ports: Ports;
  readonly #send: SendRequest;
  readonly #publicApi: PublicApi;
  readonly #tokenStore: TokenStore;
  readonly #serverClock: ServerClock;
  #abortController = new AbortController();
  #wasConfirmationUnanswered = false;

  constructor(ports: Ports, send: SendRequest) {
    this.#ports = ports;
    this.#send = send;
    this.#publicApi = createPublicApi(send);
    this.#tokenStore = new TokenStore(ports, this.#publicApi);
    this.#serverClock = new ServerClock(ports, this.#publicApi);
    makeObservable(this, {
      status: observable,
      current: observableRef,
      isExpired: computed,
      start: actionBound,
      signUp: actionBound,
      verifyEmail: actionBound,
      signIn: actionBound,
      signInWithGoogle: actionBound,
      requestPasswordReset: actionBound,
      confirmPasswordReset: actionBound,
      signOut: actionBound,
      deleteAccount: actionBound,
    });
  }

  /** The user can still capture, but must sign in again before anything reaches the server. */
  get isExpired(): boolean {
    return this.current !== null && this.#tokenStore.tokens === null;
  }

  /** Restores the session from the phone's storage, without waiting for the network. */
  async start(): Promise<void> {
    const { database } = this.#ports;
    this.status = 'starting';
    try {
      await migrateDatabase(database);
      await Promise.all([wipeDeletedUsers(this.#ports), this.#serverClock.load()]);
      const [user] = await listUsers(database, 'signed_in');
      if (user) await this.#tokenStore.load(user.id);
      this.#setCurrent(user ? await this.#createServices(user) : null);
      void this.current?.synchronize();
    } catch (error) {
      reportError(this.#ports, 'start', error);
      runInAction(() => (this.status = 'start_failed'));
    }
  }

  /** Ends the timers, listeners and uploads of the current account. */
  stop(): void {
    this.#abortController.abort();
  }

  signUp(request: SignUpRequest): Promise<void> {
    return this.#publicApi.signUp(request);
  }

  async verifyEmail(request: CodeConfirmationRequest): Promise<void> {
    await this.#beginSession(await this.#confirmCode('verifyEmail', request));
  }

  async signIn(request: SignInRequest): Promise<void> {
    await this.#beginSession(await this.#publicApi.signIn(request));
  }

  async signInWithGoogle(request: GoogleSignInRequest): Promise<void> {
    await this.#beginSession(await this.#publicApi.signInWithGoogle(request));
  }

  requestPasswordReset(email: string): Promise<void> {
    return this.#publicApi.requestPasswordReset(email);
  }

  async confirmPasswordReset(request: CodeConfirmationRequest): Promise<void> {
    await this.#beginSession(await this.#confirmCode('confirmPasswordReset', request));
  }

  /** Works offline. The account's device key and unsealed packs stay for its next sign-in. */
  async signOut(): Promise<void> {
    const { tokens } = this.#tokenStore;
    await this.#endSession('signed_out');
    if (!tokens) return;
    this.#publicApi
      .signOut(tokens.refresh_token)
      .catch((error: unknown) => reportError(this.#ports, 'sign_out', error));
  }

  async deleteAccount(): Promise<void> {
    if (!this.current) return;
    const { api } = this.current;
    await api.getAccount();
    // The session was valid just now, so a refusal answers the retry of a deletion whose response was lost.
    await ignoreErrorCode('session_expired', api.deleteAccount());
    await this.#endSession('deleted');
    await wipeDeletedUsers(this.#ports);
  }

  /** A code works once. If an unanswered request has used it up, the password is already set. */
  async #confirmCode(
    route: 'verifyEmail' | 'confirmPasswordReset',
    request: CodeConfirmationRequest,
  ): Promise<TokensResponse> {
    try {
      return await this.#publicApi[route](request);
    } catch (error) {
      if (hasErrorCode(error, 'network_error')) this.#wasConfirmationUnanswered = true;
      if (!this.#wasConfirmationUnanswered || !hasErrorCode(error, 'invalid_code')) throw error;
      return this.#publicApi.signIn({ email: request.email, password: request.password }).catch(() => {
        throw error;
      });
    }
  }

  async #beginSession(tokens: TokensResponse): Promise<void> {
    const { user } = tokens;
    await saveSignedInUser(this.#ports.database, user);
    const services = this.current?.user.id === user.id ? this.current : await this.#createServices(user);
    await this.#tokenStore.replace(tokens);
    // Capturing offline needs both. A failure does not undo the sign-in: starting a pack tries again.
    await Promise.all([services.deviceKey.prepare(), this.#serverClock.sync()]);
    this.#setCurrent(services);
    void services.synchronize();
  }

  async #endSession(status: 'signed_out' | 'deleted'): Promise<void> {
    if (!this.current) return;
    const ports = this.#ports;
    const { user } = this.current;
    this.stop();
    this.#setCurrent(null);
    await Promise.all([
      saveUserStatus(ports.database, user.id, status).catch((error: unknown) =>
        reportError(ports, 'end_session', error),
      ),
      this.#tokenStore.replace(null),
      reconcileExpiryAlerts(ports, []),
      scheduleBackgroundSealing(ports, false),
    ]);
  }

  #createServices(user: User): Promise<UserServices> {
    this.stop();
    this.#abortController = new AbortController();
    const { signal } = this.#abortController;
    const api = createUserApi(authorizeRequests(this.#send, this.#tokenStore, signal));
    return createUserServices(user, {
      ports: this.#ports,
      userId: user.id,
      api,
      serverClock: this.#serverClock,
      signal,
    });
  }

  #setCurrent(services: UserServices | null): void {
    runInAction(() => {
      this.current = services;
      this.status = services ? 'signed_in' : 'signed_out';
    });
  }
}
