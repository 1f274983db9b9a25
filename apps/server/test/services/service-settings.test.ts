import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createServiceAdapters } from '../../src/adapters/create-service-adapters';
import { parseSettings } from '../../src/settings/parse-settings';
import { serviceSettingsSchema } from '../../src/settings/service-settings';
import { useLocalHttpServer } from './local-http-server';

const service = await useLocalHttpServer();

function createAdapters(environment) {
  const settings = parseSettings(serviceSettingsSchema, {
    SMTP_URL: service.url.replace('http', 'smtp'),
    MAIL_FROM: 'Photo Proof <no-reply@example.com>',
    GOOGLE_KEY_SET_URL: service.url,
    PLAY_INTEGRITY_URL: service.url,
    ATTESTATION_STATUS_URL: service.url,
    ...environment,
  });
  return createServiceAdapters({
    ...settings,
    ANDROID_PACKAGE_NAME: 'app.example',
    TIMESTAMP_ROOT_CERTIFICATES: [],
  });
}

async function writeKeyFile(privateKey) {
  const directory = await mkdtemp(path.join(tmpdir(), 'photo-proof-key-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'key.json');
  const key = {
    client_email: 'decoder@example.com',
    private_key: privateKey,
    token_uri: `${service.url}/token`,
  };
  await writeFile(filePath, JSON.stringify(key));
  return filePath;
}

test('refuses Google sign-in with a reason when no client id is set', async () => {
  const result = await createAdapters().googleIdentity.verifyIdToken('a.b.c', new Date());

  expect(result).toEqual({ isValid: false, reason: 'Google sign-in is not configured on this server' });
});

test('rejects attestation when no service account is set', async () => {
  await expect(createAdapters().attestor.decodeIntegrityToken('token')).rejects.toThrow(
    'no Google service account key is set',
  );
});

test('decodes with the service account of the key file', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const keyFilePath = await writeKeyFile(privateKey.export({ type: 'pkcs8', format: 'pem' }));
  service.respond = ({ url }) => ({
    json: url === '/token' ? { access_token: 'access' } : { tokenPayloadExternal: { appIntegrity: {} } },
  });

  const { attestor } = createAdapters({ GOOGLE_SERVICE_ACCOUNT_KEY: keyFilePath });

  expect(await attestor.decodeIntegrityToken('token')).toEqual({ appIntegrity: {} });
});

test('refuses a key file whose private key is truncated', async () => {
  const keyFilePath = await writeKeyFile('-----BEGIN PRIVATE KEY-----\nMIIE');

  expect(() => createAdapters({ GOOGLE_SERVICE_ACCOUNT_KEY: keyFilePath })).toThrow(
    'GOOGLE_SERVICE_ACCOUNT_KEY is malformed',
  );
});

test.each([
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'Photo Proof'],
  ['GOOGLE_CLIENT_IDS', 'a-client-secret'],
  ['GOOGLE_SERVICE_ACCOUNT_KEY', 'missing-key.json'],
  ['TIMESTAMP_AUTHORITY_URLS', 'timestamp.example.com'],
])('names %s when it is %s', (name, value) => {
  expect(() => createAdapters({ [name]: value })).toThrow(`${name} is malformed`);
});

test('refuses a timestamp authority without root certificates', () => {
  expect(() => createAdapters({ TIMESTAMP_AUTHORITY_URLS: service.url })).toThrow(
    'TIMESTAMP_ROOT_CERTIFICATES is not set',
  );
});
