import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEVELOPMENT_ROOT_FINGERPRINT } from '@photo-proof/protocol/dev';
import { runOnce } from 'graphile-worker';
import { DEVELOPMENT_ENVIRONMENT, generateSecrets } from '../../dev/development-environment';
import { createFakeAttestor } from '../../dev/fake-attestor';
import { createFakeBilling } from '../../dev/fake-billing';
import { createFakeGoogleIdentity } from '../../dev/fake-google-identity';
import { createFakeRevocationSource } from '../../dev/fake-revocation-source';
import { ASSETS_DIRECTORY } from '../../scripts/output-directories';
import { createDiskStorage } from '../../src/adapters/disk-storage';
import { createDependencies } from '../../src/create-dependencies';
import { buildApp } from '../../src/http/build-app';
import { createRunnerOptions } from '../../src/jobs/worker';
import { createLogger } from '../../src/logger';
import { registerRoutes } from '../../src/register-routes';
import { parseSettings } from '../../src/settings/parse-settings';
import { settingsSchema } from '../../src/settings/settings';
import { createFakeClock } from './fake-clock';
import { createFakeMailer } from './fake-mailer';
import { sendRequest } from './send-request';
import { createTestDatabase } from './test-database';

/**
 * The real app on a free port, with its own database and storage. No worker runs: a test runs jobs itself.
 * With `trustSimulatedRoot` the simulated device counts as a real phone, so that a pack can be `verified`.
 */
export async function startTestServer({ ports, environment, trustSimulatedRoot = false } = {}) {
  const testDatabase = await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'photo-proof-storage-'));
  const settings = parseSettings(settingsSchema, {
    ...DEVELOPMENT_ENVIRONMENT,
    ...generateSecrets(),
    DATABASE_URL: testDatabase.url,
    DATABASE_POOL_SIZE: '6',
    PUBLIC_URL: 'http://127.0.0.1',
    EXTRA_ATTESTATION_ROOT_FINGERPRINTS: trustSimulatedRoot ? DEVELOPMENT_ROOT_FINGERPRINT : '',
    ...environment,
  });

  const logLines = [];
  const dependencies = await createDependencies({
    settings,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    assetsDirectory: ASSETS_DIRECTORY,
    developmentRootFingerprints: trustSimulatedRoot ? [] : [DEVELOPMENT_ROOT_FINGERPRINT],
    attestor: createFakeAttestor(),
    billing: createFakeBilling(),
    clock: createFakeClock(),
    googleIdentity: createFakeGoogleIdentity(),
    mailer: createFakeMailer(),
    revocationSource: createFakeRevocationSource(),
    storage: createDiskStorage(storageDirectory),
    timestampAuthorities: [],
    ...ports,
  });

  const app = await buildApp(dependencies);
  await registerRoutes(app, dependencies);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  settings.PUBLIC_URL = environment?.PUBLIC_URL ?? url;

  return {
    url,
    app,
    dependencies,
    database: dependencies.database,
    clock: dependencies.clock,
    mailer: dependencies.mailer,
    storageDirectory,
    databaseUrl: settings.DATABASE_URL,
    logLines,
    request: (method, pathOrUrl, options) => sendRequest(method, new URL(pathOrUrl, url), options),
    runQueuedJobs: () => runOnce(createRunnerOptions(dependencies)),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await dependencies.database.destroy();
      await Promise.all([testDatabase.drop(), rm(storageDirectory, { recursive: true, force: true })]);
    },
  };
}
