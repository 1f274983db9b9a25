import { expect, onTestFinished, test, vi } from 'vitest';
import { verifyPack } from '../src';
import { readPackDirectory } from './support/fixture-pack';
import { getFailures, verifySimulatedPack } from './support/reports';

const SEALED_AT = new Date('2027-01-05T17:05:00.000Z');

test('fails a seal under a key that is not listed', async () => {
  const { report } = await verifySimulatedPack({}, ({ trustDocument }) => (trustDocument.server_keys = []));

  expect(getFailures(report)).toEqual({ server: ['seal.key'], device_attest: ['server.status'] });
});

test.each([
  ['2030-01-01T00:00:00.000Z', 'verified'],
  ['2027-01-05T17:05:00.000Z', 'verified'],
  ['2027-01-05T17:04:59.999Z', 'failed'],
])('after a rotation that retires the key at %s, the verdict is %s', async (retiredAt, verdict) => {
  const { report } = await verifySimulatedPack({ sealedAt: SEALED_AT }, ({ trustDocument }) => {
    trustDocument.server_keys[0].retired_at = retiredAt;
    trustDocument.server_keys.unshift({ id: 'a'.repeat(64), public_key_spki: 'AAAA', retired_at: null });
  });

  expect(report.verdict).toBe(verdict);
});

test('fails a changed seal time', async () => {
  const { report } = await verifySimulatedPack(
    {},
    ({ pack }) => (pack.seal.sealed_at = '2027-01-05T17:04:00.000Z'),
  );

  expect(getFailures(report).server).toEqual(['seal.signature']);
});

test('fails an improved integrity verdict', async () => {
  const { report } = await verifySimulatedPack({ integrity: { deviceRecognitionVerdict: [] } }, ({ pack }) =>
    pack.evidence.integrity_verdict.deviceIntegrity.deviceRecognitionVerdict.push('MEETS_DEVICE_INTEGRITY'),
  );

  expect(getFailures(report)).toEqual({ server: ['seal.evidence_sha256'], device_attest: ['server.status'] });
});

test('reports a changed title in every layer that covers it', async () => {
  const { report } = await verifySimulatedPack({}, ({ pack }) => (pack.manifest.title = 'Other'));

  expect(getFailures(report)).toEqual({
    server: ['seal.manifest_sha256'],
    device_attest: ['server.status', 'integrity.request_hash'],
    device_sign: ['manifest.signature'],
    biometric: ['biometric.signature'],
  });
});

test('gives no verdict on a runtime without Ed25519', async () => {
  const verify = vi
    .spyOn(crypto.subtle, 'verify')
    .mockRejectedValue(new DOMException('', 'NotSupportedError'));
  onTestFinished(() => verify.mockRestore());

  await expect(verifyPack(readPackDirectory())).rejects.toMatchObject({ code: 'unsupported_algorithm' });
});
