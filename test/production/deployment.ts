import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { onTestFinished, vi } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT, generateSecrets } from '../../apps/server/dev/development-environment';
import { DIST_DIRECTORY } from '../../apps/server/scripts/output-directories';
import { createSystemClock } from '../../apps/server/src/adapters/system-clock';
import { getSuccessBody, sendRequest } from '../../apps/server/test/support/send-request';
import { startNodeServer } from '../../apps/server/test/support/start-node-server';
import { createTestDatabase } from '../../apps/server/test/support/test-database';
import { startLocalServices } from './local-services';

const POSTGRES_ENVIRONMENT = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('PG')),
);

/** Signs up as the app does, and returns a user for the functions of the server's test support. */
async function signUp(url, mails) {
  const server = {
    clock: createSystemClock(),
    request: (method, pathOrUrl, options) => sendRequest(method, new URL(pathOrUrl, url), options),
  };
  const credentials = { email: `${randomUUID()}@example.com`, password: 'test-password' };
  getSuccessBody(await server.request('POST', '/auth/sign-up', { body: credentials }));
  const mail = await vi.waitUntil(() => mails.find(({ to }) => to.text === credentials.email), 30_000);
  const body = { ...credentials, code: mail.text.match(/^\d{6}$/m)[0] };
  const { access_token } = getSuccessBody(await server.request('POST', '/auth/verify-email', { body }));
  return {
    server,
    request: (method, path, body) => server.request(method, path, { body, accessToken: access_token }),
  };
}

/** The built entry points with a database, storage and settings of their own, removed when the test ends. */
export async function createDeployment({ distDirectory = DIST_DIRECTORY, settings } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'photo-proof-deployment-'));
  const [database, services] = await Promise.all([createTestDatabase(), startLocalServices()]);
  const serverProcesses = [];
  onTestFinished(async () => {
    await Promise.all(serverProcesses.map(({ stop }) => stop()));
    await Promise.all([services.close(), database.drop(), rm(directory, { recursive: true })]);
  });

  const port = await getPort({ host: '127.0.0.1' });
  const environment = {
    ...POSTGRES_ENVIRONMENT,
    ...DEVELOPMENT_ENVIRONMENT,
    ...generateSecrets(),
    MAIL_FROM: 'no-reply@example.com',
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    ...settings,
    ...services.environment,
    DATABASE_URL: database.url,
    STORAGE_DIRECTORY: path.join(directory, 'storage'),
  };
  const toOptions = (overrides) => ({ cwd: directory, env: { ...environment, ...overrides } });

  function runToExit([entryName, ...entryArguments], overrides) {
    const nodeArguments = [path.join(distDirectory, entryName), ...entryArguments];
    return new Promise((resolve) =>
      execFile(
        process.execPath,
        nodeArguments,
        { ...toOptions(overrides), timeout: 50_000 },
        (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
      ),
    );
  }

  return {
    environment,
    database,
    url: environment.PUBLIC_URL,
    runToExit,
    runAdmin: (...commandArguments) => runToExit(['admin.js', ...commandArguments]),
    signUp: () => signUp(environment.PUBLIC_URL, services.mails),
    async start() {
      const serverProcess = await startNodeServer([path.join(distDirectory, 'main.js')], toOptions());
      serverProcesses.push(serverProcess);
      return serverProcess;
    },
  };
}
