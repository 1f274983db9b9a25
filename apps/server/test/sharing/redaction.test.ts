import { beforeAll, expect, test } from 'vitest';
import { readPdf } from '../documents/read-pdf';
import { readZip } from '../documents/read-zip';
import { createSealedPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer();

const REDACTED_CAPTURE = {
  caption: 'Confidential',
  lat: 48.856613,
  lon: 2.352222,
  location_status: 'mocked',
  captured_at: '2019-03-17T08:09:10.111Z',
};

let user;
let pack;
let link;

beforeAll(async () => {
  user = await createUser(server);
  pack = await createSealedPack(user, { captures: [REDACTED_CAPTURE, {}] });
  link = (await user.request('POST', `/packs/${pack.id}/links`, { capture_indexes: [1] })).body;
});

/** The bytes as text, with the text of PDFs and the entries of zips extracted. */
async function extractText(bytes) {
  const text = bytes.toString('latin1');
  if (text.startsWith('%PDF')) return (await readPdf(bytes)).textWithoutSpaces;
  if (!text.startsWith('PK')) return text;
  const { 'protocol.md': _protocol, 'verify.mjs': _verifier, ...entries } = await readZip(bytes);
  return [...Object.keys(entries), ...(await Promise.all(Object.values(entries).map(extractText)))].join(
    '\n',
  );
}

/** Requests every route that the OpenAPI document lists below a link, for both captures. */
async function readAllResponses(slug) {
  const { paths } = (await server.request('GET', '/openapi.json')).body;
  const urls = Object.keys(paths)
    .filter((path) => path.startsWith('/v/{slug}'))
    .flatMap((path) =>
      [0, 1].map((index) =>
        path.replace('{slug}', slug).replace('{packId}', pack.id).replace('{index}', index),
      ),
    );

  const texts = [];
  for (const url of new Set(urls)) {
    const { headers, bytes } = await server.request('GET', url);
    texts.push(JSON.stringify([...headers]), await extractText(bytes));
  }
  return texts.join('\n');
}

function findTraces(text) {
  const { sha256, device_sig, captured_at } = pack.submission.captures[0];
  const traces = {
    caption: 'Confidential',
    content: pack.files[0].toString('latin1'),
    date: 'March2019',
    fileName: 'media/0.jpg',
    hash: sha256,
    latitude: '48.8566',
    signature: device_sig,
    time: captured_at,
  };
  return Object.keys(traces).filter((name) => text.includes(traces[name]));
}

test('the search finds every trace of the capture under the full link', async () => {
  expect(findTraces(await readAllResponses(pack.slug))).toEqual([
    'caption',
    'content',
    'date',
    'fileName',
    'hash',
    'latitude',
    'signature',
    'time',
  ]);
});

test('no response under a selective link holds a trace of the redacted capture', async () => {
  expect(findTraces(await readAllResponses(link.slug))).toEqual([]);
});

test.each(['media', 'previews', 'thumbnails'])(
  '%s/0 of the redacted capture is not found',
  async (resource) => {
    expect((await server.request('GET', `${link.verify_url}/${resource}/0`)).status).toBe(404);
  },
);

test('the map equals that of a pack without the redacted capture', async () => {
  const referencePack = await createSealedPack(user);

  const map = await server.request('GET', `${link.verify_url}/map.png`);
  const referenceMap = await server.request('GET', `${referencePack.verifyUrl}/map.png`);

  expect([map.status, map.bytes.equals(referenceMap.bytes)]).toEqual([200, true]);
});

test('the nearest town ignores a redacted capture', async () => {
  const { id, verifyUrl } = await createSealedPack(user, { captures: [{}, { location_status: 'no_fix' }] });
  const { verify_url } = (await user.request('POST', `/packs/${id}/links`, { capture_indexes: [1] })).body;
  const getTown = async (url) => (await server.request('GET', `${url}/view.json`)).body.packs[0].nearest_town;

  expect(await getTown(verifyUrl)).toContain('Denver');
  expect(await getTown(verify_url)).toBeNull();
});
