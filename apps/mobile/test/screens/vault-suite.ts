import { fireEvent, screen } from '@testing-library/react-native';
import { sealNewPack } from '../support/packs';
import { interceptCalls } from '../support/port-calls';
import { createSealedPack, expirePack, setPackExpiry } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { renderSignedInApp, renderVault } from './support/render-app';
import { enterText, pressControl, pressInDialog, returnToApp } from './support/user-actions';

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

describe('a capture from a phone whose clock was set to 2001', () => {
  async function openBackdatedPack() {
    const { app, phone } = await renderSignedInApp();
    phone.shiftWallClock(Date.parse('2001-06-15T12:00:00.000Z') - Date.now());
    await sealNewPack(app, { title: 'Roof' });
    await pressControl('Roof');
  }

  test("has the server's time in Pack Detail", async () => {
    await openBackdatedPack();

    const cell = await screen.findByLabelText(/^Captured: /);

    expect(cell).toHaveAccessibleName(/^Captured: \d+ \w+ (?!2001)\d{4}, .* By the server’s clock\./);
  });

  test("has the server's time in the gallery", async () => {
    await openBackdatedPack();

    await pressControl(/Photo 1/);

    expect(await screen.findByText(/^By the server’s clock\. .* June 2001/)).toBeVisible();
    expect(screen.getAllByText(/2001/)).toHaveLength(1);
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
