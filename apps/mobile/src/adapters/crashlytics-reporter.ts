import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../ports/crash-reporter';
import { redactError } from './redact-error';

/** Reports to the device log in a debug build, and in a build without google-services.json. */
export function createCrashlyticsReporter(): CrashReporter {
  // Without google-services.json there is no Firebase app, and getCrashlytics() throws.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  if (!crashlytics?.isCrashlyticsCollectionEnabled) {
    return { recordError: (code, error) => console.warn(code, error) };
  }

  // getCrashlytics() has installed a handler that would send the message of an uncaught error.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(redactError('uncaught_error', error), isFatal),
  );

  return { recordError: (code, error) => recordError(crashlytics, redactError(code, error), code) };
}
