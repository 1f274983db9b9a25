import type { Attestor } from '../ports/attestor';
import type { Ports } from '../ports/ports';
import type { ServiceSettings } from '../settings/service-settings';
import type { Settings } from '../settings/settings';
import { StartupError } from '../startup-error';
import { createGoogleIdentity } from './google-identity';
import { createGoogleRevocationSource } from './google-revocation-source';
import { createHttpTimestampAuthority } from './http-timestamp-authority';
import { createPlayIntegrityAttestor } from './play-integrity-attestor';
import { createSmtpMailer } from './smtp-mailer';

type AdapterSettings = ServiceSettings &
  Pick<Settings, 'ANDROID_PACKAGE_NAME' | 'TIMESTAMP_ROOT_CERTIFICATES'>;
type ServiceAdapters = Pick<
  Ports,
  'attestor' | 'googleIdentity' | 'mailer' | 'revocationSource' | 'timestampAuthorities'
>;

function createAttestor(settings: AdapterSettings): Attestor {
  if (!settings.GOOGLE_SERVICE_ACCOUNT_KEY) {
    return { decodeIntegrityToken: () => Promise.reject(new Error('no Google service account key is set')) };
  }
  return createPlayIntegrityAttestor({
    apiUrl: settings.PLAY_INTEGRITY_URL,
    packageName: settings.ANDROID_PACKAGE_NAME,
    serviceAccountKey: settings.GOOGLE_SERVICE_ACCOUNT_KEY,
  });
}

export function createServiceAdapters(settings: AdapterSettings): ServiceAdapters {
  if (settings.TIMESTAMP_AUTHORITY_URLS.length > 0 && settings.TIMESTAMP_ROOT_CERTIFICATES.length === 0) {
    throw new StartupError(
      'TIMESTAMP_ROOT_CERTIFICATES is not set.\n' +
        'Set it to a PEM file with the root certificate of each authority in TIMESTAMP_AUTHORITY_URLS.',
    );
  }
  return {
    attestor: createAttestor(settings),
    googleIdentity: createGoogleIdentity({
      keySetUrl: settings.GOOGLE_KEY_SET_URL,
      clientIds: settings.GOOGLE_CLIENT_IDS,
    }),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    revocationSource: createGoogleRevocationSource(settings.ATTESTATION_STATUS_URL),
    timestampAuthorities: settings.TIMESTAMP_AUTHORITY_URLS.map((url) => createHttpTimestampAuthority(url)),
  };
}
