import { sql } from 'kysely';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { queueMail } from '../../src/features/mail/queue-mail';
import { HEARTBEAT_INTERVAL_MS, queueRecoveryJob } from '../../src/jobs/queue-recovery-job';
import { startWorker } from '../../src/jobs/worker';
import { listLockWaiters, listQueuedJobs } from '../support/database-activity';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const sendMail = vi.fn(async () => {});
const server = useTestServer({ ports: { mailer: { sendMail } } });

afterEach(async () => {
  sendMail.mockReset();
  await sql`truncate graphile_worker._private_jobs`.execute(server.database);
});

const waitUntil = (condition) => vi.waitUntil(condition, 30_000);
const listMailJobs = () => listQueuedJobs(server.database, 'send_mail');

async function queueReceipt() {
  const { id, email } = await createUser(server);
  await queueMail(server.database, { userId: id, to: email, subject: 'Receipt', text: 'Thank you.' });
}

async function startTestWorker() {
  onTestFinished((await startWorker(server.dependencies)).stop);
}

/** Starts a mail job that runs until the returned function is called. */
async function startLongJob() {
  let finishJob;
  sendMail.mockImplementationOnce(() => new Promise((resolve) => (finishJob = resolve)));
  onTestFinished(() => finishJob());
  await queueReceipt();
  return waitUntil(() => finishJob);
}

function terminateConnectionAtCompletion(finishJob) {
  return server.database.transaction().execute(async (transaction) => {
    const ids = (await listMailJobs()).map(({ id }) => id);
    await sql`select from graphile_worker._private_jobs where id = any(${ids}) for update`.execute(
      transaction,
    );
    finishJob();
    const pid = await waitUntil(async () => (await listLockWaiters(server.database))[0]);
    await sql`select pg_terminate_backend(${pid})`.execute(transaction);
    await waitUntil(() => server.logLines.some((line) => line.includes('Failed to complete jobs')));
  });
}

test("the worker continues after it loses its connection while recording a job's result", async () => {
  await startTestWorker();
  const [finishFirstJob, finishSecondJob] = [await startLongJob(), await startLongJob()];
  await terminateConnectionAtCompletion(finishFirstJob);
  finishSecondJob();

  await queueReceipt();

  await expect.poll(() => sendMail.mock.calls.length, { timeout: 30_000 }).toBe(3);
});

test('the restart after a lost connection does not wait for a long job', async () => {
  await startTestWorker();
  await startLongJob();
  await terminateConnectionAtCompletion(await startLongJob());

  await queueReceipt();

  await expect.poll(() => sendMail.mock.calls.length, { timeout: 30_000 }).toBe(3);
});

test('a long job of a live process is not treated as abandoned', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  await startTestWorker();
  await startLongJob();
  server.clock.advance({ minutes: 10 });
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await waitUntil(() => server.database.selectFrom('job_heartbeats').selectAll().executeTakeFirst());

  await queueRecoveryJob.run(server.dependencies);

  expect(await listMailJobs()).toMatchObject([{ attempts: 1, locked_by: expect.any(String) }]);
});

test("the queue keeps no address from a failed job's error", async () => {
  sendMail.mockRejectedValue(new Error('550 <user@example.com> is unknown'));
  await queueReceipt();

  await server.runQueuedJobs();

  expect(await listMailJobs()).toMatchObject([{ last_error: '550 [redacted] is unknown' }]);
});
