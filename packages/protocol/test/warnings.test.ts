import { expect, test } from 'vitest';
import { createPhoto, verifySimulatedPack } from './support/reports';

// By default a photo is taken at 17:00, 30 s after a clock sync, and sealed at 17:05.
test.each([
  ['a clock 2 minutes fast', { captured_at: '2027-01-05T17:02:00.000Z' }, [], 'verified'],
  [
    'a clock just over 2 minutes fast',
    { captured_at: '2027-01-05T17:02:00.001Z' },
    ['clock_mismatch'],
    'verified',
  ],
  ['a clock 24 hours slow', { captured_at: '2027-01-04T17:00:00.000Z' }, ['clock_mismatch'], 'verified'],
  [
    'a clock just over 24 hours slow',
    { captured_at: '2027-01-04T16:59:59.999Z' },
    ['clock_mismatch'],
    'caution',
  ],
  [
    'both clocks an hour past the seal',
    { captured_at: '2027-01-05T18:00:00.000Z', clock_elapsed_ms: 3_630_000 },
    ['clock_mismatch'],
    'verified',
  ],
  ['an elapsed time beyond any date', { clock_elapsed_ms: 1e300 }, ['clock_mismatch'], 'caution'],
  ['a reboot', { clock_elapsed_ms: null }, ['clock_unconfirmed'], 'verified'],
  [
    'a reboot after days offline',
    { clock_elapsed_ms: null, clock_synced_at: '2027-01-02T00:00:00.000Z' },
    ['clock_unconfirmed'],
    'caution',
  ],
  [
    'a reboot and a clock set back',
    { clock_elapsed_ms: null, captured_at: '2026-01-05T17:00:00.000Z' },
    ['clock_mismatch', 'clock_unconfirmed'],
    'caution',
  ],
  ['no location', { location_status: 'no_fix' }, [], 'verified'],
  ['a mocked location', { location_status: 'mocked' }, ['location_mocked'], 'caution'],
  ['a fix 2 minutes old', { location_age_ms: 120_000 }, [], 'verified'],
  ['a fix 10 minutes old', { location_age_ms: 600_000 }, ['location_stale'], 'verified'],
  ['a fix just over 10 minutes old', { location_age_ms: 600_001 }, ['location_stale'], 'caution'],
])('judges a photo with %s', async (_name, overrides, codes, verdict) => {
  const { report } = await verifySimulatedPack({ captures: [createPhoto(overrides)] });

  expect(report.warnings.map(({ code }) => code)).toEqual(codes);
  expect(report.verdict).toBe(verdict);
});

test('gives one warning for a code, as severe as the worst capture', async () => {
  const captures = [180_000, 0, 900_000].map((location_age_ms) => createPhoto({ location_age_ms }));

  const { report } = await verifySimulatedPack({ captures });

  expect(report.warnings).toEqual([
    {
      code: 'location_stale',
      detail: 'The location of Photo 1 and Photo 3 was measured up to 15 minutes earlier.',
      lowers_verdict: true,
    },
  ]);
});

test('an unchecked revocation list warns without lowering the verdict', async () => {
  const { report } = await verifySimulatedPack({ revocation: null });

  expect(report).toMatchObject({ verdict: 'verified', warnings: [{ code: 'revocation_unchecked' }] });
});

test('a development root is never verified', async () => {
  const { report } = await verifySimulatedPack({ isDevelopmentRoot: true });

  expect(report).toMatchObject({
    verdict: 'caution',
    warnings: [{ code: 'development_root', detail: 'Simulated device. Not evidence.' }],
  });
});
