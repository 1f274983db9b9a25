// A process that loses its database connection loses its locks, but its pending storage write still completes.
import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';
import { cleanupJob } from '../../src/features/files/cleanup-job';
import { buildPack, createSealedPack, submitPack, uploadFile, uploadPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';
import { verifyLink } from '../support/verify-link';

const server = useTestServer({ trustSimulatedRoot: true });
afterEach(() => vi.restoreAllMocks());

/** Wraps a storage write so that it first loses its transaction, then waits for `runConflictingRequest`. */
function delayWrite(write, runConflictingRequest) {
  return async (...writeArguments) => {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and state = 'idle in transaction'
    `.execute(server.database);
    await runConflictingRequest();
    return write(...writeArguments);
  };
}

function delayNextCommit(runConflictingRequest) {
  const { storage } = server.dependencies;
  const { stage } = storage;
  vi.spyOn(storage, 'stage').mockImplementationOnce(async (...stageArguments) => {
    const stagedFile = await stage(...stageArguments);
    return { ...stagedFile, commit: delayWrite(stagedFile.commit, runConflictingRequest) };
  });
}

async function prepareUpload() {
  const user = await createUser(server);
  const pack = await buildPack(user);
  const [upload] = (await submitPack(user, pack)).body.uploads;
  return { user, pack, upload };
}

test('a late upload of a replaced capture does not overwrite the sealed file', async () => {
  const { user, pack, upload } = await prepareUpload();
  let replacement;
  delayNextCommit(async () => {
    replacement = await createSealedPack(user, { manifest: { pack_id: pack.id } });
  });

  await uploadFile(user, pack, upload);

  expect((await verifyLink(replacement.verifyUrl)).verdict).toBe('verified');
});

test('a late deletion of a replaced capture does not remove the sealed file', async () => {
  const user = await createUser(server);
  const options = { manifest: { pack_id: (await uploadPack(user)).id } };
  const { storage } = server.dependencies;
  let replacement;
  const deleteLate = delayWrite(storage.deleteFile, async () => {
    replacement = await createSealedPack(user, options);
  });
  vi.spyOn(storage, 'deleteFile').mockImplementationOnce(deleteLate);

  await submitPack(user, await buildPack(user, options));

  expect((await verifyLink(replacement.verifyUrl)).verdict).toBe('verified');
});

test('the cleanup job removes a late upload to a deleted pack', async () => {
  const { user, pack, upload } = await prepareUpload();
  delayNextCommit(() => user.request('DELETE', `/packs/${pack.id}`));
  await uploadFile(user, pack, upload);

  await cleanupJob.run(server.dependencies);

  expect(await server.dependencies.storage.listKeys(`packs/${pack.id}`)).toEqual([]);
});
