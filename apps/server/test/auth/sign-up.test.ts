import { expect, test } from 'vitest';
import { createUser } from '../support/users';
import {
  createAuthClient,
  createEmail,
  createWrongCode,
  sendConcurrently,
  useAuthServer,
} from './auth-client';

const server = useAuthServer();

async function startSignUp() {
  const client = createAuthClient(server);
  const email = createEmail();
  const code = await client.requestSignUpCode(email);
  const verifyEmail = (overrides) =>
    client.post('verify-email', { email, code, password: 'first-password', ...overrides });
  return { client, email, code, verifyEmail };
}

test('the mailed code creates an account and signs it in', async () => {
  const { client, email, verifyEmail } = await startSignUp();

  const { body: tokens } = await verifyEmail();

  expect((await client.getAccount(tokens)).body).toMatchObject({ email, tier: 'free' });
});

test('refuses a sign-in before the address is verified', async () => {
  const { client, email } = await startSignUp();

  const response = await client.post('sign-in', { email, password: 'first-password' });

  expect(response.body.error.code).toBe('invalid_credentials');
});

test('only the password that arrives with the code signs in', async () => {
  const { client, email, verifyEmail } = await startSignUp();

  await verifyEmail({ password: 'owner-password' });

  expect((await client.post('sign-in', { email, password: 'first-password' })).status).toBe(401);
  expect((await client.post('sign-in', { email, password: 'owner-password' })).status).toBe(200);
});

test('accepts an address and a code as people type them', async () => {
  const { email, code, verifyEmail } = await startSignUp();

  const response = await verifyEmail({
    email: `${email.toUpperCase()} `,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });

  expect(response.body.user.email).toBe(email);
});

test('a password compares equal across Unicode normal forms', async () => {
  const { client, email, verifyEmail } = await startSignUp();
  await verifyEmail({ password: 'crème brûlée １'.normalize('NFC') });

  const response = await client.post('sign-in', { email, password: 'crème brûlée 1'.normalize('NFD') });

  expect(response.status).toBe(200);
});

test.each([
  [9, 200],
  [10, 400],
])('after %i minutes a code gets status %i', async (minutes, expectedStatus) => {
  const { verifyEmail } = await startSignUp();
  server.clock.advance({ minutes });

  expect((await verifyEmail()).status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong attempts the right code gets status %i', async (attemptCount, expectedStatus) => {
  const { code, verifyEmail } = await startSignUp();
  await sendConcurrently(attemptCount, () => verifyEmail({ code: createWrongCode(code) }));

  expect((await verifyEmail()).status).toBe(expectedStatus);
});

test('a new code has new attempts', async () => {
  const { client, email, code, verifyEmail } = await startSignUp();
  await sendConcurrently(5, () => verifyEmail({ code: createWrongCode(code) }));

  const response = await verifyEmail({ code: await client.requestSignUpCode(email) });

  expect(response.status).toBe(200);
});

test('a new request ends the earlier code', async () => {
  const { client, email, verifyEmail } = await startSignUp();

  await client.post('sign-up', { email, password: 'first-password' });

  expect((await verifyEmail()).body.error.code).toBe('invalid_code');
});

test('one of several concurrent uses of a code succeeds', async () => {
  const { verifyEmail } = await startSignUp();

  expect(await sendConcurrently(4, verifyEmail)).toEqual({ 200: 1, 400: 3 });
});

test('a code does not verify another address', async () => {
  const { verifyEmail } = await startSignUp();

  expect((await verifyEmail({ email: createEmail() })).body.error.code).toBe('invalid_code');
});

test('answers a sign-up for an existing account like any other', async () => {
  const { email } = await createUser(server);

  const response = await createAuthClient(server).post('sign-up', { email, password: 'other-password' });

  expect(response.status).toBe(204);
});

test('mails a notice instead of a code to an existing account', async () => {
  const { email } = await createUser(server);

  const code = await createAuthClient(server).requestSignUpCode(email);

  expect(code).toBeUndefined();
  expect(server.mailer.sentMails).toContainEqual(
    expect.objectContaining({ to: email, subject: 'You already have a Photo Proof account' }),
  );
});

test.each([
  ['email', { email: 'user@example.com, other@example.com', password: 'first-password' }],
  ['email', { email: 'user@example.com\r\nBcc: other@example.com', password: 'first-password' }],
  ['password', { email: 'user@example.com', password: 'short' }],
  ['password', { email: 'user@example.com', password: 'x'.repeat(257) }],
])('names an invalid %s (case %#)', async (field, body) => {
  const response = await createAuthClient(server).post('sign-up', body);

  expect(response.body.error).toEqual({ code: 'invalid_request', message: expect.stringContaining(field) });
});
