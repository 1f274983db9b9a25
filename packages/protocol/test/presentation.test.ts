import { expect, test } from 'vitest';
import { createSimulatedTimestampAuthority } from '../dev/simulated-timestamp-authority';
import { decodeBase64 } from '../src';
import {
  describeCaptureTime,
  describeDevice,
  describeLocation,
  describePairDistance,
  describeTrustBasis,
  findCapturePairs,
  formatLocalTime,
  getCheckAuthority,
} from '../src/presentation';
import { readPackDirectory } from './support/fixture-pack';
import { verifySimulatedPack } from './support/reports';

const SEALED_AT = '2027-01-05T17:05:00.000Z';

function createRecord(overrides = {}) {
  return { ...readPackDirectory().pack.captures[0], ...overrides };
}

function verifyTimestampedPack(time) {
  const authority = createSimulatedTimestampAuthority({ getTime: () => new Date(time) });
  return verifySimulatedPack({}, ({ pack, trustDocument }) => {
    pack.timestamp_tokens = [authority.issueToken(decodeBase64(pack.server_sig))];
    trustDocument.timestamp_root_certificates = [authority.rootCertificate];
  });
}

test.each([
  [0, '1 January 2027, 02:03:04 (UTC)'],
  [345, '1 January 2027, 07:48:04 (UTC+05:45)'],
  [-210, '31 December 2026, 22:33:04 (UTC-03:30)'],
])('formats a time at an offset of %i minutes', (offset, expected) => {
  expect(formatLocalTime('2027-01-01T02:03:04.000Z', offset)).toBe(expected);
});

test('leads with server time when the clocks disagree', () => {
  expect(describeCaptureTime(createRecord({ captured_at: '2026-03-01T17:00:00.000Z' }), SEALED_AT)).toEqual({
    text: '5 January 2027, 10:00:00 (UTC-07:00)',
    note: 'By the server’s clock. The phone’s clock said 1 March 2026, 10:00:00 (UTC-07:00).',
  });
});

test('gives the window when the phone rebooted', () => {
  const { note } = describeCaptureTime(
    createRecord({ clock_elapsed_ms: null, utc_offset_minutes: 0 }),
    SEALED_AT,
  );

  expect(note).toContain('between 5 January 2027, 16:59:30 (UTC) and 5 January 2027, 17:05:00 (UTC)');
});

test.each([
  [{}, '39.73920, -104.99030 (within 8 m)'],
  [{ location_age_ms: 300_000 }, '39.73920, -104.99030 (within 8 m, measured 5 minutes earlier)'],
  [{ location_status: 'mocked' }, 'Simulated location: 39.73920, -104.99030 (within 8 m)'],
  [{ location_status: 'no_fix' }, 'Location unavailable: the phone could not find its position'],
  [{ location_status: 'disabled' }, 'Location unavailable: location was turned off on the phone'],
  [{ location_status: 'denied' }, 'Location unavailable: the app was not allowed to use location'],
])('describes the location %j', (overrides, expected) => {
  expect(describeLocation(createRecord(overrides))).toBe(expected);
});

test('describes the device', () => {
  const device = { security_level: 'StrongBox', android_version: '14', patch_level: '2026-11' };

  expect(describeDevice(device)).toBe('Secure chip (StrongBox), Android 14, security patch November 2026');
});

test('attributes the integrity verdict to Google through the server', () => {
  expect(getCheckAuthority('device_attest', 'integrity.device')).toBe(
    'Google Play, as reported by Photo Proof',
  );
});

test('the seal time rests on the server without a timestamp token', async () => {
  const verifiedPack = await verifySimulatedPack();

  expect(describeTrustBasis(verifiedPack).serverAsserted).toContain('The time at which the pack was sealed.');
});

test('a timestamp token moves the time to what the reader proved', async () => {
  const { proved, serverAsserted } = describeTrustBasis(await verifyTimestampedPack('2027-01-05T17:05:02Z'));

  expect(proved.at(-1)).toContain(
    'existed by 5 January 2027, 17:05:02 (UTC). That time does not rest on Photo Proof’s word.',
  );
  expect(serverAsserted).not.toContain('The time at which the pack was sealed.');
});

test('the seal time rests on the server when the timestamp token is weeks later', async () => {
  const { serverAsserted } = describeTrustBasis(await verifyTimestampedPack('2027-01-26T17:05:00Z'));

  expect(serverAsserted).toContain(
    'That the pack was sealed about 21 days before its independent timestamp.',
  );
});

test('the capture times of an unattested phone are not proved', async () => {
  const { notProved } = describeTrustBasis(await verifySimulatedPack({ integrity: null }));

  expect(notProved).toContain('When the captures were taken, except that it was before the seal.');
});

test('claims nothing as proved under an invalid seal', async () => {
  const verifiedPack = await verifySimulatedPack({}, ({ trustDocument }) => (trustDocument.server_keys = []));

  expect(describeTrustBasis(verifiedPack)).toMatchObject({ proved: [], serverAsserted: [] });
});

test('claims no secure hardware for a simulated device', async () => {
  const verifiedPack = await verifySimulatedPack({ isDevelopmentRoot: true });

  expect(describeTrustBasis(verifiedPack).proved.join(' ')).not.toContain('secure hardware');
});

test('pairs a photo with the earlier one that it references, with their distance', () => {
  const before = createRecord({ sha256: 'before', lat: 60, lon: 10, accuracy_m: 5 });
  const after = createRecord({
    sha256: 'after',
    reference_sha256: 'before',
    lat: 60,
    lon: 10.001,
    accuracy_m: 30,
  });

  expect(findCapturePairs([{ captures: [null, before] }, { captures: [after] }])).toEqual([
    {
      before: { packIndex: 0, ordinal: 2, record: before },
      after: { packIndex: 1, ordinal: 1, record: after },
      distance: { meters: expect.closeTo(55.6, 1), uncertaintyMeters: 35 },
    },
  ]);
});

test('finds no pair when the earlier photo is redacted', () => {
  expect(
    findCapturePairs([{ captures: [null] }, { captures: [createRecord({ reference_sha256: 'before' })] }]),
  ).toEqual([]);
});

test('gives no distance from a mocked position', () => {
  const captures = [
    createRecord({ sha256: 'before' }),
    createRecord({ reference_sha256: 'before', location_status: 'mocked' }),
  ];

  expect(findCapturePairs([{ captures }])[0].distance).toBeNull();
});

test.each([
  [null, 'Distance unknown'],
  [{ meters: 3.4, uncertaintyMeters: 16 }, 'Taken 3 m apart, give or take 16 m'],
  [{ meters: 2450, uncertaintyMeters: 1200 }, 'Taken 2.5 km apart, give or take 1.2 km'],
])('describes the distance %j', (distance, expected) => {
  expect(describePairDistance(distance)).toBe(expected);
});
