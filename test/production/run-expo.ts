import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');

/** Runs one of the `expo` package's programs offline, ignoring any `.env`, and returns its standard output. */
export async function runExpo(
  program: 'cli' | 'autolinking',
  args: string[],
  { projectDirectory = MOBILE_DIRECTORY, environment = {} } = {},
): Promise<string> {
  const programPath = createRequire(join(MOBILE_DIRECTORY, 'package.json')).resolve(`expo/bin/${program}`);
  const { PATH, HOME } = process.env;
  const { stdout } = await promisify(execFile)(process.execPath, [programPath, ...args], {
    cwd: projectDirectory,
    env: {
      PATH,
      HOME,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...environment,
    },
  });
  return stdout;
}
