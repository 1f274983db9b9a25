import { expect, test } from 'vitest';
import { createSimulatedPack } from '../dev';
import { getCaptureStatus } from '../src';
import { getDigest } from './support/fixture-pack';
import { createPhoto, getFailures, getLayer, verifySimulatedPack } from './support/reports';

const OTHER_FILE = getDigest(Buffer.from('SECOND PHOTO'));

test('passes all five layers of an untouched pack', async () => {
  const { report } = await verifySimulatedPack();

  expect(report).toMatchObject({ verdict: 'verified', warnings: [] });
  expect(report.layers.map(({ layer, status }) => `${layer} ${status}`)).toEqual([
    'hash pass',
    'server pass',
    'device_attest pass',
    'device_sign pass',
    'biometric pass',
  ]);
});

test('names a recompressed photo and passes the others', async () => {
  const { report } = await verifySimulatedPack({}, ({ fileDigests }) =>
    fileDigests.set('media/1.jpg', OTHER_FILE),
  );

  expect(report.verdict).toBe('failed');
  expect(getFailures(report)).toEqual({ hash: ['capture.1.sha256'] });
  expect(report.captures.map(({ status }) => status)).toEqual(['unchanged', 'file_changed']);
});

test('is incomplete, not failed, when a file is not supplied', async () => {
  const { report } = await verifySimulatedPack({}, ({ fileDigests }) => fileDigests.delete('media/1.jpg'));

  expect(report.verdict).toBe('incomplete');
  expect(getLayer(report, 'hash').status).toBe('absent');
});

test('does not let a missing file hide a changed one', async () => {
  const { report } = await verifySimulatedPack({}, ({ fileDigests }) => {
    fileDigests.delete('media/0.jpg');
    fileDigests.set('media/1.jpg', OTHER_FILE);
  });

  expect(report.verdict).toBe('failed');
});

test('fails a supplied file that has no record', async () => {
  const { report } = await verifySimulatedPack({}, ({ fileDigests }) =>
    fileDigests.set('media/7.jpg', OTHER_FILE),
  );

  expect(getLayer(report, 'hash')).toMatchObject({
    status: 'fail',
    detail: 'The pack has no record of media/7.jpg.',
  });
});

test('fails a file whose record was redacted', async () => {
  const { report } = await verifySimulatedPack({}, ({ pack }) => (pack.captures[1] = null));

  expect(getFailures(report)).toEqual({ hash: ['files.unrecorded'] });
});

test('fails a changed caption', async () => {
  const { report } = await verifySimulatedPack({}, ({ pack }) => (pack.captures[0].caption = 'No damage'));

  expect(getFailures(report)).toEqual({ hash: ['capture.0.record'] });
});

test('fails a removed capture', async () => {
  const { report } = await verifySimulatedPack({}, ({ pack, fileDigests }) => {
    pack.captures.pop();
    fileDigests.delete('media/1.jpg');
  });

  expect(getFailures(report)).toEqual({ hash: ['captures.count'] });
});

test('fails reordered captures', async () => {
  const { report } = await verifySimulatedPack({}, ({ pack }) => pack.captures.reverse());

  expect(getFailures(report)).toEqual({ hash: ['capture.1.record', 'capture.0.record'] });
});

test('is incomplete when every capture is redacted', async () => {
  const { report } = await verifySimulatedPack({}, ({ pack, fileDigests }) => {
    pack.captures.fill(null);
    fileDigests.clear();
  });

  expect(report.verdict).toBe('incomplete');
});

test('numbers captures by position when a discarded one left a gap', async () => {
  const { report } = await verifySimulatedPack({ captures: [createPhoto({ index: 4 })] });

  expect(report.captures).toEqual([{ ordinal: 1, index: 4, status: 'unchanged' }]);
});

test('gives the status of one capture before the others are hashed', async () => {
  const { pack, fileDigests } = await createSimulatedPack();

  const statuses = [fileDigests.get('media/1.jpg'), OTHER_FILE, undefined].map((file) =>
    getCaptureStatus(pack, 2, file),
  );

  expect(statuses).toEqual(['unchanged', 'file_changed', 'not_supplied']);
});
