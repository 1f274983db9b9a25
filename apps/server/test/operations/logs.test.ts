import { afterEach, expect, test, vi } from 'vitest';
import { createSealedPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer();
afterEach(() => vi.restoreAllMocks());

const findEntry = (message) =>
  vi.waitUntil(
    () => server.logLines.map((line) => JSON.parse(line)).find(({ msg }) => msg === message),
    30_000,
  );
const listLoggedValues = (values) => values.filter((value) => server.logLines.join('').includes(value));

async function createPrivatePack() {
  const user = await createUser(server);
  const pack = await createSealedPack(user, { captures: [{ lat: 39.739236, lon: -104.990251 }] });
  const { pdf_url } = (await user.request('GET', `/packs/${pack.id}`)).body;
  const privateValues = [
    await user.getAccessToken(),
    user.email,
    pack.slug,
    pack.seal.server_sig,
    pack.submission.device_sig,
    new URL(pdf_url).searchParams.get('signature'),
    '39.739236',
    '104.990251',
    '127.0.0.1',
    '2001:db8::7',
  ];
  return { user, pack, privateValues };
}

test('a request is logged as JSON with its route pattern', async () => {
  await server.request('GET', '/v/secret-slug/pack.json');

  expect(await findEntry('request completed')).toMatchObject({
    method: 'GET',
    route: '/v/:slug/pack.json',
    status: 404,
  });
});

test('sealing, downloading and refused requests log no private value', async () => {
  const { user, pack, privateValues } = await createPrivatePack();

  for (const suffix of ['', '/media/0', '/no-such-route', '/%E0%A4%A']) {
    await server.request('GET', pack.verifyUrl + suffix);
  }
  await server.request('POST', '/auth/sign-in', { body: { email: user.email, password: 'wrong-password' } });

  await findEntry('request completed');
  expect(listLoggedValues(privateValues)).toEqual([]);
});

test("a request's error is logged without the private values that it quotes", async () => {
  const { pack, privateValues } = await createPrivatePack();
  const message = privateValues.join(' ');
  const error = Object.assign(new Error(message, { cause: new Error(message) }), { detail: message });
  vi.spyOn(server.dependencies.storage, 'getSize').mockRejectedValue(error);

  await server.request('GET', `${pack.verifyUrl}/media/0`);

  await findEntry('request failed');
  expect(listLoggedValues(privateValues)).toEqual([]);
});

test("a job's error is logged without the private values that it quotes", async () => {
  const { privateValues } = await createPrivatePack();
  vi.spyOn(server.dependencies.storage, 'getSize').mockRejectedValue(new Error(privateValues.join(' ')));

  await server.runQueuedJobs();

  expect(await findEntry('job failed')).toMatchObject({ job: 'create_previews' });
  expect(listLoggedValues(privateValues)).toEqual([]);
});

test('a storage read that fails during a download is logged', async () => {
  const { pack } = await createPrivatePack();
  async function* generateChunks() {
    yield Buffer.from('a');
    throw new Error('input/output error');
  }
  vi.spyOn(server.dependencies.storage, 'readChunks').mockResolvedValue(generateChunks());

  await expect(server.request('GET', `${pack.verifyUrl}/media/0`)).rejects.toThrow();

  expect(await findEntry('response stream failed')).toMatchObject({ err: { message: 'input/output error' } });
});
