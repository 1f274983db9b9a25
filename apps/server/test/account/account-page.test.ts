import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { launchChromium } from '../../../../test/support/launch-chromium';
import { createInvoiceBilling } from '../../src/adapters/invoice-billing';
import { SESSION_COOKIE_NAME } from '../../src/features/account/cookies';
import { createWebSession } from '../../src/features/auth/web-sessions';
import { insertPackRows } from '../support/insert-pack-rows';
import { createSealedPack } from '../support/packs';
import { getAccount, getLinkStatus, orderPlan } from '../support/purchases';
import { useTestServer } from '../support/use-test-server';
import { createUser } from '../support/users';

const server = useTestServer({
  ports: { billing: createInvoiceBilling({ PAYMENT_INSTRUCTIONS: 'Pay by transfer.' }) },
});

let browser;
let page;
beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ baseURL: server.url, javaScriptEnabled: false });
});
afterEach(() => page.context().clearCookies());
afterAll(() => browser?.close());

async function clickAndLoad(role, name) {
  await Promise.all([page.waitForEvent('domcontentloaded'), page.getByRole(role, { name }).click()]);
}

async function submitForm(values, buttonName) {
  for (const [label, value] of Object.entries(values)) await page.getByLabel(label).fill(value);
  await clickAndLoad('button', buttonName);
}

async function signIn({ email, password }) {
  await page.goto('/account');
  await submitForm({ 'E-mail': email, Password: password }, 'Sign in');
  return page;
}

async function openAccountPage({ id, email }) {
  const value = await createWebSession(server.dependencies, { id, email });
  await page.context().addCookies([{ name: SESSION_COOKIE_NAME, value, url: server.url }]);
  await page.goto('/account');
}

const getHeading = () => page.getByRole('heading', { level: 1 }).textContent();

describe('sign-in', () => {
  test('a password opens the plan and its usage', async () => {
    const user = await createUser(server);
    await insertPackRows(user, 2);

    await signIn(user);

    expect(await page.getByRole('definition').allTextContents()).toEqual(['Free', '14 days', '2 of 5']);
  });

  test('a mailed code works as people type it', async () => {
    const user = await createUser(server);
    await page.goto('/account');
    await submitForm({ 'E-mail': user.email.toUpperCase() }, 'Send me a code');
    await server.runQueuedJobs();

    await submitForm({ Code: server.mailer.findLastCode(user.email).replace(/^.../, '$& ') }, 'Sign in');

    expect(await getHeading()).toBe('Your account');
  });

  test('a wrong password shows an error and keeps the address', async () => {
    const { email } = await createUser(server);

    await signIn({ email, password: 'wrong-password' });

    expect(await page.getByRole('alert').textContent()).toBe('The e-mail or password is not right.');
    expect(await page.getByLabel('E-mail', { exact: true }).inputValue()).toBe(email);
  });

  test('both cookies are HttpOnly and scoped to /account', async () => {
    await signIn(await createUser(server));

    const expectedCookie = { path: '/account', httpOnly: true, sameSite: 'Lax' };
    expect(await page.context().cookies()).toMatchObject([expectedCookie, expectedCookie]);
  });

  test('signing out ends the session on the server', async () => {
    await signIn(await createUser(server));
    const cookies = await page.context().cookies();

    await submitForm({}, 'Sign out');
    await page.context().addCookies(cookies);
    await page.reload();

    expect(await getHeading()).toBe('Sign in');
  });
});

describe('forms without a valid CSRF token', () => {
  test('cannot sign in', async () => {
    const { email, password } = await createUser(server);

    const response = await server.request('POST', '/account/sign-in', { body: { email, password } });

    expect([response.status, response.headers.get('set-cookie')]).toEqual([403, null]);
  });

  test('cannot delete the account with a token from before the sign-in', async () => {
    const user = await createUser(server);
    await page.goto('/account');
    const _csrf = await page.locator('[name=_csrf]').inputValue();
    await submitForm({ 'E-mail': user.email, Password: user.password }, 'Sign in');

    const response = await page.request.post('/account/delete', { form: { confirmation: 'DELETE', _csrf } });

    expect(response.status()).toBe(403);
    expect((await getAccount(user)).id).toBe(user.id);
  });
});

describe('purchases', () => {
  test('ordering a plan opens its checkout page', async () => {
    await openAccountPage(await createUser(server));

    await submitForm({}, 'Order Pro plan, 1 year');

    expect(await getHeading()).toBe('Pro plan, 1 year');
  });

  test('ordering archival opens a checkout page with the resulting date', async () => {
    server.clock.set('2027-01-10T12:00Z');
    const user = await createUser(server);
    await insertPackRows(user, 1);
    await openAccountPage(user);

    await clickAndLoad('link', 'Manage');
    await submitForm({}, 'Order 3 more years');

    expect(await page.getByRole('main').textContent()).toContain('Your payment moves it to 24 January 2030.');
  });

  test('the checkout page cancels its order without a sign-in', async () => {
    const user = await createUser(server);
    await page.goto((await orderPlan(user, 'pro')).checkout_url);

    await submitForm({}, 'Cancel order');

    expect((await getAccount(user)).pending_payment).toBeNull();
  });
});

describe('packs', () => {
  const listTitles = () => page.getByRole('list', { name: 'Packs' }).getByRole('strong').allTextContents();

  test('two pages list each of 25 packs once', async () => {
    const user = await createUser(server);
    await insertPackRows(user, 25);
    await openAccountPage(user);

    const firstTitles = await listTitles();
    await clickAndLoad('link', 'Older packs');
    const titles = [...firstTitles, ...(await listTitles())];

    expect([titles.length, new Set(titles).size]).toEqual([25, 25]);
  });

  test('a search finds a title with markup and shows it as text', async () => {
    const user = await createUser(server);
    await insertPackRows(user, 1);
    await createSealedPack(user, { title: '<b>Roof</b> & "attic"' });
    await openAccountPage(user);

    await submitForm({ 'Title, note or caption': 'attic' }, 'Search');

    expect(await listTitles()).toEqual(['<b>Roof</b> & "attic"']);
  });

  test.each([
    ['Zip of originals', /\.zip$/],
    ['PDF report', /\.pdf$/],
  ])('"%s" downloads from a page that has been open for an hour', async (name, expectedFileName) => {
    const user = await createUser(server);
    await createSealedPack(user);
    await openAccountPage(user);
    await clickAndLoad('link', 'Manage');
    server.clock.advance({ hours: 1 });

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('link', { name }).click(),
    ]);

    expect(download.suggestedFilename()).toMatch(expectedFileName);
  });

  test("another account's pack cannot be downloaded", async () => {
    const pack = await createSealedPack(await createUser(server));
    await openAccountPage(await createUser(server));

    const response = await page.goto(`/account/packs/${pack.id}/pack.zip`);

    expect(response.status()).toBe(404);
  });
});

describe('deletion', () => {
  test.each([
    ['Manage', 'Delete pack', 'yes', 200],
    ['Manage', 'Delete pack', 'delete ', 404],
    ['Delete account', 'Delete account', 'yes', 200],
    ['Delete account', 'Delete account', 'DELETE', 404],
  ])(
    '%s, then "%s" confirmed with %j, makes the link answer %i',
    async (linkName, buttonName, confirmation, expectedStatus) => {
      const user = await createUser(server);
      const pack = await createSealedPack(user);
      await openAccountPage(user);

      await clickAndLoad('link', linkName);
      await submitForm({ 'Type the word DELETE': confirmation }, buttonName);

      expect(await getLinkStatus(server, pack)).toBe(expectedStatus);
    },
  );
});
