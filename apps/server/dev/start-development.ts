import { DEVELOPMENT_ROOT_FINGERPRINT } from '@photo-proof/protocol/dev';
import { ASSETS_DIRECTORY } from '../scripts/output-directories';
import { createStorage } from '../src/adapters/create-storage';
import { createHttpTimestampAuthority } from '../src/adapters/http-timestamp-authority';
import { createSmtpMailer } from '../src/adapters/smtp-mailer';
import { createSystemClock } from '../src/adapters/system-clock';
import { closeOnSignal } from '../src/close-on-signal';
import { createLogger } from '../src/logger';
import { startServer } from '../src/start-server';
import { allowBrowserPreview } from './allow-browser-preview';
import { createDemoCaptures } from './demo-pack';
import { createFakeAttestor } from './fake-attestor';
import { createFakeBilling } from './fake-billing';
import { createFakeGoogleIdentity } from './fake-google-identity';
import { createFakeRevocationSource } from './fake-revocation-source';
import { loadDevelopmentSettings } from './load-development-settings';
import { createDatabaseIfMissing } from './local-database';
import type { MailCatcher } from './mail-catcher';
import { DEMO_ACCOUNT, seedDemo } from './seed-demo';
import { startMetro, type MetroTarget } from './start-metro';

export async function startDevelopment(
  mailCatcher: MailCatcher,
  metroTarget: MetroTarget | undefined,
): Promise<void> {
  const settings = await loadDevelopmentSettings(metroTarget === 'phone');
  // Drawn on other threads while this one waits for PostgreSQL.
  const demoCaptures = createDemoCaptures();
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const smtpMailer = createSmtpMailer(mailCatcher.smtpUrl, 'Photo Proof <no-reply@example.com>');

  const server = await startServer(
    {
      settings,
      logger: createLogger(settings.LOG_LEVEL),
      assetsDirectory: ASSETS_DIRECTORY,
      developmentRootFingerprints: [DEVELOPMENT_ROOT_FINGERPRINT],
      attestor: createFakeAttestor(),
      billing: createFakeBilling(),
      clock: createSystemClock(),
      googleIdentity: createFakeGoogleIdentity(),
      mailer: { sendMail: (mail) => mailCatcher.waitUntilListening().then(() => smtpMailer.sendMail(mail)) },
      revocationSource: createFakeRevocationSource(),
      storage: await createStorage(settings),
      timestampAuthorities: settings.TIMESTAMP_AUTHORITY_URLS.map((url) => createHttpTimestampAuthority(url)),
    },
    allowBrowserPreview,
  );
  const metro = metroTarget && (await startMetro(metroTarget, settings.PUBLIC_URL));
  closeOnSignal(async () => {
    await Promise.all([metro?.close(), server.close()]);
    await mailCatcher.close();
  });

  const [verifyUrl] = await Promise.all([
    seedDemo(server.dependencies, demoCaptures),
    metro?.waitUntilListening(),
    mailCatcher.waitUntilListening(),
  ]);
  const appHost = metroTarget === 'phone' ? new URL(settings.PUBLIC_URL).hostname : 'localhost';
  const lines = [
    metro && `App           http://${appHost}:${metro.port}`,
    `Demo account  ${DEMO_ACCOUNT.email} / ${DEMO_ACCOUNT.password}`,
    `Server        ${settings.PUBLIC_URL}`,
    `Mail inbox    ${mailCatcher.webUrl}`,
    `Verify link   ${verifyUrl}`,
  ];
  console.log(
    `\nPhoto Proof Capture is running. Ctrl-C stops it.\n\n  ${lines.filter(Boolean).join('\n  ')}\n`,
  );
}
