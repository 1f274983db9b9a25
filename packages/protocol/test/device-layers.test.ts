import { expect, test } from 'vitest';
import { encodeExplicit } from '../dev/encode-der-values';
import { createSimulatedIntegrityToken, decodeSimulatedIntegrityToken } from '../dev';
import { DEVELOPMENT_ISSUER_CHAIN } from '../dev/development-authority';
import { getChainSerials } from '../src';
import { checkIntegrityVerdict } from '../src/attestation/check-integrity-verdict';
import { AUTHORIZATION_TAGS } from '../src/attestation/key-description';
import { encodeInteger } from '../src/der/encode-der';
import { createPhoto, getFailedIds, getFailures, getLayer, verifySimulatedPack } from './support/reports';

const AUTH_TIMEOUT = encodeExplicit(AUTHORIZATION_TAGS.authTimeout, encodeInteger(10));
const INTEGRITY_CONTEXT = {
  manifestSha256: 'hash',
  packageName: 'app.photoproof.capture',
  sealedAt: '2027-01-05T17:05:00.000Z',
};

test.each([
  ['key.security_level', { deviceKey: { securityLevel: 'Software' } }],
  ['key.origin', { deviceKey: { isImported: true } }],
  ['key.challenge', { deviceKey: { challenge: 'AAAA' } }],
  ['key.bootloader', { deviceKey: { isBootloaderLocked: false } }],
  ['key.boot_state', { deviceKey: { isBootVerified: false } }],
  ['key.package_name', { deviceKey: { packageName: 'com.example.other' } }],
  ['key.signing_certificate', { deviceKey: { signingCertificateSha256: 'ab'.repeat(32) } }],
  ['integrity.request_hash', { integrity: { requestHash: 'other' } }],
  ['integrity.package_name', { integrity: { packageName: 'com.example.other' } }],
  ['integrity.time', { integrity: { issuedAt: new Date('2027-01-05T16:54:59.999Z') } }],
  ['integrity.app', { integrity: { appRecognitionVerdict: 'UNRECOGNIZED_VERSION' } }],
  ['integrity.device', { integrity: { deviceRecognitionVerdict: ['MEETS_BASIC_INTEGRITY'] } }],
  ['integrity.verdict', { integrity: null }],
])('device_attest fails %s alone and lowers the verdict to caution', async (checkId, options) => {
  const { report } = await verifySimulatedPack(options);

  expect(getFailures(report)).toEqual({ device_attest: [checkId] });
  expect(report.verdict).toBe('caution');
});

test.each([
  ['accepts a PIN', { allowsPin: true }, 'key.authenticator'],
  ['needs no authentication', { requiresBiometric: false }, 'key.authenticator'],
  ['stays unlocked', { extraAuthorizations: [AUTH_TIMEOUT] }, 'key.auth_timeout'],
  ['belongs to another device key', { challenge: 'AAAA' }, 'key.challenge'],
])('biometric fails for a key that %s', async (_name, biometricKey, checkId) => {
  const { report } = await verifySimulatedPack({ biometricKey });

  expect(getFailures(report)).toEqual({ biometric: [checkId] });
});

test('a declined biometric is absent and does not lower the verdict', async () => {
  const { report } = await verifySimulatedPack({ biometricKey: null });

  expect([getLayer(report, 'biometric').status, report.verdict]).toEqual(['absent', 'verified']);
});

test('biometric_ok without a signature fails', async () => {
  const { report } = await verifySimulatedPack({ biometricKey: null, manifest: { biometric_ok: true } });

  expect(getFailures(report)).toEqual({ biometric: ['biometric.signature'] });
});

test('explains an unlocked bootloader with values and a sentence', async () => {
  const { report } = await verifySimulatedPack({ deviceKey: { isBootloaderLocked: false } });

  expect(getLayer(report, 'device_attest').checks).toContainEqual({
    id: 'key.bootloader',
    status: 'fail',
    expected: 'locked',
    actual: 'unlocked',
    detail: 'This phone’s bootloader is unlocked.',
  });
});

test('says "attestation unavailable" without an integrity verdict', async () => {
  const { report } = await verifySimulatedPack({ integrity: null });

  expect(getLayer(report, 'device_attest').detail).toBe('attestation unavailable');
});

test('fails both keys when their issuer is revoked', async () => {
  const [issuerSerial] = getChainSerials(DEVELOPMENT_ISSUER_CHAIN);
  const revocation = { checked_at: '2027-01-05T00:00:00.000Z', revoked_serials: [issuerSerial] };

  const { report } = await verifySimulatedPack({ revocation });

  expect(getFailures(report)).toEqual({
    device_attest: ['chain.revocation'],
    biometric: ['chain.revocation'],
  });
});

test('reports the security level, Android version and patch level', async () => {
  const { report } = await verifySimulatedPack({ deviceKey: { securityLevel: 'StrongBox' } });

  expect(report.device).toEqual({
    security_level: 'StrongBox',
    android_version: '15',
    patch_level: '2026-12',
  });
});

test('reports no device facts from a chain under an unlisted root', async () => {
  const { report } = await verifySimulatedPack(
    {},
    ({ trustDocument }) => (trustDocument.attestation_root_fingerprints = []),
  );

  expect(getFailures(report).device_attest).toEqual(['chain.root']);
  expect(report.device).toBeNull();
});

test.each([
  ['capture.0.signature', { captures: [createPhoto({ device_sig: 'MAYCAQECAQE=' })] }],
  ['device_key.id', { manifest: { device_key_id: '00000000-0000-4000-8000-000000000000' } }],
])('device_sign fails %s even under a valid seal', async (checkId, options) => {
  const { report } = await verifySimulatedPack(options);

  expect(getFailures(report)).toEqual({ device_sign: [checkId] });
  expect(report.verdict).toBe('failed');
});

test('fails a testing response from Google', () => {
  const token = createSimulatedIntegrityToken({
    requestHash: 'hash',
    issuedAt: new Date(INTEGRITY_CONTEXT.sealedAt),
  });
  const verdict = { ...decodeSimulatedIntegrityToken(token), testingDetails: { isTestingResponse: true } };

  expect(getFailedIds(checkIntegrityVerdict(verdict, INTEGRITY_CONTEXT))).toEqual([
    'integrity.testing_response',
  ]);
});

test('fails each field that an integrity verdict omits', () => {
  const checks = checkIntegrityVerdict({ requestDetails: null, appIntegrity: 7 }, INTEGRITY_CONTEXT);

  expect(getFailedIds(checks)).toEqual([
    'integrity.request_hash',
    'integrity.package_name',
    'integrity.time',
    'integrity.app',
    'integrity.device',
  ]);
});
