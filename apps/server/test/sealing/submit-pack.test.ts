import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import {
  buildPack,
  createPhoto,
  createSealedPack,
  getStoredFilePath,
  submitPack,
  uploadFile,
  uploadPack,
} from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer();

const getUploadIndexes = (response) => response.body.uploads.map((upload) => upload.index);
const findPackRow = (pack) =>
  server.database.selectFrom('packs').selectAll().where('id', '=', pack.id).executeTakeFirst();

describe('resuming', () => {
  test('lists only the files that are still missing', async () => {
    const user = await createUser(server);
    const pack = await buildPack(user, { captures: [{ index: 0 }, { index: 2 }, { index: 5 }] });
    const { uploads } = (await submitPack(user, pack)).body;
    await uploadFile(user, pack, uploads[1]);

    expect(getUploadIndexes(await submitPack(user, pack))).toEqual([0, 5]);
  });

  test('a new manifest keeps an unchanged file and asks for a changed one', async () => {
    const user = await createUser(server);
    const pack = await uploadPack(user, { captures: [{}, {}] });
    const captures = [{ content: pack.files[0], caption: 'Added later' }, { content: createPhoto() }];
    const replacement = await buildPack(user, { captures, manifest: { pack_id: pack.id } });

    expect(getUploadIndexes(await submitPack(user, replacement))).toEqual([1]);
  });

  test("a new manifest deletes a discarded capture's file", async () => {
    const user = await createUser(server);
    const pack = await uploadPack(user, { captures: [{}, {}] });

    await submitPack(
      user,
      await buildPack(user, { captures: [{ content: pack.files[0] }], manifest: { pack_id: pack.id } }),
    );

    expect(existsSync(getStoredFilePath(server, pack.id, 1))).toBe(false);
  });

  test('a sealed pack with the same manifest needs no upload', async () => {
    const user = await createUser(server);
    const pack = await createSealedPack(user);

    expect((await submitPack(user, pack)).body).toEqual({ uploads: [] });
  });

  test('a sealed manifest is never replaced', async () => {
    const user = await createUser(server);
    const pack = await createSealedPack(user);
    const rowBefore = await findPackRow(pack);

    const response = await submitPack(user, await buildPack(user, { manifest: { pack_id: pack.id } }));

    expect(response.body.error.code).toBe('pack_already_sealed');
    expect(await findPackRow(pack)).toEqual(rowBefore);
  });
});

describe('refusals', () => {
  const video = { kind: 'video' };

  test.each([
    ['a fourth photo in Quick', { profile: 'quick', captures: [{}, {}, {}, {}] }, 'profile_limit_exceeded'],
    ['a video in Quick', { profile: 'quick', captures: [video] }, 'profile_limit_exceeded'],
    ['a second video in Standard', { captures: [video, video] }, 'profile_limit_exceeded'],
    [
      'a video of 32.001 s in Standard',
      { captures: [{ ...video, duration_ms: 32_001 }] },
      'profile_limit_exceeded',
    ],
    ['a video without a duration', { captures: [{ ...video, duration_ms: null }] }, 'invalid_request'],
    ['a photo over 30 MB', { captures: [{ bytes: 31_457_281 }] }, 'payload_too_large'],
    ['a video over 200 MB', { captures: [{ ...video, bytes: 209_715_201 }] }, 'payload_too_large'],
    ['an empty file', { captures: [{ content: new Uint8Array() }] }, 'invalid_request'],
    ['a repeated index', { captures: [{ index: 1 }, { index: 1 }] }, 'invalid_request'],
    ['a photo with the mime of a video', { captures: [{ mime: 'video/mp4' }] }, 'invalid_request'],
    [
      'a position without a fix',
      { captures: [{ location_status: 'no_fix', lat: 1, lon: 1 }] },
      'invalid_request',
    ],
    ['a title of 81 characters', { title: 'x'.repeat(81) }, 'invalid_request'],
    ['a NUL in a caption', { captures: [{ caption: 'a\0b' }] }, 'invalid_request'],
    ['a wrong capture signature', { captures: [{ device_sig: 'MAYCAQECAQE=' }] }, 'invalid_signature'],
    ['a wrong record hash', { manifest: { captures: ['0'.repeat(64)] } }, 'hash_mismatch'],
    ['an unknown device key', { manifest: { device_key_id: randomUUID() } }, 'device_key_not_found'],
  ])('rejects %s and stores nothing', async (_description, options, expectedCode) => {
    const user = await createUser(server);
    const pack = await buildPack(user, options);

    const response = await submitPack(user, pack);

    expect(response.body.error.code).toBe(expectedCode);
    expect(await findPackRow(pack)).toBeUndefined();
  });

  test.each([
    ['a video 2 s over its limit', { captures: [{ ...video, duration_ms: 32_000 }] }],
    ['a title of 80 emoji', { title: '💧'.repeat(80) }],
  ])('accepts %s', async (_description, options) => {
    const user = await createUser(server);

    expect((await submitPack(user, await buildPack(user, options))).status).toBe(200);
  });

  test('rejects a manifest that changed after signing', async () => {
    const user = await createUser(server);
    const pack = await buildPack(user);
    pack.submission.manifest.title = 'Changed';

    expect((await submitPack(user, pack)).body.error.code).toBe('invalid_signature');
  });

  test('rejects a manifest for another pack id', async () => {
    const user = await createUser(server);
    const pack = await buildPack(user);

    const response = await submitPack(user, { ...pack, id: randomUUID() });

    expect(response.body.error.message).toMatch(/^body\.manifest\.pack_id/);
  });

  test("rejects the id of another account's pack", async () => {
    const pack = await uploadPack(await createUser(server));
    const rowBefore = await findPackRow(pack);
    const otherUser = await createUser(server);

    const response = await submitPack(
      otherUser,
      await buildPack(otherUser, { manifest: { pack_id: pack.id } }),
    );

    expect(response.body.error.code).toBe('pack_not_found');
    expect(await findPackRow(pack)).toEqual(rowBefore);
  });

  test('accepts 10 of 12 concurrent unsealed packs', async () => {
    const user = await createUser(server);
    const packs = await Promise.all(Array.from({ length: 12 }, () => buildPack(user)));

    const responses = await Promise.all(packs.map((pack) => submitPack(user, pack)));

    expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual([
      'too_many_unsealed_packs',
      'too_many_unsealed_packs',
    ]);
  });
});

describe('references', () => {
  const createReferenceOptions = (pack) => ({
    captures: [{ reference_sha256: pack.submission.captures[0].sha256 }],
  });

  test("rejects a reference to another account's photo", async () => {
    const earlierPack = await createSealedPack(await createUser(server));
    const user = await createUser(server);

    const response = await submitPack(user, await buildPack(user, createReferenceOptions(earlierPack)));

    expect(response.body.error.code).toBe('reference_not_found');
  });

  test('accepts a reference to an own photo that has since been deleted', async () => {
    const user = await createUser(server);
    const earlierPack = await createSealedPack(user);
    await user.request('DELETE', `/packs/${earlierPack.id}`);

    expect((await submitPack(user, await buildPack(user, createReferenceOptions(earlierPack)))).status).toBe(
      200,
    );
  });
});
