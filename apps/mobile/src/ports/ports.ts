import type { ComponentType } from 'react';
import type { AppFocus } from './app-focus';
import type { BackgroundTask } from './background-task';
import type { Browser } from './browser';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { CrashReporter } from './crash-reporter';
import type { Files } from './files';
import type { GoogleSignIn } from './google-sign-in';
import type { Haptics } from './haptics';
import type { Integrity } from './integrity';
import type { KeyStore } from './key-store';
import type { Location } from './location';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Random } from './random';
import type { SecureStorage } from './secure-storage';
import type { ShareSheet } from './share-sheet';
import type { SqlDatabase } from './sql-database';
import type { VideoPlayerProps } from './video-player';

export interface BuildSettings {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  /** False in a Google Play build, which must not lead to another payment method. */
  arePurchasesShown: boolean;
  appVersion: string;
  deviceModel: string;
}

/** Everything outside the JavaScript process. An entry point passes real adapters or fakes. */
export interface Ports {
  settings: BuildSettings;
  appFocus: AppFocus;
  backgroundTask: BackgroundTask;
  browser: Browser;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  crashReporter: CrashReporter;
  database: SqlDatabase;
  /** A network failure may be any `Error`, not only a `TypeError`. It has no timeout of its own. */
  fetch: typeof fetch;
  files: Files;
  /** Null if the build has no Google client id. */
  googleSignIn: GoogleSignIn | null;
  haptics: Haptics;
  integrity: Integrity;
  keyStore: KeyStore;
  location: Location;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  random: Random;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
