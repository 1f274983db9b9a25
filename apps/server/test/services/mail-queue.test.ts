import { afterEach, expect, test, vi } from 'vitest';
import { mailJob } from '../../src/features/mail/mail-job';
import { queueMail } from '../../src/features/mail/queue-mail';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';
import { retryQueuedJobs } from './queued-jobs';

const server = useTestServer();

afterEach(() => vi.restoreAllMocks());

function queueReceipt(database, user) {
  return queueMail(database, { userId: user.id, to: user.email, subject: 'Receipt', text: 'Thank you.' });
}

function findSentMails(user) {
  return server.mailer.sentMails.filter((mail) => mail.to === user.email);
}

function findQueuedMails(user) {
  return server.database.selectFrom('queued_mails').select('id').where('user_id', '=', user.id).execute();
}

function startMailOutage() {
  const sendMail = vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('connection refused'));
  return { end: () => sendMail.mockRestore() };
}

test('sends a queued mail', async () => {
  const user = await createUser(server);
  await queueReceipt(server.database, user);

  await server.runQueuedJobs();

  expect(findSentMails(user)).toEqual([{ to: user.email, subject: 'Receipt', text: 'Thank you.' }]);
});

test('keeps no copy of a sent mail', async () => {
  const user = await createUser(server);
  await queueReceipt(server.database, user);

  await server.runQueuedJobs();

  expect(await findQueuedMails(user)).toEqual([]);
});

test('sends nothing when the transaction rolls back', async () => {
  const user = await createUser(server);
  const transaction = await server.database.startTransaction().execute();
  await queueReceipt(transaction, user);
  await transaction.rollback().execute();

  await server.runQueuedJobs();

  expect(findSentMails(user)).toEqual([]);
});

test('sends a mail after an outage', async () => {
  const user = await createUser(server);
  await queueReceipt(server.database, user);
  const outage = startMailOutage();
  await server.runQueuedJobs();
  outage.end();

  await retryQueuedJobs(server);

  expect(findSentMails(user)).toHaveLength(1);
});

test('sends a working code after an outage', async () => {
  const { email } = await createUser(server);
  await server.request('POST', '/auth/password-reset', { body: { email } });
  const outage = startMailOutage();
  await server.runQueuedJobs();
  outage.end();

  await retryQueuedJobs(server);

  const body = { email, code: server.mailer.findLastCode(email), password: 'new-password' };
  expect((await server.request('POST', '/auth/password-reset/confirm', { body })).status).toBe(200);
});

test('discards a mail after 22 failed deliveries', async () => {
  const user = await createUser(server);
  await queueReceipt(server.database, user);
  const [{ id }] = await findQueuedMails(user);
  startMailOutage();
  await Promise.allSettled(
    Array.from({ length: 22 }, () => mailJob.run(server.dependencies, { mail_id: id })),
  );

  await mailJob.run(server.dependencies, { mail_id: id });

  expect(await findQueuedMails(user)).toEqual([]);
});
