import { screen } from '@testing-library/react-native';
import { renderSignedInApp, renderSignedOutApp } from '../../apps/mobile/test/screens/support/render-app';
import {
  enterText,
  findDialog,
  pressControl,
  pressInDialog,
  returnToApp,
  shareLink,
  signIn,
  startPack,
  takePhotos,
} from '../../apps/mobile/test/screens/support/user-actions';
import {
  changeStoredByte,
  createSealedPack,
  createUser,
  expirePack,
  readMailedCode,
} from '../../apps/mobile/test/support/test-server';
import { waitUntil } from '../../apps/mobile/test/support/wait-until';
import {
  getCapture,
  readCaptureStatuses,
  readLayerStatuses,
  readVerdict,
} from '../../apps/verify-page/test/support/read-report';
import { launchChromium } from '../support/launch-chromium';

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(() => browser.close());

/** Opens `url` in a desktop browser that has no cookies. */
async function openPage(url) {
  const page = await browser.newPage();
  await page.goto(url);
  return page;
}

function readHeading(page) {
  return page.getByRole('heading', { level: 1 }).textContent();
}

/** Goes from the Vault to Pack Detail. */
async function sealTwoPhotos() {
  await startPack('Standard');
  await takePhotos(2);
  await pressControl('Done');
  await screen.findByText('Five layers');
}

function readLayersInApp() {
  return screen.getAllByLabelText(/: (Pass|Fail|Absent)$/).map((row) => row.props['aria-label']);
}

test('1. Empty vault: a new account has no packs and has used 0 of 5', async () => {
  const email = `${crypto.randomUUID()}@example.com`;
  await renderSignedOutApp();

  await pressControl('Create account');
  await enterText('E-mail', email);
  await enterText('Password', 'correct horse');
  await pressControl('Send code');
  await enterText('6-digit code', await readMailedCode(email));
  await pressControl('Confirm');

  expect(await screen.findByText('No packs yet')).toBeVisible();
  expect(await screen.findByText('0/5')).toBeVisible();
});

test('2. Quick profile limit: the shutter is disabled for a 4th photo', async () => {
  await renderSignedInApp();
  await startPack('Quick');

  await takePhotos(3);

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(screen.getByText('Limit 3')).toBeVisible();
  expect(screen.getByText('3/3')).toBeVisible();
});

test('3. Successful seal: all five layers pass', async () => {
  await renderSignedInApp();

  await sealTwoPhotos();

  expect(readLayersInApp()).toEqual([
    'Hash integrity: Pass',
    'Server attestation: Pass',
    'Device attestation: Pass',
    'Device signing: Pass',
    'Biometric confirmation: Pass',
  ]);
});

test('4. Declined biometric: the pack is sealed and that layer is absent', async () => {
  const { phone } = await renderSignedInApp();
  phone.set({ biometric: 'decline' });

  await sealTwoPhotos();

  expect(readLayersInApp()).toEqual([
    'Hash integrity: Pass',
    'Server attestation: Pass',
    'Device attestation: Pass',
    'Device signing: Pass',
    'Biometric confirmation: Absent',
  ]);
});

test('5. Offline resume: a pending pack is sealed when the network returns', async () => {
  const { phone } = await renderSignedInApp();
  phone.set({ isOnline: false });
  await startPack('Standard');
  await takePhotos(1);
  await pressControl('Done');
  await screen.findByText(/^No connection/);
  expect(screen.getByText('Pending')).toBeVisible();

  phone.set({ isOnline: true });

  expect(await screen.findByText('At sealing: Verified')).toBeVisible();
});

test('6. Tamper detection: one changed byte fails hash integrity and no other layer', async () => {
  const { phone, app } = await renderSignedInApp();
  await sealTwoPhotos();
  await changeStoredByte(app.vault.rows[0].id, 1);

  const page = await openPage(await shareLink(phone));

  expect(await readVerdict(page)).toBe('failed');
  expect(await readCaptureStatuses(page)).toEqual(['unchanged', 'file_changed']);
  expect(await readLayerStatuses(page)).toEqual({
    hash: 'fail',
    server: 'pass',
    device_attest: 'pass',
    device_sign: 'pass',
    biometric: 'pass',
  });
});

test('7. Anonymous recipient: a signed-out browser shows the media and the report', async () => {
  const { phone } = await renderSignedInApp();
  await sealTwoPhotos();

  const page = await openPage(await shareLink(phone));

  expect(await readVerdict(page)).toBe('verified');
  expect(await readCaptureStatuses(page)).toEqual(['unchanged', 'unchanged']);
  expect(await readLayerStatuses(page)).toEqual({
    hash: 'pass',
    server: 'pass',
    device_attest: 'pass',
    device_sign: 'pass',
    biometric: 'pass',
  });
  const photo = getCapture(page, 'Photo 1').locator('img').last();
  expect(await photo.evaluate((image) => image.decode().then(() => image.naturalWidth))).toBeGreaterThan(0);
});

test('8. Free-tier limit: New pack is blocked and offers Upgrade', async () => {
  await renderSignedInApp({ sealedPackCount: 5 });

  await pressControl('New pack');

  expect((await findDialog()).getByRole('button', { name: 'Upgrade' })).toBeVisible();
  expect(screen.queryByText('Capture profile')).toBeNull();
});

test('9. Archival purchase: 3 years are added to the expiry date', async () => {
  const { phone, app } = await renderSignedInApp();
  await sealTwoPhotos();
  const expectedExpiry = addYears(app.vault.rows[0].expires_at, 3);

  await pressControl('Buy archival');
  await pressControl('3 years', 'radio');
  await pressControl('Continue to checkout');
  await openPage(await waitUntil(() => phone.outputs.openedUrls[0]));
  returnToApp(phone);

  const expectedDate = expectedExpiry.toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  expect(await screen.findByLabelText(`Expires: ${expectedDate}`)).toBeVisible();
});

test('10. Expired pack: its link is no longer available', async () => {
  const { phone, app } = await renderSignedInApp();
  await sealTwoPhotos();
  const verifyUrl = await shareLink(phone);
  await expirePack(app.vault.rows[0].id);

  const page = await openPage(verifyUrl);

  expect(await readHeading(page)).toBe('This pack is no longer available');
});

test('11. Account deletion: sign-in fails and every link is unavailable', async () => {
  const user = await createUser();
  const packs = [await createSealedPack(user), await createSealedPack(user)];
  await renderSignedInApp({ user });

  await pressControl('Settings');
  await pressControl('Delete account');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressInDialog('Delete account');
  await screen.findByText('Your account has been deleted');
  await signIn(user);

  expect(await screen.findByText('Wrong e-mail or password.')).toBeVisible();
  for (const { verifyUrl } of packs) {
    expect(await readHeading(await openPage(verifyUrl))).toBe('This pack is no longer available');
  }
});

/** In UTC. The result's year must not be a leap year if `time` is on 29 February. */
function addYears(time, years) {
  return new Date(`${Number(time.slice(0, 4)) + years}${time.slice(4).replace('-02-29', '-02-28')}`);
}
