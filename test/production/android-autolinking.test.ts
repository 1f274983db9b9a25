import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MOBILE_DIRECTORY, runExpo } from './run-expo';

const MODULE_DIRECTORY = join(MOBILE_DIRECTORY, 'modules/photo-proof');
const KOTLIN_DIRECTORY = join(MODULE_DIRECTORY, 'android/src/main/java/app/photoproof/modules');

async function runAutolinking(command) {
  return JSON.parse(await runExpo('autolinking', [command, '--platform', 'android', '--json']));
}

async function findNames(path, pattern) {
  return [...(await readFile(path, 'utf8')).matchAll(pattern)].map((match) => match[1]).sort();
}

test('autolinking finds every Kotlin module class', async () => {
  const fileNames = (await readdir(KOTLIN_DIRECTORY)).filter((name) => name.endsWith('Module.kt'));

  const { modules } = await runAutolinking('resolve');

  const [project] = modules.find(({ packageName }) => packageName === 'photo-proof').projects;
  expect(project.modules.map(({ classifier }) => classifier)).toEqual(
    fileNames.map((name) => `app.photoproof.modules.${name.replace('.kt', '')}`),
  );
});

test('autolinking finds the camera and the libraries that it needs', async () => {
  const { dependencies } = await runAutolinking('react-native-config');

  expect(Object.keys(dependencies)).toEqual(
    expect.arrayContaining([
      'react-native-vision-camera',
      'react-native-nitro-modules',
      'react-native-nitro-image',
    ]),
  );
});

test.each([
  ['ClockModule.kt', 'native-clock.ts'],
  ['FilesModule.kt', 'native-files.ts'],
  ['KeyStoreModule.kt', 'native-key-store.ts'],
])('%s defines the functions that %s declares', async (kotlinName, typeScriptName) => {
  const definedNames = await findNames(join(KOTLIN_DIRECTORY, kotlinName), /Function\("(\w+)"\)/g);
  const declaredNames = await findNames(join(MODULE_DIRECTORY, 'src', typeScriptName), /^ {2}(\w+)\(/gm);

  expect(definedNames).not.toEqual([]);
  expect(definedNames).toEqual(declaredNames);
});
