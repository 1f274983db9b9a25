import { X509Certificate } from 'node:crypto';
import { generateSimulatedKey } from '@photo-proof/protocol/dev';
import { beforeEach, expect, test } from 'vitest';
import { createGoogleRevocationSource } from '../../src/adapters/google-revocation-source';
import { findRevocation } from '../../src/features/revocation/find-revocation';
import { revocationJob } from '../../src/features/revocation/revocation-job';
import { queueStartupJobs } from '../../src/jobs/service-jobs';
import { createSealedPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';
import { NO_RESPONSE, useLocalHttpServer } from './local-http-server';

const google = await useLocalHttpServer();
const server = useTestServer({ ports: { revocationSource: createGoogleRevocationSource(google.url) } });

beforeEach(() => server.database.deleteFrom('revocation_list').execute());

function createListResponse(serials, headers) {
  const entries = serials.map((serial) => [serial, { status: 'REVOKED', reason: 'KEY_COMPROMISE' }]);
  return { json: { entries: Object.fromEntries(entries) }, headers };
}

async function refreshList(response) {
  google.respond = () => response;
  await revocationJob.run(server.dependencies);
}

async function findRevokedSerials(serials) {
  return (await findRevocation(server.database, serials)).revoked_serials;
}

async function sealAndDownloadPack() {
  const { slug } = await createSealedPack(await createUser(server));
  return (await server.request('GET', `/v/${slug}/pack.json`)).body;
}

test('finds revoked and suspended serials, and no others', async () => {
  await refreshList({
    json: { entries: { a1: { status: 'REVOKED' }, B2: { status: 'SUSPENDED' }, c3: { status: 'REVOKED' } } },
  });

  expect(await findRevokedSerials(['a1', 'b2', 'd4'])).toEqual(['a1', 'b2']);
});

test('fetches the list at start-up', async () => {
  google.respond = () => createListResponse(['a1']);

  await queueStartupJobs(server.database);
  await server.runQueuedJobs();

  expect(await findRevokedSerials(['a1'])).toEqual(['a1']);
});

test('drops a serial that has left the list', async () => {
  await refreshList(createListResponse(['a1', 'b2']));

  await refreshList(createListResponse(['b2']));

  expect(await findRevokedSerials(['a1', 'b2'])).toEqual(['b2']);
});

test.each([
  [{ 'cache-control': 'public, max-age=3600' }, 50, 1],
  [{ 'cache-control': 'public, max-age=3600' }, 61, 2],
  [{ 'cache-control': 'public, max-age=3600', age: '3000' }, 11, 2],
  [{ 'cache-control': 'no-cache, max-age=3600' }, 1, 2],
  [{ 'cache-control': 'max-age=31536000' }, 24 * 60 + 1, 2],
  [{ date: 'Tue, 05 Jan 2027 12:00:00 GMT', expires: 'Tue, 05 Jan 2027 13:00:00 GMT' }, 50, 1],
])(
  'with the headers %j, a run after %i minutes makes request %i',
  async (headers, minutes, expectedRequestCount) => {
    await refreshList(createListResponse(['a1'], headers));
    server.clock.advance({ minutes });

    await revocationJob.run(server.dependencies);

    expect(google.requests).toHaveLength(expectedRequestCount);
  },
);

test('renews the check time when the ETag still matches', async () => {
  await refreshList(createListResponse(['a1'], { etag: '"v1"' }));
  server.clock.set('2099-01-05T12:00:00Z');

  await refreshList({ status: 304 });

  expect(google.requests[1].headers['if-none-match']).toBe('"v1"');
  expect(await findRevocation(server.database, ['a1'])).toEqual({
    checked_at: expect.stringContaining('2099-01-05T12:0'),
    revoked_serials: ['a1'],
  });
});

test.each([
  ['an error', { status: 503 }],
  ['a web page', { body: '<html>' }],
  ['a truncated list', { body: '{"entries":{"b2":{"sta' }],
  ['JSON of another shape', { json: { error: 'quota' } }],
  ['an empty list', { json: { entries: {} } }],
])('keeps the last good copy and its check time after %s', async (_name, response) => {
  server.clock.set('2027-01-05T12:00:00Z');
  await refreshList(createListResponse(['a1']));
  server.clock.advance({ days: 2 });

  await refreshList(response);

  expect(await findRevocation(server.database, ['a1'])).toEqual({
    checked_at: expect.stringContaining('2027-01-05T12:0'),
    revoked_serials: ['a1'],
  });
});

test('times out when the list never arrives', async () => {
  google.respond = () => NO_RESPONSE;

  await expect(createGoogleRevocationSource(google.url, 20).fetchList(null)).rejects.toThrow('timeout');
});

test('seals without a revocation check when no list has ever arrived', async () => {
  await refreshList({ status: 503 });

  const pack = await sealAndDownloadPack();

  expect(pack.evidence.revocation).toBeNull();
});

test('seals the revoked serial of an issuer in the device chain', async () => {
  const [, issuer] = generateSimulatedKey({ challenge: 'AAAA' }).attestationChain;
  const serial = BigInt(`0x${new X509Certificate(Buffer.from(issuer, 'base64')).serialNumber}`).toString(16);
  await refreshList(createListResponse([serial, 'abcdef']));

  const pack = await sealAndDownloadPack();

  expect(pack.evidence.revocation.revoked_serials).toEqual([serial]);
});
