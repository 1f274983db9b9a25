import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { cleanupJob } from '../../src/features/files/cleanup-job';
import { expiryJob } from '../../src/features/retention/expiry-job';
import { reminderScanJob } from '../../src/features/retention/reminder-jobs';
import { insertPackRows } from '../support/insert-pack-rows';
import { buildPack, createSealedPack, submitPack, uploadFile, uploadPack } from '../support/packs';
import { getLinkStatus, orderPlan, receiveMails } from '../support/purchases';
import { getSuccessBody } from '../support/send-request';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer();

/** Searches every row of every table, the job queue included. Returns "table: value" for each match. */
async function searchTables(values) {
  const { rows: tables } = await sql`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(server.database);
  const matches = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select distinct value from ${sql.table(name)} as table_row, unnest(${values}::text[]) as value
      where strpos(table_row::text, value) > 0
    `.execute(server.database);
    matches.push(...rows.map(({ value }) => `${name}: ${value}`));
  }
  return matches;
}

async function searchStorage(...packs) {
  const paths = await readdir(server.storageDirectory, { recursive: true });
  return paths.filter((path) => packs.some((pack) => path.includes(pack.id)));
}

let coordinateCount = 0;

/** Pack options in which each personal value is unique, and those values. */
function createPersonalContent() {
  const [title, note, caption, capturer_name] = Array.from({ length: 4 }, () =>
    randomUUID().replaceAll('-', ''),
  );
  const [lat, lon] = [39, -104].map((degrees) => Number(`${degrees}.7392${++coordinateCount}111`));
  return {
    options: { title, note, manifest: { capturer_name }, captures: [{ caption, lat, lon }] },
    values: [title, note, caption, capturer_name, String(lat), String(lon)],
  };
}

/** A sealed pack with previews and a labelled link. */
async function createSharedPack(user) {
  const { options, values } = createPersonalContent();
  const pack = await createSealedPack(user, options);
  const label = randomUUID();
  const link = getSuccessBody(
    await user.request('POST', `/packs/${pack.id}/links`, { capture_indexes: null, label }),
  );
  await server.runQueuedJobs();
  return { pack, values: [...values, label, pack.slug, link.slug, pack.submission.device_sig] };
}

async function createUnsealedPack(user) {
  const { options, values } = createPersonalContent();
  return { pack: await uploadPack(user, options), values };
}

function failNextFileDeletion() {
  vi.spyOn(server.dependencies.storage, 'deleteDirectory').mockRejectedValueOnce(new Error('EIO'));
}

test('the searches find every personal value and file of a live pack', async () => {
  const { pack, values } = await createSharedPack(await createUser(server));

  const matches = await searchTables(values);

  expect(new Set(matches.map((match) => match.split(': ')[1]))).toEqual(new Set(values));
  expect(await searchStorage(pack)).toContain(`packs/${pack.id}/0-${pack.submission.captures[0].sha256}`);
});

describe('a pack', () => {
  test.each([
    ['sealed', createSharedPack],
    ['unsealed', createUnsealedPack],
  ])('deleting a %s pack leaves no personal value and no file', async (_state, createPack) => {
    const user = await createUser(server);
    const { pack, values } = await createPack(user);

    await user.request('DELETE', `/packs/${pack.id}`);

    expect(await searchTables(values)).toEqual([]);
    expect(await searchStorage(pack)).toEqual([]);
  });

  test('expiry leaves no personal value and no file', async () => {
    const { pack, values } = await createSharedPack(await createUser(server));
    server.clock.advance({ days: 15 });

    await expiryJob.run(server.dependencies);

    expect(await searchTables(values)).toEqual([]);
    expect(await searchStorage(pack)).toEqual([]);
  });

  test('a reminder that was queued before the deletion is not sent', async () => {
    const user = await createUser(server);
    const pack = await createSealedPack(user);
    server.clock.advance({ days: 7 });
    await reminderScanJob.run(server.dependencies);

    await user.request('DELETE', `/packs/${pack.id}`);

    expect(await receiveMails(user)).toEqual([]);
  });

  test('when storage fails, the link ends at once and the cleanup job deletes the files', async () => {
    const user = await createUser(server);
    const pack = await createSealedPack(user);
    failNextFileDeletion();

    getSuccessBody(await user.request('DELETE', `/packs/${pack.id}`));
    expect(await getLinkStatus(server, pack)).toBe(404);
    expect(await searchStorage(pack)).not.toEqual([]);

    await cleanupJob.run(server.dependencies);
    expect(await searchStorage(pack)).toEqual([]);
  });

  test('an upload URL from before the deletion stores nothing', async () => {
    const user = await createUser(server);
    const pack = await buildPack(user);
    const { uploads } = getSuccessBody(await submitPack(user, pack));
    await user.request('DELETE', `/packs/${pack.id}`);

    const response = await uploadFile(user, pack, uploads[0]);

    expect(response.status).toBe(404);
    expect(await searchStorage(pack)).toEqual([]);
  });

  test('a second deletion is pack_not_found', async () => {
    const user = await createUser(server);
    const pack = await createSealedPack(user);
    await user.request('DELETE', `/packs/${pack.id}`);

    const response = await user.request('DELETE', `/packs/${pack.id}`);

    expect(response.body.error.code).toBe('pack_not_found');
  });

  test('cannot be deleted by another account', async () => {
    const pack = await createSealedPack(await createUser(server));
    const otherUser = await createUser(server);

    await otherUser.request('DELETE', `/packs/${pack.id}`);

    expect(await getLinkStatus(server, pack)).toBe(200);
  });
});

describe('an account', () => {
  /** An account with packs, a collection, an order, and a reminder, a receipt and a code still in the queue. */
  async function createActiveAccount() {
    const user = await createUser(server);
    const sealed = await createSharedPack(user);
    server.clock.advance({ days: 7 });
    await reminderScanJob.run(server.dependencies);
    const unsealed = await createUnsealedPack(user);
    const [collectionId, name] = [randomUUID(), randomUUID()];
    getSuccessBody(await user.request('PUT', `/collections/${collectionId}`, { name }));
    getSuccessBody(await user.request('PUT', `/collections/${collectionId}/packs/${sealed.pack.id}`));
    getSuccessBody(await server.request('POST', '/auth/password-reset', { body: { email: user.email } }));
    const { reference } = await orderPlan(user, 'pro');

    const { deviceKey } = await user.device;
    const fileHash = sealed.pack.submission.captures[0].sha256;
    return {
      user,
      packs: [sealed.pack, unsealed.pack],
      values: [
        ...sealed.values,
        ...unsealed.values,
        user.email,
        name,
        reference,
        deviceKey.publicKeySpki,
        fileHash,
      ],
      ids: [user.id, sealed.pack.id, unsealed.pack.id, collectionId],
    };
  }

  test('after the deletion, sign-in fails', async () => {
    const user = await createUser(server);

    await user.request('DELETE', '/me');

    const signIn = await server.request('POST', '/auth/sign-in', {
      body: { email: user.email, password: user.password },
    });
    expect(signIn.body.error.code).toBe('invalid_credentials');
  });

  test('after the deletion, its links are unavailable', async () => {
    const user = await createUser(server);
    const pack = await createSealedPack(user);

    await user.request('DELETE', '/me');

    expect(await getLinkStatus(server, pack)).toBe(404);
  });

  test('the deletion ends its access token at once', async () => {
    const user = await createUser(server);

    await user.request('DELETE', '/me');

    expect((await user.request('GET', '/packs')).status).toBe(401);
  });

  test('the deletion at once leaves no personal value and no file', async () => {
    const { user, packs, values } = await createActiveAccount();

    await user.request('DELETE', '/me');

    expect(await searchTables(values)).toEqual([]);
    expect(await searchStorage(...packs)).toEqual([]);
  });

  test('even when storage fails first, no file and no id remains once the jobs have run', async () => {
    const { user, packs, ids } = await createActiveAccount();
    failNextFileDeletion();
    getSuccessBody(await user.request('DELETE', '/me'));
    expect(await searchStorage(...packs)).not.toEqual([]);

    server.clock.advance({ hours: 2 });
    await server.runQueuedJobs();
    await cleanupJob.run(server.dependencies);

    expect(await searchTables(ids)).toEqual([]);
    expect(await searchStorage(...packs)).toEqual([]);
  });

  test('the files of a large account are deleted by a queued job', async () => {
    const user = await createUser(server);
    const pack = await createSealedPack(user);
    await insertPackRows(user, 100);

    await user.request('DELETE', '/me');
    await server.runQueuedJobs();

    expect(await searchStorage(pack)).toEqual([]);
  });

  test("the deletion keeps another account's copy of the same photo", async () => {
    const user = await createUser(server);
    const { files } = await createSealedPack(user);
    const otherPack = await createSealedPack(await createUser(server), { captures: [{ content: files[0] }] });

    await user.request('DELETE', '/me');

    expect((await server.request('GET', `${otherPack.verifyUrl}/media/0`)).bytes).toEqual(files[0]);
  });
});
