import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { authenticateWithCode } from '../../src/features/auth/authenticate-with-code';
import { requestCode } from '../../src/features/auth/request-code';
import { createSession } from '../../src/features/auth/sessions';
import { createWebSession, endWebSession, findWebSessionUser } from '../../src/features/auth/web-sessions';
import { createUser } from '../support/users';
import { createAuthClient, sendConcurrently, useAuthServer } from './auth-client';

const server = useAuthServer();
const client = createAuthClient(server);

async function createTokens(user) {
  return createSession(server.dependencies, user ?? (await createUser(server)));
}

describe('access token', () => {
  test.each([
    [14, 200],
    [15, 401],
  ])('after %i minutes gets status %i', async (minutes, expectedStatus) => {
    const tokens = await createTokens();
    server.clock.advance({ minutes });

    expect((await client.getAccount(tokens)).status).toBe(expectedStatus);
  });

  test.each([
    [
      'signed with another key',
      (claims) => new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
    ],
    ['without a signature', (claims) => new UnsecuredJWT(claims).encode()],
    ['that is malformed', () => '%%.%%.%%'],
  ])('%s is refused', async (_name, createToken) => {
    const claims = decodeJwt((await createTokens()).access_token);

    const response = await client.getAccount({ access_token: await createToken(claims) });

    expect(response.body.error).toEqual({ code: 'unauthorized', message: 'the access token is invalid' });
  });
});

describe('refresh', () => {
  test('replaces an expired access token', async () => {
    const tokens = await createTokens();
    server.clock.advance({ hours: 1 });

    const { body: newTokens } = await client.refreshTokens(tokens);

    expect((await client.getAccount(newTokens)).status).toBe(200);
  });

  test('returns the same successor days after the response was lost', async () => {
    const tokens = await createTokens();
    const { body: lostTokens } = await client.refreshTokens(tokens);
    server.clock.advance({ days: 9 });

    const response = await client.refreshTokens(tokens);

    expect(response).toMatchObject({ status: 200, body: { refresh_token: lostTokens.refresh_token } });
  });

  test('succeeds for concurrent requests with one token', async () => {
    const tokens = await createTokens();

    expect(await sendConcurrently(8, () => client.refreshTokens(tokens))).toEqual({ 200: 8 });
  });

  test('ends the session when a token is reused after its successor was used', async () => {
    const firstTokens = await createTokens();
    const { body: secondTokens } = await client.refreshTokens(firstTokens);
    const { body: thirdTokens } = await client.refreshTokens(secondTokens);

    const response = await client.refreshTokens(firstTokens);

    expect(response.body.error.code).toBe('invalid_refresh_token');
    expect((await client.getAccount(thirdTokens)).body.error.message).toBe('the session has ended');
  });

  test('extends the session', async () => {
    const tokens = await createTokens();
    server.clock.advance({ days: 399 });
    const { body: newTokens } = await client.refreshTokens(tokens);
    server.clock.advance({ days: 399 });

    expect((await client.refreshTokens(newTokens)).status).toBe(200);
  });

  test('is refused after 400 idle days', async () => {
    const tokens = await createTokens();
    server.clock.advance({ days: 400 });

    expect((await client.refreshTokens(tokens)).body.error.code).toBe('invalid_refresh_token');
  });
});

describe('sign-out', () => {
  test('ends both tokens at once', async () => {
    const tokens = await createTokens();

    await client.post('sign-out', { refresh_token: tokens.refresh_token });

    expect((await client.getAccount(tokens)).status).toBe(401);
    expect((await client.refreshTokens(tokens)).status).toBe(401);
  });

  test('works with a token whose successor was lost', async () => {
    const tokens = await createTokens();
    const { body: lostTokens } = await client.refreshTokens(tokens);

    await client.post('sign-out', { refresh_token: tokens.refresh_token });

    expect((await client.refreshTokens(lostTokens)).status).toBe(401);
  });

  test("leaves the account's other sessions", async () => {
    const user = await createUser(server);
    const [tokens, otherTokens] = [await createTokens(user), await createTokens(user)];

    await client.post('sign-out', { refresh_token: tokens.refresh_token });

    expect((await client.getAccount(otherTokens)).status).toBe(200);
  });

  test('succeeds for an unknown token', async () => {
    expect((await client.post('sign-out', { refresh_token: 'unknown' })).status).toBe(204);
  });
});

test('account deletion ends the tokens of every session at once', async () => {
  const user = await createUser(server);
  const tokens = await createTokens(user);

  await user.request('DELETE', '/me');

  expect((await client.getAccount(tokens)).status).toBe(401);
  expect((await client.refreshTokens(tokens)).status).toBe(401);
});

describe('web session', () => {
  test('starts with a mailed code', async () => {
    const { id, email } = await createUser(server);
    await requestCode(server.dependencies, { email, purpose: 'sign_in' }, '192.0.2.1');
    await server.runQueuedJobs();

    const user = await authenticateWithCode(
      server.dependencies,
      { email, code: server.mailer.findLastCode(email) },
      '192.0.2.1',
    );
    const token = await createWebSession(server.dependencies, user);

    expect(await findWebSessionUser(server.dependencies, token)).toEqual({ id, email });
  });

  test('does not start with a code for another purpose', async () => {
    const { email } = await createUser(server);
    const code = await client.requestResetCode(email);

    await expect(
      authenticateWithCode(server.dependencies, { email, code }, '192.0.2.1'),
    ).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test.each([
    ['a sign-out', ({ token }) => endWebSession(server.dependencies, token)],
    ['a password reset', ({ user }) => client.resetPassword(user.email)],
    ['two hours', () => server.clock.advance({ hours: 2 })],
  ])('ends after %s', async (_name, endSession) => {
    const user = await createUser(server);
    const token = await createWebSession(server.dependencies, user);

    await endSession({ user, token });

    expect(await findWebSessionUser(server.dependencies, token)).toBeUndefined();
  });

  test('is not accepted as a refresh token', async () => {
    const token = await createWebSession(server.dependencies, await createUser(server));

    expect((await client.refreshTokens({ refresh_token: token })).status).toBe(401);
  });

  test('is not found by the session secret of a refresh token', async () => {
    const [sessionSecret] = (await createTokens()).refresh_token.split('.');

    expect(await findWebSessionUser(server.dependencies, sessionSecret)).toBeUndefined();
  });
});
