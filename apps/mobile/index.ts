import * as AppIntegrity from '@expo/app-integrity';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as ExpoLocation from 'expo-location';
import { nativeKeyStore } from './modules/photo-proof';
import { createAndroidClock } from './src/adapters/android-clock';
import { createAndroidFiles } from './src/adapters/android-files';
import { createAndroidKeyStore } from './src/adapters/android-key-store';
import { createAndroidPermissions } from './src/adapters/android-permissions';
import { createAndroidShareSheet } from './src/adapters/android-share-sheet';
import { createAppStateFocus } from './src/adapters/app-state-focus';
import { readBuildConfiguration } from './src/adapters/build-configuration';
import { createCrashlyticsReporter } from './src/adapters/crashlytics-reporter';
import { createCredentialManagerSignIn } from './src/adapters/credential-manager-sign-in';
import { createCustomTabBrowser } from './src/adapters/custom-tab-browser';
import { createExpoBackgroundTask } from './src/adapters/expo-background-task';
import { createExpoClipboard } from './src/adapters/expo-clipboard';
import { createExpoHaptics } from './src/adapters/expo-haptics';
import { createExpoNetwork } from './src/adapters/expo-network';
import { createExpoNotifications } from './src/adapters/expo-notifications';
import { createExpoSecureStorage } from './src/adapters/expo-secure-storage';
import { createExpoSqliteDatabase } from './src/adapters/expo-sqlite-database';
import { ExpoVideoPlayer } from './src/adapters/expo-video-player';
import { createFusedLocation } from './src/adapters/fused-location';
import { createPlayIntegrity } from './src/adapters/play-integrity';
import { createVisionCamera } from './src/adapters/vision-camera';
import { createApp } from './src/create-app';
import { createServices } from './src/create-services';

const { googleWebClientId, googleCloudProjectNumber, ...settings } = readBuildConfiguration();
const clock = createAndroidClock();

// Created while the bundle loads, because the background task runs without the root component.
const services = createServices({
  settings,
  appFocus: createAppStateFocus(),
  backgroundTask: createExpoBackgroundTask(),
  browser: createCustomTabBrowser(),
  camera: createVisionCamera(),
  clipboard: createExpoClipboard(),
  clock,
  crashReporter: createCrashlyticsReporter(),
  database: createExpoSqliteDatabase(),
  fetch,
  files: createAndroidFiles(),
  googleSignIn: googleWebClientId ? createCredentialManagerSignIn(googleWebClientId) : null,
  haptics: createExpoHaptics(),
  integrity: createPlayIntegrity(AppIntegrity, googleCloudProjectNumber),
  keyStore: createAndroidKeyStore(nativeKeyStore),
  location: createFusedLocation(ExpoLocation, clock),
  network: createExpoNetwork(),
  notifications: createExpoNotifications(),
  permissions: createAndroidPermissions(),
  random: { createUuid: randomUUID },
  secureStorage: createExpoSecureStorage(),
  shareSheet: createAndroidShareSheet(),
  VideoPlayer: ExpoVideoPlayer,
});

registerRootComponent(createApp(services));
