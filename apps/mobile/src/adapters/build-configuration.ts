import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { manufacturer, modelName } from 'expo-device';
import type { EmbeddedSettings } from '../../app.config';
import type { BuildSettings } from '../ports/ports';

/** The settings that app.config.ts embedded, with this phone's model and the installed version. */
export function readBuildConfiguration(): BuildSettings & EmbeddedSettings {
  const { apiUrl, ...settings } = Constants.expoConfig?.extra as EmbeddedSettings;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');
  return {
    ...settings,
    apiUrl,
    appVersion: nativeApplicationVersion ?? 'unknown',
    deviceModel: [manufacturer, modelName].filter(Boolean).join(' '),
  };
}
