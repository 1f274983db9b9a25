import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createGoogleIdentity } from '../../src/adapters/google-identity';
import { NO_RESPONSE, useLocalHttpServer } from './local-http-server';

const CLIENT_ID = 'web.apps.googleusercontent.com';
const NOW = new Date('2027-01-05T12:00:00Z');
const CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: CLIENT_ID,
  azp: 'android.apps.googleusercontent.com',
  sub: '110169484474386276334',
  email: 'User@Example.com',
  email_verified: true,
  hd: 'example.com',
  exp: NOW.getTime() / 1000 + 3600,
};

const google = await useLocalHttpServer();
const [googleKeys, otherKeys] = await Promise.all([generateKeyPair('RS256'), generateKeyPair('RS256')]);
const keySet = {
  keys: [{ ...(await exportJWK(googleKeys.publicKey)), kid: 'key-1', alg: 'RS256', use: 'sig' }],
};

function createIdentity({ respond = () => ({ json: keySet }), ...options } = {}) {
  google.respond = respond;
  return createGoogleIdentity({ keySetUrl: google.url, clientIds: [CLIENT_ID], ...options });
}

function signIdToken(claims, { key = googleKeys.privateKey, kid = 'key-1', alg = 'RS256' } = {}) {
  return new SignJWT({ ...CLAIMS, ...claims }).setProtectedHeader({ alg, kid }).sign(key);
}

test('reads the account from a valid token', async () => {
  const result = await createIdentity().verifyIdToken(await signIdToken(), NOW);

  expect(result.account).toEqual({
    subject: '110169484474386276334',
    email: 'user@example.com',
    isEmailVerified: true,
    hostedDomain: 'example.com',
  });
});

test('accepts the issuer without a scheme', async () => {
  const result = await createIdentity().verifyIdToken(await signIdToken({ iss: 'accounts.google.com' }), NOW);

  expect(result.isValid).toBe(true);
});

test.each([false, 'false', undefined])('reads email_verified %o as unverified', async (claim) => {
  const result = await createIdentity().verifyIdToken(await signIdToken({ email_verified: claim }), NOW);

  expect(result.account.isEmailVerified).toBe(false);
});

test.each([
  ['for another audience', () => signIdToken({ aud: 'other.apps.googleusercontent.com' })],
  ['from another issuer', () => signIdToken({ iss: 'https://accounts.example.com' })],
  ['that has expired', () => signIdToken({ exp: NOW.getTime() / 1000 - 61 })],
  ['without an expiry', () => signIdToken({ exp: undefined })],
  ['without an address', () => signIdToken({ email: undefined })],
  ['signed by another key', () => signIdToken({}, { key: otherKeys.privateKey })],
  ['with an unknown key id', () => signIdToken({}, { kid: 'key-2' })],
  ['signed with HS256', () => signIdToken({}, { key: new Uint8Array(32), alg: 'HS256' })],
  ['without a signature', () => new UnsecuredJWT(CLAIMS).encode()],
  ['that is not a JWT', () => 'not.a.jwt'],
])('refuses a token %s', async (_name, createToken) => {
  const result = await createIdentity().verifyIdToken(await createToken(), NOW);

  expect(result.isValid).toBe(false);
});

test('fetches the key set once for several tokens', async () => {
  const identity = createIdentity();

  await identity.verifyIdToken(await signIdToken(), NOW);
  await identity.verifyIdToken(await signIdToken({ sub: '2' }), NOW);

  expect(google.requests).toHaveLength(1);
});

test.each([
  ['an error', { status: 503 }, 'Expected 200 OK'],
  ['a web page', { body: '<html>' }, 'Failed to parse'],
])('rejects when the key set request gets %s', async (_name, response, expectedMessage) => {
  const identity = createIdentity({ respond: () => response });

  await expect(identity.verifyIdToken(await signIdToken(), NOW)).rejects.toThrow(expectedMessage);
});

test('rejects when the key set request times out', async () => {
  const identity = createIdentity({ respond: () => NO_RESPONSE, timeoutMs: 20 });

  await expect(identity.verifyIdToken(await signIdToken(), NOW)).rejects.toThrow('timed out');
});
