import type * as AppIntegrity from '@expo/app-integrity';
import type { Integrity } from '../ports/integrity';
import { getNativeErrorCode } from './get-native-error-code';

type IntegrityLibrary = Pick<
  typeof AppIntegrity,
  'prepareIntegrityTokenProviderAsync' | 'requestIntegrityCheckAsync'
>;

// Every other code means that Google Play is missing or outdated, or that the build is misconfigured.
const TRANSIENT_ERROR_CODES = new Set([
  'ERR_APP_INTEGRITY_CANCELLED',
  'ERR_APP_INTEGRITY_CANNOT_BIND_SERVICE',
  'ERR_APP_INTEGRITY_CLIENT_TRANSIENT_ERROR',
  'ERR_APP_INTEGRITY_GOOGLE_SERVER_UNAVAILABLE',
  'ERR_APP_INTEGRITY_INTERNAL_ERROR',
  'ERR_APP_INTEGRITY_NETWORK_ERROR',
  'ERR_APP_INTEGRITY_PROVIDER_INVALID',
  'ERR_APP_INTEGRITY_TOO_MANY_REQUESTS',
  'ERR_APP_INTEGRITY_UNKNOWN',
]);

export function createPlayIntegrity(
  library: IntegrityLibrary,
  cloudProjectNumber: string | undefined,
): Integrity {
  if (!cloudProjectNumber) return { prepare() {}, requestToken: async () => null };

  // Preparations count against the project's daily quota, so one is shared until it fails or expires.
  let preparation: Promise<void> | null = null;

  const prepareProvider = (): Promise<void> =>
    (preparation ??= library
      .prepareIntegrityTokenProviderAsync(cloudProjectNumber)
      .catch((error: unknown) => {
        preparation = null;
        throw error;
      }));

  return {
    prepare: () => void prepareProvider().catch(() => {}),
    async requestToken(requestHash) {
      try {
        await prepareProvider();
        return await library.requestIntegrityCheckAsync(requestHash);
      } catch (error) {
        const code = getNativeErrorCode(error);
        if (code === 'ERR_APP_INTEGRITY_PROVIDER_INVALID') preparation = null;
        if (TRANSIENT_ERROR_CODES.has(code)) throw error;
        return null;
      }
    },
  };
}
