import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { SealKey } from './features/trust/seal-key';
import type { Ports } from './ports/ports';
import type { Settings } from './settings/settings';

/** What an entry point supplies. */
export interface ServerOptions extends Ports {
  settings: Settings;
  logger: Logger;
  /** The output of `npm run build:assets`. */
  assetsDirectory: string;
  /** Empty in production. */
  developmentRootFingerprints: string[];
}

/** A function takes the `Pick` of these that it uses. */
export interface Dependencies extends ServerOptions {
  database: Database;
  sealKey: SealKey;
}
