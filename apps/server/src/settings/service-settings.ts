import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MAX_TIMESTAMP_TOKEN_COUNT } from '@photo-proof/protocol';
import parseAddresses from 'nodemailer/lib/addressparser';
import * as z from 'zod';
import { createListSetting } from './parse-settings';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' });

const serviceAccountKeySchema = z.object({
  client_email: z.string(),
  private_key: z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === 'rsa'),
  token_uri: httpUrlSchema,
});

export type ServiceAccountKey = z.infer<typeof serviceAccountKeySchema>;

function readServiceAccountKey(filePath: string, context: z.RefinementCtx): ServiceAccountKey {
  try {
    return serviceAccountKeySchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch {
    // The caught message can quote the private key.
    context.addIssue(
      'expected the path of a readable JSON key file with client_email, private_key and token_uri',
    );
    return z.NEVER;
  }
}

function isSingleMailbox(text: string): boolean {
  const mailboxes = parseAddresses(text);
  return mailboxes.length === 1 && z.regexes.html5Email.test(mailboxes[0]?.address ?? '');
}

/** The settings of the adapters for outside services. */
export const serviceSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().refine(isSingleMailbox, 'expected an address, or Name <address>'),
  GOOGLE_CLIENT_IDS: createListSetting(z.string().endsWith('.apps.googleusercontent.com')).default([]),
  /** Set to the path of a JSON key file; parsed to its content. */
  GOOGLE_SERVICE_ACCOUNT_KEY: z.string().transform(readServiceAccountKey).optional(),
  GOOGLE_KEY_SET_URL: httpUrlSchema.default('https://www.googleapis.com/oauth2/v3/certs'),
  PLAY_INTEGRITY_URL: httpUrlSchema.default('https://playintegrity.googleapis.com'),
  ATTESTATION_STATUS_URL: httpUrlSchema.default('https://android.googleapis.com/attestation/status'),
  TIMESTAMP_AUTHORITY_URLS: createListSetting(httpUrlSchema)
    .refine(
      (urls) => urls.length <= MAX_TIMESTAMP_TOKEN_COUNT,
      `expected at most ${MAX_TIMESTAMP_TOKEN_COUNT} URLs`,
    )
    .default([]),
});

export type ServiceSettings = z.output<typeof serviceSettingsSchema>;
