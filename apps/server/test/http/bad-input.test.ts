import { expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer();

const COLLECTION_PATH = '/collections/7c9e6679-7425-40de-944b-e07fc1f90ae7';

async function putBody(body, contentType = 'application/json') {
  const accessToken = await (await createUser(server)).getAccessToken();
  return server.request('PUT', COLLECTION_PATH, {
    body,
    accessToken,
    headers: { 'content-type': contentType },
  });
}

test.each([
  ['a NUL character', '{"name":"a\\u0000b"}', 400, 'body.name: contains a NUL character'],
  ['a lone surrogate', '{"name":"\\ud83d"}', 400, 'body.name: contains a lone surrogate'],
  ['a wrong type', '{"name":7}', 400, 'body.name: Invalid input: expected string'],
  ['a blank name', '{"name":"  "}', 400, 'body.name: Too small'],
  ['a number that overflows', '{"name":"a","extra":1e999}', 400, 'body.extra: the number is too large'],
  ['deep nesting', `{"name":${'['.repeat(5000)}${']'.repeat(5000)}}`, 400, 'nested deeper than 16 levels'],
  ['truncated JSON', '{"name":', 400, 'Body is not valid JSON'],
  [
    'a body over 1 MB',
    JSON.stringify({ name: 'a'.repeat(1_048_576) }),
    413,
    'body: exceeds the limit of 1048576 bytes',
  ],
])(
  'rejects %s with a message that names the cause',
  async (_description, body, expectedStatus, expectedMessage) => {
    const response = await putBody(body);

    expect(response.status).toBe(expectedStatus);
    expect(response.body.error.message).toContain(expectedMessage);
  },
);

test('accepts a body with a byte order mark', async () => {
  expect((await putBody('\uFEFF{"name":"Elm St"}')).status).toBe(200);
});

test('rejects a body that is not declared as JSON', async () => {
  expect((await putBody('{"name":"a"}', 'text/plain')).body.error.code).toBe('unsupported_media_type');
});

test('a route without a body ignores a JSON content type', async () => {
  const accessToken = await (await createUser(server)).getAccessToken();

  const response = await server.request('POST', '/device-keys/challenges', {
    accessToken,
    headers: { 'content-type': 'application/json' },
  });

  expect(response.status).toBe(200);
});

test.each([
  ['/packs/not-an-id', 'params.packId'],
  ['/packs?q=%00', 'querystring.q'],
  ['/packs?limit=0', 'querystring.limit'],
  ['/packs/%E0%A4%A', 'url'],
])('rejects GET %s and names %s', async (path, expectedField) => {
  const response = await (await createUser(server)).request('GET', path);

  expect([response.status, response.body.error.message.split(':')[0]]).toEqual([400, expectedField]);
});
