import { expect, onTestFinished, test, vi } from 'vitest';
import { verifyPack } from '../src';
import { readPackDirectory } from './support/fixture-pack';

test('verifies the committed protocol 1.1 pack', async () => {
  const report = await verifyPack(readPackDirectory());

  expect(report).toMatchObject({
    verdict: 'verified',
    layers: Array(5).fill({ status: 'pass' }),
    warnings: [{ code: 'captures_redacted' }],
    timestamps: [{ authority: 'Simulated Timestamp Authority', time: '2027-01-05T17:05:02.000Z' }],
  });
});

test('gives the same report after every certificate has expired', async () => {
  const firstReport = await verifyPack(readPackDirectory());
  vi.setSystemTime('2150-01-01');
  onTestFinished(() => vi.useRealTimers());

  expect(await verifyPack(readPackDirectory())).toEqual(firstReport);
});

test('reports no timestamp or device facts for a seal that was backdated after signing', async () => {
  const input = readPackDirectory();
  input.pack.seal.sealed_at = '2027-01-05T17:01:00.000Z';

  expect(await verifyPack(input)).toMatchObject({ verdict: 'failed', timestamps: [], device: null });
});
