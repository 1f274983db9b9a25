import {
  finishPack,
  getLayerStatus,
  listOriginalPaths,
  openCamera,
  sealNewPack,
  sealOpenPack,
  waitForError,
  waitForSeal,
} from './support/packs';
import { blockCalls, recordCalls } from './support/port-calls';
import { createSignedInPhone, restartApp } from './support/simulated-phone';
import { deleteDeviceKeys } from './support/test-server';
import { waitUntil } from './support/wait-until';

describe('a lost device key', () => {
  test('is replaced at the next start', async () => {
    const { app, phone } = await createSignedInPhone();
    phone.loseKeys();

    const restartedApp = await restartApp(phone);
    await waitUntil(() => restartedApp.deviceKey.fingerprint !== app.deviceKey.fingerprint);

    expect((await sealNewPack(restartedApp)).verdict).toBe('verified');
  });

  test('is replaced when the Keystore still lists it but it cannot sign', async () => {
    const { app, phone } = await createSignedInPhone();
    phone.invalidateKeys();
    await openCamera(app, { photoCount: 1 });

    expect((await sealNewPack(app)).verdict).toBe('verified');
  });

  test('fails an open pack and keeps its originals, instead of signing them again', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId } = await openCamera(app, { photoCount: 2 });
    phone.loseKeys();
    const restartedApp = await restartApp(phone);

    await restartedApp.getCamera(packId).finish();

    const { state, errorCode } = await waitForError(restartedApp, packId);
    expect([state, errorCode, listOriginalPaths(phone).length]).toEqual(['failed', 'device_key_replaced', 2]);
  });

  test('lets an open pack be sealed with only the photos taken since', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId } = await openCamera(app, { photoCount: 1 });
    phone.loseKeys();
    const restartedApp = await restartApp(phone);
    await restartedApp.synchronize();

    await restartedApp.getCamera(packId).capturePhoto();
    await restartedApp.getCamera(packId).discard(0);

    expect(await sealOpenPack(restartedApp, packId)).toMatchObject({ verdict: 'verified', photo_count: 1 });
  });

  test('leaves no unsigned photo of a restored backup for the new key to sign', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId } = await openCamera(app, { photoCount: 1 });
    phone.loseKeys();
    phone.sqlite.executeScript('UPDATE captures SET signed_file_json = NULL');
    const signingCalls = recordCalls(phone, 'keyStore.sign');

    const restartedApp = await restartApp(phone);
    await restartedApp.synchronize();

    expect([signingCalls, restartedApp.getCamera(packId).items]).toEqual([[], []]);
  });

  test('does not stop a pack that it has already signed', async () => {
    const { app, phone } = await createSignedInPhone();
    phone.set({ isOnline: false });
    const packId = await finishPack(app);
    phone.loseKeys();
    const restartedApp = await restartApp(phone);

    phone.set({ isOnline: true });

    expect((await waitForSeal(restartedApp, packId)).verdict).toBe('verified');
  });

  test('refuses a new pack offline, before any photo is taken', async () => {
    const { phone } = await createSignedInPhone();
    phone.loseKeys();
    phone.set({ isOnline: false });

    await expect(openCamera(await restartApp(phone))).rejects.toMatchObject({
      code: 'device_key_unavailable',
    });
  });

  test('is replaced in the TEE when StrongBox throws', async () => {
    const { phone } = await createSignedInPhone();
    phone.loseKeys();
    phone.set({ strongBox: 'broken' });

    expect(getLayerStatus(await sealNewPack(await restartApp(phone)), 'device_attest')).toBe('pass');
  });
});

describe('a device key that the server has lost', () => {
  async function reopenAndSeal(app, packId) {
    await app.unsealedPacks.reopen(packId);
    return sealOpenPack(app, packId);
  }

  test('is replaced by an attested key before the next pack', async () => {
    const { app, user } = await createSignedInPhone();
    const { fingerprint } = app.deviceKey;
    await deleteDeviceKeys(user);

    await app.synchronize();

    expect(app.deviceKey.fingerprint).not.toBe(fingerprint);
    expect((await sealNewPack(app)).verdict).toBe('verified');
  });

  test('is replaced by an attested key when the server refuses a pack', async () => {
    const { app, user } = await createSignedInPhone();
    const { fingerprint } = app.deviceKey;
    await deleteDeviceKeys(user);

    await waitForError(app, await finishPack(app));

    expect(app.deviceKey.fingerprint).not.toBe(fingerprint);
    expect((await sealNewPack(app)).verdict).toBe('verified');
  });

  test('is replaced later if the Keystore cannot attest at first', async () => {
    const { app, phone, user } = await createSignedInPhone();
    await deleteDeviceKeys(user);
    phone.set({ keyAttestation: 'transient_error' });
    await waitForError(app, await finishPack(app));

    phone.set({ keyAttestation: 'working' });
    await app.synchronize();

    expect((await sealNewPack(app)).verdict).toBe('verified');
  });

  test('fails its pack and keeps the originals', async () => {
    const { app, phone, user } = await createSignedInPhone();
    await deleteDeviceKeys(user);

    const { state, errorCode } = await waitForError(app, await finishPack(app));

    expect([state, errorCode, listOriginalPaths(phone).length]).toEqual([
      'failed',
      'device_key_not_found',
      1,
    ]);
  });

  test('seals its failed pack after a restart and Reopen, with only device_attest failing', async () => {
    const { app, phone, user } = await createSignedInPhone();
    await deleteDeviceKeys(user);
    const { id } = await waitForError(app, await finishPack(app));

    const { layer_results } = await reopenAndSeal(await restartApp(phone), id);

    expect(layer_results.filter(({ status }) => status !== 'pass')).toMatchObject([
      { layer: 'device_attest', status: 'fail' },
    ]);
  });

  test('signs the remaining photos of a pack that is open during the replacement', async () => {
    const { app, user } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app, { photoCount: 1 });
    await deleteDeviceKeys(user);
    await app.synchronize();

    await camera.capturePhoto();
    await camera.finish();
    await waitForError(app, packId);

    expect((await reopenAndSeal(app, packId)).photo_count).toBe(2);
  });

  test('signs a photo that is being taken during the replacement', async () => {
    const { app, phone, user } = await createSignedInPhone();
    const { camera } = await openCamera(app);
    const photos = blockCalls(phone, 'camera.takePhoto');
    const stored = camera.capturePhoto();

    await deleteDeviceKeys(user);
    await app.deviceKey.synchronize();
    photos.release();
    await stored;

    expect(camera.items.map(({ status }) => status)).toEqual(['saved']);
  });

  test('fails its pack as unsealable if the phone has lost it too', async () => {
    const { app, phone, user } = await createSignedInPhone();
    phone.set({ isOnline: false });
    const pack = await waitForError(app, await finishPack(app));
    await deleteDeviceKeys(user);
    phone.loseKeys();

    phone.set({ isOnline: true });
    await app.synchronize();

    expect([pack.state, pack.errorCode]).toEqual(['failed', 'device_key_replaced']);
  });
});

describe('the biometric layer', () => {
  test.each(['decline', 'lockout', 'not_enrolled'])('is absent on %s', async (biometric) => {
    const { app, phone } = await createSignedInPhone();
    phone.set({ biometric });

    expect(getLayerStatus(await sealNewPack(app), 'biometric')).toBe('absent');
  });

  test('passes with a new key after a fingerprint is enrolled', async () => {
    const { app, phone } = await createSignedInPhone();
    await sealNewPack(app);

    phone.enrollBiometric();

    expect(getLayerStatus(await sealNewPack(app), 'biometric')).toBe('pass');
  });
});
