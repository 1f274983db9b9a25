import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { changeStoredByte, createSealedPack } from '../../server/test/support/packs';
import { useTestServer } from '../../server/test/support/use-test-server';
import { createUser } from '../../server/test/support/users';
import { createSharedCollection } from '../../server/test/support/collections';
import { findAxeViolations } from './support/find-axe-violations';
import { getOriginal } from './support/read-picture';
import { readVerdict } from './support/read-report';
import { useBrowser } from './support/use-browser';

const server = useTestServer({ trustSimulatedRoot: true });
const { createPage, openPage, openReport } = useBrowser();

/** A collection with a pair, a video, a warning and a failure, and `text` in every field that users fill in. */
async function shareMixedCollection(text) {
  const user = await createUser(server);
  const before = await createSealedPack(user, {
    title: text,
    note: text,
    manifest: { capturer_name: text },
    captures: [{ caption: text }],
  });
  const reference_sha256 = before.submission.captures[0].sha256;
  const after = await createSealedPack(user, {
    biometric: false,
    captures: [{ reference_sha256 }, { location_status: 'mocked' }, { kind: 'video' }],
  });
  await changeStoredByte(server, after.id, 1);
  return (await createSharedCollection(user, [before, after], text)).verifyUrl;
}

async function expandDetails(page) {
  await page.getByText('What this does').first().click();
  await page.getByText('Every check').last().click();
  await page.getByText('Vouched by').first().waitFor();
}

describe('accessibility', () => {
  test.each(['light', 'dark'])(
    'axe reports nothing on a report or its viewer in the %s theme',
    async (colorScheme) => {
      const page = await openReport(await shareMixedCollection('Move-in'), { colorScheme });
      await expandDetails(page);

      expect(await findAxeViolations(page)).toEqual([]);
      await page.getByRole('button', { name: 'Open Photo 1' }).first().click();
      expect(await findAxeViolations(page)).toEqual([]);
    },
  );

  test('axe reports nothing on /verify', async () => {
    const page = await openPage(`${server.url}/verify`);

    expect(await findAxeViolations(page)).toEqual([]);
  });

  test('fits 320 px with unbroken text', async () => {
    const page = await openReport(await shareMixedCollection('W'.repeat(80)), {
      viewport: { width: 320, height: 568 },
    });
    await expandDetails(page);

    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });

  test('prints its address and no controls', async () => {
    const pack = await createSealedPack(await createUser(server));
    const page = await openReport(pack.verifyUrl);

    await page.emulateMedia({ media: 'print' });

    const text = await page.getByRole('main').innerText();
    expect(text).toContain(pack.verifyUrl);
    expect(text).not.toContain('Choose a file');
  });

  test('prints dark text in the dark theme', async () => {
    const pack = await createSealedPack(await createUser(server));
    const page = await openReport(pack.verifyUrl, { colorScheme: 'dark' });

    await page.emulateMedia({ media: 'print' });

    expect(await page.locator('h1').evaluate((heading) => getComputedStyle(heading).color)).toBe(
      'rgb(12, 34, 56)',
    );
  });
});

test('markup in a name, title, note or caption stays text', async () => {
  const markup = '<img src=x id=injected></title>&amp;';

  const page = await openReport(await shareMixedCollection(markup));

  expect(await page.locator('#injected').count()).toBe(0);
  expect(await page.getByRole('article').first().getByText(markup).count()).toBe(4);
  expect(await page.locator('h1').innerText()).toBe(markup);
});

test('offers the downloads in the paper size of the reader’s region', async () => {
  const { verifyUrl } = await createSealedPack(await createUser(server));

  const page = await createPage({ locale: 'en-GB' });
  await page.goto(`${verifyUrl}/?utm_source=chat`);
  await readVerdict(page);

  expect(await page.locator('#downloads li a').evaluateAll((links) => links.map(({ href }) => href))).toEqual(
    [
      `${verifyUrl}/report.pdf?paper=a4`,
      `${verifyUrl}/pack.zip`,
      `${verifyUrl}/court-bundle.zip?paper=a4`,
      `${verifyUrl}/pack.json`,
    ],
  );
});

describe('a visit', () => {
  async function recordVisit() {
    const pack = await createSealedPack(await createUser(server));
    const page = await createPage();
    const urls = [];
    page.on('request', (request) => urls.push(request.url()));
    await page.addInitScript(() => {
      window.violations = [];
      addEventListener('securitypolicyviolation', (event) => window.violations.push(event.violatedDirective));
    });
    await page.goto(pack.verifyUrl);
    await readVerdict(page);
    await page.getByRole('button', { name: 'Open Photo 1' }).click();
    await getOriginal(page.getByRole('dialog'), 'Photo 1').waitFor();
    return { page, urls };
  }

  test('makes no third-party request', async () => {
    const { urls } = await recordVisit();

    expect([...new Set(urls.map((url) => new URL(url).origin))]).toEqual([server.url]);
  });

  test('sets no cookie', async () => {
    const { page } = await recordVisit();

    expect(await page.context().cookies()).toEqual([]);
  });

  test('has no Content-Security-Policy violation', async () => {
    const { page } = await recordVisit();

    expect(await page.evaluate(() => window.violations)).toEqual([]);
  });

  test('loads at most 120 kB of gzipped JavaScript', async () => {
    const { urls } = await recordVisit();

    const scriptUrls = [...new Set(urls.filter((url) => url.endsWith('.js')))];
    const scripts = await Promise.all(scriptUrls.map((url) => server.request('GET', url)));

    const byteCount = scripts.reduce((sum, { bytes }) => sum + gzipSync(bytes).length, 0);
    expect(byteCount).toBeGreaterThan(0);
    expect(byteCount).toBeLessThanOrEqual(120_000);
  });
});
