import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createSharedCollection } from '../support/collections';
import { createSealedPack, sealPack, uploadPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';
import { verifyLink } from '../support/verify-link';

const server = useTestServer({ trustSimulatedRoot: true });

const getView = async (collection) => (await server.request('GET', `${collection.verifyUrl}/view.json`)).body;
const listShownPackIds = async (collection) =>
  (await getView(collection)).packs.map((pack) => pack.base_path.split('/').at(-1));

async function createTwoPackCollection() {
  const user = await createUser(server);
  const packs = [await createSealedPack(user), await createSealedPack(user)];
  return { user, packs, collection: await createSharedCollection(user, packs) };
}

test('each pack verifies by itself under the one link', async () => {
  const { collection } = await createTwoPackCollection();

  const { packs } = await getView(collection);
  const reports = await Promise.all(packs.map((pack) => verifyLink(server.url + pack.base_path)));

  expect(reports.map((report) => report.verdict)).toEqual(['verified', 'verified']);
});

test('orders packs by when they were started, not sealed', async () => {
  const user = await createUser(server);
  const firstPack = await uploadPack(user);
  const secondPack = await createSealedPack(user);
  await sealPack(user, firstPack);

  const collection = await createSharedCollection(user, [secondPack, firstPack]);

  expect(await listShownPackIds(collection)).toEqual([firstPack.id, secondPack.id]);
});

test('an unsealed member is neither shown nor counted as unavailable', async () => {
  const user = await createUser(server);
  const collection = await createSharedCollection(user, [
    await createSealedPack(user),
    await uploadPack(user),
  ]);

  expect(await getView(collection)).toMatchObject({ collection: { unavailable_pack_count: 0 }, packs: [{}] });
});

test('shows the rest and counts a deleted pack as unavailable', async () => {
  const { user, packs, collection } = await createTwoPackCollection();

  await user.request('DELETE', `/packs/${packs[0].id}`);

  expect(await getView(collection)).toMatchObject({ collection: { unavailable_pack_count: 1 }, packs: [{}] });
});

test('shows the rest and counts an expired pack as unavailable', async () => {
  const user = await createUser(server);
  const olderPack = await createSealedPack(user);
  server.clock.advance({ days: 10 });
  const collection = await createSharedCollection(user, [olderPack, await createSealedPack(user)]);

  server.clock.advance({ days: 5 });

  expect(await getView(collection)).toMatchObject({ collection: { unavailable_pack_count: 1 }, packs: [{}] });
});

test('the link stops serving a pack that was removed', async () => {
  const { user, packs, collection } = await createTwoPackCollection();

  await user.request('DELETE', `/collections/${collection.id}/packs/${packs[0].id}`);

  expect((await server.request('GET', `${collection.verifyUrl}/packs/${packs[0].id}/media/0`)).status).toBe(
    404,
  );
});

test("another account's pack cannot be added", async () => {
  const user = await createUser(server);
  const collection = await createSharedCollection(user, []);
  const foreignPack = await createSealedPack(await createUser(server));

  const response = await user.request('PUT', `/collections/${collection.id}/packs/${foreignPack.id}`);

  expect(response.body.error.code).toBe('pack_not_found');
});

test('refuses a 51st pack', async () => {
  const { user, packs, collection } = await createTwoPackCollection();
  const columns = sql`user_id, state, profile, manifest_sha256, captions, search_text, photo_count, video_count, captured_start, submitted_at, collection_id`;
  await sql`insert into packs (id, ${columns}) select gen_random_uuid(), ${columns} from packs, generate_series(1, 48) where id = ${packs[0].id}`.execute(
    server.database,
  );
  const extraPack = await createSealedPack(user);

  const response = await user.request('PUT', `/collections/${collection.id}/packs/${extraPack.id}`);

  expect(response.body.error.code).toBe('collection_full');
});

test('lists a collection with its pack count and live links', async () => {
  const { user, collection } = await createTwoPackCollection();

  const { collections } = (await user.request('GET', '/collections')).body;

  expect(collections).toMatchObject([
    { name: '12 Elm St, Unit 4B', pack_count: 2, links: [{ slug: collection.slug }] },
  ]);
});

test('deleting a collection ends its link', async () => {
  const { user, collection } = await createTwoPackCollection();

  await user.request('DELETE', `/collections/${collection.id}`);

  expect((await server.request('GET', collection.verifyUrl)).status).toBe(404);
});

test('deleting a collection keeps its packs', async () => {
  const { user, collection } = await createTwoPackCollection();

  await user.request('DELETE', `/collections/${collection.id}`);

  expect((await user.request('GET', '/packs')).body.packs).toMatchObject([
    { collection: null },
    { collection: null },
  ]);
});

test("the owner downloads a collection's zip without a link", async () => {
  const { user, packs, collection } = await createTwoPackCollection();
  await user.request('DELETE', `/links/${collection.slug}`);
  const { zip_url } = (await user.request('GET', `/collections/${collection.id}`)).body;

  const { bytes } = await server.request('GET', zip_url);

  expect(packs.map((pack) => bytes.includes(pack.files[0]))).toEqual([true, true]);
});
