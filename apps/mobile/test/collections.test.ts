import { finishPack, openCamera, sealNewPack, sealOpenPack, takePhotos, waitForSeal } from './support/packs';
import { dropResponse, interceptCalls } from './support/port-calls';
import { createSignedInPhone, restartApp } from './support/simulated-phone';
import { expirePack } from './support/test-server';
import { waitUntil } from './support/wait-until';

const DAY_MS = 86_400_000;
const NEW_COLLECTION = { id: null, name: 'Unit 4B' };

/** The server's collections as `{ name: [title of each pack] }`, once the queue has finished. */
async function listServerCollections(app) {
  await app.sealingQueue.resume();
  const details = await Promise.all(
    (await app.api.listCollections()).map(({ id }) => app.api.getCollection(id)),
  );
  return Object.fromEntries(details.map(({ name, packs }) => [name, packs.map((pack) => pack.title)]));
}

async function createCollection(app) {
  const id = await app.collections.create('Unit 4B');
  await app.collections.refresh();
  return app.collections.options.find((option) => option.id === id);
}

function listHashes(detail, field = 'sha256') {
  return detail.captures.map(({ record }) => record[field]);
}

describe('a collection', () => {
  test('named offline gets its packs after a restart, once they are sealed', async () => {
    const { app, phone } = await createSignedInPhone();
    phone.set({ isOnline: false });
    await finishPack(app, { title: 'Kitchen', collection: NEW_COLLECTION });
    await finishPack(app, { title: 'Bath', collection: app.collections.options[0] });

    const restartedApp = await restartApp(phone);
    phone.set({ isOnline: true });

    expect(await listServerCollections(restartedApp)).toEqual({ 'Unit 4B': ['Kitchen', 'Bath'] });
  });

  test('is created once although the response is lost', async () => {
    const { app, phone } = await createSignedInPhone();
    const stopDropping = interceptCalls(phone, 'PUT /collections', dropResponse);
    await sealNewPack(app, { title: 'Kitchen', collection: NEW_COLLECTION });
    await waitUntil(() => app.collections.isStale);

    stopDropping();

    expect(await listServerCollections(app)).toEqual({ 'Unit 4B': ['Kitchen'] });
  });

  test('deleted on another device neither blocks the seal nor comes back', async () => {
    const { app, user } = await createSignedInPhone();
    const collection = await createCollection(app);
    await user.request('DELETE', `/collections/${collection.id}`);

    const { id } = await sealNewPack(app, { collection });

    expect(await listServerCollections(app)).toEqual({});
    expect(app.collections.notices).toEqual([
      { packId: id, collectionName: 'Unit 4B', reason: 'collection_not_found' },
    ]);
  });

  test('that is full does not block the seal', async () => {
    const { app, phone } = await createSignedInPhone();
    const error = { code: 'collection_full', message: 'the limit is 50 packs' };
    interceptCalls(phone, /PUT \/collections\/.*\/packs/, () => Response.json({ error }, { status: 409 }));

    await sealNewPack(app, { collection: NEW_COLLECTION });
    await app.sealingQueue.resume();

    expect(app.collections.notices).toMatchObject([{ reason: 'collection_full' }]);
  });

  test('with a live link that the user was not told about does not get the pack', async () => {
    const { app, user } = await createSignedInPhone();
    const collection = await createCollection(app);
    await user.request('POST', `/collections/${collection.id}/links`, {});

    await sealNewPack(app, { collection });

    expect(await listServerCollections(app)).toEqual({ 'Unit 4B': [] });
    expect(app.collections.notices).toMatchObject([{ reason: 'has_live_link' }]);
  });

  test('with a live link that the user was told about gets the pack', async () => {
    const { app } = await createSignedInPhone();
    await app.collections.createLink((await createCollection(app)).id, {});

    await sealNewPack(app, { title: 'Kitchen', collection: app.collections.options[0] });

    expect(await listServerCollections(app)).toEqual({ 'Unit 4B': ['Kitchen'] });
  });

  test('that the user shares before its pack is sealed gets the pack', async () => {
    const { app } = await createSignedInPhone();
    const { packId, camera } = await openCamera(app, {
      title: 'Kitchen',
      photoCount: 1,
      collection: NEW_COLLECTION,
    });

    await app.collections.createLink(camera.collection.id, {});
    await sealOpenPack(app, packId);

    expect(await listServerCollections(app)).toEqual({ 'Unit 4B': ['Kitchen'] });
  });

  test.each([
    ['renamed', (collections, id) => collections.rename(id, 'Unit 5C'), 'Unit 5C'],
    ['deleted', (collections, id) => collections.delete(id), undefined],
  ])('that is %s changes the rows of the Vault at once', async (_name, change, expectedName) => {
    const { app } = await createSignedInPhone();
    await sealNewPack(app, { collection: NEW_COLLECTION });
    await app.sealingQueue.resume();

    await change(app.collections, app.vault.rows[0].collection.id);

    expect(app.vault.rows[0].collection?.name).toBe(expectedName);
  });
});

test('Seal and continue puts every part in one new collection', async () => {
  const { app } = await createSignedInPhone();
  const { camera: firstCamera } = await openCamera(app, { title: 'Move-in', photoCount: 1 });

  const secondCamera = app.getCamera(await firstCamera.finishAndContinue(NEW_COLLECTION));
  await secondCamera.capturePhoto();
  const thirdCamera = app.getCamera(await secondCamera.finishAndContinue(secondCamera.collection));
  await thirdCamera.capturePhoto();
  await thirdCamera.finish();

  expect(await listServerCollections(app)).toEqual({
    'Unit 4B': ['Move-in', 'Move-in (part 2)', 'Move-in (part 3)'],
  });
});

describe('Photograph again', () => {
  async function startRetake(app, earlierPackId, options = {}) {
    const retake = await app.planRetake(earlierPackId);
    return openCamera(app, {
      profile: retake.profile,
      collection: retake.collection ?? NEW_COLLECTION,
      retake,
      ...options,
    });
  }

  function countGuideImages(phone) {
    return [...phone.files.keys()].filter((path) => path.includes('/guides/')).length;
  }

  /** Seals a pack of one photo and opens Photograph again without starting a pack. Resolves to its id. */
  async function downloadGuide(app, phone) {
    const { id } = await sealNewPack(app);
    await app.planRetake(id);
    await waitUntil(() => countGuideImages(phone) === 1);
    return id;
  }

  test('references each guide that is not skipped, and nothing after the last', async () => {
    const { app } = await createSignedInPhone();
    const moveIn = await sealNewPack(app, { photoCount: 3 });
    const { packId, camera } = await startRetake(app, moveIn.id);

    await camera.capturePhoto();
    await camera.retake.skipGuide();
    await takePhotos(camera, 2);

    const [firstHash, , thirdHash] = listHashes(moveIn);
    expect(listHashes(await sealOpenPack(app, packId), 'reference_sha256')).toEqual([
      firstHash,
      thirdHash,
      null,
    ]);
  });

  test('returns to the guide of a discarded photo', async () => {
    const { app } = await createSignedInPhone();
    const moveIn = await sealNewPack(app, { photoCount: 2 });
    const { camera } = await startRetake(app, moveIn.id, { photoCount: 2 });

    await camera.discard(0);

    expect(camera.retake.guide).toMatchObject({ ordinal: 1, total: 2 });
  });

  test('puts both packs in one collection', async () => {
    const { app } = await createSignedInPhone();
    const moveIn = await sealNewPack(app, { title: 'Move-in' });
    const { packId } = await startRetake(app, moveIn.id, { title: 'Move-out', photoCount: 1 });

    await sealOpenPack(app, packId);

    expect(await listServerCollections(app)).toEqual({ 'Unit 4B': ['Move-in', 'Move-out'] });
  });

  test('iterates over all packs of the earlier visit, across a pack limit', async () => {
    const { app } = await createSignedInPhone();
    const collection = await createCollection(app);
    const firstPart = await sealNewPack(app, { photoCount: 2, collection });
    const secondPart = await sealNewPack(app, { photoCount: 2, collection });
    const { packId, camera } = await startRetake(app, firstPart.id, { profile: 'quick', photoCount: 3 });

    const nextPackId = await camera.finishAndContinue(camera.collection);
    await app.getCamera(nextPackId).capturePhoto();

    const retakes = [await waitForSeal(app, packId), await sealOpenPack(app, nextPackId)];
    expect(retakes.flatMap((retake) => listHashes(retake, 'reference_sha256'))).toEqual([
      ...listHashes(firstPart),
      ...listHashes(secondPart),
    ]);
  });

  test('excludes the packs of a later visit', async () => {
    const { app } = await createSignedInPhone();
    const moveIn = await sealNewPack(app, { photoCount: 2 });
    await sealOpenPack(app, (await startRetake(app, moveIn.id, { photoCount: 1 })).packId);

    expect((await app.planRetake(moveIn.id)).guideCount).toBe(2);
  });

  test('keeps its guide offline, after a restart with a cleared cache', async () => {
    const { app, phone } = await createSignedInPhone();
    const { packId } = await startRetake(app, (await sealNewPack(app)).id);
    await waitUntil(() => countGuideImages(phone) === 1);
    phone.set({ isOnline: false });
    phone.clearCache();

    const { guide } = (await restartApp(phone)).getCamera(packId).retake;

    expect(guide.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });

  test('starts offline 29 days after it was opened, after a restart with a cleared cache', async () => {
    const { app, phone } = await createSignedInPhone();
    const earlierPackId = await downloadGuide(app, phone);
    phone.set({ isOnline: false });
    phone.advanceTime(29 * DAY_MS);
    phone.clearCache();

    const { camera } = await startRetake(await restartApp(phone), earlierPackId);

    expect(camera.retake.guide.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });

  test('erases its guides 31 days after it was opened', async () => {
    const { app, phone } = await createSignedInPhone();
    await downloadGuide(app, phone);
    phone.set({ isOnline: false });
    phone.advanceTime(31 * DAY_MS);

    await (await restartApp(phone)).synchronize();

    expect(countGuideImages(phone)).toBe(0);
  });

  test.each([
    ['is deleted', (app, packId) => app.getPackDetail(packId).delete()],
    ['expires', (_app, packId) => expirePack(packId)],
  ])('erases its guides when the earlier pack %s', async (_name, removePack) => {
    const { app, phone } = await createSignedInPhone();
    const earlierPackId = await downloadGuide(app, phone);

    await removePack(app, earlierPackId);
    await app.synchronize();

    expect(countGuideImages(phone)).toBe(0);
  });

  test('keeps the guides of a deleted pack until the pack that repeats it is sealed', async () => {
    const { app, phone } = await createSignedInPhone();
    const earlierPackId = await downloadGuide(app, phone);
    const { packId } = await startRetake(app, earlierPackId, { photoCount: 1 });
    await app.getPackDetail(earlierPackId).delete();
    await app.synchronize();
    const countBeforeSeal = countGuideImages(phone);

    await sealOpenPack(app, packId);

    expect([countBeforeSeal, countGuideImages(phone)]).toEqual([1, 0]);
  });

  test('starts offline from the cached thumbnails', async () => {
    const { app, phone } = await createSignedInPhone();
    const { id } = await sealNewPack(app);
    const thumbnailUri = await waitUntil(() => app.getPackDetail(id).captures[0].thumbnailUri);
    phone.set({ isOnline: false });

    const { camera } = await startRetake(await restartApp(phone), id);

    expect(camera.retake.guide.uri).toBe(thumbnailUri);
  });

  test('is refused offline for a pack that was never opened', async () => {
    const { app, phone } = await createSignedInPhone({ sealedPackCount: 1 });
    phone.set({ isOnline: false });

    await expect(app.planRetake(app.vault.rows[0].id)).rejects.toMatchObject({ code: 'guide_unavailable' });
  });
});
