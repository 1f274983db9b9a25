import { networkInterfaces } from 'node:os';
import type * as z from 'zod';
import { loadEnvironment } from '../src/settings/load-environment';
import { parseSettings } from '../src/settings/parse-settings';
import { serviceSettingsSchema } from '../src/settings/service-settings';
import { settingsSchema } from '../src/settings/settings';
import { storageSettingsSchema } from '../src/settings/storage-settings';
import { StartupError } from '../src/startup-error';
import { DEVELOPMENT_ENVIRONMENT } from './development-environment';
import { loadDevelopmentSecrets } from './load-development-secrets';
import { getDevelopmentDatabaseUrl } from './local-database';

const DATA_DIRECTORY = '.data';

const schema = settingsSchema
  .extend(serviceSettingsSchema.pick({ TIMESTAMP_AUTHORITY_URLS: true }).shape)
  .and(storageSettingsSchema);

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const entry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!entry)
    throw new StartupError(
      'This computer has no network address.\nSet PUBLIC_URL to a URL that the phone can reach.',
    );
  return entry.address;
}

/** The environment and `.env`, over defaults with which nothing needs to be set. */
export async function loadDevelopmentSettings(isOnNetwork: boolean): Promise<z.output<typeof schema>> {
  const environment = loadEnvironment();
  return parseSettings(schema, {
    ...DEVELOPMENT_ENVIRONMENT,
    ...(await loadDevelopmentSecrets(DATA_DIRECTORY)),
    ...(isOnNetwork && { HOST: '0.0.0.0' }),
    LOG_LEVEL: 'warn',
    STORAGE_DIRECTORY: `${DATA_DIRECTORY}/storage`,
    ...environment,
    DATABASE_URL: getDevelopmentDatabaseUrl(environment),
    PUBLIC_URL:
      environment.PUBLIC_URL ??
      `http://${isOnNetwork ? findNetworkAddress() : 'localhost'}:${environment.PORT ?? 3000}`,
  });
}
