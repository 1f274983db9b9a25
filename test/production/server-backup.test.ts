import { execFile } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { DEVELOPMENT_ROOT_FINGERPRINT } from '@photo-proof/protocol/dev';
import { expect, test } from 'vitest';
import { createSharedCollection } from '../../apps/server/test/support/collections';
import { createSealedPack, sealPack, uploadPack } from '../../apps/server/test/support/packs';
import { sendRequest } from '../../apps/server/test/support/send-request';
import { verifyLink } from '../../apps/server/test/support/verify-link';
import { createDeployment } from './deployment';

const runCommand = promisify(execFile);

async function startOriginalDeployment() {
  const settings = { EXTRA_ATTESTATION_ROOT_FINGERPRINTS: DEVELOPMENT_ROOT_FINGERPRINT };
  const deployment = await createDeployment({ settings });
  return { ...deployment, serverProcess: await deployment.start(), user: await deployment.signUp() };
}

/** Backs up the running deployment as docs/operations.md says, destroys it, and starts a restored one. */
async function restoreToNewDeployment({ environment, database, serverProcess }) {
  const restored = await createDeployment({ settings: environment });
  const { DATABASE_URL, STORAGE_DIRECTORY } = restored.environment;
  const dumpPath = `${STORAGE_DIRECTORY}.dump`;
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, environment.DATABASE_URL]);
  await cp(`${environment.STORAGE_DIRECTORY}/packs`, `${STORAGE_DIRECTORY}/packs`, { recursive: true });

  await serverProcess.stop();
  await Promise.all([database.drop(), rm(environment.STORAGE_DIRECTORY, { recursive: true })]);

  await runCommand('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${DATABASE_URL}`,
    dumpPath,
  ]);
  await restored.start();
}

/** The page's status, and the verdict of each pack that the link shows. */
async function openLink(verifyUrl) {
  const { packs } = (await sendRequest('GET', `${verifyUrl}/view.json`)).body;
  const reports = await Promise.all(packs.map(({ base_path }) => verifyLink(new URL(base_path, verifyUrl))));
  return [(await sendRequest('GET', verifyUrl)).status, ...reports.map(({ verdict }) => verdict)];
}

test('every link opens and verifies after a restore', async () => {
  const original = await startOriginalDeployment();
  const { user } = original;
  const packs = [await createSealedPack(user, { captures: [{}, {}] }), await createSealedPack(user)];
  const selectiveLink = (await user.request('POST', `/packs/${packs[0].id}/links`, { capture_indexes: [1] }))
    .body;
  const collection = await createSharedCollection(user, packs);

  await restoreToNewDeployment(original);

  const verifyUrls = [packs[0].verifyUrl, packs[1].verifyUrl, selectiveLink.verify_url, collection.verifyUrl];
  // Without a Google service account no pack is better than caution; a lost file or key would be worse.
  expect(await Promise.all(verifyUrls.map(openLink))).toEqual([
    [200, 'caution'],
    [200, 'caution'],
    [200, 'caution'],
    [200, 'caution', 'caution'],
  ]);
});

test('after a restore, a phone seals the pack that it had uploaded, in the same session', async () => {
  const original = await startOriginalDeployment();
  const pack = await uploadPack(original.user);

  await restoreToNewDeployment(original);

  expect((await sealPack(original.user, pack)).status).toBe(200);
});
