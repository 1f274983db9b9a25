import { screen, waitFor } from '@testing-library/react-native';
import { waitUntil } from '../support/wait-until';
import { renderVault } from './support/render-app';
import { enterText, pressControl, pressInDialog, shareLink } from './support/user-actions';

async function createCollection(user, name, packs = []) {
  const id = crypto.randomUUID();
  await user.request('PUT', `/collections/${id}`, { name });
  for (const pack of packs) await user.request('PUT', `/collections/${id}/packs/${pack.id}`);
  return id;
}

async function fetchJson(url) {
  return JSON.parse(await (await fetch(url)).text());
}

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

  test("erases the collection's shared PDF when one of its packs is deleted", async () => {
    const { app, phone, user, packs } = await renderVault({ title: 'Roof' });
    await createCollection(user, '12 Elm St', packs);
    await pressControl('Collections');
    await pressControl('12 Elm St');
    await pressControl('Share PDF report');
    const { path } = await waitUntil(() => phone.outputs.sharedFiles[0]);

    await app.getPackDetail(packs[0].id).delete();

    expect(phone.files.has(path)).toBe(false);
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
