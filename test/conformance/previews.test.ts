import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { downloadReport } from '../../apps/server/test/documents/read-pdf';
import { createSealedPack } from '../../apps/server/test/support/packs';
import { useTestServer } from '../../apps/server/test/support/use-test-server';
import { createUser } from '../../apps/server/test/support/users';
import { launchChromium } from '../support/launch-chromium';
import { DATA_DIRECTORY } from './data-directory';

const MEDIA_DIRECTORY = path.join(DATA_DIRECTORY, 'media');
const SAMPLES = JSON.parse(readFileSync(path.join(MEDIA_DIRECTORY, 'expected.json'), 'utf8'));
const GRID_SIZE = 16;
/** Of 255. Each sample differs from its own mirror image by more than this. */
const MAX_MEAN_DIFFERENCE = 5;

const server = useTestServer({ trustSimulatedRoot: true });
let browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser?.close());

/** The reference: Chromium applies the EXIF orientation with code that the server does not share. */
async function renderInChromium(content) {
  const page = await browser.newPage({ viewport: { width: 320, height: 320 } });
  await page.setContent(
    `<body style="margin: 0"><img width="320" height="320" style="display: block" src="data:image/jpeg;base64,${content.toString('base64')}">`,
  );
  const screenshot = await page.screenshot();
  await page.close();
  return screenshot;
}

async function getMeanDifference(...images) {
  const [first, second] = await Promise.all(
    images.map((image) => image.resize(GRID_SIZE, GRID_SIZE, { fit: 'fill' }).greyscale().raw().toBuffer()),
  );
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length;
}

describe.each(SAMPLES.filter(({ file }) => file.endsWith('.jpg')))(
  '$file',
  ({ file, displayWidth, displayHeight }) => {
    let pack;
    let reference;

    beforeAll(async () => {
      const content = readFileSync(path.join(MEDIA_DIRECTORY, file));
      pack = await createSealedPack(await createUser(server), { captures: [{ content }] });
      reference = await renderInChromium(content);
    });

    async function expectUpright(image) {
      const { width, height } = await image.metadata();
      expect(width / height).toBeCloseTo(displayWidth / displayHeight, 1);
      expect(await getMeanDifference(image.clone(), sharp(reference))).toBeLessThan(MAX_MEAN_DIFFERENCE);
      expect(await getMeanDifference(image.clone().flop(), sharp(reference))).toBeGreaterThan(
        MAX_MEAN_DIFFERENCE,
      );
    }

    test.each(['previews', 'thumbnails'])('is upright in %s', async (route) => {
      const response = await server.request('GET', `/v/${pack.slug}/${route}/0`);

      // Decoded in full first: shrinking a small JPEG while it is decoded crops its last pixels.
      await expectUpright(sharp(await sharp(response.bytes).png().toBuffer()));
    });

    test('is upright in the PDF', async () => {
      const { pages } = await downloadReport(server, pack);

      await expectUpright((await pages[1].readImages())[0]);
    });
  },
);

test.each(SAMPLES.filter(({ file }) => file.endsWith('.mp4')))(
  '$file is in the PDF with its hash',
  async ({ file, sha256 }) => {
    const content = readFileSync(path.join(MEDIA_DIRECTORY, file));
    const pack = await createSealedPack(await createUser(server), { captures: [{ kind: 'video', content }] });

    const { text, textWithoutSpaces } = await downloadReport(server, pack);

    expect(text).toContain('Video 1 Unchanged');
    expect(textWithoutSpaces).toContain(sha256);
  },
);
