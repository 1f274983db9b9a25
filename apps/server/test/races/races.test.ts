import { beforeAll, describe, expect, test } from 'vitest';
import { BILLING_ENVIRONMENT } from '../../dev/billing-environment';
import { createInvoiceBilling } from '../../src/adapters/invoice-billing';
import { insertPackRows } from '../support/insert-pack-rows';
import { useTestServer } from '../support/use-test-server';
import { installCommitBarrier, overlapTransactions } from './overlap-transactions';
import { prepareRace } from './prepare-race';

const server = useTestServer({ ports: { billing: createInvoiceBilling(BILLING_ENVIRONMENT) } });
beforeAll(() => installCommitBarrier(server.database));

const UPLOADED = { state: 'pending', fileCount: 1 };
const SEALED = { state: 'sealed', fileCount: 1 };
const DELETED = { state: 'deleted', fileCount: 0 };
const EXPIRED = { state: 'expired', fileCount: 0 };
const ABSENT = { state: 'absent', fileCount: 0 };

/** By the pack's state at the start: the first operation, the second, the second's outcome, and the result. */
const RACES = {
  submitted: [
    ['upload', 'upload', 'ok', UPLOADED],
    ['upload', 'seal', 'uploads_incomplete', { ...UPLOADED, packs_used: 0 }],
    ['upload', 'deletion', 'ok', DELETED],
    ['upload', 'expiry', 'ok', UPLOADED],
    ['upload', 'payment', 'ok', { ...UPLOADED, tier: 'pro' }],
    ['upload', 'account deletion', 'ok', ABSENT],
    ['deletion', 'upload', 'capture_not_found', DELETED],
    ['expiry', 'upload', 'ok', UPLOADED],
    ['payment', 'upload', 'ok', { ...UPLOADED, tier: 'pro' }],
    ['account deletion', 'upload', 'capture_not_found', ABSENT],
  ],
  uploaded: [
    ['seal', 'seal', 'ok', { ...SEALED, packs_used: 1 }],
    ['seal', 'upload', 'ok', SEALED],
    ['seal', 'deletion', 'ok', { ...DELETED, packs_used: 1 }],
    ['seal', 'payment', 'ok', { ...SEALED, keptYears: 1 }],
    ['seal', 'account deletion', 'ok', ABSENT],
    ['seal', 'expiry', 'ok', SEALED],
    ['deletion', 'seal', 'pack_not_found', { ...DELETED, packs_used: 0 }],
    ['expiry', 'seal', 'ok', SEALED],
    ['payment', 'seal', 'ok', { ...SEALED, keptYears: 1 }],
    ['account deletion', 'seal', 'pack_not_found', ABSENT],
  ],
  sealed: [
    ['deletion', 'deletion', 'pack_not_found', DELETED],
    ['deletion', 'expiry', 'ok', DELETED],
    ['deletion', 'payment', 'refund_due', DELETED],
    ['deletion', 'account deletion', 'ok', ABSENT],
    ['expiry', 'expiry', 'ok', EXPIRED],
    ['expiry', 'deletion', 'ok', DELETED],
    ['expiry', 'payment', 'refund_due', EXPIRED],
    ['expiry', 'account deletion', 'ok', ABSENT],
    ['payment', 'payment', 'ok', { ...SEALED, keptYears: 3 }],
    ['payment', 'deletion', 'ok', DELETED],
    ['payment', 'expiry', 'ok', { ...SEALED, keptYears: 3 }],
    ['payment', 'account deletion', 'ok', ABSENT],
    ['account deletion', 'account deletion', 'unauthorized', ABSENT],
    ['account deletion', 'deletion', 'unauthorized', ABSENT],
    ['account deletion', 'expiry', 'ok', ABSENT],
    ['account deletion', 'payment', 'unauthorized', ABSENT],
  ],
};

/** An unsealed pack cannot expire, so the expiry job is given an overdue pack of the same account. */
async function addOverduePack(user) {
  server.clock.advance({ days: -30 });
  await insertPackRows(user, 1);
  server.clock.reset();
}

describe.each(Object.entries(RACES))('on a pack that is %s', (packState, races) => {
  test.each(races)('%s overlapped by %s', async (first, second, expectedOutcome, expectedResult) => {
    const { user, operations, readResult } = await prepareRace(server, packState);
    if (packState !== 'sealed' && [first, second].includes('expiry')) await addOverduePack(user);

    const outcomes = await overlapTransactions(server.database, operations[first], operations[second]);

    expect(outcomes).toEqual(['ok', expectedOutcome]);
    expect(await readResult()).toMatchObject(expectedResult);
  });
});
