import { screen } from '@testing-library/react-native';
import { finishPack, listOriginalPaths, openCamera } from '../support/packs';
import { blockCalls, failCall, interceptNextCall } from '../support/port-calls';
import { createSignedInPhone, startApp } from '../support/simulated-phone';
import { createSealedPack, createUser, deleteDeviceKeys } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { renderApp, renderSignedInApp } from './support/render-app';
import {
  enterText,
  pressControl,
  pressInDialog,
  returnToApp,
  startPack,
  takePhotos,
} from './support/user-actions';

describe('Profile Picker', () => {
  test('refuses a title of 81 characters', async () => {
    await renderSignedInApp();

    await startPack('Quick', 'a'.repeat(81));

    expect(await screen.findByText('Use at most 80 characters.')).toBeVisible();
  });

  test('asks before Back discards a typed title', async () => {
    await renderSignedInApp();
    await pressControl('New pack');
    await enterText('Title (optional)', 'Basement');

    await pressControl('Back');
    await pressInDialog('Discard');

    expect(await screen.findByText('No packs yet')).toBeVisible();
  });
});

describe('permissions', () => {
  test('opens the camera once it is allowed in Settings', async () => {
    const { phone } = await renderSignedInApp();
    phone.setPermission('camera', 'blocked');
    await startPack('Quick');

    await pressControl('Open Settings');
    phone.setPermission('camera', 'granted');
    returnToApp(phone);

    expect(await screen.findByTestId('active-camera')).toBeVisible();
  });

  test('warns about a denied location and seals without it', async () => {
    const { phone } = await renderSignedInApp();
    phone.setPermission('location', 'denied');
    await startPack('Quick');

    await pressInDialog('Continue without');
    await takePhotos(1);
    await pressControl('Done');

    expect(await screen.findByText(/^Location unavailable/)).toBeVisible();
  });

  test('records without sound when the microphone is blocked', async () => {
    const { phone } = await renderSignedInApp();
    phone.setPermission('microphone', 'blocked');
    await startPack('Standard');

    await pressControl('Video, 0 of 1', 'radio');
    await pressInDialog('Continue without');
    await pressControl('Record video');

    expect(await screen.findByRole('button', { name: 'Stop recording' })).toBeVisible();
    expect(screen.getByText('No sound')).toBeVisible();
  });
});

describe('Camera', () => {
  test('stops a video at the end of its countdown', async () => {
    const { phone } = await renderSignedInApp();
    await startPack('Standard');
    await pressControl('Video, 0 of 1', 'radio');
    await pressControl('Record video');
    await waitUntil(() => phone.activeRecording);
    await screen.findByText(/^0:\d\d left$/);

    phone.advanceTime(30_000);

    expect(await screen.findByLabelText('Video 1, signed and saved')).toBeVisible();
  });

  test('is inactive while a capture is reviewed', async () => {
    await renderSignedInApp();
    await startPack('Quick');
    await takePhotos(1);

    await pressControl('Photo 1, signed and saved');

    expect(await screen.findByTestId('inactive-camera', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('counts down after a discard', async () => {
    await renderSignedInApp();
    await startPack('Quick');
    await takePhotos(3);

    await pressControl('Photo 2, signed and saved');
    await pressControl('Discard');
    await pressInDialog('Discard');

    expect(await screen.findByText('2/3')).toBeVisible();
  });

  test('seals a caption with its photo', async () => {
    await renderSignedInApp();
    await startPack('Quick');
    await takePhotos(1);
    await pressControl('Photo 1, signed and saved');

    await pressControl('Add caption');
    await enterText('Caption', 'Crack above the door');
    await pressInDialog('Save');
    await screen.findByText('Edit caption');
    await pressControl('Back');
    await pressControl('Done');
    await pressControl('Photo 1');

    expect(await screen.findByText('Crack above the door')).toBeVisible();
  });

  test('keeps a caption that could not be saved', async () => {
    const { phone } = await renderSignedInApp();
    phone.set({ isOnline: false });
    await startPack('Quick');
    await takePhotos(1);
    await pressControl('Photo 1, signed and saved');
    await pressControl('Add caption');
    await enterText('Caption', 'Crack above the door');
    interceptNextCall(phone, 'database.query', failCall);

    await pressInDialog('Save');

    expect(await screen.findByText(/Try again\.$/)).toBeVisible();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Crack above the door');
  });

  test('says that the disk is full and counts no photo', async () => {
    const { phone } = await renderSignedInApp();
    await startPack('Quick');
    await takePhotos(1);
    phone.set({ isDiskFull: true });

    await pressControl('Take photo');

    expect(
      await screen.findByText("This phone's storage is full. Free some space and try again."),
    ).toBeVisible();
    expect(screen.getByText('1/3')).toBeVisible();
  });

  test('reopens an interrupted pack from the Vault', async () => {
    const { phone, app } = await createSignedInPhone();
    await openCamera(app, { photoCount: 2 });
    renderApp(await startApp(phone));

    await pressControl('Only on this phone');

    expect(await screen.findByText('2/10')).toBeVisible();
  });

  test('deletes an unfinished pack', async () => {
    await renderSignedInApp();
    await startPack('Quick');
    await takePhotos(1);

    await pressControl('Delete pack');
    await pressInDialog('Delete');

    expect(await screen.findByText('No packs yet')).toBeVisible();
  });

  test('stays in the Vault if the user goes back while Done is signing', async () => {
    const { phone } = await renderSignedInApp();
    await startPack('Quick');
    await takePhotos(1);
    const signing = blockCalls(phone, /sign$/);
    await pressControl('Done');
    await waitUntil(() => signing.calls.length);

    await pressControl('Back');
    signing.release();

    expect(await screen.findByText('1/5')).toBeVisible();
  });

  test('seals a full pack and continues in the same collection', async () => {
    await renderSignedInApp();
    await startPack('Quick', 'Unit 4B');
    await takePhotos(3);

    await pressControl('Seal and continue');
    await screen.findByText('Unit 4B (part 2)');
    await takePhotos(1);
    await pressControl('Done');
    await pressControl('Open collection');

    expect(await screen.findByText(/^3 photos/)).toBeVisible();
    expect(screen.getByText(/^1 photo/)).toBeVisible();
  });
});

describe('Photograph again', () => {
  test('signs the hash of the guide that was shown', async () => {
    const user = await createUser();
    const earlierPack = await createSealedPack(user, {
      title: 'Move-in',
      captures: [{}, { caption: 'Kitchen' }],
    });
    const { app } = await renderSignedInApp({ user });
    await pressControl('Move-in');
    await pressControl('Photograph again');
    await pressControl('Continue');

    await pressControl('Skip');
    await screen.findByText('Kitchen');
    await takePhotos(1);
    await pressControl('Done');
    await screen.findByText('Five layers');

    const { captures } = await app.api.getPack(app.vault.rows[0].id);
    expect(captures[0].record.reference_sha256).toBe(earlierPack.submission.captures[1].sha256);
  });
});

describe('Sealing', () => {
  test('offers Upgrade for a pack over the plan limit', async () => {
    const { app } = await renderSignedInApp({ sealedPackCount: 5 });
    await finishPack(app);

    await pressControl('Over limit');

    expect(await screen.findByText(/^Your plan has no packs left/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  });

  test('says how to seal a pack whose key the server has lost', async () => {
    const { app, user } = await renderSignedInApp();
    await deleteDeviceKeys(user);
    await finishPack(app);

    await pressControl('Failed');

    expect(await screen.findByText(/^The server has lost .* Reopen the pack and tap Done/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save a copy' })).toBeVisible();
  });

  test('names the capture that keeps a pack from being sealed', async () => {
    const { phone } = await renderSignedInApp();
    await startPack('Quick');
    await takePhotos(2);
    phone.files.get(listOriginalPaths(phone).find((path) => path.endsWith('/1.jpg')))[100] ^= 1;

    await pressControl('Done');

    expect(await screen.findByText(/Reopen the pack and discard Photo 2 to seal the rest\.$/)).toBeVisible();
  });
});
