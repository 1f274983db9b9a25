import { execFileSync } from 'node:child_process';
import { rm, truncate } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { DEVELOPMENT_ROOT_FINGERPRINT } from '@photo-proof/protocol/dev';
import { expect, test } from 'vitest';
import { changeStoredByte, createSealedPack, getStoredFilePath } from '../../apps/server/test/support/packs';
import { sendRequest } from '../../apps/server/test/support/send-request';
import { verifyLink } from '../../apps/server/test/support/verify-link';
import { createDeployment } from './deployment';

async function startWithSealedPack(captures) {
  const settings = { EXTRA_ATTESTATION_ROOT_FINGERPRINTS: DEVELOPMENT_ROOT_FINGERPRINT };
  const deployment = await createDeployment({ settings });
  const serverProcess = await deployment.start();
  const user = await deployment.signUp();
  return { ...deployment, serverProcess, user, pack: await createSealedPack(user, { captures }) };
}

test('the server starts with the output of generate-key and generate-secret', async () => {
  const { environment, runAdmin, start, url } = await createDeployment();
  Object.assign(environment, { SEAL_PRIVATE_KEY: '', TOKEN_SECRET: '' });

  const output = (await runAdmin('generate-key')).stdout + (await runAdmin('generate-secret')).stdout;
  Object.assign(environment, parseEnv(output));
  await start();

  const { server_keys } = (await sendRequest('GET', `${url}/keys`)).body;
  expect(server_keys).toMatchObject([{ id: output.match(/key id (\w+)/)[1] }]);
});

test('a pack verifies as before once its key is rotated and retired', async () => {
  const { environment, runAdmin, start, serverProcess, pack } = await startWithSealedPack();
  const [oldKeyId] = (await runAdmin('list-keys')).stdout.split(' ');

  Object.assign(environment, parseEnv((await runAdmin('generate-key')).stdout));
  await serverProcess.stop('SIGTERM');
  await start();
  await runAdmin('retire-key', oldKeyId);

  expect((await runAdmin('list-keys')).stdout).toMatch(
    new RegExp(`^${oldKeyId} +retired at .*\n\\w+ +active`),
  );
  // Without a Google service account no pack is better than caution; an unknown key would fail it.
  expect((await verifyLink(pack.verifyUrl)).verdict).toBe('caution');
});

test('retire-key refuses an unknown id in one line', async () => {
  const { runAdmin } = await createDeployment();

  expect(await runAdmin('retire-key', 'abc')).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'Key abc is not in the trust document.\n',
  });
});

test('an older release refuses a database with a newer migration', async () => {
  const { database, runAdmin, runToExit } = await createDeployment();
  await runAdmin('list-keys');
  execFileSync('psql', [
    '--command',
    "insert into kysely_migration values ('999-later', '9999-01-01')",
    database.url,
  ]);

  const { stderr } = await runToExit(['main.js']);

  expect(stderr).toMatch(/^Cannot migrate the database: .*999-later.*\n.*newer release.*\n$/);
});

test('paid gives an account the plan of a listed invoice', async () => {
  const { runAdmin, user } = await startWithSealedPack();
  await user.request('POST', '/checkouts', { kind: 'plan', tier: 'pro', billing_period: 'month' });
  const [reference] = (await runAdmin('invoices')).stdout.match(/PP-[\w-]+/);

  await runAdmin('paid', reference);

  expect((await user.request('GET', '/me')).body.tier).toBe('pro');
});

test('audit-storage shows its progress through an intact storage', async () => {
  const { runAdmin, user } = await startWithSealedPack();
  const options = { profile: 'extended', captures: Array(25).fill({}) };
  await Promise.all(Array.from({ length: 4 }, () => createSealedPack(user, options)));

  expect(await runAdmin('audit-storage')).toEqual({
    exitCode: 0,
    stdout: 'Files checked: 101. Damaged: 0.\n',
    stderr: 'Checked 100 of 101\nChecked 101 of 101\n',
  });
});

test('audit-storage lists a changed, a truncated and a missing file', async () => {
  const { environment, runAdmin, pack } = await startWithSealedPack([{}, {}, {}, {}]);
  const server = { storageDirectory: environment.STORAGE_DIRECTORY };
  await changeStoredByte(server, pack.id, 0);
  await truncate(getStoredFilePath(server, pack.id, 1), 10);
  await rm(getStoredFilePath(server, pack.id, 2));

  const { exitCode, stdout } = await runAdmin('audit-storage');

  expect(exitCode).toBe(1);
  expect(stdout.trim().split('\n').sort()).toEqual([
    'Files checked: 4. Damaged: 3.',
    expect.stringMatching(`^packs/${pack.id}/0-\\w+: has sha256`),
    expect.stringMatching(`^packs/${pack.id}/1-\\w+: has 10 bytes`),
    expect.stringMatching(`^packs/${pack.id}/2-\\w+: missing`),
  ]);
});
