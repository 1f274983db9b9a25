import { randomUUID } from 'node:crypto';
import getPort from 'get-port';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { queueMail } from '../../src/features/mail/queue-mail';
import { startCluster } from '../support/cluster';
import { listQueuedJobs } from '../support/database-activity';
import { listStoredFiles } from '../support/list-stored-files';
import { buildPack, createSealedPack, submitPack } from '../support/packs';
import { sendRequest } from '../support/send-request';
import { startUpload } from '../support/start-upload';
import { createUser } from '../support/users';
import { verifyLink } from '../support/verify-link';

const cluster = await startCluster();
afterAll(() => cluster.close());

const waitUntil = (condition) => vi.waitUntil(condition, 30_000);
const countMails = (address) => cluster.messages.filter(({ mail }) => mail?.to === address).length;
const queueMailTo = (user) =>
  queueMail(cluster.database, { userId: user.id, to: user.email, subject: 'Receipt', text: 'Thank you.' });
const waitForMailJobs = () =>
  waitUntil(async () => (await listQueuedJobs(cluster.database, 'send_mail')).length === 0);

describe('two processes behind a round-robin proxy', () => {
  let metricsPort;
  let firstProcess;

  beforeAll(async () => {
    metricsPort = await getPort({ host: '127.0.0.1' });
    [firstProcess] = await Promise.all([
      cluster.addProcess({ METRICS_PORT: String(metricsPort) }),
      cluster.addProcess(),
    ]);
    return cluster.killProcesses;
  });

  test('seal a pack whose requests alternate between them', async () => {
    const user = await createUser(cluster);
    const targetUrls = new Set();
    cluster.proxy.server.on('forward', ({ target }) => targetUrls.add(target.url));

    const pack = await createSealedPack(user, { captures: [{}, {}] });

    expect([targetUrls.size, (await verifyLink(pack.verifyUrl)).verdict]).toEqual([2, 'verified']);
  });

  test('run each job once', async () => {
    const user = await createUser(cluster);

    await Promise.all(Array.from({ length: 40 }, () => queueMailTo(user)));
    await waitUntil(() => countMails(user.email) >= 40);
    await waitForMailJobs();

    expect(countMails(user.email)).toBe(40);
  });

  test('share one rate limit', async () => {
    const body = { email: `${randomUUID()}@example.com` };

    const statuses = [];
    while (statuses.length < 7) {
      statuses.push((await cluster.request('POST', '/auth/password-reset', { body })).status);
    }

    expect(statuses).toEqual([204, 204, 204, 204, 204, 429, 429]);
  });

  test('serve no metrics on the public port', async () => {
    expect((await sendRequest('GET', `${firstProcess.url}/metrics`)).status).toBe(404);
  });

  test('count a request on the metrics port by its route, not its URL', async () => {
    await sendRequest('GET', `${firstProcess.url}/v/secret-slug/view.json`);

    const { text } = await sendRequest('GET', `http://127.0.0.1:${metricsPort}/metrics`);

    expect(text).toContain(
      'photo_proof_request_duration_seconds_count{method="GET",route="/v/:slug/view.json",status="404"} 1',
    );
  });
});

test('SIGTERM refuses new connections, finishes a running upload and exits with 0', async () => {
  onTestFinished(cluster.killProcesses);
  const serverProcess = await cluster.addProcess();
  const user = await createUser(cluster);
  const pack = await buildPack(user);
  const { upload, outcome } = startUpload((await submitPack(user, pack)).body.uploads[0].url);
  upload.write(pack.files[0].subarray(0, 10));
  await waitUntil(async () => (await listStoredFiles(`${cluster.storageDirectory}/staging`)).length > 0);

  const exit = serverProcess.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${serverProcess.url}/time`)).rejects.toThrow(), 30_000);
  upload.end(pack.files[0].subarray(10));

  expect([(await outcome).status, await exit]).toEqual([204, 0]);
});

test('a job that was running in a killed process runs again within minutes', async () => {
  onTestFinished(cluster.killProcesses);
  onTestFinished(cluster.clock.reset);
  const user = await createUser(cluster);
  const serverProcess = await cluster.addProcess({ TEST_HANGING_RECIPIENT: user.email });
  await queueMailTo(user);
  await waitUntil(() => countMails(user.email) === 1);

  await serverProcess.stop('SIGKILL');
  cluster.clock.advance({ minutes: 2 });
  await cluster.addProcess();

  await expect.poll(() => countMails(user.email), { timeout: 30_000 }).toBe(2);
  await waitForMailJobs();
});
