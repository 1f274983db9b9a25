import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { interceptCalls } from '../support/port-calls';
import { createSealedPack, createUser, expirePack, setPackExpiry } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { renderSignedInApp } from './support/render-app';
import { enterText, pressControl, pressInDialog, returnToApp, shareLink } from './support/user-actions';

/** The Vault of a Pro account with one sealed pack for each entry of `packOptions`. */
async function renderVault(...packOptions) {
  const user = await createUser({ tier: 'pro' });
  const packs = [];
  for (const options of packOptions) packs.push(await createSealedPack(user, options));
  return { packs, ...(await renderSignedInApp({ user })) };
}

async function createCollection(user, name, packs = []) {
  const id = crypto.randomUUID();
  await user.request('PUT', `/collections/${id}`, { name });
  for (const pack of packs) await user.request('PUT', `/collections/${id}/packs/${pack.id}`);
  return id;
}

async function fetchJson(url) {
  return JSON.parse(await (await fetch(url)).text());
}

describe('Vault', () => {
  test('shows cached rows with the stale badge when offline', async () => {
    const { phone } = await renderVault({ title: 'Roof' });

    phone.set({ isOnline: false });
    returnToApp(phone);

    expect(await screen.findByText('stale')).toBeVisible();
    expect(screen.getByText('Roof')).toBeVisible();
  });

  test('shows a pack from another phone after a pull to refresh', async () => {
    const { user } = await renderVault();
    await createSealedPack(user, { title: 'Roof' });

    fireEvent(await screen.findByTestId('vault-list'), 'refresh');

    expect(await screen.findByText('Roof')).toBeVisible();
  });

  test('loads the next page at the end of the list', async () => {
    const { phone, user, app } = await renderVault();
    await createSealedPack(user, { title: 'Older' });
    await createSealedPack(user, { title: 'Newer' });
    interceptCalls(phone, /^GET \/packs$/, ({ args: [request] }) => {
      const url = new URL(request.url);
      url.searchParams.set('limit', '1');
      return fetch(url.href, { headers: request.headers });
    });
    await app.vault.refresh();
    await screen.findByText('Newer');
    expect(screen.queryByText('Older')).toBeNull();

    fireEvent(screen.getByTestId('vault-list'), 'endReached');

    expect(await screen.findByText('Older')).toBeVisible();
  });

  test('opens the pack of a pressed expiry alert', async () => {
    const { phone, packs } = await renderVault({ note: 'North side' });
    await screen.findByText('Vault');

    phone.pressNotification(packs[0].id);

    expect(await screen.findByText('North side')).toBeVisible();
  });
});

describe('search', () => {
  test('finds a caption without its accent', async () => {
    await renderVault({ title: 'Roof' }, { title: 'Shop', captures: [{ caption: 'Café door' }] });
    await pressControl('Search');

    await enterText('Search packs', 'CAFE');

    expect(await screen.findByText('Shop')).toBeVisible();
    expect(screen.queryByText('Roof')).toBeNull();
  });

  test('filters the packs that expire soon', async () => {
    const { packs } = await renderVault({ title: 'Roof' }, { title: 'Shop' });
    await setPackExpiry(packs[1].id, Date.now() + 86_400_000);
    await pressControl('Search');

    await pressControl('Expires soon', 'checkbox');

    expect(await screen.findByText('Shop')).toBeVisible();
    expect(screen.queryByText('Roof')).toBeNull();
  });

  test('filters by year', async () => {
    await renderVault({ title: 'Roof' });
    await pressControl('Search');

    await pressControl('Any date');
    await pressInDialog('Previous year');
    await pressInDialog(/^All of/, 'radio');

    expect(await screen.findByText('No packs found')).toBeVisible();
  });

  test('leaves the Vault unfiltered', async () => {
    await renderVault({ title: 'Roof' });
    await pressControl('Search');
    await enterText('Search packs', 'cellar');

    await pressControl('Back');

    expect(await screen.findByText('Roof')).toBeVisible();
  });
});

describe('Pack Detail', () => {
  test('copies the link', async () => {
    const { phone, packs } = await renderVault({ title: 'Roof' });
    await pressControl('Roof');

    await pressControl('Copy link');

    await screen.findByText('Link copied');
    expect(phone.outputs.clipboardTexts).toEqual([packs[0].verifyUrl]);
  });

  test('shares the PDF as a file named after the pack', async () => {
    const { phone } = await renderVault({ title: '../Claim #7: roof' });
    await pressControl('../Claim #7: roof');

    await pressControl('Share PDF report');

    const { path, bytes } = await waitUntil(() => phone.outputs.sharedFiles[0]);
    expect(path.split('/').at(-1)).toBe('Photo Proof - Claim 7 roof.pdf');
    expect(String.fromCharCode(...bytes.subarray(0, 5))).toBe('%PDF-');
  });

  test('deletes the pack', async () => {
    const { packs } = await renderVault({ title: 'Roof' });
    await pressControl('Roof');

    await pressControl('Delete');
    await pressInDialog('Delete');

    expect(await screen.findByText('No packs yet')).toBeVisible();
    expect((await fetch(packs[0].verifyUrl)).status).toBe(404);
  });

  test('says that a deletion failed offline', async () => {
    const { phone } = await renderVault({ title: 'Roof' });
    await pressControl('Roof');
    await pressControl('Delete');
    phone.set({ isOnline: false });

    await pressInDialog('Delete');

    expect(await screen.findByText("Couldn't delete the pack")).toBeVisible();
  });

  test('says that an expired pack is no longer available', async () => {
    const { packs } = await renderVault({ title: 'Roof' });
    await expirePack(packs[0].id);

    await pressControl('Roof');

    expect(await screen.findByText('This pack is no longer available')).toBeVisible();
  });
});

describe('links', () => {
  test('shares only the chosen captures', async () => {
    const { phone } = await renderVault({
      title: 'Flat',
      captures: [{ caption: 'Hall' }, { caption: 'Bedroom' }],
    });
    await pressControl('Flat');
    await pressControl('Links (1)');
    await pressControl('Create link');

    await enterText('Label (optional)', 'Insurer');
    await pressControl('Photo 2', 'checkbox');
    const verifyUrl = await shareLink(phone, 'Create and share');

    const { captures } = await fetchJson(`${verifyUrl}/pack.json`);
    expect(captures.map((record) => record && record.caption)).toEqual(['Hall', null]);
    expect(await screen.findByText('Insurer')).toBeVisible();
  });

  test('revokes one link and keeps the other', async () => {
    const { user, packs } = await renderVault({ title: 'Flat' });
    const { body: link } = await user.request('POST', `/packs/${packs[0].id}/links`, {
      label: 'Tenant',
      capture_indexes: null,
    });
    await pressControl('Flat');
    await pressControl('Links (2)');

    await pressControl('Revoke Tenant');
    await pressInDialog('Revoke');

    await screen.findByText('1 live link');
    expect((await fetch(link.verify_url)).status).toBe(404);
    expect((await fetch(packs[0].verifyUrl)).status).toBe(200);
  });

  test("never shares one recipient's labelled link as the general link", async () => {
    const { phone, user, packs } = await renderVault({ title: 'Flat' });
    const { body: link } = await user.request('POST', `/packs/${packs[0].id}/links`, {
      label: 'Tenant',
      capture_indexes: null,
    });
    await user.request('DELETE', `/links/${packs[0].slug}`);
    await pressControl('Flat');

    const verifyUrl = await shareLink(phone);

    expect(verifyUrl).not.toBe(link.verify_url);
    expect((await fetch(verifyUrl)).status).toBe(200);
  });
});

describe('collections', () => {
  test('shares a new collection with one link', async () => {
    const { phone } = await renderVault({ title: 'Roof' });
    await pressControl('Roof');

    await pressControl('Add to collection');
    await pressInDialog('New collection');
    await enterText('Name', '12 Elm St');
    await pressInDialog('Create');
    await pressControl('Open collection');
    await screen.findByText('Delete collection');
    const view = await fetchJson(`${await shareLink(phone)}/view.json`);

    expect(view.collection.name).toBe('12 Elm St');
    expect(view.packs).toHaveLength(1);
  });

  test('says who will see a pack that is added to a shared collection', async () => {
    const { user } = await renderVault({ title: 'Roof' });
    const collectionId = await createCollection(user, '12 Elm St');
    await user.request('POST', `/collections/${collectionId}/links`, { label: 'Tenant' });
    await pressControl('Roof');

    await pressControl('Add to collection');
    await pressInDialog('12 Elm St', 'radio');

    expect(
      await screen.findByText(
        'Everyone who has a link to “12 Elm St” will see this whole pack. That includes: Tenant.',
      ),
    ).toBeVisible();
  });

  test('opens the download of the court bundle', async () => {
    const { phone, user, packs } = await renderVault({ title: 'Roof' });
    await createCollection(user, '12 Elm St', packs);
    await pressControl('Collections');
    await pressControl('12 Elm St');

    await pressControl('Court bundle');

    const response = await fetch(await waitUntil(() => phone.outputs.openedUrls[0]));
    expect(await response.text()).toContain('SHA256SUMS');
  });

  test('keeps the packs of a deleted collection', async () => {
    const { user, packs } = await renderVault({ title: 'Roof' });
    await createCollection(user, '12 Elm St', packs);
    await pressControl('Collections');
    await pressControl('12 Elm St');

    await pressControl('Delete collection');
    await pressInDialog('Delete');
    await screen.findByText('No collections yet');
    await pressControl('Back');

    expect(await screen.findByText('Roof')).toBeVisible();
    await waitFor(() => expect(screen.queryByText('12 Elm St')).toBeNull());
  });
});
