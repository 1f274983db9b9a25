import type { TokensResponse } from '@photo-proof/api';
import { addSeconds } from 'date-fns/addSeconds';
import { ApiError } from '../../http/api-error';
import { signAccessToken } from './access-tokens';
import type { AuthDependencies } from './auth-dependencies';
import { runIfStillAuthenticated, type AuthenticatedUser } from './authenticated-user';
import { computeHmac, generateSecret, hashSecret } from './secrets';
import type { User } from './users';

/** Over a year, so that a move-out inspection finds the phone still signed in from the move-in. */
const SESSION_IDLE_TIMEOUT_SECONDS = 400 * 24 * 60 * 60;

/** A refresh token is `<session secret>.<rotating secret>`. */
function getSessionSecret(refreshToken: string): string {
  return refreshToken.split('.')[0]!;
}

/** Deterministic, so that a repeated refresh returns the same successor although only its hash is stored. */
function deriveSuccessor({ settings }: AuthDependencies, refreshToken: string): string {
  return `${getSessionSecret(refreshToken)}.${computeHmac(settings, 'refresh-token', refreshToken)}`;
}

async function issueTokens(
  dependencies: AuthDependencies,
  { id, email }: User,
  sessionId: string,
  refreshToken: string,
): Promise<TokensResponse> {
  return {
    access_token: await signAccessToken(dependencies, { userId: id, sessionId }),
    refresh_token: refreshToken,
    user: { id, email },
  };
}

export async function createSession(
  dependencies: AuthDependencies,
  user: AuthenticatedUser,
): Promise<TokensResponse> {
  const sessionSecret = generateSecret();
  const refreshToken = `${sessionSecret}.${generateSecret()}`;
  const session = await runIfStillAuthenticated(dependencies.database, user, (transaction) =>
    transaction
      .insertInto('sessions')
      .values({
        user_id: user.id,
        kind: 'app',
        secret_hash: hashSecret(sessionSecret),
        refresh_token_hash: hashSecret(refreshToken),
        expires_at: addSeconds(dependencies.clock.now(), SESSION_IDLE_TIMEOUT_SECONDS),
      })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
  return issueTokens(dependencies, user, session.id, refreshToken);
}

/**
 * Accepts the newest refresh token, and its predecessor in case the response was lost. An older token
 * means that two parties hold the session, which ends it.
 */
export async function refreshSession(
  dependencies: AuthDependencies,
  refreshToken: string,
): Promise<TokensResponse> {
  const now = dependencies.clock.now();
  const successor = deriveSuccessor(dependencies, refreshToken);
  const session = await dependencies.database
    .updateTable('sessions')
    .from('users')
    .set({
      refresh_token_hash: hashSecret(successor),
      expires_at: addSeconds(now, SESSION_IDLE_TIMEOUT_SECONDS),
    })
    .whereRef('users.id', '=', 'sessions.user_id')
    .where('secret_hash', '=', hashSecret(getSessionSecret(refreshToken)))
    .where('refresh_token_hash', 'in', [hashSecret(refreshToken), hashSecret(successor)])
    .where('sessions.expires_at', '>', now)
    .returning(['sessions.id', 'sessions.user_id', 'users.email'])
    .executeTakeFirst();
  if (!session) {
    await endSession(dependencies, refreshToken);
    throw new ApiError('invalid_refresh_token', 'refresh_token is unknown, expired or superseded');
  }
  return issueTokens(dependencies, { id: session.user_id, email: session.email }, session.id, successor);
}

/** Accepts any refresh token that the session ever had. Does nothing for an unknown one. */
export async function endSession({ database }: AuthDependencies, refreshToken: string): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('secret_hash', '=', hashSecret(getSessionSecret(refreshToken)))
    .execute();
}
