import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from 'vitest';
import { changeStoredByte, createPhoto, createSealedPack } from '../../server/test/support/packs';
import { useTestServer } from '../../server/test/support/use-test-server';
import { createUser } from '../../server/test/support/users';
import { createSharedCollection } from '../../server/test/support/collections';
import { getOriginal, hashDisplayedBytes } from './support/read-picture';
import { getCapture, getVerdictRegion, readLayerStatuses, readVerdict } from './support/read-report';
import { useBrowser } from './support/use-browser';

const server = useTestServer({ trustSimulatedRoot: true });
const { createPage, openReport } = useBrowser();

async function sealCaptures(captures) {
  return createSealedPack(await createUser(server), { captures });
}

function createPhotoClaimingSize(sideLength) {
  const photo = createPhoto();
  const frameHeaderOffset = photo.indexOf('ffc0', 0, 'hex');
  photo.writeUInt16BE(sideLength, frameHeaderOffset + 5);
  photo.writeUInt16BE(sideLength, frameHeaderOffset + 7);
  return photo;
}

describe('a capture', () => {
  test('shows its caption, local time, position and result', async () => {
    server.clock.set(new Date('2027-01-05T21:03:30.000Z'));
    const pack = await sealCaptures([{ caption: 'Kitchen', captured_at: '2027-01-05T21:03:22.000Z' }]);

    const page = await openReport(pack.verifyUrl);
    await getOriginal(page, 'Photo 1').waitFor();

    expect((await getCapture(page, 'Photo 1').innerText()).split(/\n+/).slice(0, 5)).toEqual([
      'PHOTO 1',
      'Unchanged',
      'Kitchen',
      '5 January 2027, 14:03:22 (UTC-07:00)',
      '39.73920, -104.99030 (within 8 m)',
    ]);
  });

  test('is displayed from the hashed bytes, without the network', async () => {
    const pack = await sealCaptures([{}]);
    const page = await openReport(pack.verifyUrl);

    await page.route('**/v/**', (route) => route.abort());

    expect(await hashDisplayedBytes(getOriginal(page, 'Photo 1'))).toBe(pack.submission.captures[0].sha256);
    expect(await page.getByAltText('Unchecked preview').count()).toBe(0);
  });

  test.each([
    ['is not an image', Buffer.from('<h1>Not a photo</h1>')],
    ['claims 225 megapixels', createPhotoClaimingSize(15_000)],
  ])('gets a placeholder when its file %s', async (_problem, content) => {
    const pack = await sealCaptures([{ content }]);

    const page = await openReport(pack.verifyUrl);
    await page.getByText('Cannot be displayed').waitFor();

    expect(await getCapture(page, 'Photo 1').innerText()).toContain('Unchanged');
  });

  test('downloads as the sealed bytes', async () => {
    const pack = await sealCaptures([{}]);
    const page = await openReport(pack.verifyUrl);

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('link', { name: 'Download original' }).click(),
    ]);

    expect(await readFile(await download.path())).toEqual(pack.files[0]);
  });
});

describe('a photo that did not fit in memory', () => {
  let pack;
  beforeAll(async () => {
    const content = Buffer.concat([createPhoto()], 24_000_000);
    const largePhoto = { content, sha256: createHash('sha256').update(content).digest('hex') };
    pack = await sealCaptures([...Array(6).fill(largePhoto), {}]);
  });

  /** The first photo fills the cache of a pack this large, and the last one is off screen. */
  async function openLargePack() {
    const page = await createPage();
    await page.setViewportSize({ width: 390, height: 400 });
    await page.goto(pack.verifyUrl);
    await readVerdict(page);
    return page;
  }

  test('is downloaded again when it scrolls into view', async () => {
    const page = await openLargePack();

    await Promise.all([
      page.waitForRequest('**/media/6'),
      getCapture(page, 'Photo 7').scrollIntoViewIfNeeded(),
    ]);

    expect(await hashDisplayedBytes(getOriginal(page, 'Photo 7'))).toBe(pack.submission.captures[6].sha256);
  });

  test('withdraws the verdict when the second download differs', async () => {
    const page = await openLargePack();
    await page.route('**/media/6', (route) =>
      route.fulfill({ contentType: 'image/jpeg', body: createPhoto() }),
    );

    await getCapture(page, 'Photo 7').scrollIntoViewIfNeeded();
    await getCapture(page, 'Photo 7').getByText('Different from the sealed file').waitFor();

    expect(await readVerdict(page)).toBe('failed');
  });
});

describe('the viewer', () => {
  async function openFirstPhoto() {
    const pack = await sealCaptures([{}, {}]);
    const page = await openReport(pack.verifyUrl);
    await page.getByRole('button', { name: 'Open Photo 1' }).press('Enter');
    await getOriginal(page.getByRole('dialog'), 'Photo 1').waitFor();
    return { pack, page, dialog: page.getByRole('dialog') };
  }

  test('moves to the next original with the arrow key', async () => {
    const { pack, page, dialog } = await openFirstPhoto();

    await page.keyboard.press('ArrowRight');

    expect(await hashDisplayedBytes(getOriginal(dialog, 'Photo 2'))).toBe(pack.submission.captures[1].sha256);
  });

  test('zooms with the plus key', async () => {
    const { page, dialog } = await openFirstPhoto();
    const getWidth = async () => (await getOriginal(dialog, 'Photo 1').boundingBox()).width;
    const initialWidth = await getWidth();

    await page.keyboard.press('+');

    await expect.poll(getWidth, { timeout: 10_000 }).toBeGreaterThan(initialWidth * 1.5);
  });

  test('returns the focus on Escape', async () => {
    const { page } = await openFirstPhoto();

    await page.keyboard.press('Escape');

    expect(await page.locator(':focus').getAttribute('aria-label')).toBe('Open Photo 1');
  });
});

test('a selective link keeps the ordinals and says how many captures are not shown', async () => {
  const user = await createUser(server);
  const pack = await createSealedPack(user, { captures: [{}, {}, {}] });
  const { body: link } = await user.request('POST', `/packs/${pack.id}/links`, { capture_indexes: [2] });

  const page = await openReport(link.verify_url);

  expect(await getVerdictRegion(page).getByRole('status').innerText()).toContain('1 of 3 captures is shown.');
  expect(await getCapture(page, 'Photo 3').getAttribute('data-status')).toBe('unchanged');
});

describe('a collection', () => {
  async function shareMoveInAndOut() {
    const user = await createUser(server);
    const moveIn = await createSealedPack(user, { title: 'Move-in' });
    const repeatedPhoto = { reference_sha256: moveIn.submission.captures[0].sha256, lat: 39.7393 };
    const moveOut = await createSealedPack(user, { title: 'Move-out', captures: [repeatedPhoto] });
    return {
      user,
      moveIn,
      moveOut,
      url: (await createSharedCollection(user, [moveIn, moveOut], '12 Elm St')).verifyUrl,
    };
  }

  test('shows the worst verdict of packs that verify separately', async () => {
    const { moveOut, url } = await shareMoveInAndOut();
    await changeStoredByte(server, moveOut.id, 0);

    const page = await openReport(url);

    expect(await readVerdict(page)).toBe('failed');
    expect((await readLayerStatuses(page.getByRole('article', { name: 'Move-in' }))).hash).toBe('pass');
    expect((await readLayerStatuses(page.getByRole('article', { name: 'Move-out' }))).hash).toBe('fail');
  });

  test('pairs a repeated photo with the earlier one', async () => {
    const { moveIn, url } = await shareMoveInAndOut();

    const pairs = (await openReport(url)).getByRole('list', { name: 'Pairs' });

    const before = getOriginal(pairs.getByRole('group', { name: 'Before' }), 'Photo 1');
    expect(await hashDisplayedBytes(before)).toBe(moveIn.submission.captures[0].sha256);
    expect(await pairs.innerText()).toContain('Taken 11 m apart');
  });

  test('shows the rest when one pack was deleted', async () => {
    const { user, moveIn, url } = await shareMoveInAndOut();
    await user.request('DELETE', `/packs/${moveIn.id}`);

    const page = await openReport(url);

    expect(await readVerdict(page)).toBe('verified');
    expect(await page.getByRole('main').innerText()).toContain(
      '1 pack of this collection is no longer available.',
    );
  });

  test('marks the grouping, the town and the map as not sealed', async () => {
    const { url } = await shareMoveInAndOut();

    const text = await (await openReport(url)).getByRole('main').innerText();

    expect(text).toContain('The grouping is the owner’s and is not sealed.');
    expect(text).toContain('The town is named by our server and is not sealed.');
    expect(text).toContain('The map is not sealed.');
  });
});
