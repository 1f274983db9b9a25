import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MOBILE_DIRECTORY, runExpo } from './run-expo';

const projectDirectories = [];
let appDirectory;
let manifest;

/** Runs in a copy of the app, so that a developer's own `android/` directory stays as it is. */
async function prebuildApp(environment = {}) {
  const projectDirectory = await mkdtemp(join(tmpdir(), 'android-prebuild-'));
  projectDirectories.push(projectDirectory);
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    await cp(join(MOBILE_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  await symlink(join(MOBILE_DIRECTORY, '../../node_modules'), join(projectDirectory, 'node_modules'));
  await writeFile(join(projectDirectory, 'google-services.json'), '{}');
  await runExpo('cli', ['prebuild', '--platform', 'android', '--no-install'], {
    projectDirectory,
    environment,
  });
  return join(projectDirectory, 'android/app');
}

function readXml(path) {
  return configPlugins.XML.readXMLAsync({ path: join(appDirectory, 'src', path) });
}

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].match(/^android\.permission\.(\w+)$/)[1])
    .sort();
}

beforeAll(async () => {
  appDirectory = await prebuildApp();
  ({ manifest } = await readXml('main/AndroidManifest.xml'));
}, 300_000);

afterAll(() => Promise.all(projectDirectories.map((directory) => rm(directory, { recursive: true }))));

test('the manifest requests only the permissions that the app uses', () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'VIBRATE',
  ]);
});

test.each([
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'ACCESS_BACKGROUND_LOCATION',
])('the manifest blocks %s', (permission) => {
  expect(listPermissions({ isRemoved: true })).toContain(permission);
});

test('the manifest disables backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])('all app data is excluded from %s', async (section) => {
  const resourceName = manifest.application[0].$['android:dataExtractionRules'].replace('@', '');

  const rules = (await readXml(`main/res/${resourceName}.xml`))['data-extraction-rules'][section][0];

  expect(rules.exclude.map(({ $ }) => `${$.domain}:${$.path}`)).toEqual([
    'root:.',
    'file:.',
    'database:.',
    'sharedpref:.',
    'external:.',
  ]);
});

test.each([
  ['main', 'false'],
  ['debug', 'true'],
])('the %s manifest sets usesCleartextTraffic to %s', async (sourceSet, expectedValue) => {
  const { application } = (await readXml(`${sourceSet}/AndroidManifest.xml`)).manifest;

  expect(application[0].$['android:usesCleartextTraffic']).toBe(expectedValue);
});

test('a build without GOOGLE_SERVICES_FILE applies no Firebase plugin', async () => {
  expect(await readFile(join(appDirectory, 'build.gradle'), 'utf8')).not.toMatch(
    /crashlytics|google-services/,
  );
});

test('a build with GOOGLE_SERVICES_FILE applies the Crashlytics plugin', async () => {
  const directory = await prebuildApp({ GOOGLE_SERVICES_FILE: './google-services.json' });

  expect(await readFile(join(directory, 'build.gradle'), 'utf8')).toContain(
    'com.google.firebase.crashlytics',
  );
}, 300_000);
