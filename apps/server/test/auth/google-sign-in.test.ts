import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createUser } from '../support/users';
import { createAuthClient, createEmail, sendConcurrently, useAuthServer } from './auth-client';

/** The ID token is the JSON of the result to return, so a token that is not JSON simulates an outage. */
const server = useAuthServer({ googleIdentity: { verifyIdToken: async (idToken) => JSON.parse(idToken) } });
const client = createAuthClient(server);

function createGoogleAccount(overrides) {
  return {
    subject: randomUUID(),
    email: createEmail('gmail.com'),
    isEmailVerified: true,
    hostedDomain: null,
    ...overrides,
  };
}

function signInWithGoogle(account, password) {
  return client.post('google', { id_token: JSON.stringify({ isValid: true, account }), password });
}

test.each([
  ['a Gmail address', {}],
  ['a verified Workspace address', { email: createEmail(), hostedDomain: 'example.com' }],
])('creates an account for %s', async (_name, overrides) => {
  const account = createGoogleAccount(overrides);

  const { body: tokens } = await signInWithGoogle(account);

  expect((await client.getAccount(tokens)).body).toMatchObject({
    email: account.email,
    auth_provider: 'google',
  });
});

test.each([
  ['an address that Google does not host', { email: createEmail() }],
  [
    'an unverified Workspace address',
    { email: createEmail(), hostedDomain: 'example.com', isEmailVerified: false },
  ],
  ['a domain that only ends like Gmail', { email: createEmail('notgmail.com') }],
])('creates no account for %s', async (_name, overrides) => {
  const response = await signInWithGoogle(createGoogleAccount(overrides));

  expect(response.body.error.code).toBe('google_link_requires_password');
});

test('a password does not create an account for an address that Google does not vouch for', async () => {
  const response = await signInWithGoogle(createGoogleAccount({ email: createEmail() }), 'any-password');

  expect(response.body.error.code).toBe('invalid_credentials');
});

test('does not reveal whether an address that Google does not vouch for has an account', async () => {
  const { email } = await createUser(server);

  const knownResponse = await signInWithGoogle(createGoogleAccount({ email }));
  const unknownResponse = await signInWithGoogle(createGoogleAccount({ email: createEmail() }));

  expect(knownResponse).toMatchObject({ status: 409, body: unknownResponse.body });
});

test('concurrent first sign-ins all succeed', async () => {
  const account = createGoogleAccount();

  expect(await sendConcurrently(5, () => signInWithGoogle(account))).toEqual({ 200: 5 });
});

test('finds the account by subject after the Google address changes', async () => {
  const account = createGoogleAccount();
  const { body: firstTokens } = await signInWithGoogle(account);

  const response = await signInWithGoogle({ ...account, email: createEmail('gmail.com') });

  expect(response.body.user.id).toBe(firstTokens.user.id);
});

test('does not give an account to another subject with the same address', async () => {
  const account = createGoogleAccount();
  await signInWithGoogle(account);

  const response = await signInWithGoogle(createGoogleAccount({ email: account.email }));

  expect(response.body.error.code).toBe('google_link_requires_password');
});

test('does not link an existing account with a wrong password', async () => {
  const account = createGoogleAccount();
  await createUser(server, { email: account.email });

  const response = await signInWithGoogle(account, 'wrong-password');

  expect(response.body.error.code).toBe('invalid_credentials');
  expect((await signInWithGoogle(account)).body.error.code).toBe('google_link_requires_password');
});

test.each(['gmail.com', 'example.com'])(
  'links an existing account at %s with its password, once',
  async (domain) => {
    const account = createGoogleAccount({ email: createEmail(domain) });
    const user = await createUser(server, { email: account.email });
    await signInWithGoogle(account, user.password);

    const response = await signInWithGoogle(account);

    expect(response.body.user.id).toBe(user.id);
  },
);

test('limits wrong link passwords like those of a sign-in', async () => {
  const account = createGoogleAccount();
  await createUser(server, { email: account.email });

  expect(await sendConcurrently(11, () => signInWithGoogle(account, 'wrong-password'))).toEqual({
    401: 10,
    429: 1,
  });
});

test('a password reset removes the link', async () => {
  const account = createGoogleAccount();
  await signInWithGoogle(account);

  await client.resetPassword(account.email);

  expect((await signInWithGoogle(account)).body.error.code).toBe('google_link_requires_password');
});

test('an unfinished sign-up gives no access to the account that Google then creates', async () => {
  const account = createGoogleAccount();
  const credentials = { email: account.email, password: 'first-password' };
  const code = await client.requestSignUpCode(account.email);

  await signInWithGoogle(account);

  expect((await client.post('verify-email', { ...credentials, code })).body.error.code).toBe('invalid_code');
  expect((await client.post('sign-in', credentials)).body.error.code).toBe('invalid_credentials');
});

test('gives the reason for a refused token', async () => {
  const response = await client.post('google', {
    id_token: JSON.stringify({ isValid: false, reason: 'expired' }),
  });

  expect(response.body.error).toEqual({
    code: 'invalid_google_token',
    message: 'id_token is refused: expired',
  });
});

test("reports an outage of Google's keys as temporary", async () => {
  const response = await client.post('google', { id_token: 'outage' });

  expect(response.body.error.code).toBe('service_unavailable');
});
