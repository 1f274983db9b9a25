import { openCamera, sealNewPack } from './support/packs';
import { blockCalls, interceptNextCall } from './support/port-calls';
import { createSignedInPhone, restartApp } from './support/simulated-phone';
import { createSealedPack, createUser, expirePack, setPackExpiry } from './support/test-server';
import { pauseTimers } from './support/timers';
import { waitUntil } from './support/wait-until';

const DAY_MS = 86_400_000;

function listTitles(vault) {
  return vault.rows.map((row) => row.title);
}

async function createPhoneWithPacks(packOptions, tier = 'free') {
  const user = await createUser({ tier });
  const packs = [];
  for (const options of packOptions) packs.push(await createSealedPack(user, options));
  return { ...(await createSignedInPhone({ user })), packs };
}

describe('the Vault', () => {
  test('shows its cached rows and thumbnails before any request is answered', async () => {
    const { app, phone } = await createPhoneWithPacks([{ title: 'Roof' }, { title: 'Cellar' }]);
    await waitUntil(() => app.vault.rows.every((row) => row.thumbnailUri));
    blockCalls(phone, /^[A-Z]+ \/|files\.download/);

    const { vault, account } = await restartApp(phone);

    expect(vault.rows).toMatchObject([
      { title: 'Cellar', thumbnailUri: expect.any(String) },
      { title: 'Roof', thumbnailUri: expect.any(String) },
    ]);
    expect([vault.isLoading, account.details.packs_used]).toEqual([false, 2]);
  });

  test('is stale offline, until the network returns', async () => {
    const { app, phone } = await createSignedInPhone();
    phone.set({ isOnline: false });
    await app.vault.refresh();
    expect(app.vault.isStale).toBe(true);

    phone.set({ isOnline: true });

    await waitUntil(() => !app.vault.isStale);
  });

  test('is stale while the server takes over 3 s', async () => {
    const { app, phone } = await createSignedInPhone();
    pauseTimers();
    const requests = blockCalls(phone, 'GET /packs');
    void app.vault.refresh();
    await waitUntil(() => requests.calls.length > 0);

    jest.advanceTimersByTime(3000);

    expect(app.vault.isStale).toBe(true);
  });

  test('drops a pack that was deleted on another device', async () => {
    const { app, user, packs } = await createPhoneWithPacks([{ title: 'Roof' }, { title: 'Cellar' }]);
    await user.request('DELETE', `/packs/${packs[0].id}`);

    await app.vault.refresh();

    expect(listTitles(app.vault)).toEqual(['Cellar']);
  });

  test('does not restore a pack that is deleted while a list request is in flight', async () => {
    const { app, phone, packs } = await createPhoneWithPacks([{ title: 'Roof' }]);
    interceptNextCall(phone, /GET \/packs$/, async (_call, proceed) => {
      const response = await proceed();
      await app.getPackDetail(packs[0].id).delete();
      return response;
    });

    await app.vault.refresh();

    expect(app.vault.rows).toEqual([]);
  });
});

describe('with more packs than a page holds', () => {
  let user;
  let oldestPack;

  // No test changes this account.
  beforeAll(async () => {
    user = await createUser({ tier: 'pro' });
    oldestPack = await createSealedPack(user, { title: 'Move-in' });
    await setPackExpiry(oldestPack.id, Date.now() + 10 * DAY_MS);
    for (let count = 0; count < 31; count++) await createSealedPack(user, { biometric: false });
  });

  test('the Vault loads the next page and keeps it through a refresh', async () => {
    const { vault } = (await createSignedInPhone({ user })).app;
    expect([vault.rows.length, vault.hasMore]).toEqual([30, true]);

    await vault.loadMore();
    await vault.refresh();

    expect([vault.rows.length, vault.hasMore]).toEqual([32, false]);
  });

  test('a date filter fetches a pack that is not cached', async () => {
    const { vault } = (await createSignedInPhone({ user })).app;

    vault.setFilter({ sealedBefore: vault.rows.at(-1).sealed_at });
    await waitUntil(() => vault.rows.length > 1);

    expect(listTitles(vault)).toEqual([null, 'Move-in']);
  });

  test('a pack beyond the first page gets its expiry alert', async () => {
    const { phone } = await createSignedInPhone({ user });

    const alert = await waitUntil(() => phone.notifications.get(oldestPack.id));

    expect(alert.title).toBe('“Move-in” expires in 3 days');
  });
});

describe('an offline search', () => {
  let user;

  // No test changes this account.
  beforeAll(async () => {
    user = await createUser({ tier: 'pro' });
    const roofPack = await createSealedPack(user, { title: 'Roof', note: '100% soaked' });
    await createSealedPack(user, { title: 'Café', captures: [{ caption: 'Cracked tile' }] });
    const collectionPath = `/collections/${crypto.randomUUID()}`;
    await user.request('PUT', collectionPath, { name: 'Elm Straße' });
    await user.request('PUT', `${collectionPath}/packs/${roofPack.id}`);
    await setPackExpiry(roofPack.id, Date.now() + 10 * DAY_MS);
  });

  test.each([
    [{ query: 'CAFE' }, ['Café']],
    [{ query: ' tile  cafe ' }, ['Café']],
    [{ query: '%' }, ['Roof']],
    [{ query: 'strasse' }, ['Roof']],
    [{ query: 'roof tile' }, []],
    [{ expiresSoon: true }, ['Roof']],
    [{ sealedFrom: '2020-01-01T00:00:00-07:00' }, ['Café', 'Roof']],
    [{ sealedBefore: '2020-01-01T00:00:00-07:00' }, []],
  ])('for %j finds %j', async (filter, expectedTitles) => {
    const { app, phone } = await createSignedInPhone({ user });
    phone.set({ isOnline: false });

    app.vault.setFilter(filter);

    expect(listTitles(app.vault)).toEqual(expectedTitles);
  });

  test('covers unsealed packs', async () => {
    const { app } = await createSignedInPhone();
    await openCamera(app, { title: 'Roof' });
    await openCamera(app, { title: 'Cellar' });

    app.vault.setFilter({ query: 'roof' });

    expect(app.vault.unsealedRows.map((pack) => pack.title)).toEqual(['Roof']);
  });
});

describe('Pack Detail', () => {
  test('of a pack sealed on this phone opens offline with its thumbnail and map', async () => {
    const { app, phone } = await createSignedInPhone({ downloadsMaps: true });
    const { id } = await sealNewPack(app, { title: 'Roof' });
    await waitUntil(() => app.getPackDetail(id).mapUri && app.getPackDetail(id).captures[0].thumbnailUri);
    phone.set({ isOnline: false });

    const store = (await restartApp(phone)).getPackDetail(id);
    await store.refresh();

    expect([store.detail.title, store.isStale, store.mapUri, store.captures[0].previewUri]).toEqual([
      'Roof',
      true,
      expect.stringMatching(/^data:/),
      expect.stringMatching(/^data:/),
    ]);
  });

  test('is unavailable offline if it was never opened', async () => {
    const { app, phone, packs } = await createPhoneWithPacks([{}]);
    phone.set({ isOnline: false });

    await app.getPackDetail(packs[0].id).refresh();

    expect(app.getPackDetail(packs[0].id).status).toBe('unavailable');
  });

  test.each([
    ['deleted', (app, packId) => app.getPackDetail(packId).delete()],
    ['expired', (app, packId) => expirePack(packId).then(app.vault.refresh)],
  ])('leaves no image or text of a pack that is %s', async (_name, removePack) => {
    const { app, phone } = await createSignedInPhone({ downloadsMaps: true });
    const { id } = await sealNewPack(app, { title: 'Roof' });
    await waitUntil(() => phone.files.size === 3);

    await removePack(app, id);

    expect([...phone.files.keys()]).toEqual([]);
    expect(JSON.stringify(phone.sqlite.query('SELECT * FROM cached_packs'))).not.toMatch(/Roof|39\.7392/);
  });
});

describe('the expiry alert', () => {
  test('is due 3 days before the pack expires', async () => {
    const { app, phone } = await createSignedInPhone();

    const { id, sealed_at } = await sealNewPack(app);

    const alert = await waitUntil(() => phone.notifications.get(id));
    expect(alert.triggerTimeMs).toBe(Date.parse(sealed_at) + 11 * DAY_MS);
  });

  test('moves when archival is bought', async () => {
    const {
      app,
      phone,
      packs: [{ id }],
    } = await createPhoneWithPacks([{}]);
    const firstAlert = await waitUntil(() => phone.notifications.get(id));
    const [quote] = await app.api.getArchivalQuotes(id);

    await app.api.createCheckout({ kind: 'archival', pack_id: id, years: quote.years });
    await app.getPackDetail(id).refresh();

    await waitUntil(() => phone.notifications.get(id) !== firstAlert);
    expect(phone.notifications.get(id).triggerTimeMs).toBe(Date.parse(quote.archival_until) - 3 * DAY_MS);
  });

  test('is restored offline if a reboot has dropped it', async () => {
    const {
      phone,
      packs: [{ id }],
    } = await createPhoneWithPacks([{}]);
    const alert = await waitUntil(() => phone.notifications.get(id));
    phone.set({ isOnline: false });
    phone.reboot();
    phone.notifications.clear();

    await restartApp(phone);

    expect(await waitUntil(() => phone.notifications.get(id))).toEqual(alert);
  });

  test('is cancelled at sign-out', async () => {
    const { phone, session } = await createPhoneWithPacks([{}]);
    await waitUntil(() => phone.notifications.size === 1);

    await session.signOut();

    expect(phone.notifications.size).toBe(0);
  });
});
