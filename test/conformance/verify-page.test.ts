import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createSealedPack } from '../../apps/server/test/support/packs';
import { useTestServer } from '../../apps/server/test/support/use-test-server';
import { createUser } from '../../apps/server/test/support/users';
import { getOriginal, hashDisplayedBytes } from '../../apps/verify-page/test/support/read-picture';
import { readLayerStatuses, readVerdict } from '../../apps/verify-page/test/support/read-report';
import { useBrowser } from '../../apps/verify-page/test/support/use-browser';
import { DATA_DIRECTORY } from './data-directory';

const PACKS_DIRECTORY = path.join(DATA_DIRECTORY, 'packs');
const MEDIA_DIRECTORY = path.join(DATA_DIRECTORY, 'media');
const PACK_NAMES = readdirSync(PACKS_DIRECTORY).filter((name) => name !== 'SOURCE.md');
const MEDIA = readJson(path.join(MEDIA_DIRECTORY, 'expected.json'));

const server = useTestServer({ trustSimulatedRoot: true });
const { createPage, openReport } = useBrowser();

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

async function openSealedFile(file, kind) {
  const content = readFileSync(path.join(MEDIA_DIRECTORY, file));
  const pack = await createSealedPack(await createUser(server), { captures: [{ content, kind }] });
  return openReport(pack.verifyUrl);
}

/** Crops `image` to the photo's upright aspect ratio, which removes the mat around it in a screenshot. */
async function sampleGreyLevels(image, { displayWidth, displayHeight }) {
  const size = { width: 120, height: Math.round((120 * displayHeight) / displayWidth), fit: 'cover' };
  const cropped = await sharp(image).autoOrient().resize(size).png().toBuffer();
  return sharp(cropped).resize(8, 8, { fit: 'fill' }).greyscale().raw().toBuffer();
}

test.each(PACK_NAMES)('the pack %s gives its expected result', async (name) => {
  const directory = path.join(PACKS_DIRECTORY, name);
  const page = await createPage();
  await page.route('**/keys', (route) => route.fulfill({ path: path.join(directory, 'keys.json') }));
  await page.goto(`${server.url}/verify`);

  await page.getByLabel('Choose a folder').setInputFiles(directory);

  expect({
    verdict: await readVerdict(page),
    layers: await readLayerStatuses(page),
    warnings: await page
      .locator('[data-warning]')
      .evaluateAll((items) => items.map(({ dataset }) => dataset.warning)),
  }).toEqual(readJson(path.join(directory, 'expected.json')));
});

test.each(MEDIA.filter(({ file }) => file.endsWith('.jpg')))('$file is painted upright', async (photo) => {
  const page = await openSealedFile(photo.file, 'photo');

  const actual = await sampleGreyLevels(await getOriginal(page, 'Photo 1').screenshot(), photo);

  const expected = await sampleGreyLevels(path.join(MEDIA_DIRECTORY, photo.file), photo);
  const meanError =
    expected.reduce((sum, level, index) => sum + Math.abs(level - actual[index]), 0) / expected.length;
  expect(meanError).toBeLessThan(5);
});

test.each(MEDIA.filter(({ file }) => file.endsWith('.mp4')))(
  '$file seeks, upright, in its hashed bytes',
  async ({ file, sha256 }) => {
    const page = await openSealedFile(file, 'video');
    await page.getByRole('button', { name: 'Open Video 1' }).click();
    await page.getByRole('dialog').getByText('Unchanged').waitFor();
    const player = page.getByRole('dialog').locator('video');

    const frame = await player.evaluate(async (video) => {
      video.currentTime = 0.5;
      await new Promise((resolve) => (video.onseeked = resolve));
      return { width: video.videoWidth, height: video.videoHeight, time: video.currentTime };
    });

    expect(frame).toEqual({ width: 1080, height: 1920, time: 0.5 });
    expect(await hashDisplayedBytes(player)).toBe(sha256);
  },
);
