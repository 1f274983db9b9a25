import { describe, expect, test } from 'vitest';
import { authenticateWithPassword } from '../../src/features/auth/authenticate-with-password';
import { createSession } from '../../src/features/auth/sessions';
import { createUser } from '../support/users';
import { createAuthClient, createEmail, createWrongCode, useAuthServer } from './auth-client';

const server = useAuthServer();
const client = createAuthClient(server);

describe('sign-in', () => {
  test('ignores the case of the address and the spaces around it', async () => {
    const { id, password } = await createUser(server, { email: 'user@example.com' });

    const tokens = await client.signIn({ email: 'User@Example.com ', password });

    expect(tokens.user).toEqual({ id, email: 'user@example.com' });
  });

  test.each([
    ['a wrong password', async () => (await createUser(server)).email],
    ['an unknown address', createEmail],
    [
      'an account without a password',
      async () =>
        (await client.post('google', { id_token: `fake-google:${createEmail('gmail.com')}` })).body.user
          .email,
    ],
  ])('returns the same error for %s', async (_name, prepareEmail) => {
    const response = await client.post('sign-in', {
      email: await prepareEmail(),
      password: 'wrong-password',
    });

    expect(response.body.error).toEqual({
      code: 'invalid_credentials',
      message: 'email or password is incorrect',
    });
  });
});

describe('password reset', () => {
  test('replaces the password', async () => {
    const { email, password } = await createUser(server);

    await client.resetPassword(email, 'new-password');

    expect((await client.post('sign-in', { email, password })).status).toBe(401);
    expect((await client.post('sign-in', { email, password: 'new-password' })).status).toBe(200);
  });

  test('signs the user in', async () => {
    const { id, email } = await createUser(server);

    const tokens = await client.resetPassword(email);

    expect((await client.getAccount(tokens)).body.id).toBe(id);
  });

  test('ends the earlier tokens at once', async () => {
    const user = await createUser(server);
    const tokens = await client.signIn(user);

    await client.resetPassword(user.email);

    expect((await client.getAccount(tokens)).status).toBe(401);
    expect((await client.refreshTokens(tokens)).status).toBe(401);
  });

  test('refuses a sign-in that checked the old password just before', async () => {
    const user = await createUser(server);
    const authenticatedUser = await authenticateWithPassword(server.dependencies, user, '192.0.2.1');

    await client.resetPassword(user.email);

    await expect(createSession(server.dependencies, authenticatedUser)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test('changes nothing without the right code', async () => {
    const user = await createUser(server);
    const tokens = await client.signIn(user);
    const code = createWrongCode(await client.requestResetCode(user.email));

    await client.post('password-reset/confirm', { email: user.email, code, password: 'new-password' });

    expect((await client.getAccount(tokens)).status).toBe(200);
    expect((await client.signIn(user)).user.id).toBe(user.id);
  });

  test('refuses a used code', async () => {
    const { email } = await createUser(server);
    const body = { email, code: await client.requestResetCode(email), password: 'new-password' };
    await client.post('password-reset/confirm', body);

    const response = await client.post('password-reset/confirm', body);

    expect(response.body.error.code).toBe('invalid_code');
  });

  test('answers for an unknown address like any other, and mails nothing', async () => {
    const email = createEmail();

    const response = await client.post('password-reset', { email });
    await server.runQueuedJobs();

    expect(response.status).toBe(204);
    expect(server.mailer.sentMails.filter((mail) => mail.to === email)).toEqual([]);
  });
});
