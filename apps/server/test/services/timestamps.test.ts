import { X509Certificate } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSimulatedTimestampAuthority } from '@photo-proof/protocol/dev/timestamp-authority';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createHttpTimestampAuthority } from '../../src/adapters/http-timestamp-authority';
import { timestampJob } from '../../src/features/timestamps/timestamp-job';
import { createSealedPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';
import { verifyLink } from '../support/verify-link';
import { NO_RESPONSE, useLocalHttpServer } from './local-http-server';
import { retryQueuedJobs } from './queued-jobs';

const authority = createSimulatedTimestampAuthority();
const directory = await mkdtemp(path.join(tmpdir(), 'photo-proof-roots-'));
const rootFilePath = path.join(directory, 'roots.pem');
await writeFile(
  rootFilePath,
  new X509Certificate(Buffer.from(authority.rootCertificate, 'base64')).toString(),
);
afterAll(() => rm(directory, { recursive: true }));

const service = await useLocalHttpServer();
const AUTHORITY_URLS = [`${service.url}/first`, `${service.url}/second`];
const server = useTestServer({
  trustSimulatedRoot: true,
  environment: { TIMESTAMP_ROOT_CERTIFICATES: rootFilePath },
  ports: { timestampAuthorities: AUTHORITY_URLS.map((url) => createHttpTimestampAuthority(url)) },
});

function respondWithToken(request) {
  return {
    headers: { 'content-type': 'application/timestamp-reply' },
    body: authority.respond(request.body),
  };
}

beforeEach(() => {
  service.respond = respondWithToken;
});

function runTimestampJob(pack, database = server.database) {
  return timestampJob.run(
    { ...server.dependencies, database },
    { pack_id: pack.id, authority_url: AUTHORITY_URLS[0] },
  );
}

function findStoredTokens(pack) {
  return server.database
    .selectFrom('timestamp_tokens')
    .select('token')
    .where('pack_id', '=', pack.id)
    .execute();
}

test('the downloaded pack verifies with a token of each authority', async () => {
  const pack = await createSealedPack(await createUser(server));

  await server.runQueuedJobs();

  const report = await verifyLink(pack.verifyUrl);
  expect(report.verdict).toBe('verified');
  expect(report.timestamps).toHaveLength(2);
});

test('an outage of one authority does not delay the other', async () => {
  service.respond = (request) => (request.url === '/first' ? { status: 503 } : respondWithToken(request));
  const pack = await createSealedPack(await createUser(server));

  await server.runQueuedJobs();

  expect((await verifyLink(pack.verifyUrl)).timestamps).toHaveLength(1);
});

test('obtains the tokens after an outage', async () => {
  service.respond = () => ({ status: 503 });
  const pack = await createSealedPack(await createUser(server));
  await server.runQueuedJobs();
  service.respond = respondWithToken;

  await retryQueuedJobs(server);

  expect((await verifyLink(pack.verifyUrl)).timestamps).toHaveLength(2);
});

test('a repeated job keeps the first token', async () => {
  const pack = await createSealedPack(await createUser(server));
  await runTimestampJob(pack);
  const [firstToken] = await findStoredTokens(pack);

  await runTimestampJob(pack);

  expect(await findStoredTokens(pack)).toEqual([firstToken]);
});

test('does not store a token with a bad signature', async () => {
  const pack = await createSealedPack(await createUser(server));
  service.respond = (request) => {
    const { body } = respondWithToken(request);
    body[body.length - 1] ^= 1;
    return { body };
  };

  await expect(runTimestampJob(pack)).rejects.toThrow('does not verify');

  expect(await verifyLink(pack.verifyUrl)).toMatchObject({ verdict: 'verified', timestamps: [] });
});

test('refuses a token whose root is not in the trust document', async () => {
  const pack = await createSealedPack(await createUser(server));
  const transaction = await server.database.startTransaction().execute();
  onTestFinished(() => transaction.rollback().execute());
  await transaction.deleteFrom('trust_entries').where('kind', '=', 'timestamp_root').execute();

  await expect(runTimestampJob(pack, transaction)).rejects.toThrow('does not verify');
});

test.each([
  ['a rejection', { body: Buffer.from('30053003020102', 'hex') }],
  ['a web page', { body: '<html>' }],
  ['an empty body', {}],
])('fails the job on %s', async (_name, response) => {
  const pack = await createSealedPack(await createUser(server));
  service.respond = () => response;

  await expect(runTimestampJob(pack)).rejects.toMatchObject({ code: 'invalid_timestamp_response' });
});

test('requests no token for a deleted pack', async () => {
  const user = await createUser(server);
  const pack = await createSealedPack(user);
  await user.request('DELETE', `/packs/${pack.id}`);

  await runTimestampJob(pack);

  expect(service.requests).toEqual([]);
});

test('stores no token for a pack that is deleted during the request', async () => {
  const user = await createUser(server);
  const pack = await createSealedPack(user);
  service.respond = async (request) => {
    await user.request('DELETE', `/packs/${pack.id}`);
    return respondWithToken(request);
  };

  await runTimestampJob(pack);

  expect(await findStoredTokens(pack)).toEqual([]);
});

test('moves the credentials of an authority from its URL to Basic authentication', async () => {
  service.respond = () => ({ body: 'reply' });
  const adapter = createHttpTimestampAuthority(`${service.url.replace('//', '//user:p%40ss@')}/tsr`);

  await adapter.requestTimestamp(new Uint8Array(1));

  expect(adapter.url).toBe(`${service.url}/tsr`);
  expect(service.requests[0].headers).toMatchObject({
    authorization: 'Basic dXNlcjpwQHNz',
    'content-type': 'application/timestamp-query',
  });
});

test('refuses an oversized response', async () => {
  service.respond = () => ({ body: Buffer.alloc(65_537) });

  await expect(createHttpTimestampAuthority(service.url).requestTimestamp(new Uint8Array(1))).rejects.toThrow(
    'more than 65536 bytes',
  );
});

test('times out when the authority never answers', async () => {
  service.respond = () => NO_RESPONSE;

  await expect(
    createHttpTimestampAuthority(service.url, 20).requestTimestamp(new Uint8Array(1)),
  ).rejects.toThrow('timeout');
});
