import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { expiryJob } from '../../src/features/retention/expiry-job';
import { reminderJob, reminderScanJob } from '../../src/features/retention/reminder-jobs';
import { insertPackRows } from '../support/insert-pack-rows';
import { createSealedPack, getStoredFilePath } from '../support/packs';
import { getLinkStatus, orderArchival, receiveMails } from '../support/purchases';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer();

/** Sealed on 10 January 2027 at noon. It expires on 24 January on Free, and on 10 July on Personal. */
async function createPack(tier = 'free') {
  server.clock.set('2027-01-10T12:00Z');
  const user = await createUser(server, { tier });
  return { user, pack: await createSealedPack(user, { title: 'Unit 4B' }) };
}

describe('expiry', () => {
  test('the link of a pack past its date says "no longer available" before the job has run', async () => {
    const { pack } = await createPack();
    server.clock.set(pack.seal.expires_at);

    const response = await server.request('GET', pack.verifyUrl, { headers: { accept: 'text/html' } });

    expect(response.status).toBe(404);
    expect(response.text).toContain('This pack is no longer available');
  });

  test.each([
    ['2027-01-24T11:59Z', true],
    ['2027-01-24T12:01Z', false],
  ])('after the job at %s, whether the original exists is %s', async (time, expected) => {
    const { pack } = await createPack();
    server.clock.set(time);

    await expiryJob.run(server.dependencies);

    expect(existsSync(getStoredFilePath(server, pack.id, 0))).toBe(expected);
  });

  test('the job keeps an archived pack', async () => {
    const { user, pack } = await createPack();
    await orderArchival(user, pack, 1);
    server.clock.set('2028-01-23');

    await expiryJob.run(server.dependencies);

    expect(await getLinkStatus(server, pack)).toBe(200);
  });

  test('the job expires more packs than fit in one batch', async () => {
    const { user } = await createPack();
    await insertPackRows(user, 500);
    server.clock.set('2027-01-25');

    await expiryJob.run(server.dependencies);

    const { rows } =
      await sql`select state, count(*)::integer from packs where user_id = ${user.id} group by 1`.execute(
        server.database,
      );
    expect(rows).toEqual([{ state: 'expired', count: 501 }]);
  });
});

describe('reminders', () => {
  /** Runs the account's job at `time`, and returns the mails that this run sent. */
  async function runReminderJobAt(time, user) {
    server.clock.set(time);
    const earlierMailCount = server.mailer.sentMails.length;
    await reminderJob.run(server.dependencies, { user_id: user.id });
    return server.mailer.sentMails.slice(earlierMailCount);
  }

  async function listDailySubjects(user, firstDate, dayCount) {
    const subjects = {};
    server.clock.set(`${firstDate}T00:30Z`);
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
      const now = server.clock.now();
      for (const mail of await runReminderJobAt(now, user))
        subjects[now.toISOString().slice(0, 10)] = mail.subject;
      server.clock.advance({ days: 1 });
    }
    return subjects;
  }

  test('are sent 30, 7 and 1 days before the expiry', async () => {
    const { user } = await createPack('personal');

    expect(await listDailySubjects(user, '2027-06-05', 40)).toEqual({
      '2027-06-10': '1 Photo Proof pack will expire in 30 days',
      '2027-07-03': '1 Photo Proof pack will expire in 7 days',
      '2027-07-09': '1 Photo Proof pack will expire tomorrow',
    });
  });

  test('skip the 30-day reminder of a pack that is kept for 14 days', async () => {
    const { user } = await createPack();

    expect(Object.keys(await listDailySubjects(user, '2027-01-11', 16))).toEqual([
      '2027-01-17',
      '2027-01-23',
    ]);
  });

  test('are sent late after a day on which the job did not run', async () => {
    const { user } = await createPack();

    expect(await runReminderJobAt('2027-01-19', user)).toMatchObject([
      { subject: '1 Photo Proof pack will expire in 5 days' },
    ]);
  });

  test('follow the new date after an archival purchase', async () => {
    const { user, pack } = await createPack();
    await runReminderJobAt('2027-01-17', user);

    await orderArchival(user, pack, 1);

    expect(await runReminderJobAt('2027-01-23', user)).toHaveLength(0);
    expect(await runReminderJobAt('2027-12-25', user)).toHaveLength(1);
  });

  test('two daily runs send an account one mail for all of its packs', async () => {
    const { user } = await createPack();
    server.clock.set('2027-01-16T12:00Z');
    await createSealedPack(user, { title: 'Roof' });

    for (const time of ['2027-01-23T00:30Z', '2027-01-23T23:30Z']) {
      server.clock.set(time);
      await reminderScanJob.run(server.dependencies);
      await server.runQueuedJobs();
    }

    expect(await receiveMails(user)).toMatchObject([
      { text: expect.stringMatching(/Unit 4B.*24 January 2027.*Roof.*30 January 2027/s) },
    ]);
  });

  test('concurrent jobs send one mail', async () => {
    const { user } = await createPack();

    await Promise.all([runReminderJobAt('2027-01-17', user), runReminderJobAt('2027-01-17', user)]);

    expect(await receiveMails(user)).toHaveLength(1);
  });

  test('a reminder that the mail server refused is sent by the retry', async () => {
    const { user } = await createPack();
    const mailer = { sendMail: () => Promise.reject(new Error('421 try again')) };
    server.clock.set('2027-01-17');
    await expect(reminderJob.run({ ...server.dependencies, mailer }, { user_id: user.id })).rejects.toThrow(
      '421',
    );

    expect(await runReminderJobAt('2027-01-17T01:00Z', user)).toHaveLength(1);
  });

  test('the download link works days later, after the owner has revoked every link', async () => {
    const { user, pack } = await createPack();
    const [mail] = await runReminderJobAt('2027-01-17', user);
    await user.request('DELETE', `/links/${pack.slug}`);
    server.clock.set('2027-01-24T11:00Z');

    const response = await server.request('GET', mail.text.match(/^Download: (.+)$/m)[1]);

    expect(response.headers.get('content-type')).toBe('application/zip');
    expect(response.bytes.includes(pack.files[0])).toBe(true);
  });

  test('a mail lists 100 packs and counts the others', async () => {
    const { user } = await createPack();
    await insertPackRows(user, 102);

    const [mail] = await runReminderJobAt('2027-01-17', user);

    expect(mail.text.match(/^Download: /gm)).toHaveLength(100);
    expect(mail.text).toContain('3 more packs');
  });

  test('the daily run queues a reminder for more accounts than fit in one batch', async () => {
    server.clock.set('2030-01-10T12:00Z');
    const users = await Promise.all(Array.from({ length: 501 }, () => createUser(server)));
    await Promise.all(users.map((user) => insertPackRows(user, 1)));
    server.clock.set('2030-01-17');

    await reminderScanJob.run(server.dependencies);

    const jobKeys = users.map((user) => `reminder:${user.id}`);
    const { rows } = await sql`select id from graphile_worker.jobs where key = any(${jobKeys})`.execute(
      server.database,
    );
    expect(rows).toHaveLength(501);
  });
});
