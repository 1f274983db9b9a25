import { truncate } from 'node:fs/promises';
import { decodeBase64 } from '@photo-proof/protocol';
import { createSimulatedTimestampAuthority } from '@photo-proof/protocol/dev/timestamp-authority';
import { describe, expect, test } from 'vitest';
import {
  changeStoredByte,
  createSealedPack,
  getStoredFilePath,
  sealPack,
  uploadPack,
} from '../../server/test/support/packs';
import { useTestServer } from '../../server/test/support/use-test-server';
import { createUser } from '../../server/test/support/users';
import {
  getCapture,
  getVerdictRegion,
  readCaptureStatuses,
  readLayerStatuses,
  readVerdict,
} from './support/read-report';
import { useBrowser } from './support/use-browser';

const server = useTestServer({ trustSimulatedRoot: true });
const { createPage, openReport } = useBrowser();

async function sealTwoPhotos(options) {
  return createSealedPack(await createUser(server), { captures: [{}, {}], ...options });
}

async function clickRetry(page) {
  const button = getVerdictRegion(page).getByRole('button', { name: 'Retry' });
  await button.click();
  await button.waitFor({ state: 'detached' });
}

/** Resolves when Photo 1 has its result. The download of Photo 2 never ends. */
async function openWithPendingDownload() {
  const pack = await sealTwoPhotos();
  // The clock belongs to the context.
  const page = await createPage({});
  await page.clock.install();
  await page.route('**/media/1', () => {});
  await Promise.all([page.waitForRequest('**/media/1'), page.goto(pack.verifyUrl)]);
  await page.clock.fastForward(5000);
  await getCapture(page, 'Photo 1').getByText('Unchanged').waitFor();
  return page;
}

describe('verdict', () => {
  test('says what, when and where in its first sentence', async () => {
    server.clock.set(new Date('2027-01-05T21:00:00.000Z'));
    const pack = await sealTwoPhotos();

    const page = await openReport(pack.verifyUrl);

    expect(await getVerdictRegion(page).getByRole('status').innerText()).toBe(
      'Verified\n\nThese 2 photos are unchanged since they were taken on 5 January 2027, near Denver.',
    );
  });

  test('names a photo with a changed byte and still shows the other layers', async () => {
    const pack = await sealTwoPhotos();
    await changeStoredByte(server, pack.id, 1);

    const page = await openReport(pack.verifyUrl);

    expect(await getVerdictRegion(page).innerText()).toContain(
      'Photo 2 is different from the one that was sealed.',
    );
    expect(await readLayerStatuses(page)).toEqual({
      hash: 'fail',
      server: 'pass',
      device_attest: 'pass',
      device_sign: 'pass',
      biometric: 'pass',
    });
  });

  test('fails a photo that was shortened in storage', async () => {
    const pack = await sealTwoPhotos();
    await truncate(getStoredFilePath(server, pack.id, 0), 100);

    const page = await openReport(pack.verifyUrl);

    expect(await readCaptureStatuses(page)).toEqual(['file_changed', 'unchanged']);
  });

  test('marks no photo as unchanged when the signatures fail', async () => {
    const pack = await sealTwoPhotos();
    const { body: json } = await server.request('GET', `${pack.verifyUrl}/pack.json`);
    json.manifest.title = 'Another title';
    const page = await createPage();
    await page.route('**/pack.json', (route) => route.fulfill({ json }));

    await page.goto(pack.verifyUrl);

    expect(await readVerdict(page)).toBe('failed');
    expect(await readCaptureStatuses(page)).toEqual(['unproven', 'unproven']);
  });

  test('marks a backdated seal time as not proven', async () => {
    const pack = await sealTwoPhotos();
    const { body: json } = await server.request('GET', `${pack.verifyUrl}/pack.json`);
    json.seal.sealed_at = '2020-01-05T21:00:00.000Z';
    const page = await createPage();
    await page.route('**/pack.json', (route) => route.fulfill({ json }));

    await page.goto(pack.verifyUrl);

    expect(await page.getByText('No valid seal covers').innerText()).toBe(
      'Not proven. These details are what the pack says of itself. No valid seal covers them all.',
    );
  });

  test('shows the attested hardware when only the integrity verdict is missing', async () => {
    const user = await createUser(server);
    const { body: seal } = await sealPack(user, await uploadPack(user), null);

    const page = await openReport(seal.verify_url);

    expect(await page.getByRole('main').innerText()).toContain('Secure hardware (TEE), Android 15');
  });

  test('shows a warning beside the verdict', async () => {
    const pack = await sealTwoPhotos({ captures: [{}, { location_status: 'mocked' }] });

    const page = await openReport(pack.verifyUrl);

    expect(await readVerdict(page)).toBe('caution');
    expect(await getVerdictRegion(page).getByRole('list').innerText()).toContain('Simulated location.');
  });

  test('shows finished results, a marked preview and no verdict while a download is pending', async () => {
    const page = await openWithPendingDownload();

    expect(await readCaptureStatuses(page)).toEqual(['unchanged', 'checking']);
    expect(await page.getByAltText('Unchecked preview of Photo 2').isVisible()).toBe(true);
    expect(await readLayerStatuses(page)).toMatchObject({ hash: 'checking', server: 'pass' });
    expect(await getVerdictRegion(page).getByRole('heading').innerText()).toBe('Checking');
  });

  test('downloads no original on a cellular link until the reader agrees', async () => {
    const pack = await sealTwoPhotos();
    const page = await createPage();
    await page.addInitScript(() =>
      Object.defineProperty(navigator.connection, 'type', { value: 'cellular' }),
    );
    const mediaUrls = [];
    page.on('request', (request) => request.url().includes('/media/') && mediaUrls.push(request.url()));

    await page.goto(pack.verifyUrl, { waitUntil: 'networkidle' });
    expect(mediaUrls).toEqual([]);
    await page.getByRole('button', { name: 'Download 0.1 MB and check' }).click();

    expect(await readVerdict(page)).toBe('verified');
    expect(mediaUrls).toContain(`${pack.verifyUrl}/media/0`);
  });
});

describe('what could not be checked', () => {
  test.each([
    ['a dropped connection', (route) => route.abort()],
    ['a server error', (route) => route.fulfill({ status: 503 })],
    ['a captive portal', (route) => route.fulfill({ contentType: 'text/html', body: '<p>Sign in' })],
    ['a truncated body', (route) => route.fulfill({ headers: { 'content-length': '400' }, body: 'partial' })],
  ])('is incomplete after %s and verified after Retry', async (_cause, failRequest) => {
    const pack = await sealTwoPhotos();
    const page = await createPage();
    await page.route('**/media/1', failRequest);

    await page.goto(pack.verifyUrl);
    expect(await readVerdict(page)).toBe('incomplete');
    await page.unrouteAll();
    await clickRetry(page);

    expect(await readVerdict(page)).toBe('verified');
  });

  test('is incomplete when a download stalls for 30 seconds', async () => {
    const page = await openWithPendingDownload();

    await page.clock.fastForward(30_000);

    expect(await readVerdict(page)).toBe('incomplete');
  });

  test('has no verdict until the timestamp verifier loads', async () => {
    const pack = await sealTwoPhotos();
    const authority = createSimulatedTimestampAuthority();
    const { body: packJson } = await server.request('GET', `${pack.verifyUrl}/pack.json`);
    const { body: keysJson } = await server.request('GET', '/keys');
    packJson.timestamp_tokens = [authority.issueToken(decodeBase64(packJson.server_sig))];
    keysJson.timestamp_root_certificates = [authority.rootCertificate];
    const page = await createPage();
    await page.route('**/pack.json', (route) => route.fulfill({ json: packJson }));
    await page.route('**/keys', (route) => route.fulfill({ json: keysJson }));
    await page.route('**/assets/*timestamp*.js', (route) => route.abort(), { times: 1 });

    await page.goto(pack.verifyUrl);
    expect(await readVerdict(page)).toBe('unchecked');
    await clickRetry(page);

    expect(await readVerdict(page)).toBe('verified');
    expect(await page.getByRole('main').innerText()).toContain('confirms that the seal existed by');
  });

  test('has no verdict until the trust document loads', async () => {
    const pack = await sealTwoPhotos();
    const page = await createPage();
    await page.route('**/keys', (route) => route.fulfill({ status: 503 }));

    await page.goto(pack.verifyUrl);
    expect(await readVerdict(page)).toBe('unchecked');
    await page.unrouteAll();
    await clickRetry(page);

    expect(await readVerdict(page)).toBe('verified');
  });

  test('is incomplete when the hash worker does not load', async () => {
    const pack = await sealTwoPhotos();
    const page = await createPage();
    await page.route('**/hash-worker-*.js', (route) => route.abort());

    await page.goto(pack.verifyUrl);

    expect(await readVerdict(page)).toBe('incomplete');
  });

  test.each([
    ['WebCrypto', () => delete Crypto.prototype.subtle],
    [
      'Ed25519',
      () => {
        const rejectCall = () => Promise.reject(new DOMException('Unrecognized name', 'NotSupportedError'));
        Object.assign(SubtleCrypto.prototype, { generateKey: rejectCall, importKey: rejectCall });
      },
    ],
  ])('reports an unsupported browser when it lacks %s', async (_feature, removeFeature) => {
    const pack = await sealTwoPhotos();
    const page = await createPage();
    await page.addInitScript(removeFeature);

    await page.goto(pack.verifyUrl);

    expect(await readVerdict(page)).toBe('unchecked');
    expect(await getVerdictRegion(page).innerText()).toContain('This browser cannot check the signatures.');
    expect(await readCaptureStatuses(page)).toEqual(['not_checked', 'not_checked']);
  });

  test('says that nothing was checked without JavaScript', async () => {
    const pack = await sealTwoPhotos();
    const page = await createPage({ javaScriptEnabled: false });

    await page.goto(pack.verifyUrl);

    expect(await page.getByRole('heading', { name: 'Nothing was checked' }).isVisible()).toBe(true);
  });
});
