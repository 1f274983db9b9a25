import { screen } from '@testing-library/react-native';
import { interceptCalls } from '../support/port-calls';
import { createUser, endSessions, readMailedCode, SERVER_URL } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { renderSignedInApp, renderSignedOutApp } from './support/render-app';
import { enterText, pressControl, pressInDialog, returnToApp, signIn } from './support/user-actions';

describe('sign-in', () => {
  test('accepts an address typed with capitals and a space', async () => {
    const user = await createUser();
    await renderSignedOutApp();

    await signIn({ email: `${user.email.toUpperCase()} `, password: user.password });

    expect(await screen.findByText('No packs yet')).toBeVisible();
  });

  test('names each invalid field', async () => {
    await renderSignedOutApp();

    await signIn({ email: 'user', password: 'short' });

    expect(await screen.findByText('Enter an e-mail address, like name@example.com.')).toBeVisible();
    expect(screen.getByText('A password has at least 8 characters.')).toBeVisible();
  });

  test('says when the server is unreachable', async () => {
    const { phone } = await renderSignedOutApp();
    phone.set({ isOnline: false });

    await signIn({ email: 'user@example.com', password: 'correct horse' });

    expect(await screen.findByText("Can't reach sign-in, retry")).toBeVisible();
  });

  test('links a Google account after the password is entered', async () => {
    const user = await createUser();
    const { phone } = await renderSignedOutApp();
    phone.set({ googleIdToken: `fake-google:${user.email}` });

    await pressControl('Continue with Google');
    await enterText('Photo Proof password', user.password);
    await pressInDialog('Continue');

    expect(await screen.findByText('No packs yet')).toBeVisible();
  });

  test('resets a password with the mailed code', async () => {
    const user = await createUser();
    await renderSignedOutApp();

    await enterText('E-mail', user.email);
    await pressControl('Forgot password?');
    await pressControl('Send code');
    await enterText('6-digit code', await readMailedCode(user.email));
    await enterText('New password', 'another password');
    await pressControl('Confirm');

    expect(await screen.findByText('No packs yet')).toBeVisible();
  });

  test('says that a code is wrong', async () => {
    const user = await createUser();
    await renderSignedOutApp();
    await enterText('E-mail', user.email);
    await pressControl('Forgot password?');
    await pressControl('Send code');

    await enterText('6-digit code', (await readMailedCode(user.email)) === '000000' ? '000001' : '000000');
    await enterText('New password', 'another password');
    await pressControl('Confirm');

    expect(await screen.findByText(/^That code is wrong or has expired/)).toBeVisible();
  });

  test('goes back from code entry to the sign-up form as it was typed', async () => {
    const email = `${crypto.randomUUID()}@example.com`;
    await renderSignedOutApp();
    await pressControl('Create account');
    await enterText('E-mail', email);
    await enterText('Password', 'correct horse');
    await pressControl('Send code');
    await screen.findByText('Enter your code');

    await pressControl('Back');

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(email);
  });

  test('returns to the Vault after an expired session is renewed', async () => {
    const { phone, user } = await renderSignedInApp();
    await endSessions(user);
    returnToApp(phone);

    await pressControl('Sign in');
    await signIn(user);

    expect(await screen.findByText('No packs yet')).toBeVisible();
    expect(screen.queryByText('Sign in again')).toBeNull();
  });
});

describe('Plan', () => {
  test('shows the new plan after the checkout', async () => {
    const { phone } = await renderSignedInApp();
    await pressControl('Free plan, 0 of 5 packs used');

    await pressControl('Pro, yearly', 'radio');
    await pressControl('Upgrade');
    await fetch(await waitUntil(() => phone.outputs.openedUrls[0]));
    returnToApp(phone);

    expect(await screen.findByText(/^0 of 1000 packs used from/)).toBeVisible();
  });

  test('shows Processing while a payment is pending', async () => {
    const { phone } = await renderSignedInApp();
    const pending_payment = {
      id: crypto.randomUUID(),
      kind: 'plan',
      description: 'Pro',
      checkout_url: SERVER_URL,
    };
    interceptCalls(phone, 'GET /me', async (_call, proceed) =>
      Response.json({ ...(await (await proceed()).json()), pending_payment }),
    );

    await pressControl('Free plan, 0 of 5 packs used');

    expect(await screen.findByText('Processing')).toBeVisible();
  });

  test('offers no purchase in a build that hides them', async () => {
    await renderSignedInApp({ sealedPackCount: 5, settings: { arePurchasesShown: false } });

    await pressControl('View plan');

    expect(await screen.findByText(/^5 of 5 packs used/)).toBeVisible();
    expect(screen.queryByText('Upgrade', { includeHiddenElements: true })).toBeNull();
  });
});

describe('Settings', () => {
  test('stores the capturer name', async () => {
    await renderSignedInApp();
    await pressControl('Settings');

    await pressControl('Your name');
    await enterText('Name', ' Site manager ');
    await pressInDialog('Save');

    expect(await screen.findByText('Site manager')).toBeVisible();
  });

  test('keeps a typed name until the user agrees to discard it', async () => {
    await renderSignedInApp();
    await pressControl('Settings');
    await pressControl('Your name');
    await enterText('Name', 'Site manager');

    await pressInDialog('Cancel');
    await pressInDialog('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Site manager');
  });

  test('does not delete the account without the word DELETE', async () => {
    const { user } = await renderSignedInApp();
    await pressControl('Settings');
    await pressControl('Delete account');

    await enterText('Type DELETE to confirm', 'yes');
    await pressInDialog('Delete account');

    expect(await screen.findByText('Type the word DELETE first.')).toBeVisible();
    expect((await user.request('GET', '/me')).status).toBe(200);
  });

  test('signs out', async () => {
    await renderSignedInApp();
    await pressControl('Settings');

    await pressControl('Sign out');
    await pressInDialog('Sign out');

    expect(await screen.findByText('Create account')).toBeVisible();
  });
});
