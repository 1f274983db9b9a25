import { createFakePhone, createFakePorts } from '@photo-proof/mobile-dev';
import { interceptNextCall } from '../support/port-calls';

const CHALLENGE = new Uint8Array(32);
const MESSAGE = new Uint8Array([1, 2, 3]);
const PROMPT = { title: 'Confirm', subtitle: 'Seal this pack', cancelLabel: 'Skip' };

async function createKeyStore(conditions = {}) {
  const phone = await createFakePhone();
  phone.set(conditions);
  const attemptedHardware = [];
  phone.intercept = ({ name, args }, proceed) => {
    if (name === 'keyStore.generateKey') attemptedHardware.push(args[1].usesStrongBox ? 'StrongBox' : 'TEE');
    return proceed();
  };
  const { keyStore } = createFakePorts(phone, { apiUrl: 'http://server.invalid' });
  return { phone, keyStore, attemptedHardware };
}

test.each([
  ['working', ['StrongBox']],
  ['broken', ['StrongBox', 'TEE']],
  ['absent', ['TEE']],
])('generates an attested device key when StrongBox is %s', async (strongBox, expectedHardware) => {
  const { keyStore, attemptedHardware } = await createKeyStore({ strongBox });

  const key = await keyStore.generateDeviceKey('device', CHALLENGE);

  expect(attemptedHardware).toEqual(expectedHardware);
  expect(key.attestationChain.length).toBeGreaterThan(1);
});

test('generates a device key with an empty chain when the phone cannot attest', async () => {
  const { keyStore } = await createKeyStore({ keyAttestation: 'unsupported' });

  expect((await keyStore.generateDeviceKey('device', CHALLENGE)).attestationChain).toEqual([]);
});

test('generates no unattested key after a transient attestation failure', async () => {
  const { keyStore } = await createKeyStore({ keyAttestation: 'transient_error' });

  await expect(keyStore.generateDeviceKey('device', CHALLENGE)).rejects.toThrow('ERR_KEY_STORE_TRANSIENT');
  expect(await keyStore.getKey('device')).toBeNull();
});

test('generates no biometric key on a phone with only a PIN', async () => {
  const { keyStore } = await createKeyStore({ biometric: 'not_enrolled' });

  expect(await keyStore.generateBiometricKey('biometric', CHALLENGE)).toBeNull();
});

test.each([
  ['approve', 'signed'],
  ['decline', 'declined'],
  ['lockout', 'unavailable'],
])('reports the prompt outcome %s as %s', async (biometric, expectedStatus) => {
  const { keyStore } = await createKeyStore({ biometric });
  await keyStore.generateBiometricKey('biometric', CHALLENGE);

  expect((await keyStore.signWithBiometric('biometric', MESSAGE, PROMPT)).status).toBe(expectedStatus);
});

test('reports a biometric key that a new enrolment invalidated', async () => {
  const { phone, keyStore } = await createKeyStore();
  await keyStore.generateBiometricKey('biometric', CHALLENGE);

  phone.enrollBiometric();

  expect(await keyStore.signWithBiometric('biometric', MESSAGE, PROMPT)).toEqual({
    status: 'key_invalidated',
  });
});

test('keeps a device key that fails to load once', async () => {
  const { phone, keyStore } = await createKeyStore();
  const key = await keyStore.generateDeviceKey('device', CHALLENGE);
  interceptNextCall(phone, 'keyStore.sign', () => {
    throw Object.assign(new Error('injected failure'), { code: 'ERR_KEY_INVALIDATED' });
  });

  await keyStore.sign('device', MESSAGE);

  expect(await keyStore.getKey('device')).toEqual(key);
});

test('runs one signing operation at a time', async () => {
  const { phone, keyStore } = await createKeyStore();
  await keyStore.generateDeviceKey('device', CHALLENGE);
  const events = [];
  phone.intercept = (_call, proceed) => {
    events.push('start');
    return proceed().finally(() => events.push('end'));
  };

  await Promise.all([keyStore.sign('device', MESSAGE), keyStore.sign('device', MESSAGE)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
