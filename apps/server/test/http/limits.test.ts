import { once } from 'node:events';
import { get, request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { startCluster } from '../support/cluster';
import { listOperations } from '../support/list-operations';
import { buildPack, createSealedPack, submitPack } from '../support/packs';
import { createUser } from '../support/users';
import { verifyLink } from '../support/verify-link';

const MEGABYTE = 1024 * 1024;

// Input that makes the server use more heap than this ends the process, and so fails its test.
const cluster = await startCluster();
afterAll(() => cluster.close());
const serverProcess = await cluster.addProcess({ NODE_OPTIONS: '--max-old-space-size=160' });
const user = await createUser(cluster, { tier: 'pro' });
const jsonOperations = (await listOperations(cluster)).filter((operation) => operation.bodySchema);

/** Sends the headers and `chunks` but never ends the body, so only an early refusal is answered. */
async function sendUnfinishedRequest(method, path, headers, chunks = []) {
  const outgoing = request(serverProcess.url + path, {
    method,
    agent: false,
    headers: {
      authorization: `Bearer ${await user.getAccessToken()}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  outgoing.flushHeaders();
  Readable.from(chunks).pipe(outgoing, { end: false });
  const [response] = await once(outgoing, 'response');
  const { error } = await json(response);
  outgoing.on('error', () => {}).destroy();
  return `${response.statusCode} ${error.message}`;
}

test.each([
  ...jsonOperations.map(({ method, path }) => [method, path, 'application/json']),
  ['POST', '/account/sign-in', 'application/x-www-form-urlencoded'],
])('%s %s refuses a declared body over 1 MB before it arrives', async (method, path, contentType) => {
  const headers = { 'content-length': MEGABYTE + 1, 'content-type': contentType };

  const outcome = await sendUnfinishedRequest(method, path.replace(/\{\w+\}/, user.id), headers);

  expect(outcome).toBe('413 body: exceeds the limit of 1048576 bytes');
});

test('a chunked JSON body is refused as soon as it passes 1 MB', async () => {
  const outcome = await sendUnfinishedRequest('POST', '/auth/sign-in', {}, [Buffer.alloc(MEGABYTE + 1, ' ')]);

  expect(outcome).toBe('413 body: exceeds the limit of 1048576 bytes');
});

test.each([
  [30 * MEGABYTE + 1, '422 body: has 31457281 bytes, the capture record says 3'],
  [200 * MEGABYTE + 1, '413 content-length: exceeds the limit of 209715200 bytes'],
])('an upload of %i bytes is refused before it arrives', async (byteCount, expected) => {
  const pack = await buildPack(user, { captures: [{ content: Buffer.from('abc') }] });
  const { pathname, search } = new URL((await submitPack(user, pack)).body.uploads[0].url);
  const headers = { 'content-length': byteCount, 'content-type': 'image/jpeg' };

  expect(await sendUnfinishedRequest('PUT', pathname + search, headers)).toBe(expected);
});

test.each([
  ['photo', 30],
  ['video', 200],
])('a %s over %i MB gets no upload URL', async (kind, megabytes) => {
  const pack = await buildPack(user, { captures: [{ kind, bytes: megabytes * MEGABYTE + 1 }] });

  expect((await submitPack(user, pack)).body.error.code).toBe('payload_too_large');
});

test.each([
  ['300,000 invalid captures', `{"captures":[${Array(300_000).fill('{}')}]}`],
  ['80,000 fields', `{${Array.from({ length: 80_000 }, (_, index) => `"f${index}":{}`)}}`],
  ['500,000 levels of nesting', '['.repeat(500_000) + ']'.repeat(500_000)],
  ['a field name of 1 MB', `{"${'a'.repeat(1_000_000)}":"\\u0000"}`],
])('a body with %s gets a short refusal', async (_description, body) => {
  const response = await cluster.request('PUT', `/packs/${user.id}`, {
    body,
    accessToken: await user.getAccessToken(),
    headers: { 'content-type': 'application/json' },
  });

  expect(response.status).toBe(400);
  expect(response.bytes.length).toBeLessThan(2000);
});

test('a pack with more values than a verifier reads is refused', async () => {
  const pack = await buildPack(user, { manifest: { extra: Array(50_000).fill(0) } });

  expect((await submitPack(user, pack)).body.error.code).toBe('payload_too_large');
});

test('a pack with almost as many values as the server accepts verifies', async () => {
  const pack = await createSealedPack(user, { manifest: { extra: Array(21_000).fill(0) } });

  expect((await verifyLink(pack.verifyUrl)).verdict).toBe('verified');
});

test('a client has at most 10 downloads open at a time', async () => {
  // Larger than a socket's buffers, so a download that is not read stays open.
  const video = { kind: 'video', content: Buffer.alloc(12 * MEGABYTE) };
  const url = `${serverProcess.url}/v/${(await createSealedPack(user, { captures: [video] })).slug}/pack.zip`;
  const getStatus = async () => (await cluster.request('GET', url)).status;
  const downloads = Array.from({ length: 10 }, () => get(url, { agent: false }));
  await Promise.all(downloads.map((download) => once(download, 'response')));

  const statusAtLimit = await getStatus();
  for (const download of downloads) download.destroy();

  expect(statusAtLimit).toBe(429);
  await expect.poll(getStatus, { timeout: 30_000 }).toBe(200);
});
