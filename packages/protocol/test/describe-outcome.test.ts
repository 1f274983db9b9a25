import { expect, test } from 'vitest';
import { describeOutcome, getWorstVerdict } from '../src/presentation';
import { getDigest } from './support/fixture-pack';
import { createPhoto, verifySimulatedPack } from './support/reports';

function changeSecondPhoto({ fileDigests }) {
  fileDigests.set('media/1.jpg', getDigest(Buffer.from('other')));
}

test.each([
  ['photos', {}, 'These 2 photos are unchanged since they were taken on 5 January 2027, near Denver.'],
  [
    'a photo and a video',
    { captures: [createPhoto(), createPhoto({ kind: 'video' })] },
    'This photo and video are unchanged since they were taken on 5 January 2027, near Denver.',
  ],
  [
    'photos and a video',
    { captures: [createPhoto(), createPhoto(), createPhoto({ kind: 'video' })] },
    'These 2 photos and 1 video are unchanged since they were taken on 5 January 2027, near Denver.',
  ],
  [
    'a local date ahead of UTC',
    { captures: [createPhoto({ utc_offset_minutes: 600 })] },
    'This photo is unchanged since it was taken on 6 January 2027, near Denver.',
  ],
  [
    'a photo sealed three days later',
    {
      captures: [
        createPhoto({ captured_at: '2027-01-02T17:00:30.000Z', clock_synced_at: '2027-01-02T17:00:00.000Z' }),
      ],
    },
    'This photo is unchanged since it was taken on 2 January 2027, near Denver.',
  ],
  [
    'a clock set back',
    { captures: [createPhoto({ captured_at: '2026-03-01T17:00:00.000Z' })] },
    'This photo is unchanged since it was taken on 5 January 2027, near Denver.',
  ],
  [
    'an unconfirmed clock',
    { captures: [createPhoto({ clock_elapsed_ms: null, clock_synced_at: '2027-01-02T17:00:00.000Z' })] },
    'This photo is unchanged since it was taken between 2 January 2027 and 5 January 2027, near Denver.',
  ],
  [
    'a mocked location',
    { captures: [createPhoto({ location_status: 'mocked' })] },
    'This photo is unchanged since it was taken on 5 January 2027.',
  ],
  [
    'one photo without a position',
    { captures: [createPhoto(), createPhoto({ location_status: 'disabled' })] },
    'These 2 photos are unchanged since they were taken on 5 January 2027, 1 of them near Denver.',
  ],
  [
    'an unattested phone',
    { integrity: null },
    'These 2 photos are unchanged since they were sealed on 5 January 2027. The phone and its app could not be confirmed as genuine.',
  ],
  [
    'a failed biometric',
    { biometricKey: { allowsPin: true } },
    'These 2 photos are unchanged since they were taken on 5 January 2027, near Denver. A fingerprint or face confirmation is claimed but not proved.',
  ],
])('describes a pack with %s', async (_name, options, expected) => {
  const verifiedPack = await verifySimulatedPack(options);

  expect(describeOutcome([{ ...verifiedPack, nearestTown: 'Denver' }])).toBe(expected);
});

test.each([
  [
    'a changed photo',
    changeSecondPhoto,
    'Photo 2 is different from the one that was sealed. One other capture is unchanged.',
  ],
  [
    'a missing file',
    ({ fileDigests }) => fileDigests.delete('media/0.jpg'),
    'Photo 1 could not be checked, because its file was not available. One other capture is unchanged.',
  ],
  [
    'a changed position',
    ({ pack }) => (pack.captures[0].lat = 1),
    'The details of Photo 1, such as its time, place or caption, were changed. One other capture is unchanged.',
  ],
  [
    'an unlisted server key',
    ({ trustDocument }) => (trustDocument.server_keys = []),
    'The pack was not sealed with one of this service’s published keys.',
  ],
])('describes %s', async (_name, change, expected) => {
  expect(describeOutcome([await verifySimulatedPack({}, change)])).toBe(expected);
});

test('says first how many captures are shown', async () => {
  const verifiedPack = await verifySimulatedPack(
    { captures: Array(3).fill(createPhoto()) },
    ({ pack, fileDigests }) => {
      pack.captures[0] = null;
      fileDigests.delete('media/0.jpg');
    },
  );

  expect(describeOutcome([verifiedPack])).toMatch(
    /^2 of 3 captures are shown\. These 2 photos are unchanged/,
  );
});

test('gives the period of a collection', async () => {
  const packs = [
    await verifySimulatedPack(),
    await verifySimulatedPack({ sealedAt: new Date('2026-02-01T18:00:00Z') }),
  ];

  expect(describeOutcome(packs)).toBe(
    'These 4 photos are unchanged since they were taken between 1 February 2026 and 5 January 2027.',
  );
});

test('does not apply the town of one pack to a pack that has none', async () => {
  const packs = [
    { ...(await verifySimulatedPack()), nearestTown: 'Denver' },
    await verifySimulatedPack({ captures: [createPhoto({ lat: 0, lon: 0 })] }),
  ];

  expect(describeOutcome(packs)).toBe(
    'These 3 photos are unchanged since they were taken on 5 January 2027, 2 of them near Denver.',
  );
});

test('names the pack of a changed photo in a collection', async () => {
  const packs = [
    await verifySimulatedPack(),
    await verifySimulatedPack({ manifest: { title: 'Move-out' } }, changeSecondPhoto),
  ];

  expect(describeOutcome(packs)).toBe(
    'Photo 2 of “Move-out” is different from the one that was sealed. 3 other captures are unchanged.',
  );
});

test.each([
  [['verified', 'caution'], 'caution'],
  [['incomplete', 'caution'], 'incomplete'],
  [['verified', 'failed', 'incomplete'], 'failed'],
  [[], 'incomplete'],
])('the worst of %j is %s', (verdicts, expected) => {
  expect(getWorstVerdict(verdicts)).toBe(expected);
});
