import { packDetailSchema } from '@photo-proof/api';
import { beforeAll, describe, expect, test } from 'vitest';
import { createSharedCollection } from '../support/collections';
import { createSealedPack, uploadPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer();

const listPacks = async (user, query) =>
  (await user.request('GET', `/packs?${new URLSearchParams(query)}`)).body;
const listTitles = async (user, query) => (await listPacks(user, query)).packs.map((pack) => pack.title);

async function createUserWithPacks(...titles) {
  const user = await createUser(server);
  for (const title of titles) await createSealedPack(user, { title });
  return user;
}

describe('list', () => {
  test('pages through the packs, newest first', async () => {
    const user = await createUserWithPacks('First', 'Second', 'Third');

    const firstPage = await listPacks(user, { limit: 2 });
    const secondPage = await listPacks(user, { limit: 2, cursor: firstPage.next_cursor });

    expect(firstPage.packs).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
    expect(secondPage).toMatchObject({ packs: [{ title: 'First' }], next_cursor: null });
  });

  test("omits unsealed, deleted and other accounts' packs", async () => {
    await createUserWithPacks('Foreign');
    const user = await createUserWithPacks('Kept');
    await uploadPack(user);
    await user.request('DELETE', `/packs/${(await createSealedPack(user)).id}`);

    expect(await listTitles(user)).toEqual(['Kept']);
  });

  test('shows a pack past its date as expired before the daily job runs', async () => {
    const user = await createUserWithPacks('Old');
    server.clock.advance({ days: 15 });

    expect((await listPacks(user)).packs).toMatchObject([
      { state: 'expired', title: null, thumbnail_url: null },
    ]);
  });

  test('rejects a malformed cursor by name', async () => {
    const { error } = await listPacks(await createUser(server), { cursor: '1_x' });

    expect(error.message).toMatch(/^querystring\.cursor/);
  });

  test('filters by sealing date', async () => {
    const user = await createUserWithPacks('Earlier');
    server.clock.advance({ days: 1 });
    const boundary = server.clock.now().toISOString();
    await createSealedPack(user, { title: 'Later' });

    expect(await listTitles(user, { sealed_from: boundary })).toEqual(['Later']);
    expect(await listTitles(user, { sealed_before: boundary })).toEqual(['Earlier']);
  });

  test('"expires soon" omits an archived pack', async () => {
    const user = await createUserWithPacks('Expiring');
    const archivedPack = await createSealedPack(user);
    await user.request('POST', '/checkouts', { kind: 'archival', pack_id: archivedPack.id, years: 1 });

    expect(await listTitles(user, { expires_soon: true })).toEqual(['Expiring']);
  });
});

describe('search', () => {
  let user;
  beforeAll(async () => {
    user = await createUser(server);
    await createSealedPack(user, { title: 'Café Straße', note: 'Tenant’s "spare" key' });
    await createSealedPack(user, { title: 'Roof', captures: [{ caption: 'Hail, 100% of unit_4' }] });
    await createSharedCollection(user, [await createSealedPack(user, { title: '東京の台所' })], 'Łódź depot');
  });

  test.each([
    ['CAFE strasse', ['Café Straße']],
    ['cafe\u0301', ['Café Straße']],
    [`tenant's "spare"`, ['Café Straße']],
    ['  hail roof ', ['Roof']],
    ['hail cafe', []],
    ['lodz', ['東京の台所']],
    ['台所', ['東京の台所']],
    ['%', ['Roof']],
    ['_', ['Roof']],
    ['\\', []],
    ["' or 1=1 --", []],
  ])('finds %j in %j', async (q, expectedTitles) => {
    expect(await listTitles(user, { q })).toEqual(expectedTitles);
  });

  test('follows a renamed collection', async () => {
    const owner = await createUser(server);
    const collection = await createSharedCollection(
      owner,
      [await createSealedPack(owner, { title: 'Member' })],
      'Oak',
    );

    await owner.request('PUT', `/collections/${collection.id}`, { name: 'Birch' });

    expect(await listTitles(owner, { q: 'birch' })).toEqual(['Member']);
    expect(await listTitles(owner, { q: 'oak' })).toEqual([]);
  });
});

describe('detail', () => {
  async function createPackDetail(options) {
    const user = await createUser(server);
    const pack = await createSealedPack(user, options);
    return { user, pack, detail: (await user.request('GET', `/packs/${pack.id}`)).body };
  }

  test('has exactly the fields of its schema', async () => {
    const { detail } = await createPackDetail({ captures: [{}, { kind: 'video' }] });

    expect(packDetailSchema.parse(detail)).toEqual(detail);
  });

  test("the owner's URLs work after every link is revoked", async () => {
    const { user, pack, detail } = await createPackDetail();
    await user.request('DELETE', `/links/${pack.slug}`);

    for (const url of [
      detail.thumbnail_url,
      detail.map_url,
      detail.zip_url,
      detail.captures[0].original_url,
    ]) {
      expect((await server.request('GET', url)).status, url).toBe(200);
    }
  });

  test('a pack without a fix has no map', async () => {
    const { detail } = await createPackDetail({ captures: [{ location_status: 'no_fix' }] });

    expect(detail).toMatchObject({ map_url: null, nearest_town: null });
  });
});
