import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { MOBILE_DIRECTORY, runExpo } from './run-expo';

const DEVELOPMENT_CODE =
  /apps\/mobile-dev\/|(apps|packages)\/[\w-]+\/(dev|test)\/|node_modules\/(sql\.js|jpeg-js|@noble\/curves|react-native-web|react-dom)\//;
// Node provides these, so the Jest tests would not notice their use.
const APIS_MISSING_ON_HERMES =
  /\.(toSorted|isWellFormed|toWellFormed|throwIfAborted)\(|\bIntl\.(DisplayNames|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)\b|\b(crypto|Buffer)\.\w/;

let modules;

beforeAll(async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'android-export-'));
  await runExpo('cli', ['export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory]);

  const fileNames = await readdir(outputDirectory, { recursive: true });
  const mapPath = join(
    outputDirectory,
    fileNames.find((name) => name.endsWith('.hbc.map')),
  );
  const { sources, sourcesContent } = JSON.parse(await readFile(mapPath, 'utf8'));
  modules = sources.map((path, index) => ({ path, source: sourcesContent[index] }));
  return () => rm(outputDirectory, { recursive: true });
}, 900_000);

test('the bundle holds every production adapter', async () => {
  const adapterNames = await readdir(join(MOBILE_DIRECTORY, 'src/adapters'));

  const missingNames = adapterNames.filter(
    (name) => !modules.some(({ path }) => path.endsWith(`apps/mobile/src/adapters/${name}`)),
  );

  expect(missingNames).toEqual([]);
});

test('the bundle holds no fake, simulated device or browser renderer', () => {
  expect(modules.map(({ path }) => path).filter((path) => DEVELOPMENT_CODE.test(path))).toEqual([]);
});

test('the bundled project code uses no API that Hermes lacks', () => {
  const offendingModules = modules.filter(
    ({ path, source }) => !path.includes('node_modules/') && source?.match(APIS_MISSING_ON_HERMES),
  );

  expect(offendingModules.map(({ path }) => path)).toEqual([]);
});
