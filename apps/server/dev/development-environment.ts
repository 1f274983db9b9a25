import { randomBytes } from 'node:crypto';
import { DEVELOPMENT_ANDROID_APP } from '@photo-proof/protocol/dev';
import { generateSealPrivateKey } from '../src/features/trust/seal-key';
import type { Environment } from '../src/settings/parse-settings';
import { BILLING_ENVIRONMENT } from './billing-environment';

/** Values for the settings that production requires and that development need not choose. */
export const DEVELOPMENT_ENVIRONMENT: Environment = {
  ...BILLING_ENVIRONMENT,
  ANDROID_PACKAGE_NAME: DEVELOPMENT_ANDROID_APP.package_name,
  ANDROID_SIGNING_CERTIFICATE_SHA256: DEVELOPMENT_ANDROID_APP.signing_certificate_sha256.join(','),
};

export function generateSecrets(): Environment {
  return { SEAL_PRIVATE_KEY: generateSealPrivateKey(), TOKEN_SECRET: randomBytes(32).toString('base64url') };
}
