// The entry point of one process of `startCluster`: the real server and worker, with ports that the test controls.
import { createFakeAttestor } from '../../dev/fake-attestor';
import { createFakeBilling } from '../../dev/fake-billing';
import { createFakeGoogleIdentity } from '../../dev/fake-google-identity';
import { createFakeRevocationSource } from '../../dev/fake-revocation-source';
import { createDiskStorage } from '../../src/adapters/disk-storage';
import { closeOnSignal } from '../../src/close-on-signal';
import { createLogger } from '../../src/logger';
import { parseSettings } from '../../src/settings/parse-settings';
import { settingsSchema } from '../../src/settings/settings';
import { startServer } from '../../src/start-server';
import { createFailingStorage } from './failing-storage';
import { createFakeClock } from './fake-clock';

const armedPoints = new Set();
process.on('message', ({ failStorageAt }) => armedPoints.add(failStorageAt));
process.on('disconnect', () => process.exit(1));

const clock = createFakeClock();
clock.set(process.env.TEST_START_TIME);

const server = await startServer({
  settings: parseSettings(settingsSchema, process.env),
  logger: createLogger('info'),
  assetsDirectory: process.env.TEST_ASSETS_DIRECTORY,
  developmentRootFingerprints: [],
  attestor: createFakeAttestor(),
  billing: createFakeBilling(),
  clock,
  googleIdentity: createFakeGoogleIdentity(),
  mailer: {
    async sendMail(mail) {
      process.send({ mail });
      if (mail.to === process.env.TEST_HANGING_RECIPIENT) await new Promise(() => {});
    },
  },
  revocationSource: createFakeRevocationSource(),
  storage: createFailingStorage(createDiskStorage(process.env.STORAGE_DIRECTORY), armedPoints, (point) =>
    process.send({ storageFailedAt: point }),
  ),
  timestampAuthorities: [],
});
closeOnSignal(server.close);
server.dependencies.logger.info({ port: server.port }, 'server started');
