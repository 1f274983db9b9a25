import { beforeAll, describe, expect, test } from 'vitest';
import { createInvoiceBilling } from '../../src/adapters/invoice-billing';
import { createSharedCollection } from '../support/collections';
import { buildPack, createSealedPack, uploadPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer({
  ports: { billing: createInvoiceBilling({ PAYMENT_INSTRUCTIONS: 'Pay by transfer.' }) },
});

/** Every authenticated route, with the status that another account gets when it uses the owner's ids. */
const ROUTES = [
  { route: 'GET /me', status: 200 },
  { route: 'DELETE /me', status: 204 },
  { route: 'GET /plans', status: 200 },
  {
    route: 'POST /checkouts',
    status: 404,
    getBody: () => ({ kind: 'archival', pack_id: ids.packId, years: 1 }),
  },
  { route: 'DELETE /checkouts/{checkoutId}', status: 404 },
  { route: 'POST /device-keys/challenges', status: 200 },
  { route: 'POST /device-keys', status: 400, getBody: async () => (await owner.device).registration },
  { route: 'GET /packs', status: 200 },
  { route: 'GET /packs/{packId}', status: 404 },
  {
    route: 'PUT /packs/{packId}',
    status: 404,
    getBody: async (user) => (await buildPack(user, { manifest: { pack_id: ids.packId } })).submission,
  },
  { route: 'DELETE /packs/{packId}', status: 404 },
  { route: 'POST /packs/{packId}/seal', status: 404, getBody: () => ({ integrity_token: null }) },
  { route: 'GET /packs/{packId}/archival-quotes', status: 404 },
  { route: 'POST /packs/{packId}/links', status: 404, getBody: () => ({ capture_indexes: null }) },
  { route: 'DELETE /links/{slug}', status: 404 },
  { route: 'GET /collections', status: 200 },
  { route: 'GET /collections/{collectionId}', status: 404 },
  { route: 'PUT /collections/{collectionId}', status: 404, getBody: () => ({ name: 'Renamed' }) },
  { route: 'DELETE /collections/{collectionId}', status: 404 },
  { route: 'POST /collections/{collectionId}/links', status: 404, getBody: () => ({}) },
  { route: 'PUT /collections/{collectionId}/packs/{packId}', status: 404 },
  { route: 'DELETE /collections/{collectionId}/packs/{packId}', status: 404 },
];

let owner;
let ids;

beforeAll(async () => {
  owner = await createUser(server);
  const pack = await createSealedPack(owner);
  const collection = await createSharedCollection(owner, [pack]);
  const checkout = await owner.request('POST', '/checkouts', {
    kind: 'plan',
    tier: 'pro',
    billing_period: 'year',
  });
  ids = {
    userId: owner.id,
    packId: pack.id,
    slug: pack.slug,
    collectionId: collection.id,
    checkoutId: checkout.body.id,
  };
});

const toMethodAndPath = (route) => route.replace(/\{(\w+)\}/g, (_match, name) => ids[name]).split(' ');

function readOwnerRows() {
  const tables = ['packs', 'links', 'collections', 'checkouts', 'device_keys'];
  return Promise.all(
    tables.map((table) =>
      server.database.selectFrom(table).selectAll().where('user_id', '=', owner.id).execute(),
    ),
  );
}

test('the table lists every authenticated route of the OpenAPI document', async () => {
  const { paths } = (await server.request('GET', '/openapi.json')).body;

  const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations)
      .filter((method) => operations[method].security)
      .map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(documentedRoutes.toSorted()).toEqual(ROUTES.map(({ route }) => route).toSorted());
});

describe.each(ROUTES)('$route', ({ route, status, getBody }) => {
  test('rejects a request without a token', async () => {
    const response = await server.request(...toMethodAndPath(route));

    expect([response.status, response.body.error.code]).toEqual([401, 'unauthorized']);
  });

  test("gives another account no access to the owner's data", async () => {
    const otherUser = await createUser(server);
    const rowsBefore = await readOwnerRows();

    const response = await otherUser.request(...toMethodAndPath(route), await getBody?.(otherUser));

    expect(response.status).toBe(status);
    expect(JSON.stringify({ ...response.body, error: null })).not.toMatch(
      new RegExp(Object.values(ids).join('|')),
    );
    expect(await readOwnerRows()).toEqual(rowsBefore);
  });
});

test('another account cannot seal an uploaded pack', async () => {
  const pack = await uploadPack(await createUser(server));
  const otherUser = await createUser(server);

  const response = await otherUser.request('POST', `/packs/${pack.id}/seal`, { integrity_token: null });

  expect(response.body.error.code).toBe('pack_not_found');
});
