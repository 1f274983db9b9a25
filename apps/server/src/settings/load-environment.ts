import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { Environment } from './parse-settings';

/** The process environment, over the `.env` file of the working directory. */
export function loadEnvironment(): Environment {
  // TextDecoder drops the byte order mark that Windows editors write.
  const fileText = existsSync('.env') ? new TextDecoder().decode(readFileSync('.env')) : '';
  return { ...parseEnv(fileText), ...process.env };
}
