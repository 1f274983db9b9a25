import { execFile } from 'node:child_process';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { exitOnStartupError } from '../src/startup-error';
import { startMailCatcher } from './mail-catcher';
import type { MetroTarget } from './start-metro';

const BUILD_SCRIPT_PATH = path.resolve(import.meta.dirname, '../scripts/build-assets.ts');

const { values } = parseArgs({ options: { metro: { type: 'string' } } });

// Each of these three takes seconds on a fresh clone. The import goes last, because it blocks this thread.
const mailCatcher = await startMailCatcher();
const assetBuild = promisify(execFile)(process.execPath, ['--import', 'tsx', BUILD_SCRIPT_PATH]);
const [{ startDevelopment }] = await Promise.all([import('./start-development'), assetBuild]);
await startDevelopment(mailCatcher, values.metro as MetroTarget | undefined).catch(exitOnStartupError);
