import path from 'node:path';
import { createServiceAdapters } from './adapters/create-service-adapters';
import { createStorage } from './adapters/create-storage';
import { createInvoiceBilling } from './adapters/invoice-billing';
import { createSystemClock } from './adapters/system-clock';
import type { ServerOptions } from './dependencies';
import { createLogger } from './logger';
import { loadEnvironment } from './settings/load-environment';
import { parseSettings } from './settings/parse-settings';
import { serviceSettingsSchema } from './settings/service-settings';
import { settingsSchema } from './settings/settings';
import { storageSettingsSchema } from './settings/storage-settings';

/** The real adapters, for both production entry points: the server and the admin command. */
export async function createProductionOptions(): Promise<ServerOptions> {
  const settings = parseSettings(
    settingsSchema.extend(serviceSettingsSchema.shape).and(storageSettingsSchema),
    loadEnvironment(),
  );
  return {
    settings,
    logger: createLogger(settings.LOG_LEVEL),
    assetsDirectory: path.join(import.meta.dirname, 'assets'),
    developmentRootFingerprints: [],
    billing: createInvoiceBilling(settings),
    clock: createSystemClock(),
    storage: await createStorage(settings),
    ...createServiceAdapters(settings),
  };
}
