import { createHash } from 'node:crypto';
import { listOriginalPaths, openCamera, sealNewPack, sealOpenPack, waitForSeal } from './support/packs';
import { blockCalls, failCall, interceptNextCall, recordCalls } from './support/port-calls';
import { createSignedInPhone, restartApp } from './support/simulated-phone';
import { waitUntil } from './support/wait-until';

const HOUR_MS = 3_600_000;

function listStatuses(camera) {
  return camera.items.map((item) => item.status);
}

async function startRecording(phone, camera) {
  const stored = camera.startRecording();
  await waitUntil(() => phone.activeRecording);
  return { stored };
}

describe('the shutter', () => {
  test('stores ten photos while the first signature is still pending', async () => {
    const { app, phone } = await createSignedInPhone();
    const { camera } = await openCamera(app);
    blockCalls(phone, 'keyStore.sign');

    for (let pressCount = 0; pressCount < 10; pressCount++) void camera.capturePhoto();
    await waitUntil(() => listOriginalPaths(phone).length === 10);

    expect(listStatuses(camera)).toEqual(Array(10).fill('saving'));
  });

  test('keeps the profile limit and unique indexes under presses faster than signing', async () => {
    const { app } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app, { profile: 'quick' });

    await Promise.all(Array.from({ length: 8 }, () => camera.capturePhoto()));

    const { captures } = await sealOpenPack(app, packId);
    expect(captures.map(({ record }) => record.index)).toEqual([0, 1, 2]);
  });

  test('shows no check mark until the signed record is in SQLite', async () => {
    const { app, phone } = await createSignedInPhone();
    const { camera } = await openCamera(app);
    const signing = blockCalls(phone, 'keyStore.sign');
    const capture = camera.capturePhoto();
    await waitUntil(() => signing.calls.length === 1);
    const queries = blockCalls(phone, 'database.query');

    signing.release();
    await waitUntil(() => queries.calls.length === 1);
    const statusesBeforeWrite = listStatuses(camera);
    queries.release();
    await capture;

    expect([statusesBeforeWrite, listStatuses(camera)]).toEqual([['saving'], ['saved']]);
  });

  test('hashes a photo as it is written, without reading it again', async () => {
    const { app, phone } = await createSignedInPhone();
    const hashingCalls = recordCalls(phone, /files\.(write|syncAndHash)/);

    await sealNewPack(app, { photoCount: 2 });

    expect(hashingCalls.map((call) => call.name)).toEqual(['files.write', 'files.write']);
  });

  test('does not reuse the index of a discarded capture after a restart', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app, { photoCount: 2 });
    await camera.discard(1);

    const reopenedCamera = (await restartApp(phone)).getCamera(packId);
    await reopenedCamera.capturePhoto();

    expect(reopenedCamera.items.map((item) => item.index)).toEqual([0, 2]);
  });

  test('leaves no file of a capture that is discarded while it is being stored', async () => {
    const { app, phone } = await createSignedInPhone();
    const { camera } = await openCamera(app);

    await Promise.all([camera.capturePhoto(), camera.discard(0)]);

    expect([camera.items, listOriginalPaths(phone)]).toEqual([[], []]);
  });

  test('reports a full disk and keeps the earlier captures', async () => {
    const { app, phone } = await createSignedInPhone();
    const { camera } = await openCamera(app, { photoCount: 1 });
    phone.set({ isDiskFull: true });

    await camera.capturePhoto();

    expect([camera.error, listStatuses(camera)]).toEqual(['storage_full', ['saved']]);
  });

  test('refuses a photo over 30 MB at once', async () => {
    const { app, phone } = await createSignedInPhone();
    const { camera } = await openCamera(app);
    interceptNextCall(phone, 'camera.takePhoto', () => new Uint8Array(30 * 1024 * 1024 + 1));

    await camera.capturePhoto();

    expect([camera.error, listOriginalPaths(phone)]).toEqual(['file_too_large', []]);
  });

  test('reports a write error as a storage failure, not a camera failure', async () => {
    const { app, phone } = await createSignedInPhone();
    const { camera } = await openCamera(app);
    interceptNextCall(phone, 'files.write', failCall);

    await camera.capturePhoto();

    expect(camera.error).toBe('save_failed');
  });

  test('does not count a photo that the camera failed to take', async () => {
    const { app, phone } = await createSignedInPhone();
    const { camera } = await openCamera(app);
    interceptNextCall(phone, 'camera.takePhoto', failCall);

    await camera.capturePhoto();

    expect([camera.error, camera.pack.photoCount]).toEqual(['capture_failed', 0]);
  });
});

describe('time and position', () => {
  test('are those of the press, not of the finished photo', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app);
    interceptNextCall(phone, 'camera.takePhoto', (_call, proceed) => {
      phone.advanceTime(HOUR_MS);
      phone.set({ location: 'disabled' });
      return proceed();
    });

    await camera.capturePhoto();

    const { record } = (await sealOpenPack(app, packId)).captures[0];
    expect(record).toMatchObject({ location_status: 'ok', lat: 39.7392, lon: -104.9903, accuracy_m: 8 });
    expect(Date.parse(record.captured_at)).toBeLessThanOrEqual(Date.now());
  });

  test.each([
    ['no_fix', { location_status: 'no_fix', lat: null, accuracy_m: -1, location_age_ms: null }],
    ['stale', { location_status: 'no_fix', lat: null }],
    ['disabled', { location_status: 'disabled', lat: null }],
    ['mocked', { location_status: 'mocked', lat: 39.7392 }],
  ])('record a location that is %s', async (location, expected) => {
    const { app, phone } = await createSignedInPhone();
    phone.set({ location });

    const { captures } = await sealNewPack(app);

    expect(captures[0].record).toMatchObject(expected);
  });

  test('record a denied location permission', async () => {
    const { app, phone } = await createSignedInPhone();
    phone.setPermission('location', 'denied');

    const { captures } = await sealNewPack(app);

    expect(captures[0].record.location_status).toBe('denied');
  });

  test('reveal a clock that was set back', async () => {
    const { app, phone } = await createSignedInPhone();
    phone.shiftWallClock(-48 * HOUR_MS);

    const { warnings } = await sealNewPack(app);

    expect(warnings.map(({ code }) => code)).toEqual(['clock_mismatch']);
  });

  test.each([
    ['a restart', (phone) => phone.killApp(), expect.any(Number)],
    ['a reboot', (phone) => phone.reboot(), null],
  ])('give the elapsed time that is known offline after %s', async (_name, interrupt, expected) => {
    const { phone } = await createSignedInPhone();
    phone.set({ isOnline: false });
    interrupt(phone);
    const app = await restartApp(phone);

    const { packId } = await openCamera(app, { photoCount: 1 });

    phone.set({ isOnline: true });
    expect((await sealOpenPack(app, packId)).captures[0].record.clock_elapsed_ms).toEqual(expected);
  });

  test('ignore a server time that took over 10 s to arrive', async () => {
    const { app, phone } = await createSignedInPhone();
    interceptNextCall(phone, 'GET /time', (_call, proceed) => {
      phone.advanceTime(11_000);
      return proceed();
    });
    await app.synchronize();
    blockCalls(phone, 'GET /time');

    const { captures } = await sealNewPack(app);

    expect(captures[0].record.clock_elapsed_ms).toBeGreaterThanOrEqual(11_000);
  });
});

describe('a recording', () => {
  test('stops at the limit of the profile', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app);
    const { stored } = await startRecording(phone, camera);

    phone.advanceTime(31_000);
    await stored;

    const { captures } = await sealOpenPack(app, packId);
    expect(captures[0].record).toMatchObject({ mime: 'video/mp4', duration_ms: 30_000 });
  });

  test.each([
    ['Home is pressed', (phone) => phone.set({ isFocused: false })],
    ['a call arrives', (phone) => phone.interruptRecording()],
  ])('is kept and signed when %s', async (_name, interrupt) => {
    const { app, phone } = await createSignedInPhone();
    const { camera } = await openCamera(app);
    const { stored } = await startRecording(phone, camera);

    interrupt(phone);
    await stored;

    expect([camera.isRecording, listStatuses(camera)]).toEqual([false, ['saved']]);
  });

  test('is stopped and kept when the screen loses focus while the camera keeps recording', async () => {
    const { app, phone } = await createSignedInPhone();
    const { camera } = await openCamera(app);
    const { stored } = await startRecording(phone, camera);

    camera.deactivate();

    expect(phone.activeRecording).toBeNull();
    await stored;
    expect(listStatuses(camera)).toEqual(['saved']);
  });

  test('is hashed once and uploaded by its path, never passing through JavaScript', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app);
    const calls = recordCalls(phone, /files\.(write|syncAndHash|upload)|PUT \/uploads/);
    await startRecording(phone, camera);

    await sealOpenPack(app, packId);

    expect(calls.map((call) => call.name)).toEqual(['files.syncAndHash', 'files.upload']);
  });

  test('does not start on a full disk', async () => {
    const { app, phone } = await createSignedInPhone();
    const { camera } = await openCamera(app);
    phone.set({ isDiskFull: true });

    await camera.startRecording();

    expect([camera.error, camera.canRecordVideo]).toEqual(['storage_full', true]);
  });

  test('that a kill left unplayable is removed at the next start', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app);
    await startRecording(phone, camera);

    const restartedApp = await restartApp(phone);
    await restartedApp.synchronize();

    expect([restartedApp.getCamera(packId).pack.videoCount, listOriginalPaths(phone)]).toEqual([0, []]);
  });
});

describe('an unsigned photo', () => {
  test('is signed at the next start after a kill', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app);
    interceptNextCall(phone, 'keyStore.sign', () => phone.killApp());
    const signingCalls = recordCalls(phone, 'keyStore.sign');
    void camera.capturePhoto();
    await waitUntil(() => signingCalls.length === 1);

    const restartedApp = await restartApp(phone);
    await restartedApp.synchronize();

    expect(listStatuses(restartedApp.getCamera(packId))).toEqual(['saved']);
  });

  test('is signed at Done after a Keystore failure', async () => {
    const { app, phone } = await createSignedInPhone();
    interceptNextCall(phone, 'keyStore.sign', failCall);
    const { packId } = await openCamera(app, { photoCount: 1 });
    const photo = phone.files.get(listOriginalPaths(phone)[0]);

    const { captures } = await sealOpenPack(app, packId);

    expect(captures[0].record.sha256).toBe(createHash('sha256').update(photo).digest('hex'));
  });
});

describe('Done', () => {
  test('waits for a photo that is still being stored', async () => {
    const { app } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app, { photoCount: 1 });

    await Promise.all([camera.capturePhoto(), camera.finish()]);

    expect((await waitForSeal(app, packId)).photo_count).toBe(2);
  });

  test('leaves the pack open when that photo fails', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app, { photoCount: 1 });
    interceptNextCall(phone, 'camera.takePhoto', failCall);

    await Promise.all([camera.capturePhoto(), camera.finish()]);

    expect([camera.error, app.unsealedPacks.find(packId).state]).toEqual(['capture_failed', 'capturing']);
  });

  test('prompts once when it is tapped twice', async () => {
    const { app, phone } = await createSignedInPhone();
    const { camera } = await openCamera(app, { photoCount: 1 });
    const prompts = recordCalls(phone, 'keyStore.signWithBiometric');

    await Promise.all([camera.finish(), camera.finish()]);

    expect(prompts).toHaveLength(1);
  });

  test('signs the name of the capturer', async () => {
    const { app } = await createSignedInPhone();
    await app.account.setCapturerName(' Site Inspector ');

    const { verify_url } = await sealNewPack(app);

    const { manifest } = await (await fetch(`${verify_url}/pack.json`)).json();
    expect(manifest.capturer_name).toBe('Site Inspector');
  });

  test('signs text without NUL and lone surrogates, cut at a code point', async () => {
    const { app } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app, { photoCount: 1, title: '🏠'.repeat(81), note: ' \n ' });
    await camera.setCaption(0, 'Leak\ud83d under\0 sink');

    const detail = await sealOpenPack(app, packId);

    expect(detail).toMatchObject({ title: '🏠'.repeat(80), note: null, captions: ['Leak under sink'] });
  });
});

test.each([
  [0, 0],
  [1, 1],
])('leaving the camera with %i photos keeps %i packs', async (photoCount, expectedPackCount) => {
  const { app, phone } = await createSignedInPhone();
  const { camera } = await openCamera(app, { photoCount });

  await camera.close();

  expect((await restartApp(phone)).unsealedPacks.packs).toHaveLength(expectedPackCount);
});
