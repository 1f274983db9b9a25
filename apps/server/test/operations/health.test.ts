import { rename } from 'node:fs/promises';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { runMaintenanceStatement } from '../../dev/local-database';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
afterEach(() => vi.restoreAllMocks());

// Each test starts at its own time, so that it does not get an earlier test's cached result.
let testCount = 0;
beforeEach(() => server.clock.advance({ hours: ++testCount }));

async function getHealth() {
  const { status, body } = await server.request('GET', '/health');
  return [status, body.status ?? body.error.message];
}

/** Ends the connections to this file's own database and refuses new ones while `action` runs. */
async function runWithoutDatabase(action) {
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const runStatement = (statement) => runMaintenanceStatement(server.databaseUrl, statement);
  await runStatement(`alter database ${name} allow_connections false`);
  try {
    await runStatement(
      `select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = '${name}' and usename = current_user`,
    );
    return await action();
  } finally {
    await runStatement(`alter database ${name} allow_connections true`);
  }
}

test('is 200 while the database and the storage work', async () => {
  expect(await getHealth()).toEqual([200, 'ok']);
});

test('names a database that refuses connections', async () => {
  expect(await runWithoutDatabase(getHealth)).toEqual([503, 'unavailable: database']);
});

test('is 200 again once the database is back', async () => {
  await runWithoutDatabase(getHealth);
  server.clock.advance({ seconds: 2 });

  expect(await getHealth()).toEqual([200, 'ok']);
});

test('names a storage whose directory is gone', async () => {
  await rename(server.storageDirectory, `${server.storageDirectory}-moved`);
  onTestFinished(() => rename(`${server.storageDirectory}-moved`, server.storageDirectory));

  expect(await getHealth()).toEqual([503, 'unavailable: storage']);
});

test('a burst of requests writes to the storage once', async () => {
  vi.spyOn(server.clock, 'now').mockReturnValue(server.clock.now());
  const checkStorage = vi.spyOn(server.dependencies.storage, 'checkHealth');

  await Promise.all(Array.from({ length: 20 }, getHealth));

  expect(checkStorage).toHaveBeenCalledTimes(1);
});
