import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from '../../src/database/database';
import { consumeRateLimit, getClientSubject } from '../../src/features/rate-limits/consume-rate-limit';
import { limitFailures } from '../../src/features/rate-limits/limit-failures';
import { createUser } from '../support/users';
import { createAuthClient, createEmail, sendConcurrently, useAuthServer } from './auth-client';

const RULE = { name: 'test_events', maxCount: 1, windowSeconds: 600 };

const server = useAuthServer();

function sendWrongPassword(client, email) {
  return client.post('sign-in', { email, password: 'wrong-password' });
}

async function createLimitedClient() {
  const { email, password } = await createUser(server);
  const client = createAuthClient(server);
  await sendConcurrently(10, () => sendWrongPassword(client, email));
  return { client, credentials: { email, password } };
}

describe('passwords', () => {
  test('refuses the right password after 10 wrong ones, until retry-after has passed', async () => {
    const { client, credentials } = await createLimitedClient();

    const response = await client.post('sign-in', credentials);
    server.clock.advance({ seconds: Number(response.headers.get('retry-after')) });

    expect(response.body.error.code).toBe('rate_limited');
    expect((await client.post('sign-in', credentials)).status).toBe(200);
  });

  test('one client cannot lock the owner out', async () => {
    const { client, credentials } = await createLimitedClient();
    await sendConcurrently(25, () => sendWrongPassword(client, credentials.email));

    expect((await createAuthClient(server).post('sign-in', credentials)).status).toBe(200);
  });

  test('a password reset clears the limit', async () => {
    const { client, credentials } = await createLimitedClient();

    await client.resetPassword(credentials.email, 'new-password');

    expect((await client.post('sign-in', { ...credentials, password: 'new-password' })).status).toBe(200);
  });

  test('limits concurrent guesses from many clients, also for an unknown address', async () => {
    const email = createEmail();

    expect(await sendConcurrently(33, () => sendWrongPassword(createAuthClient(server), email))).toEqual({
      401: 30,
      429: 3,
    });
  });

  test('never counts a successful sign-in', async () => {
    const { email, password } = await createUser(server);
    const client = createAuthClient(server);

    expect(await sendConcurrently(15, () => client.post('sign-in', { email, password }))).toEqual({
      200: 15,
    });
  });
});

describe('codes', () => {
  test('limits the mails to one address across clients', async () => {
    const email = createEmail();

    expect(
      await sendConcurrently(8, () => createAuthClient(server).post('password-reset', { email })),
    ).toEqual({ 204: 5, 429: 3 });
  });

  test('limits the mails from one client across addresses', async () => {
    const client = createAuthClient(server);

    expect(
      await sendConcurrently(102, () => client.post('password-reset', { email: createEmail() })),
    ).toEqual({ 204: 100, 429: 2 });
  });

  test('refuses a new code after 30 wrong ones in a day', async () => {
    const { email } = await createUser(server);
    const confirmReset = (code) =>
      createAuthClient(server).post('password-reset/confirm', { email, code, password: 'new-password' });
    await sendConcurrently(30, () => confirmReset('000000'));

    const response = await confirmReset(await createAuthClient(server).requestResetCode(email));

    expect(response.body.error.code).toBe('rate_limited');
  });
});

test('withholds a success when the limit is reached during the attempt', async () => {
  const limits = [{ rule: RULE, subject: randomUUID() }];

  const result = limitFailures(server.dependencies, limits, async () => {
    await limitFailures(server.dependencies, limits, async () => undefined);
    return 'success';
  });

  await expect(result).rejects.toMatchObject({ code: 'rate_limited' });
});

test('shares a count with another connection pool', async () => {
  const database = await connectDatabase(server.databaseUrl, 2, server.dependencies.logger);
  onTestFinished(() => database.destroy());
  const subject = randomUUID();
  await consumeRateLimit(server.dependencies, RULE, subject);

  const result = consumeRateLimit({ ...server.dependencies, database }, RULE, subject);

  await expect(result).rejects.toMatchObject({ code: 'rate_limited' });
});

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::/64'],
  ['2001:DB8::1', '2001:db8::/64'],
  ['fe80::1%eth0', 'fe80::/64'],
  ['not an address', 'unknown'],
  [undefined, 'unknown'],
])('counts the client %s as %s', (ip, expectedSubject) => {
  expect(getClientSubject({ ip })).toBe(expectedSubject);
});
