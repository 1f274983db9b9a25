// FUZZ_SEED and FUZZ_REQUEST_COUNT (per route) give another or a longer run.
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createWebSession } from '../../src/features/auth/web-sessions';
import { signPath } from '../../src/http/signed-urls';
import { NO_FIX } from '../documents/no-fix';
import { createSharedCollection } from '../support/collections';
import { listOperations } from '../support/list-operations';
import { createSealedPack, uploadPack } from '../support/packs';
import { orderArchival } from '../support/purchases';
import { startTestServer } from '../support/test-server';
import { createUser } from '../support/users';
import { createRequestArbitrary, encodeForm } from './request-arbitrary';

const SAMPLE_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_REQUEST_COUNT ?? 4),
};
const PRIVATE_TEXT = 'Private to the other account';

const server = await startTestServer();
afterAll(() => server.close());
const operations = await listOperations(server);

async function createAccount(title) {
  const user = await createUser(server);
  const pack = await createSealedPack(user, { title, captures: [{ ...NO_FIX, caption: title }] });
  const unsealedPack = await uploadPack(user, { title });
  const collection = await createSharedCollection(user, [pack], title);
  return { user, pack, unsealedPack, collection, checkout: await orderArchival(user, pack, 1) };
}

const other = await createAccount(PRIVATE_TEXT);
const privateValues = [
  PRIVATE_TEXT,
  other.user.id,
  other.user.email,
  other.pack.slug,
  other.collection.slug,
  other.pack.seal.server_sig,
  other.pack.submission.captures[0].sha256,
];

function readOtherRows() {
  const tables = ['packs', 'links', 'collections', 'checkouts', 'device_keys'];
  return Promise.all(
    tables.map(
      async (table) =>
        new Set(
          await server.database.selectFrom(table).selectAll().where('user_id', '=', other.user.id).execute(),
        ),
    ),
  );
}

/** The sender knows the other account's ids, but none of its credentials: no slug and no checkout page. */
function listKnownValues({ user, pack, unsealedPack, collection, checkout }) {
  const packIds = [pack.id, unsealedPack.id, other.pack.id, other.unsealedPack.id];
  return {
    packId: packIds,
    pack_id: packIds,
    collectionId: [collection.id, other.collection.id],
    collection_id: [collection.id, other.collection.id],
    checkoutId: [checkout.id, other.checkout.id],
    ownCheckoutId: [checkout.id],
    slug: [pack.slug, collection.slug],
    index: [0],
    capture_indexes: [null, [0]],
    sha256: [pack.submission.captures[0].sha256],
    cursor: [`${Date.now()}_${other.pack.id}`],
    expires_soon: ['true', 'false'],
    pack_deleted: ['true'],
    code: ['123456'],
    q: ['private', 'own'],
    paper: ['a4'],
    email: [user.email],
    password: [user.password],
    fileName: ['pack.zip'],
    tier: ['pro'],
    billing_period: ['month'],
    years: [3],
    confirmation: ['DELETE'],
  };
}

function describeProblem(method, path, { status, bytes, headers }) {
  if (status >= 500) return `status ${status}`;
  const disclosedValue = privateValues.find((value) => bytes.includes(value));
  if (disclosedValue) return `disclosed ${disclosedValue}`;
  const namesOtherRow = [other.pack, other.unsealedPack, other.collection].some(({ id }) =>
    path.includes(id),
  );
  const isSignInPage = headers.get('content-type')?.includes('html') && bytes.includes('/account/sign-in');
  // Removing a pack from a collection that does not hold it succeeds and does nothing.
  if (namesOtherRow && status < 400 && method !== 'DELETE' && !isSignInPage)
    return "accepted the other account's id";
}

async function expectSafeResponses({ method }, requests, sendRequest) {
  const expectedRows = await readOtherRows();
  const problems = [];
  for (const request of requests) {
    // A rate limit would keep the request from its handler.
    await server.database.deleteFrom('rate_limits').execute();
    const problem = describeProblem(method, request.path, await sendRequest(request));
    if (problem) problems.push({ problem, request });
  }
  expect(problems).toEqual([]);
  expect(await readOtherRows()).toEqual(expectedRows);
}

const readOnlyAccount = await createAccount('Own');
const getSender = ({ method, path }) =>
  method === 'GET' || /^\/(auth|account\/(sign-in|code))/.test(path) ? readOnlyAccount : createAccount('Own');

/** Only a path within the sender's own data is signed, as the server would. */
function createUrl({ path, query }) {
  const isOwnPath = ![other.pack, other.unsealedPack, other.collection].some(({ id }) => path.includes(id));
  const { signature, expires, ...otherFields } = query;
  return signature && expires && (isOwnPath || path.startsWith('/downloads/links/'))
    ? `${signPath(server.dependencies, path)}&${encodeForm(otherFields)}`
    : `${path}?${encodeForm(query)}`;
}

test.each(operations.map((operation) => [operation.method, operation.path, operation]))(
  '%s %s',
  async (method, path, operation) => {
    const account = await getSender(operation);
    const accessToken = await account.user.getAccessToken();
    const signedBodies = {
      '/packs/{packId}': [account.unsealedPack.submission, other.unsealedPack.submission],
      '/device-keys': [(await account.user.device).registration, (await other.user.device).registration],
    };
    const knownValues = { ...listKnownValues(account), body: signedBodies[path] };
    const requests = fc.sample(createRequestArbitrary(operation, knownValues), SAMPLE_OPTIONS);
    const upload = path.startsWith('/uploads/') && {
      body: account.pack.files[0],
      type: { 'content-type': 'image/jpeg' },
    };

    await expectSafeResponses(operation, requests, ({ body = upload.body, headers, ...target }) =>
      server.request(method, createUrl(target), {
        body,
        accessToken,
        headers: { ...upload.type, ...headers },
      }),
    );
  },
);

function toFormOperation(method, path, fieldNames) {
  const schema = { type: 'string' };
  const properties = Object.fromEntries(['_csrf', ...fieldNames].map((name) => [name, schema]));
  return {
    method,
    path,
    parameters: [
      ...[...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => ({ in: 'path', name, schema, required: true })),
      ...(method === 'GET' ? fieldNames.map((name) => ({ in: 'query', name, schema })) : []),
    ],
    bodySchema: method === 'POST' && {
      type: 'object',
      additionalProperties: false,
      properties,
      required: Object.keys(properties),
    },
  };
}

async function openAccountPage({ id, email }) {
  const sessionCookie = `photo_proof_session=${await createWebSession(server.dependencies, { id, email })}`;
  const page = await server.request('GET', '/account', { headers: { cookie: sessionCookie } });
  return {
    cookie: `${sessionCookie}; ${page.headers.get('set-cookie').split(';')[0]}`,
    csrfToken: page.text.match(/name="_csrf" value="([^"]+)"/)[1],
  };
}

test.each([
  ['GET', '/account', ['cursor', 'q', 'expires_soon', 'pack_deleted']],
  ['GET', '/account/delete', []],
  ['GET', '/account/packs/{packId}', []],
  ['GET', '/account/packs/{packId}/{fileName}', []],
  ['GET', '/checkout/{ownCheckoutId}', []],
  ['GET', '/assets/{assetName}', []],
  ['POST', '/account/sign-in', ['email', 'password']],
  ['POST', '/account/code-request', ['email']],
  ['POST', '/account/code', ['email', 'code']],
  ['POST', '/account/plan', ['tier', 'billing_period']],
  ['POST', '/account/packs/{packId}/archival', ['years']],
  ['POST', '/account/packs/{packId}/delete', ['confirmation']],
  ['POST', '/account/delete', ['confirmation']],
  ['POST', '/account/sign-out', []],
  ['POST', '/checkout/{ownCheckoutId}/cancel', []],
])('the page %s %s', async (method, path, fieldNames) => {
  const operation = toFormOperation(method, path, fieldNames);
  const account = await getSender(operation);
  const { cookie, csrfToken } = await openAccountPage(account.user);
  const knownValues = {
    ...listKnownValues(account),
    _csrf: [csrfToken],
    years: ['3'],
    assetName: ['site.css'],
  };
  const requests = fc.sample(createRequestArbitrary(operation, knownValues), SAMPLE_OPTIONS);

  await expectSafeResponses(operation, requests, ({ body, headers, ...target }) => {
    // These routes also parse JSON, which keeps the type of a mutated value.
    const isForm = body && Object.values(body).every((value) => typeof value === 'string');
    return server.request(method, createUrl(target), {
      body: isForm ? encodeForm(body) : body,
      headers: { cookie, ...(isForm && { 'content-type': 'application/x-www-form-urlencoded' }), ...headers },
    });
  });
});
