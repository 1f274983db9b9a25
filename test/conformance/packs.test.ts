import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { runVerifier } from '../../apps/verify-cli/test/support/run-verifier';
import { DATA_DIRECTORY } from './data-directory';

const PACKS_DIRECTORY = path.join(DATA_DIRECTORY, 'packs');
const EXIT_CODES = { verified: 0, failed: 1, caution: 3, incomplete: 3 };

const packNames = readdirSync(PACKS_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

test.each(packNames)('the independent pack "%s" gives its expected result', (name) => {
  const directory = path.join(PACKS_DIRECTORY, name);
  const expected = JSON.parse(readFileSync(path.join(directory, 'expected.json'), 'utf8'));

  const { status, stdout } = runVerifier([directory, '--keys', path.join(directory, 'keys.json'), '--json']);

  const { verdict, layers, warnings } = JSON.parse(stdout);
  expect({
    verdict,
    layers: Object.fromEntries(layers.map((result) => [result.layer, result.status])),
    warnings: warnings.map(({ code }) => code),
  }).toEqual(expected);
  expect(status).toBe(EXIT_CODES[expected.verdict]);
});
