import { expect, test } from 'vitest';
import { createSimulatedPack, createSimulatedSubmission, generateSimulatedKey } from '../dev';
import { checkSubmission, isIntegrityVerdictStale, sealPack, verifyPack } from '../src';
import { createPhoto, getFailedIds, getFailures } from './support/reports';

function createSignedSubmission() {
  const deviceKey = generateSimulatedKey({ challenge: 'AAAA' });
  const submission = createSimulatedSubmission({
    deviceKey,
    deviceKeyId: crypto.randomUUID(),
    captures: [createPhoto()],
  });
  return { submission, publicKeySpki: deviceKey.publicKeySpki };
}

test.each([
  ['nothing', () => {}, []],
  ['a caption', ({ captures }) => (captures[0].caption = 'Other'), ['capture.0.record']],
  ['a position', ({ captures }) => (captures[0].lat = 0), ['capture.0.record', 'capture.0.signature']],
  ['the title', ({ manifest }) => (manifest.title = 'Other'), ['manifest.signature']],
  ['the capture count', ({ captures }) => captures.pop(), ['captures.count']],
  [
    'the biometric signature, which does not block a seal',
    ({ biometric }) => (biometric.signature = 'AAAA'),
    [],
  ],
])('checks a submission after a change to %s', async (_name, change, failedIds) => {
  const input = createSignedSubmission();
  change(input.submission);

  expect(getFailedIds(await checkSubmission(input))).toEqual(failedIds);
});

test('sealing gives the report that a later verifier computes', async () => {
  const { pack, report, trustDocument, fileDigests } = await createSimulatedPack({
    deviceKey: { isBootVerified: false },
  });

  expect(await verifyPack({ pack, trustDocument, files: fileDigests })).toEqual(report);
});

test('records a failed layer under the seal', async () => {
  const { pack } = await createSimulatedPack({ integrity: null, biometricKey: null });

  expect(pack.evidence.layer_results.map(({ status }) => status)).toEqual([
    'pass',
    'pass',
    'fail',
    'pass',
    'absent',
  ]);
});

test('leaves no hash, time, position or caption of a capture outside its record', async () => {
  const photo = createPhoto({
    caption: 'Bedroom safe',
    lat: 12.3456,
    captured_at: '2027-01-05T17:01:23.456Z',
  });
  const { pack } = await createSimulatedPack({ captures: [photo] });

  const redactedJson = JSON.stringify({ ...pack, captures: [null] });

  expect(redactedJson).not.toMatch(new RegExp(`${pack.captures[0].sha256}|17:01:23|12\\.3456|Bedroom safe`));
});

test('fails the server layer when the signer does not hold the listed key', async () => {
  const { pack, trustDocument, fileDigests } = await createSimulatedPack();
  const { device_sig, biometric, device_key } = pack.evidence;

  const { report } = await sealPack({
    submission: { manifest: pack.manifest, captures: pack.captures, device_sig, biometric },
    deviceKey: device_key,
    files: fileDigests,
    integrityToken: null,
    integrityVerdict: null,
    revocation: null,
    sealedAt: new Date(pack.seal.sealed_at),
    serverKeyId: pack.seal.server_key_id,
    sign: () => new Uint8Array(64),
    trustDocument,
  });

  expect(getFailures(report).server).toEqual(['seal.signature']);
});

test.each([
  ['10 minutes old', { timestampMillis: '1000000' }, false],
  ['just over 10 minutes old', { timestampMillis: '999999' }, true],
  ['without a time', {}, false],
])('tells whether an integrity verdict %s is stale', (_name, requestDetails, expected) => {
  expect(isIntegrityVerdictStale({ requestDetails }, new Date(1_600_000))).toBe(expected);
});
