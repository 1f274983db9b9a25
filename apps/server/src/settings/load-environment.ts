import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { Environment } from './parse-settings';

/** The process environment, over the `.env` file of the working directory. An empty value counts as unset. */
export function loadEnvironment(): Environment {
  // TextDecoder drops the byte order mark that Windows editors write.
  const fileText = existsSync('.env') ? new TextDecoder().decode(readFileSync('.env')) : '';
  const entries = Object.entries({ ...parseEnv(fileText), ...process.env });
  return Object.fromEntries(
    entries.map(([name, value]) => [name, value?.trim()]).filter(([, value]) => value),
  );
}
