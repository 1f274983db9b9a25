import { describe, expect, test } from 'vitest';
import { createSealedPack, uploadPack } from '../support/packs';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';
import { verifyLink } from '../support/verify-link';

const server = useTestServer({ trustSimulatedRoot: true });

const fetchUrl = (url, headers) => server.request('GET', url, { headers });

async function createOwnedPack(options) {
  const user = await createUser(server);
  return { user, pack: await createSealedPack(user, options) };
}

async function createLink(user, pack, body) {
  return (await user.request('POST', `/packs/${pack.id}/links`, { capture_indexes: null, ...body })).body;
}

describe('opening a link', () => {
  test.each(['', '/', '.', ').', '%20', '?utm_source=mail&fbclid=1'])(
    'opens with "%s" appended',
    async (suffix) => {
      const { pack } = await createOwnedPack();

      expect((await fetchUrl(pack.verifyUrl + suffix)).text).toContain(`"/v/${pack.slug}/pack.json"`);
    },
  );

  test('gives pack.json when JSON is asked for', async () => {
    const { pack } = await createOwnedPack();

    const response = await fetchUrl(pack.verifyUrl, { accept: 'application/json' });

    expect(response.body.manifest).toEqual(pack.submission.manifest);
  });

  test('the HTML gives a messenger no title, image or position', async () => {
    const { pack } = await createOwnedPack({ title: 'Elm Street', captures: [{ lat: 39.7392 }] });

    expect((await fetchUrl(pack.verifyUrl)).text).not.toMatch(/Elm Street|39\.7|Denver|<img|og:image/);
  });

  test.each([
    '',
    '/pack.json',
    '/view.json',
    '/media/0',
    '/previews/0',
    '/thumbnails/0',
    '/map.png',
    '/pack.zip',
  ])('forbids caching, indexing and referrers for "%s"', async (resource) => {
    const { pack } = await createOwnedPack();

    const { status, headers } = await fetchUrl(pack.verifyUrl + resource);

    expect(status).toBe(200);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': expect.stringContaining('no-store'),
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
  });
});

describe.each([
  ['revoked', (user, pack) => user.request('DELETE', `/links/${pack.slug}`)],
  ['deleted', (user, pack) => user.request('DELETE', `/packs/${pack.id}`)],
  ['expired', () => server.clock.advance({ days: 15 })],
])('a %s link', (_state, endLink) => {
  test('gives the same page as an unknown one', async () => {
    const { user, pack } = await createOwnedPack();
    await endLink(user, pack);

    const response = await fetchUrl(pack.verifyUrl);

    expect(response.status).toBe(404);
    expect(response.text).toContain('This pack is no longer available');
    expect(response.text).toBe((await fetchUrl('/v/unknown')).text);
  });

  test('serves no download', async () => {
    const { user, pack } = await createOwnedPack();
    await endLink(user, pack);

    for (const resource of [
      'pack.json',
      'view.json',
      'media/0',
      'previews/0',
      'map.png',
      'pack.zip',
      'report.pdf',
      'court-bundle.zip',
    ]) {
      expect((await fetchUrl(`${pack.verifyUrl}/${resource}`)).status, resource).toBe(404);
    }
  });
});

describe('originals', () => {
  test("answers Safari's two-byte range request", async () => {
    const { pack } = await createOwnedPack({
      captures: [{ kind: 'video', content: Buffer.from('0123456789') }],
    });

    const response = await fetchUrl(`${pack.verifyUrl}/media/0`, { range: 'bytes=0-1' });

    expect(response).toMatchObject({ status: 206, text: '01' });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-range': 'bytes 0-1/10',
      'content-length': '2',
      'content-type': 'video/mp4',
      'accept-ranges': 'bytes',
    });
  });

  test('rejects a range past the end', async () => {
    const { pack } = await createOwnedPack({ captures: [{ content: Buffer.from('0123456789') }] });

    const response = await fetchUrl(`${pack.verifyUrl}/media/0`, { range: 'bytes=10-' });

    expect([response.status, response.headers.get('content-range')]).toEqual([416, 'bytes */10']);
  });

  test('never serves a sealed HTML file as HTML', async () => {
    const { pack } = await createOwnedPack({
      captures: [{ content: Buffer.from('<html><script></script>') }],
    });

    const { headers } = await fetchUrl(`${pack.verifyUrl}/media/0`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'x-content-type-options': 'nosniff',
    });
  });

  test('revoking a link ends the download URLs that it issued', async () => {
    const { user, pack } = await createOwnedPack();
    const redirect = await server.request('GET', `${pack.verifyUrl}/media/0`, { redirect: 'manual' });

    await user.request('DELETE', `/links/${pack.slug}`);

    expect((await fetchUrl(redirect.headers.get('location'))).status).toBe(404);
  });

  test("the owner's download path needs a signature", async () => {
    const { pack } = await createOwnedPack();

    expect((await fetchUrl(`/downloads/packs/${pack.id}/media/0`)).status).toBe(403);
  });

  test("a pack's link does not reach another pack", async () => {
    const { user, pack } = await createOwnedPack();
    const otherPack = await createSealedPack(user);

    expect((await fetchUrl(`${pack.verifyUrl}/packs/${otherPack.id}/pack.json`)).status).toBe(404);
  });
});

describe('selective links', () => {
  test('the chosen captures verify, with a warning about the others', async () => {
    const { user, pack } = await createOwnedPack({ captures: [{ index: 0 }, { index: 3 }, { index: 4 }] });

    const report = await verifyLink((await createLink(user, pack, { capture_indexes: [3] })).verify_url);

    expect(report).toMatchObject({
      verdict: 'verified',
      warnings: expect.arrayContaining([expect.objectContaining({ code: 'captures_redacted' })]),
      captures: [{ status: 'redacted' }, { status: 'unchanged' }, { status: 'redacted' }],
    });
  });

  test('the owner sees each link with its label', async () => {
    const { user, pack } = await createOwnedPack({ captures: [{}, {}] });
    await createLink(user, pack, { capture_indexes: [1, 0, 1], label: ' Tenant ' });

    const { links } = (await user.request('GET', `/packs/${pack.id}`)).body;

    expect(links).toMatchObject([
      { label: null, capture_indexes: null },
      { label: 'Tenant', capture_indexes: [0, 1] },
    ]);
  });

  test('revoking one link leaves the others', async () => {
    const { user, pack } = await createOwnedPack();
    const link = await createLink(user, pack);

    await user.request('DELETE', `/links/${pack.slug}`);

    expect((await fetchUrl(link.verify_url)).status).toBe(200);
  });

  test("a labelled link never becomes the pack's own link", async () => {
    const { user, pack } = await createOwnedPack();
    await createLink(user, pack, { label: 'Tenant', capture_indexes: null });

    await user.request('DELETE', `/links/${pack.slug}`);

    expect((await user.request('GET', `/packs/${pack.id}`)).body.verify_url).toBeNull();
  });

  test.each([[[]], [[7]], [undefined]])('rejects capture_indexes %j by name', async (capture_indexes) => {
    const { user, pack } = await createOwnedPack();

    expect((await createLink(user, pack, { capture_indexes })).error.message).toMatch(
      /^body\.capture_indexes/,
    );
  });

  test('an unsealed pack gets no link', async () => {
    const user = await createUser(server);

    expect((await createLink(user, await uploadPack(user))).error.code).toBe('pack_not_found');
  });
});
