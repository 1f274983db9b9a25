import { waitUntil } from './wait-until';

/** Starts a pack, opens its camera and takes `photoCount` photos. */
export async function openCamera(app, { photoCount = 0, ...options } = {}) {
  const packId = await app.unsealedPacks.start({ profile: 'standard', title: null, note: null, ...options });
  const camera = app.getCamera(packId);
  camera.activate();
  await takePhotos(camera, photoCount);
  return { packId, camera };
}

export async function takePhotos(camera, photoCount) {
  for (let count = 0; count < photoCount; count++) await camera.capturePhoto();
}

/** Takes the photos and taps Done. Resolves to the pack's id. */
export async function finishPack(app, options = {}) {
  const { packId, camera } = await openCamera(app, { photoCount: 1, ...options });
  if (!(await camera.finish())) throw new Error(`finish failed with ${camera.error}`);
  return packId;
}

/** Resolves to the server's detail of the sealed pack. */
export async function waitForSeal(app, packId) {
  await waitUntil(() => app.sealingQueue.getProgress(packId).step === 'sealed');
  return app.api.getPack(packId);
}

/** Resolves to the unsealed pack once an attempt to seal it has failed. */
export async function waitForError(app, packId) {
  await waitUntil(() => app.unsealedPacks.find(packId).errorCode);
  return app.unsealedPacks.find(packId);
}

export async function sealOpenPack(app, packId) {
  await app.getCamera(packId).finish();
  return waitForSeal(app, packId);
}

export async function sealNewPack(app, options = {}) {
  return waitForSeal(app, await finishPack(app, options));
}

export function getLayerStatus(detail, layerName) {
  return detail.layer_results.find(({ layer }) => layer === layerName).status;
}

export function listOriginalPaths(phone) {
  return [...phone.files.keys()].filter((path) => path.includes('/media/'));
}
