import type { GoogleSignInRequest, TokensResponse } from '@photo-proof/api';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { GoogleAccount } from '../../ports/google-identity';
import type { AuthDependencies } from './auth-dependencies';
import { authenticateWithPassword } from './authenticate-with-password';
import { runIfStillAuthenticated, type AuthenticatedUser } from './authenticated-user';
import { createSession } from './sessions';
import { findUser, insertUser } from './users';

export type GoogleSignInDependencies = AuthDependencies & Pick<Dependencies, 'googleIdentity' | 'logger'>;

export async function signInWithGoogle(
  dependencies: GoogleSignInDependencies,
  { id_token: idToken, password }: GoogleSignInRequest,
  client: string,
): Promise<TokensResponse> {
  const account = await verifyGoogleAccount(dependencies, idToken);
  const user = await findOrCreateLinkedUser(dependencies, account);
  if (user) return createSession(dependencies, user);

  // An address that Google does not vouch for gets this response whether or not it has an account.
  if (!password) {
    throw new ApiError(
      'google_link_requires_password',
      'password is required to link this Google account; an address without an account must sign up first',
    );
  }
  return createSession(dependencies, await linkGoogleAccount(dependencies, account, password, client));
}

async function verifyGoogleAccount(
  { googleIdentity, clock, logger }: GoogleSignInDependencies,
  idToken: string,
): Promise<GoogleAccount> {
  const result = await googleIdentity.verifyIdToken(idToken, clock.now()).catch((err: unknown) => {
    logger.warn({ err }, 'loading the Google key set failed');
    throw new ApiError(
      'service_unavailable',
      "id_token cannot be checked while Google's keys are unavailable",
    );
  });
  if (!result.isValid) throw new ApiError('invalid_google_token', `id_token is refused: ${result.reason}`);
  return result.account;
}

/** Google verifies any other address only once, and the mailbox may have changed owner since. */
function isGoogleAuthoritative({ email, isEmailVerified, hostedDomain }: GoogleAccount): boolean {
  return email.endsWith('@gmail.com') || (isEmailVerified && hostedDomain !== null);
}

async function findOrCreateLinkedUser(
  { database, clock }: AuthDependencies,
  account: GoogleAccount,
): Promise<AuthenticatedUser | undefined> {
  if (isGoogleAuthoritative(account)) {
    await insertUser(database, { email: account.email, googleSubject: account.subject }, clock.now());
  }
  return findUser(database, 'google_subject', account.subject);
}

async function linkGoogleAccount(
  dependencies: AuthDependencies,
  { email, subject }: GoogleAccount,
  password: string,
  client: string,
): Promise<AuthenticatedUser> {
  const user = await authenticateWithPassword(dependencies, { email, password }, client);
  await runIfStillAuthenticated(dependencies.database, user, (transaction) =>
    transaction.updateTable('users').set({ google_subject: subject }).where('id', '=', user.id).execute(),
  );
  return user;
}
