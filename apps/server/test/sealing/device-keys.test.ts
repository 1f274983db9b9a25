import { generateKeyPairSync } from 'node:crypto';
import { generateSimulatedKey } from '@photo-proof/protocol/dev';
import { expect, test } from 'vitest';
import { createSealedPack, registerDevice } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer();

async function prepareRegistration(user) {
  const { attestation_challenge } = (await user.request('POST', '/device-keys/challenges')).body;
  const deviceKey = generateSimulatedKey({ challenge: attestation_challenge });
  const body = {
    platform: 'android',
    public_key_spki: deviceKey.publicKeySpki,
    attestation_chain: deviceKey.attestationChain,
    attestation_challenge,
  };
  return { deviceKey, body };
}

test('registering a key again returns the same id', async () => {
  const user = await createUser(server);
  const device = await registerDevice(user);

  const response = await user.request('POST', '/device-keys', device.registration);

  expect(response.body).toEqual({ id: device.id });
});

test('a challenge registers only one key', async () => {
  const user = await createUser(server);
  const { registration } = await registerDevice(user);
  const { body } = await prepareRegistration(user);

  const response = await user.request('POST', '/device-keys', {
    ...body,
    attestation_challenge: registration.attestation_challenge,
  });

  expect(response.body.error.code).toBe('invalid_challenge');
});

test("rejects another account's challenge", async () => {
  const { body } = await prepareRegistration(await createUser(server));
  const otherUser = await createUser(server);

  const response = await otherUser.request('POST', '/device-keys', body);

  expect(response.body.error.code).toBe('invalid_challenge');
});

test('rejects an expired challenge', async () => {
  const user = await createUser(server);
  const { body } = await prepareRegistration(user);
  server.clock.advance({ hours: 25 });

  const response = await user.request('POST', '/device-keys', body);

  expect(response.body.error.code).toBe('invalid_challenge');
});

test('rejects a key on another curve by name', async () => {
  const user = await createUser(server);
  const { body } = await prepareRegistration(user);
  const { publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-384' });

  const response = await user.request('POST', '/device-keys', {
    ...body,
    public_key_spki: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
  });

  expect(response.body.error.message).toBe('body.public_key_spki: expected a P-256 SubjectPublicKeyInfo');
});

test.each([
  ['an empty chain', []],
  ['a chain that is not DER', ['AAAA']],
])('a key with %s seals with a failed attestation layer', async (_description, attestation_chain) => {
  const user = await createUser(server);
  const { deviceKey, body } = await prepareRegistration(user);
  const { id } = (await user.request('POST', '/device-keys', { ...body, attestation_chain })).body;

  const { seal } = await createSealedPack(user, { device: { id, deviceKey } });

  expect(seal.layer_results).toContainEqual(
    expect.objectContaining({ layer: 'device_attest', status: 'fail' }),
  );
});
