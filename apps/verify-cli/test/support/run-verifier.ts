import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { FIXTURE_DIRECTORY } from '../../../../packages/protocol/test/support/fixture-pack';

/** Built by `npm run build:assets`, which the test scripts run first. */
export const VERIFIER_PATH = path.join(import.meta.dirname, '../../dist/verify.mjs');
export const FIXTURE_KEYS_PATH = path.join(FIXTURE_DIRECTORY, 'keys.json');

export function runVerifier(args, options = {}) {
  return spawnSync(process.execPath, [VERIFIER_PATH, ...args], { encoding: 'utf8', ...options });
}

/** The fixture's trust document also lists the keys of every simulated pack. */
export function verifyInput(inputPath, ...flags) {
  return runVerifier([inputPath, '--keys', FIXTURE_KEYS_PATH, ...flags]);
}

export function verifyAsJson(inputPath) {
  const { status, stdout } = verifyInput(inputPath, '--json');
  return { status, ...JSON.parse(stdout) };
}
