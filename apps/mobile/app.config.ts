import type { ExpoConfig } from 'expo/config';
import * as z from 'zod';
import { version } from './package.json';

/** What the app reads at run time through expo-constants. */
export interface EmbeddedSettings {
  /** A development build receives it from Metro instead. */
  apiUrl?: string;
  arePurchasesShown: boolean;
  googleWebClientId?: string;
  googleCloudProjectNumber?: string;
}

const BAND_COLOR = '#0B3157';

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https?$/ }).optional(),
  ANDROID_DISTRIBUTION: z.enum(['play', 'direct']).default('play'),
  ANDROID_PACKAGE_NAME: z.string().default('app.photoproof.capture'),
  ANDROID_VERSION_CODE: z.coerce.number().int().positive().default(1),
  GOOGLE_CLOUD_PROJECT_NUMBER: z
    .string()
    .regex(/^\d+$/, 'expected the project number, not its id')
    .optional(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().endsWith('.apps.googleusercontent.com').optional(),
});

function readEnvironment(): z.infer<typeof environmentSchema> {
  const nonEmptyEntries = Object.entries(process.env).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export default function createConfig(): ExpoConfig {
  const environment = readEnvironment();
  // These plugins fail without google-services.json.
  const crashlyticsPlugins = environment.GOOGLE_SERVICES_FILE
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

  return {
    name: 'Photo Proof',
    slug: 'photo-proof-capture',
    version,
    platforms: ['android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: BAND_COLOR,
    android: {
      package: environment.ANDROID_PACKAGE_NAME,
      versionCode: environment.ANDROID_VERSION_CODE,
      googleServicesFile: environment.GOOGLE_SERVICES_FILE,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        monochromeImage: './assets/adaptive-icon-foreground.png',
        backgroundImage: './assets/adaptive-icon-background.png',
      },
      permissions: [
        'CAMERA',
        'RECORD_AUDIO',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'POST_NOTIFICATIONS',
        'USE_BIOMETRIC',
      ],
      // Removed from the merged manifest, whichever library declares them.
      blockedPermissions: [
        'ACCESS_BACKGROUND_LOCATION',
        'ACCESS_MEDIA_LOCATION',
        'MANAGE_EXTERNAL_STORAGE',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_AUDIO',
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VIDEO',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      './plugins/with-data-extraction-disabled.ts',
      ['expo-build-properties', { android: { minSdkVersion: 28, usesCleartextTraffic: false } }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BAND_COLOR }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 144, backgroundColor: BAND_COLOR },
      ],
      ...crashlyticsPlugins,
    ],
    extra: {
      apiUrl: environment.EXPO_PUBLIC_API_URL?.replace(/\/+$/, ''),
      arePurchasesShown: environment.ANDROID_DISTRIBUTION === 'direct',
      googleWebClientId: environment.GOOGLE_WEB_CLIENT_ID,
      googleCloudProjectNumber: environment.GOOGLE_CLOUD_PROJECT_NUMBER,
    } satisfies EmbeddedSettings,
  };
}
