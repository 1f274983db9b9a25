import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { DEVELOPMENT_ROOT_FINGERPRINT } from '@photo-proof/protocol/dev';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSealedPack } from '../../apps/server/test/support/packs';
import { sendRequest } from '../../apps/server/test/support/send-request';
import { getLayerStatuses } from '../../apps/server/test/support/verify-link';
import { createDeployment } from './deployment';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const installDirectory = await mkdtemp(path.join(tmpdir(), 'photo-proof-install-'));
const distDirectory = path.join(installDirectory, 'apps/server/dist');

// The steps of docs/operations.md.
beforeAll(async () => {
  const names = [
    'package.json',
    'package-lock.json',
    'apps/server/package.json',
    'apps/server/dist',
    'packages/api/package.json',
    'packages/protocol/package.json',
  ];
  for (const name of names) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(installDirectory, name), { recursive: true });
  }
  await promisify(execFile)(
    'npm',
    ['ci', '--omit=dev', '--workspace', 'apps/server', '--prefer-offline', '--no-audit'],
    {
      cwd: installDirectory,
    },
  );
}, 900_000);
afterAll(() => rm(installDirectory, { recursive: true }));

async function startDeployment() {
  const deployment = await createDeployment({ distDirectory });
  return { ...deployment, serverProcess: await deployment.start() };
}

async function readBundles() {
  const names = (await readdir(distDirectory)).filter((name) => name.endsWith('.js'));
  return (await Promise.all(names.map((name) => readFile(path.join(distDirectory, name), 'utf8')))).join(
    '\n',
  );
}

test('the installation holds no development tool and nothing of the phone app', async () => {
  const names = await readdir(path.join(installDirectory, 'node_modules'));

  expect(names.filter((name) => /^(fastify|expo|react-native|maildev|tsx|vitest)$/.test(name))).toEqual([
    'fastify',
  ]);
});

test('the bundles hold no dev or test module', async () => {
  const modulePaths = (await readBundles()).match(/(?<=^\/\/ )\S+\.tsx?$/gm);

  expect(modulePaths).toContain('src/main.ts');
  expect(modulePaths.filter((modulePath) => /(^|\/)(dev|test)\//.test(modulePath))).toEqual([]);
});

test('every bundle that is loaded on demand finds its packages', async () => {
  const names = (await readdir(distDirectory)).filter((name) => /-\w{8}\.js$/.test(name));
  const script = names.map((name) => `await import('./${name}');`).join('');

  const run = promisify(execFile)(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: distDirectory,
  });

  expect(script).toContain('s3-storage');
  await expect(run).resolves.toMatchObject({ stdout: '' });
});

test('it serves every page and document of a sealed pack', async () => {
  const { url, signUp } = await startDeployment();
  const { verifyUrl } = await createSealedPack(await signUp(), { title: 'Küche 台所' });
  const [scriptPath] = (await sendRequest('GET', verifyUrl)).text.match(/\/assets\/[\w.-]+\.js/);
  const expectedTypes = {
    [verifyUrl]: 'text/html',
    [`${verifyUrl}/view.json`]: 'application/json',
    [`${verifyUrl}/previews/0`]: 'image/jpeg',
    [`${verifyUrl}/map.png`]: 'image/png',
    [`${verifyUrl}/report.pdf`]: 'application/pdf',
    [`${verifyUrl}/court-bundle.zip`]: 'application/zip',
    [url + scriptPath]: expect.stringMatching(/javascript$/),
    [`${url}/protocol`]: 'text/html',
    [`${url}/account`]: 'text/html',
    [`${url}/openapi.json`]: 'application/json',
  };

  const actualTypes = {};
  for (const resourceUrl of Object.keys(expectedTypes)) {
    const { status, headers } = await sendRequest('GET', resourceUrl);
    actualTypes[resourceUrl] = status === 200 ? headers.get('content-type').split(';')[0] : status;
  }

  expect(actualTypes).toEqual(expectedTypes);
});

test('its trust document lists no development root', async () => {
  const { url } = await startDeployment();

  const { body, text } = await sendRequest('GET', `${url}/keys`);

  expect(body.development_root_fingerprints).toEqual([]);
  expect(text).not.toContain(DEVELOPMENT_ROOT_FINGERPRINT);
});

test('the simulated device passes no attestation', async () => {
  const { signUp } = await startDeployment();

  const { seal } = await createSealedPack(await signUp());

  expect(getLayerStatuses(seal.layer_results)).toMatchObject({ device_attest: 'fail', biometric: 'fail' });
});

test('the fake Google token signs nobody in', async () => {
  const { url } = await startDeployment();

  const response = await sendRequest('POST', `${url}/auth/google`, {
    body: { id_token: 'fake-google:user@gmail.com' },
  });

  expect(response.body.error.code).toBe('invalid_google_token');
});

test('an order is not paid by itself', async () => {
  const user = await (await startDeployment()).signUp();

  await user.request('POST', '/checkouts', { kind: 'plan', tier: 'pro', billing_period: 'month' });

  expect((await user.request('GET', '/me')).body).toMatchObject({
    tier: 'free',
    pending_payment: { kind: 'plan' },
  });
});

test('it prints only JSON until SIGTERM ends it with 0', async () => {
  const { serverProcess, signUp } = await startDeployment();
  await createSealedPack(await signUp());

  const exitCode = await serverProcess.stop('SIGTERM');

  expect([exitCode, serverProcess.outputLines.filter((line) => !line.startsWith('{"level"'))]).toEqual([
    0,
    [],
  ]);
});

test('it names each missing setting that .env.example requires', async () => {
  const example = await readFile(path.join(ROOT_DIRECTORY, '.env.example'), 'utf8');
  // SMTP_URL stays set, like every address of an outside service in these tests.
  const names = example.match(/^\w+(?==$)/gm).filter((name) => name !== 'SMTP_URL');
  const { runToExit } = await createDeployment({ distDirectory });

  const { exitCode, stderr } = await runToExit(
    ['main.js'],
    Object.fromEntries(names.map((name) => [name, ''])),
  );

  expect([exitCode, stderr.match(/^\w+(?= is not set)/gm).sort()]).toEqual([1, names.sort()]);
});

test.each([
  ['SEAL_PRIVATE_KEY', 'not-a-key', 'SEAL_PRIVATE_KEY is malformed: expected a base64 PKCS #8 Ed25519 key.'],
  ['STORAGE', 'tape', 'STORAGE is malformed: expected disk or s3.'],
  ['STORAGE_DIRECTORY', path.join(distDirectory, 'main.js'), 'Cannot write to the storage: ENOTDIR'],
])('it refuses a wrong %s in two lines', async (name, value, expectedMessage) => {
  const { runToExit } = await createDeployment({ distDirectory });

  const { stderr } = await runToExit(['main.js'], { [name]: value });

  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedMessage), expect.any(String)]);
});
