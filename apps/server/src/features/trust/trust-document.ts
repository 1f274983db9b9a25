import {
  decodeBase64,
  GOOGLE_ATTESTATION_ROOT_FINGERPRINTS,
  hashBytes,
  PROTOCOL_VERSION,
  type TrustDocument,
} from '@photo-proof/protocol';
import type { TrustEntryKind } from '../../database/pack-tables';
import type { Dependencies } from '../../dependencies';
import { StartupError } from '../../startup-error';

export type TrustDependencies = Pick<Dependencies, 'database' | 'settings' | 'developmentRootFingerprints'>;

/** The trust document names one package, so another name would fail the attestation of every earlier pack. */
async function recordPackageName({ database, settings, clock }: Dependencies): Promise<void> {
  const packageName = settings.ANDROID_PACKAGE_NAME;
  const sealedPacks = database.selectFrom('packs').select('id').where('sealed_at', 'is not', null);
  await database
    .deleteFrom('trust_entries')
    .where('kind', '=', 'package_name')
    .where(({ not, exists }) => not(exists(sealedPacks)))
    .execute();

  const earlierEntry = await database
    .selectFrom('trust_entries')
    .select('fingerprint as name')
    .where('kind', '=', 'package_name')
    .executeTakeFirst();
  if (earlierEntry && earlierEntry.name !== packageName) {
    throw new StartupError(
      `ANDROID_PACKAGE_NAME is ${packageName}, but this database has packs that were sealed for ${earlierEntry.name}.\n` +
        'Set it back, or use another database for another app.',
    );
  }
  await database
    .insertInto('trust_entries')
    .values({ kind: 'package_name', fingerprint: packageName, listed_at: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Adds this process's key, roots and signing certificates to the trust document. Entries are never removed,
 * so changing a setting cannot invalidate an earlier pack.
 */
export async function publishTrustEntries(dependencies: Dependencies): Promise<void> {
  const { database, settings, sealKey, clock } = dependencies;
  await recordPackageName(dependencies);
  const attestationRoots = [
    ...GOOGLE_ATTESTATION_ROOT_FINGERPRINTS,
    ...settings.EXTRA_ATTESTATION_ROOT_FINGERPRINTS,
  ];
  const entries = [
    { kind: 'server_key' as const, fingerprint: sealKey.id, der_base64: sealKey.publicKeySpki },
    ...attestationRoots.map((fingerprint) => ({ kind: 'attestation_root' as const, fingerprint })),
    ...settings.ANDROID_SIGNING_CERTIFICATE_SHA256.map((fingerprint) => ({
      kind: 'signing_certificate' as const,
      fingerprint,
    })),
    ...settings.TIMESTAMP_ROOT_CERTIFICATES.map((certificate) => ({
      kind: 'timestamp_root' as const,
      fingerprint: hashBytes(decodeBase64(certificate)),
      der_base64: certificate,
    })),
  ];
  await database
    .insertInto('trust_entries')
    .values(entries.map((entry) => ({ ...entry, listed_at: clock.now() })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const { server_keys } = await loadTrustDocument(dependencies);
  if (server_keys.some((key) => key.id === sealKey.id && key.retired_at !== null)) {
    throw new StartupError(`SEAL_PRIVATE_KEY is the retired key ${sealKey.id}.\nSet it to the current key.`);
  }
}

export async function loadTrustDocument({
  database,
  settings,
  developmentRootFingerprints,
}: TrustDependencies): Promise<TrustDocument> {
  const entries = await database
    .selectFrom('trust_entries')
    .select(['kind', 'fingerprint', 'der_base64', 'retired_at'])
    .orderBy('listed_at')
    .orderBy('fingerprint')
    .execute();
  const filterEntries = (kind: TrustEntryKind): typeof entries =>
    entries.filter((entry) => entry.kind === kind);

  return {
    protocol: PROTOCOL_VERSION,
    server_keys: filterEntries('server_key').map((entry) => ({
      id: entry.fingerprint,
      public_key_spki: entry.der_base64!,
      retired_at: entry.retired_at?.toISOString() ?? null,
    })),
    attestation_root_fingerprints: filterEntries('attestation_root').map((entry) => entry.fingerprint),
    development_root_fingerprints: developmentRootFingerprints,
    timestamp_root_certificates: filterEntries('timestamp_root').map((entry) => entry.der_base64!),
    android_app: {
      package_name: settings.ANDROID_PACKAGE_NAME,
      signing_certificate_sha256: filterEntries('signing_certificate').map((entry) => entry.fingerprint),
    },
  };
}
