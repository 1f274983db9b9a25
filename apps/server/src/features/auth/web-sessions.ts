import { addSeconds } from 'date-fns/addSeconds';
import type { AuthDependencies } from './auth-dependencies';
import { runIfStillAuthenticated, type AuthenticatedUser } from './authenticated-user';
import { generateSecret, hashSecret } from './secrets';
import type { User } from './users';

export const WEB_SESSION_LIFETIME_SECONDS = 2 * 60 * 60;

/** Returns the token for the cookie. */
export async function createWebSession(
  { database, clock }: AuthDependencies,
  user: AuthenticatedUser,
): Promise<string> {
  const token = generateSecret();
  await runIfStillAuthenticated(database, user, (transaction) =>
    transaction
      .insertInto('sessions')
      .values({
        user_id: user.id,
        kind: 'web',
        secret_hash: hashSecret(token),
        expires_at: addSeconds(clock.now(), WEB_SESSION_LIFETIME_SECONDS),
      })
      .execute(),
  );
  return token;
}

export function findWebSessionUser(
  { database, clock }: AuthDependencies,
  token: string,
): Promise<User | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['users.id', 'users.email'])
    .where('sessions.kind', '=', 'web')
    .where('sessions.secret_hash', '=', hashSecret(token))
    .where('sessions.expires_at', '>', clock.now())
    .executeTakeFirst();
}

export async function endWebSession({ database }: AuthDependencies, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('secret_hash', '=', hashSecret(token)).execute();
}
