import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { sha256Schema } from '@photo-proof/protocol';
import * as z from 'zod';
import { isSealPrivateKey } from '../features/trust/seal-key';
import { createListSetting } from './parse-settings';

/** The Play Console and openssl print fingerprints in upper case, with colons. */
const fingerprintSchema = z
  .string()
  .transform((text) => text.replaceAll(':', '').toLowerCase())
  .pipe(sha256Schema);

function readCertificates(filePath: string, context: z.RefinementCtx): string[] {
  try {
    const blocks = readFileSync(filePath, 'utf8').match(
      /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g,
    );
    if (!blocks) throw new Error('the file holds no PEM certificate');
    return blocks.map((block) => new X509Certificate(block).raw.toString('base64'));
  } catch (error) {
    context.addIssue((error as Error).message);
    return z.NEVER;
  }
}

export const trustSettingsSchema = z.object({
  SEAL_PRIVATE_KEY: z.string().refine(isSealPrivateKey, 'expected a base64 PKCS #8 Ed25519 key'),
  ANDROID_PACKAGE_NAME: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'expected an Android application id')
    .default('app.photoproof.capture'),
  ANDROID_SIGNING_CERTIFICATE_SHA256: createListSetting(fingerprintSchema),
  EXTRA_ATTESTATION_ROOT_FINGERPRINTS: createListSetting(fingerprintSchema).default([]),
  /** Set to the path of a PEM file; parsed to its base64 DER certificates. */
  TIMESTAMP_ROOT_CERTIFICATES: z.string().transform(readCertificates).default([]),
});
