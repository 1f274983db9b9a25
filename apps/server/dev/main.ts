import { execFile } from 'node:child_process';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { exitOnStartupError } from '../src/startup-error';
import { startMailCatcher } from './mail-catcher';
import type { MetroTarget } from './start-metro';

const BUILD_SCRIPT_PATH = path.resolve(import.meta.dirname, '../scripts/build-assets.ts');

const { values } = parseArgs({ options: { metro: { type: 'string' } } });

// Each of these takes seconds on a fresh clone, and each runs in its own thread or process.
const [{ startDevelopment }, mailCatcher] = await Promise.all([
  import('./start-development'),
  startMailCatcher(),
  promisify(execFile)(process.execPath, ['--import', 'tsx', BUILD_SCRIPT_PATH]),
]);
await startDevelopment(mailCatcher, values.metro as MetroTarget | undefined).catch(exitOnStartupError);
