import { expect, test } from 'vitest';
import { runExpo } from './run-expo';

async function readEmbeddedSettings(environment) {
  return JSON.parse(await runExpo('cli', ['config', '--type', 'public', '--json'], { environment })).extra;
}

test('a build is for Google Play by default, and hides purchases', async () => {
  expect((await readEmbeddedSettings({})).arePurchasesShown).toBe(false);
});

test('a directly distributed build shows purchases', async () => {
  expect((await readEmbeddedSettings({ ANDROID_DISTRIBUTION: 'direct' })).arePurchasesShown).toBe(true);
});

test('the server address is embedded without its trailing slash', async () => {
  const settings = await readEmbeddedSettings({ EXPO_PUBLIC_API_URL: 'https://proof.example.com/' });

  expect(settings.apiUrl).toBe('https://proof.example.com');
});

test('a malformed setting stops the build and is named', async () => {
  const environment = { GOOGLE_CLOUD_PROJECT_NUMBER: 'my-project' };

  await expect(runExpo('cli', ['config'], { environment })).rejects.toThrow('GOOGLE_CLOUD_PROJECT_NUMBER');
});
