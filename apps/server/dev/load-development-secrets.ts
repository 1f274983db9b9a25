import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Environment } from '../src/settings/parse-settings';
import { generateSecrets } from './development-environment';

/** Generated on the first start and kept, so that links and sessions survive a restart. */
export async function loadDevelopmentSecrets(dataDirectory: string): Promise<Environment> {
  const secretsPath = path.join(dataDirectory, 'development-secrets.json');
  if (!existsSync(secretsPath)) {
    await mkdir(dataDirectory, { recursive: true });
    await writeFile(secretsPath, JSON.stringify(generateSecrets()), { mode: 0o600 });
  }
  return JSON.parse(await readFile(secretsPath, 'utf8')) as Environment;
}
