import { createFakePhone } from '@photo-proof/mobile-dev';
import {
  finishPack,
  openCamera,
  sealNewPack,
  sealOpenPack,
  waitForError,
  waitForSeal,
} from './support/packs';
import {
  blockCalls,
  dropResponse,
  failCall,
  interceptCalls,
  interceptNextCall,
  recordCalls,
} from './support/port-calls';
import { createSignedInPhone, killApp, restartApp, startApp } from './support/simulated-phone';
import {
  createExpiredAccessToken,
  createUser,
  deleteDeviceKeys,
  endSessions,
  readMailedCode,
} from './support/test-server';
import { waitUntil } from './support/wait-until';

/** Until the phone has stored new tokens, the server sees its access token as one whose time has run out. */
async function expireAccessToken(phone) {
  const tokensJson = phone.secureItems.get('session-tokens');
  const expiredToken = await createExpiredAccessToken(JSON.parse(tokensJson).access_token);
  interceptCalls(phone, /^[A-Z]+ \//, ({ args: [{ headers }] }, proceed) => {
    if (phone.secureItems.get('session-tokens') === tokensJson)
      headers.set('authorization', `Bearer ${expiredToken}`);
    return proceed();
  });
}

function listStoredData(phone) {
  const tables = phone.sqlite.query(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'clock_sync'`,
  );
  const rows = tables.flatMap(({ name }) => phone.sqlite.query(`SELECT * FROM ${name}`));
  const stores = [phone.files, phone.state.keys, phone.secureItems, phone.notifications];
  return [...rows, ...stores.flatMap((store) => [...store.keys()])];
}

describe('signing in', () => {
  test('with a mailed code registers a device key', async () => {
    const { session } = await startApp(await createFakePhone());
    const credentials = { email: `${crypto.randomUUID()}@example.com`, password: 'new-password' };
    await session.signUp(credentials);

    await session.verifyEmail({ ...credentials, code: await readMailedCode(credentials.email) });

    expect(session.current.deviceKey.fingerprint).toMatch(/^[0-9a-f]{64}$/);
  });

  test('with a mailed code succeeds on the retry after a lost response', async () => {
    const phone = await createFakePhone();
    const { session } = await startApp(phone);
    const credentials = { email: `${crypto.randomUUID()}@example.com`, password: 'new-password' };
    await session.signUp(credentials);
    const request = { ...credentials, code: await readMailedCode(credentials.email) };
    interceptNextCall(phone, 'POST /auth/verify-email', dropResponse);
    await expect(session.verifyEmail(request)).rejects.toMatchObject({ code: 'network_error' });

    await session.verifyEmail(request);

    expect(session.status).toBe('signed_in');
  });

  test('with a new Google account registers a device key', async () => {
    const { session } = await startApp(await createFakePhone());

    await session.signInWithGoogle({ id_token: `fake-google:${crypto.randomUUID()}@gmail.com` });

    expect(session.current.deviceKey.fingerprint).toMatch(/^[0-9a-f]{64}$/);
  });

  test.each([
    [{}, 'invalid_credentials'],
    [{ isOnline: false }, 'network_error'],
    [{ isCaptivePortal: true }, 'network_error'],
  ])('with a wrong password under %j rejects with %s', async (conditions, code) => {
    const phone = await createFakePhone();
    const { session } = await startApp(phone);
    phone.set(conditions);

    const signIn = session.signIn({
      email: `${crypto.randomUUID()}@example.com`,
      password: 'wrong-password',
    });

    await expect(signIn).rejects.toMatchObject({ code });
  });

  test('succeeds when the key registration fails, which the first pack retries', async () => {
    const phone = await createFakePhone();
    const { session } = await startApp(phone);
    const { email, password } = await createUser();
    const stopFailing = interceptCalls(phone, /POST \/device-keys$/, dropResponse);
    await session.signIn({ email, password });
    await session.current.synchronize();
    stopFailing();

    expect((await sealNewPack(session.current)).verdict).toBe('verified');
  });
});

describe('an expired access token', () => {
  test('is refreshed once for concurrent requests', async () => {
    const { app, phone } = await createSignedInPhone();
    await expireAccessToken(phone);
    const refreshes = recordCalls(phone, 'POST /auth/refresh');

    await Promise.all([app.api.getAccount(), app.api.listCollections(), app.api.getPlanOffers()]);

    expect(refreshes).toHaveLength(1);
  });

  test('during an upload does not interrupt the seal', async () => {
    const { app, phone } = await createSignedInPhone();
    interceptNextCall(phone, 'files.upload', (_call, proceed) => expireAccessToken(phone).then(proceed));
    const submissions = recordCalls(phone, 'PUT /packs');

    await sealNewPack(app);

    expect(submissions).toHaveLength(1);
  });

  test('is refreshed again when the response of the refresh is lost', async () => {
    const { app, phone, user } = await createSignedInPhone();
    await expireAccessToken(phone);
    interceptNextCall(phone, 'POST /auth/refresh', dropResponse);
    await expect(app.api.getAccount()).rejects.toMatchObject({ code: 'network_error' });

    expect((await app.api.getAccount()).id).toBe(user.id);
  });
});

describe('an expired session', () => {
  test('still captures after a restart, and seals after the next sign-in', async () => {
    const { app, phone, user } = await createSignedInPhone();
    await endSessions(user);
    await app.synchronize();
    const { session } = await startApp(phone);

    const pack = await waitForError(session.current, await finishPack(session.current));
    expect([session.isExpired, pack.state, pack.errorCode]).toEqual([true, 'pending', 'session_expired']);
    await session.signIn({ email: user.email, password: user.password });

    expect((await waitForSeal(session.current, pack.id)).verdict).toBe('verified');
  });

  test('seals its pending pack after a password reset', async () => {
    const { app, session, user } = await createSignedInPhone();
    await endSessions(user);
    const pack = await waitForError(app, await finishPack(app));
    await session.requestPasswordReset(user.email);

    const code = await readMailedCode(user.email);
    await session.confirmPasswordReset({ email: user.email, code, password: 'new-password' });

    expect((await waitForSeal(app, pack.id)).verdict).toBe('verified');
  });

  test('is the only effect of unreadable secure storage', async () => {
    const { phone } = await createSignedInPhone();
    interceptCalls(phone, 'secureStorage.getItem', failCall);

    const { session } = await startApp(phone);

    expect([session.status, session.isExpired]).toEqual(['signed_in', true]);
  });
});

describe('signing out', () => {
  test('offline lasts across a restart', async () => {
    const { phone, session } = await createSignedInPhone();
    phone.set({ isOnline: false });

    await session.signOut();

    expect([(await startApp(phone)).session.status, phone.secureItems.size]).toEqual(['signed_out', 0]);
  });

  test('keeps the device key and the unsealed pack for the next sign-in', async () => {
    const { app, session, user } = await createSignedInPhone();
    const { packId } = await openCamera(app, { photoCount: 1 });

    await session.signOut();
    await session.signIn({ email: user.email, password: user.password });

    expect(session.current.deviceKey.fingerprint).toBe(app.deviceKey.fingerprint);
    expect((await sealOpenPack(session.current, packId)).verdict).toBe('verified');
  });

  test('hides every pack from the next account', async () => {
    const { app, session } = await createSignedInPhone({ sealedPackCount: 1 });
    await openCamera(app, { photoCount: 1, collection: { id: null, name: 'Unit 4B' } });
    const { email, password } = await createUser();

    await session.signOut();
    await session.signIn({ email, password });

    const { vault, collections } = session.current;
    expect([vault.rows, vault.unsealedRows, collections.options]).toEqual([[], [], []]);
  });

  test('during an upload sends nothing with the token of the next account', async () => {
    const { app, phone, session } = await createSignedInPhone();
    const { email, password } = await createUser();
    const uploads = blockCalls(phone, 'files.upload');
    const packId = await finishPack(app);
    await waitUntil(() => uploads.calls.length === 1);
    const requests = recordCalls(phone, packId);

    await session.signOut();
    await session.signIn({ email, password });
    uploads.release();
    await app.sealingQueue.resume();

    expect(requests).toEqual([]);
  });
});

describe('deleting the account', () => {
  test('leaves nothing of it on the phone', async () => {
    const { app, phone, session } = await createSignedInPhone({ downloadsMaps: true });
    const { id } = await sealNewPack(app, { collection: { id: null, name: 'Unit 4B' } });
    await openCamera(app, { photoCount: 1 });
    const packDetail = app.getPackDetail(id);
    await waitUntil(
      () => packDetail.mapUri && packDetail.captures[0].thumbnailUri && app.vault.rows[0].thumbnailUri,
    );

    await session.deleteAccount();

    expect(listStoredData(phone)).toEqual([]);
  });

  test('also removes the keys that have been replaced', async () => {
    const { app, phone, session, user } = await createSignedInPhone();
    await sealNewPack(app);
    await deleteDeviceKeys(user);
    await app.synchronize();

    await session.deleteAccount();

    expect([...phone.state.keys.keys()]).toEqual([]);
  });

  test('is completed by the next start after a kill', async () => {
    const { app, phone, session } = await createSignedInPhone();
    await openCamera(app, { photoCount: 1 });
    const deletions = blockCalls(phone, 'files.delete');
    void session.deleteAccount();
    await waitUntil(() => deletions.calls.length === 1);
    killApp(phone);
    deletions.release();

    await startApp(phone);

    expect(listStoredData(phone)).toEqual([]);
  });

  test('is completed when its response is lost', async () => {
    const { phone, session } = await createSignedInPhone();
    interceptNextCall(phone, 'DELETE /me', dropResponse);

    await session.deleteAccount();

    expect(listStoredData(phone)).toEqual([]);
  });

  test('with an expired session is refused', async () => {
    const { session, user } = await createSignedInPhone();
    await endSessions(user);

    await expect(session.deleteAccount()).rejects.toMatchObject({ code: 'session_expired' });
  });

  test('offline is refused and removes nothing', async () => {
    const { app, phone, session } = await createSignedInPhone();
    await openCamera(app, { photoCount: 1 });
    phone.set({ isOnline: false });

    await expect(session.deleteAccount()).rejects.toMatchObject({ code: 'network_error' });

    expect((await restartApp(phone)).unsealedPacks.packs).toHaveLength(1);
  });
});

test('the app refuses to start on the database of a newer release', async () => {
  const phone = await createFakePhone();
  phone.sqlite.executeScript('PRAGMA user_version = 1000');

  expect((await startApp(phone)).session.status).toBe('start_failed');
});
