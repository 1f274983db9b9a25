import { randomBytes } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createStorage } from '../../apps/server/src/adapters/create-storage';
import { parseSettings } from '../../apps/server/src/settings/parse-settings';
import { storageSettingsSchema } from '../../apps/server/src/settings/storage-settings';
import { readZip } from '../../apps/server/test/documents/read-zip';
import { testStorageContract } from '../../apps/server/test/storage/storage-contract';
import { buildPack, createSealedPack, submitPack } from '../../apps/server/test/support/packs';
import { startUpload } from '../../apps/server/test/support/start-upload';
import { useTestServer } from '../../apps/server/test/support/use-test-server';
import { createUser } from '../../apps/server/test/support/users';
import { verifyLink } from '../../apps/server/test/support/verify-link';
import { startSeaweedFs } from './start-seaweedfs';

const { client, environment, close } = await startSeaweedFs();
afterAll(close);

const Bucket = environment.S3_BUCKET;
const openStorage = (overrides) =>
  createStorage(parseSettings(storageSettingsSchema, { ...environment, ...overrides }));
const storage = await openStorage();

async function countStagedFiles() {
  return (await client.listMultipartUploads({ Bucket })).Uploads?.length ?? 0;
}

async function countObjects(pack) {
  return (await client.listObjectsV2({ Bucket, Prefix: `packs/${pack.id}/` })).Contents?.length ?? 0;
}

describe('the storage contract', () => testStorageContract(storage, countStagedFiles));

test('a wrong secret key fails the health check', async () => {
  const refusedStorage = await openStorage({ S3_SECRET_ACCESS_KEY: 'wrong' });

  await expect(refusedStorage.checkHealth()).rejects.toMatchObject({ name: 'SignatureDoesNotMatch' });
});

test.each(['read', 'getSize'])('a refused %s is an error, not a missing file', async (method) => {
  const refusedStorage = await openStorage({ S3_SECRET_ACCESS_KEY: 'wrong' });

  await expect(refusedStorage[method]('packs/a/0')).rejects.toMatchObject({
    $metadata: { httpStatusCode: 403 },
  });
});

describe('the server on S3', () => {
  const server = useTestServer({ ports: { storage }, trustSimulatedRoot: true });

  async function sealPhotoAndVideo() {
    const user = await createUser(server);
    const video = { kind: 'video', content: randomBytes(12 * 1024 * 1024) };
    return { user, pack: await createSealedPack(user, { captures: [{}, video] }) };
  }

  async function startPhotoUpload(content) {
    const user = await createUser(server);
    const pack = await buildPack(user, { captures: [{ content }] });
    const [{ url }] = (await submitPack(user, pack)).body.uploads;
    return { pack, ...startUpload(url, { 'content-length': content.length }) };
  }

  test('a sealed pack verifies from its link', async () => {
    const { pack } = await sealPhotoAndVideo();

    expect((await verifyLink(pack.verifyUrl)).verdict).toBe('verified');
  });

  test('the zip holds the original bytes', async () => {
    const { pack } = await sealPhotoAndVideo();

    const entries = await readZip((await server.request('GET', `${pack.verifyUrl}/pack.zip`)).bytes);

    expect(pack.files[1].equals(entries['media/1.mp4'])).toBe(true);
  });

  test('serves a byte range of a video', async () => {
    const { pack } = await sealPhotoAndVideo();

    const response = await server.request('GET', `${pack.verifyUrl}/media/1`, {
      headers: { range: 'bytes=5-8' },
    });

    expect([response.status, response.bytes]).toEqual([206, pack.files[1].subarray(5, 9)]);
  });

  test('a deletion removes the originals and the previews', async () => {
    const { user, pack } = await sealPhotoAndVideo();
    await server.runQueuedJobs();
    const countBeforeDeletion = await countObjects(pack);

    await user.request('DELETE', `/packs/${pack.id}`);

    expect([countBeforeDeletion, await countObjects(pack)]).toEqual([4, 0]);
  });

  test('an upload of the wrong bytes is refused and leaves nothing', async () => {
    const { pack, upload, outcome } = await startPhotoUpload(randomBytes(3_000_000));

    upload.end(randomBytes(3_000_000));

    expect([(await outcome).errorCode, await countObjects(pack), await countStagedFiles()]).toEqual([
      'hash_mismatch',
      0,
      0,
    ]);
  });

  test('an interrupted upload leaves nothing', async () => {
    const content = randomBytes(3_000_000);
    const { upload } = await startPhotoUpload(content);
    upload.write(content.subarray(0, 1_000_000));
    await expect.poll(countStagedFiles, { timeout: 30_000 }).toBe(1);

    upload.destroy();

    await expect.poll(countStagedFiles, { timeout: 30_000 }).toBe(0);
  });
});
