import { autorun, when } from 'mobx';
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
import {
  blockCalls,
  dropResponse,
  failCall,
  interceptCalls,
  interceptNextCall,
  recordCalls,
} from './support/port-calls';
import { createSignedInPhone, killApp, restartApp, startApp } from './support/simulated-phone';
import { createSealedPack } from './support/test-server';
import { accelerateTimers, pauseTimers } from './support/timers';
import { waitUntil } from './support/wait-until';

const SEAL_REQUEST = /POST .*\/seal/;
const PRO_PLAN = { kind: 'plan', tier: 'pro', billing_period: 'month' };

function listUploadedFileNames(uploadCalls) {
  return uploadCalls.map(({ args }) => args[0].path.split('/').at(-1));
}

/** A pack of two photos that the server refuses because the second changed after it was signed. */
async function createFailedPack(app, phone) {
  const { packId, camera } = await openCamera(app, { photoCount: 2 });
  phone.files.get(listOriginalPaths(phone).at(-1))[100] ^= 1;
  await camera.finish();
  return waitForError(app, packId);
}

function refuseIntegrityTokens(phone) {
  interceptCalls(phone, SEAL_REQUEST, async ({ args: [request] }, proceed) => {
    const { integrity_token } = await request.clone().json();
    if (integrity_token === null) return proceed();
    return Response.json({ error: { code: 'integrity_token_expired', message: 'expired' } }, { status: 409 });
  });
}

describe('a seal', () => {
  test('passes all five layers', async () => {
    const { app } = await createSignedInPhone();

    const { layer_results, verdict } = await sealNewPack(app, { photoCount: 2 });

    expect(layer_results.map(({ status }) => status)).toEqual(['pass', 'pass', 'pass', 'pass', 'pass']);
    expect(verdict).toBe('verified');
  });

  test('reports no error', async () => {
    const { app, phone } = await createSignedInPhone();

    await sealNewPack(app, { photoCount: 2 });

    expect(phone.outputs.errorCodes).toEqual([]);
  });

  test('reports its progress in steps and bytes', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId } = await openCamera(app, { photoCount: 2 });
    const totalBytes = listOriginalPaths(phone).reduce((sum, path) => sum + phone.files.get(path).length, 0);
    const steps = new Set();
    autorun(() => steps.add(app.sealingQueue.getProgress(packId).step));

    await sealOpenPack(app, packId);

    expect([...steps]).toEqual(['waiting', 'uploading', 'attesting', 'sealing', 'sealed']);
    expect(app.sealingQueue.getProgress(packId)).toEqual({
      step: 'sealed',
      sentBytes: totalBytes,
      totalBytes,
    });
  });

  test('uploads three files at a time', async () => {
    const { app, phone } = await createSignedInPhone();
    const uploads = blockCalls(phone, 'files.upload');

    await finishPack(app, { photoCount: 5 });
    await waitUntil(() => uploads.calls.length > 0);

    expect(listUploadedFileNames(uploads.calls)).toEqual(['0.jpg', '1.jpg', '2.jpg']);
  });

  test('deletes the local original only once it is confirmed', async () => {
    const { app, phone } = await createSignedInPhone();
    const seals = blockCalls(phone, SEAL_REQUEST);
    const packId = await finishPack(app);
    await waitUntil(() => seals.calls.length === 1);
    const fileCountBeforeSeal = listOriginalPaths(phone).length;

    seals.release();
    await waitForSeal(app, packId);

    expect([fileCountBeforeSeal, listOriginalPaths(phone).length]).toEqual([1, 0]);
  });

  test('that lacks a capture keeps the local originals', async () => {
    const { app, phone } = await createSignedInPhone();
    interceptNextCall(phone, 'GET /packs/', async (_call, proceed) => {
      const detail = await (await proceed()).json();
      return Response.json({ ...detail, captures: detail.captures.slice(1) });
    });

    const pack = await waitForError(app, await finishPack(app, { photoCount: 2 }));

    expect([pack.state, listOriginalPaths(phone).length]).toEqual(['failed', 2]);
  });

  test('loses nothing when Android clears the cache', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId } = await openCamera(app, { photoCount: 2 });

    phone.clearCache();

    expect((await sealOpenPack(await restartApp(phone), packId)).photo_count).toBe(2);
  });

  test('frees a full disk', async () => {
    const { app, phone } = await createSignedInPhone();
    phone.set({ isOnline: false });
    const packId = await finishPack(app);

    phone.set({ isOnline: true, isDiskFull: true });
    await waitForSeal(app, packId);

    expect(listOriginalPaths(phone)).toEqual([]);
  });

  test('three days after Done keeps the time of the capture', async () => {
    const { app, phone } = await createSignedInPhone();
    phone.set({ isOnline: false });
    const packId = await finishPack(app);
    const doneTimeMs = Date.now();

    phone.advanceTime(72 * 3_600_000);
    phone.set({ isOnline: true });

    const { captures, warnings } = await waitForSeal(app, packId);
    expect(Date.parse(captures[0].record.captured_at)).toBeLessThanOrEqual(doneTimeMs);
    expect(warnings).toEqual([]);
  });

  test('whose response is lost counts once, even as the last pack of the plan', async () => {
    const { app, phone } = await createSignedInPhone({ sealedPackCount: 4 });
    interceptNextCall(phone, SEAL_REQUEST, dropResponse);
    const packId = await finishPack(app);
    await waitForError(app, packId);
    const { sealed_at } = await app.api.getPack(packId);

    await app.synchronize();

    expect((await waitForSeal(app, packId)).sealed_at).toBe(sealed_at);
    expect(app.account.details.packs_used).toBe(5);
  });
});

describe('a pending pack resumes', () => {
  test('when the network returns', async () => {
    const { app, phone } = await createSignedInPhone();
    pauseTimers();
    phone.set({ isOnline: false });
    const { id } = await waitForError(app, await finishPack(app));

    phone.set({ isOnline: true });

    expect((await waitForSeal(app, id)).state).toBe('sealed');
  });

  test('when the app regains focus after the sign-in to a captive portal', async () => {
    const { app, phone } = await createSignedInPhone();
    pauseTimers();
    phone.set({ isCaptivePortal: true });
    const pack = await waitForError(app, await finishPack(app));
    expect([pack.state, pack.errorCode]).toEqual(['pending', 'network_error']);

    phone.set({ isFocused: false, isCaptivePortal: false });
    phone.set({ isFocused: true });

    expect((await waitForSeal(app, pack.id)).state).toBe('sealed');
  });

  test('in the background task, which then unschedules itself', async () => {
    const { app, phone, user } = await createSignedInPhone();
    phone.set({ isOnline: false });
    const { id } = await waitForError(app, await finishPack(app));
    killApp(phone);
    phone.set({ isOnline: true, isFocused: false });

    await Promise.all([startApp(phone), phone.runBackgroundTask()]);

    expect((await user.request('GET', `/packs/${id}`)).body.state).toBe('sealed');
    expect(phone.isBackgroundTaskScheduled).toBe(false);
  });

  test('by a timer when nothing else happens', async () => {
    const { app, phone } = await createSignedInPhone();
    accelerateTimers(phone);
    interceptNextCall(phone, SEAL_REQUEST, failCall);

    expect((await sealNewPack(app)).state).toBe('sealed');
  });
});

describe('an upload', () => {
  test('that fails is retried three times, without repeating the other files', async () => {
    const { app, phone } = await createSignedInPhone();
    accelerateTimers(phone);
    interceptCalls(phone, 'files.upload', (call, proceed) =>
      call.args[0].path.endsWith('1.jpg') ? failCall() : proceed(),
    );
    const uploads = recordCalls(phone, 'files.upload');

    const pack = app.unsealedPacks.find(await finishPack(app, { photoCount: 2 }));
    await when(() => pack.errorCode === 'network_error');

    expect(listUploadedFileNames(uploads)).toEqual(['0.jpg', '1.jpg', '1.jpg', '1.jpg', '1.jpg']);
  });

  test.each([
    [
      'its URL has expired',
      () => ({ status: 403, body: '{"error":{"code":"url_expired","message":"expired"}}' }),
    ],
    [
      'the server has removed the unsealed pack',
      () => ({ status: 404, body: '{"error":{"code":"capture_not_found","message":"not expected"}}' }),
    ],
    ['a captive portal answers', () => ({ status: 200, body: '<html>Sign in</html>' })],
    [
      'it stalls',
      ({ args }) => new Promise((_resolve, reject) => args[0].signal.addEventListener('abort', reject)),
    ],
  ])('is repeated with a new URL when %s', async (_name, handleUpload) => {
    const { app, phone } = await createSignedInPhone();
    accelerateTimers(phone);
    interceptNextCall(phone, 'files.upload', handleUpload);
    const calls = recordCalls(phone, /PUT \/packs|files\.upload|POST .*\/seal/);

    await sealNewPack(app);

    expect(calls.map(({ args }) => args[0].method ?? 'upload')).toEqual([
      'PUT',
      'upload',
      'PUT',
      'upload',
      'POST',
    ]);
  });
});

describe('Play Integrity', () => {
  test('is asked again after a transient error', async () => {
    const { app, phone } = await createSignedInPhone();
    accelerateTimers(phone);
    interceptNextCall(phone, 'integrity.requestToken', failCall);

    expect(getLayerStatus(await sealNewPack(app), 'device_attest')).toBe('pass');
  });

  test('that is unavailable on this phone is asked once', async () => {
    const { app, phone } = await createSignedInPhone();
    phone.set({ integrity: 'unavailable' });
    const requests = recordCalls(phone, 'integrity.requestToken');

    const detail = await sealNewPack(app);

    expect([getLayerStatus(detail, 'device_attest'), requests.length]).toEqual(['fail', 1]);
  });
});

describe.each([
  ['cannot be obtained', (phone) => phone.set({ integrity: 'transient_error' })],
  ['is always refused as too old', refuseIntegrityTokens],
])('a pack whose integrity token %s', (_name, injectFailure) => {
  /** The pack's first attempt has failed, and no timer starts another. */
  async function createDelayedPack() {
    const { app, phone } = await createSignedInPhone();
    pauseTimers();
    injectFailure(phone);
    const pack = await waitForError(app, await finishPack(app));

    async function retryAfterDelays(delaysInSeconds) {
      for (const delaySeconds of delaysInSeconds) {
        phone.advanceTime(delaySeconds * 1000);
        await app.sealingQueue.retry(pack.id);
      }
    }
    return { app, phone, pack, retryAfterDelays };
  }

  test('stays pending after ten immediate retries', async () => {
    const { app, pack, retryAfterDelays } = await createDelayedPack();

    await retryAfterDelays(Array(10).fill(0));

    expect(app.unsealedPacks.find(pack.id)?.state).toBe('pending');
  });

  test('stays pending after ten immediate retries on the next day', async () => {
    const { app, pack, retryAfterDelays } = await createDelayedPack();

    await retryAfterDelays([86_400, ...Array(10).fill(0)]);

    expect(app.unsealedPacks.find(pack.id)?.state).toBe('pending');
  });

  test('stays pending after six immediate restarts', async () => {
    const { phone, pack } = await createDelayedPack();

    for (let count = 0; count < 6; count++) await (await restartApp(phone)).synchronize();

    expect((await restartApp(phone)).unsealedPacks.find(pack.id)?.state).toBe('pending');
  });

  test('stays pending after four failures 31 seconds apart', async () => {
    const { app, pack, retryAfterDelays } = await createDelayedPack();

    await retryAfterDelays([31, 31, 31]);

    expect(app.unsealedPacks.find(pack.id)?.state).toBe('pending');
  });

  test('is sealed without a token after five failures 31 seconds apart', async () => {
    const { app, pack, retryAfterDelays } = await createDelayedPack();

    await retryAfterDelays([31, 31, 31, 31, 0]);

    expect(getLayerStatus(await waitForSeal(app, pack.id), 'device_attest')).toBe('fail');
  });
});

describe('a pack over the plan limit', () => {
  test('waits on the phone without an upload', async () => {
    const { app, phone } = await createSignedInPhone({ sealedPackCount: 5 });
    const uploads = recordCalls(phone, 'files.upload');

    const pack = await waitForError(app, await finishPack(app));
    await app.synchronize();

    expect([pack.state, uploads]).toEqual(['waiting_for_plan', []]);
  });

  test('is sealed after an upgrade without a second upload', async () => {
    const { app, phone, user } = await createSignedInPhone({ sealedPackCount: 4 });
    await createSealedPack(user);
    const uploads = recordCalls(phone, 'files.upload');
    const { id } = await waitForError(app, await finishPack(app));
    await app.synchronize();

    await app.api.createCheckout(PRO_PLAN);
    await app.account.refresh();
    await waitForSeal(app, id);

    expect(uploads).toHaveLength(1);
  });
});

describe('a refused pack', () => {
  test('names the reason and the capture', async () => {
    const { app, phone } = await createSignedInPhone();

    const { id } = await createFailedPack(app, phone);

    const pack = (await restartApp(phone)).unsealedPacks.find(id);
    expect([pack.state, pack.errorCode, pack.errorCaptureIndex]).toEqual(['failed', 'hash_mismatch', 1]);
  });

  test('is reported by its code', async () => {
    const { app, phone } = await createSignedInPhone();

    await createFailedPack(app, phone);

    expect(phone.outputs.errorCodes).toEqual(['seal.hash_mismatch']);
  });

  test('is sealed after Reopen and a discard of the damaged photo', async () => {
    const { app, phone } = await createSignedInPhone();
    const { id } = await createFailedPack(app, phone);

    await app.unsealedPacks.reopen(id);
    await app.getCamera(id).discard(1);

    expect(await sealOpenPack(app, id)).toMatchObject({ verdict: 'verified', photo_count: 1 });
  });

  test('can be saved as a copy with its records', async () => {
    const { app, phone } = await createSignedInPhone();
    const { id } = await createFailedPack(app, phone);

    await app.unsealedPacks.saveCopy(id);

    expect(phone.outputs.savedCopies.map(({ fileName }) => fileName)).toEqual([
      '0.jpg',
      '1.jpg',
      'captures.json',
    ]);
  });
});

test('a pack whose file is missing fails instead of retrying indefinitely', async () => {
  const { app, phone } = await createSignedInPhone();
  const { packId, camera } = await openCamera(app, { photoCount: 1 });
  phone.files.delete(listOriginalPaths(phone)[0]);

  await camera.finish();

  const pack = await waitForError(app, packId);
  expect([pack.state, pack.errorCode]).toEqual(['failed', 'file_missing']);
});

test('a pack that keeps failing does not block the next', async () => {
  const { app, phone } = await createSignedInPhone();
  const { packId, camera } = await openCamera(app, { photoCount: 1 });
  interceptCalls(phone, `POST /packs/${packId}/seal`, failCall);
  await camera.finish();

  const nextPack = await sealNewPack(app);

  expect([app.unsealedPacks.find(packId).state, nextPack.state]).toEqual(['pending', 'sealed']);
});

describe('deleting an unsealed pack', () => {
  test('during its upload prevents the seal', async () => {
    const { app, phone } = await createSignedInPhone();
    const uploads = blockCalls(phone, 'files.upload');
    const packId = await finishPack(app);
    await waitUntil(() => uploads.calls.length === 1);

    await app.unsealedPacks.delete(packId);
    uploads.release();
    await app.sealingQueue.resume();

    expect([(await app.api.getAccount()).packs_used, listOriginalPaths(phone)]).toEqual([0, []]);
  });

  test('leaves no pack without its files after a kill', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId } = await openCamera(app, { photoCount: 1 });
    const stopIntercepting = interceptCalls(phone, 'files.delete', async (_call, proceed) => {
      await proceed();
      if (listOriginalPaths(phone).length === 0) phone.killApp();
    });

    void app.unsealedPacks.delete(packId);
    await waitUntil(() => listOriginalPaths(phone).length === 0);
    stopIntercepting();

    expect((await restartApp(phone)).unsealedPacks.packs).toEqual([]);
  });

  test('offline reaches the server later, even after a restart', async () => {
    const { app, phone, user } = await createSignedInPhone();
    interceptNextCall(phone, SEAL_REQUEST, dropResponse);
    const { id } = await waitForError(app, await finishPack(app));
    phone.set({ isOnline: false });

    await app.unsealedPacks.delete(id);
    const restartedApp = await restartApp(phone);
    phone.set({ isOnline: true });
    await restartedApp.synchronize();

    expect([(await user.request('GET', `/packs/${id}`)).status, restartedApp.vault.rows]).toEqual([404, []]);
  });
});
