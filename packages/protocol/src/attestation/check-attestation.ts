import type { Certificate } from '../der/read-certificate';
import { encodeBase64 } from '../encoding/bytes';
import { formatDate } from '../presentation/format-time';
import type { Revocation } from '../schemas/evidence';
import type { TrustDocument } from '../schemas/trust-document';
import { createCheck } from '../verification/create-check';
import type { CheckResult } from '../verification/report';
import { type AttestationChain, getAttestationExtensions } from './attestation-chain';
import { checkChainDates } from './check-chain-dates';
import { type ChainLinkCache, checkChainSignatures } from './check-chain-signatures';
import { checkKeyDescription } from './check-key-description';

export interface AttestedKey {
  chain: AttestationChain;
  publicKeySpki: string;
  challenge: string;
}

/** What the device key and the biometric key of one pack are both checked against. */
export interface AttestationContext {
  trustDocument: TrustDocument;
  registeredAt: string;
  sealedAt: string;
  revocation: Revocation | null;
  linkCache: ChainLinkCache;
}

export async function checkAttestation(
  key: AttestedKey,
  context: AttestationContext,
): Promise<CheckResult[]> {
  const { chain, publicKeySpki, challenge } = key;
  const { certificates, keyDescription, rootFingerprint } = chain;
  const { trustDocument, registeredAt, sealedAt, revocation, linkCache } = context;
  const [leaf] = certificates;
  if (!leaf || !rootFingerprint) return [checkEncoding(chain)];

  return [
    checkEncoding(chain),
    ...(await checkChainSignatures(chain, linkCache)),
    checkRoot(rootFingerprint, trustDocument),
    checkExtensionIndexes(certificates),
    checkLeafKey(leaf, publicKeySpki),
    checkChainDates(certificates, registeredAt, sealedAt),
    ...(revocation ? [checkRevocation(certificates, revocation)] : []),
    ...(keyDescription ? checkKeyDescription(keyDescription, challenge, trustDocument.android_app) : []),
  ];
}

function checkEncoding({ encodedCertificates, readError }: AttestationChain): CheckResult {
  return createCheck({
    id: 'chain.encoding',
    expected: 'at least 2 well-formed certificates',
    actual: readError ?? `${encodedCertificates.length} well-formed certificates`,
    isPassing: readError === null,
    passDetail: 'The phone supplied certificates for its key.',
    failDetail:
      encodedCertificates.length === 0
        ? 'This phone could not supply certificates for its key.'
        : 'The key’s certificates cannot be read.',
  });
}

function checkRoot(rootFingerprint: string, trustDocument: TrustDocument): CheckResult {
  const isDevelopmentRoot = trustDocument.development_root_fingerprints.includes(rootFingerprint);
  return createCheck({
    id: 'chain.root',
    expected: 'a root fingerprint in the trust document',
    actual: rootFingerprint,
    isPassing: isDevelopmentRoot || trustDocument.attestation_root_fingerprints.includes(rootFingerprint),
    passDetail: isDevelopmentRoot
      ? 'The key’s certificates lead to a development authority, which anyone can imitate.'
      : 'The key’s certificates lead to a recognised authority for Android hardware.',
    failDetail: 'The key’s certificates do not lead to a recognised authority for Android hardware.',
  });
}

// Any attested key can sign a further certificate with a forged extension. Its own extension exposes that.
function checkExtensionIndexes(certificates: Certificate[]): CheckResult {
  const indexes = certificates.flatMap((certificate, index) =>
    getAttestationExtensions(certificate).map(() => index),
  );
  return createCheck({
    id: 'chain.extension',
    expected: 'attestation extension at chain indexes [0]',
    actual: `attestation extension at chain indexes [${indexes.join(', ')}]`,
    passDetail: 'The key’s own certificate, and no other, describes the key.',
    failDetail: 'The description of the key is missing or is not only in the key’s own certificate.',
  });
}

function checkLeafKey(leaf: Certificate, publicKeySpki: string): CheckResult {
  return createCheck({
    id: 'chain.leaf_key',
    expected: publicKeySpki,
    actual: encodeBase64(leaf.publicKeySpki),
    passDetail: 'The certificates are for the key in this pack.',
    failDetail: 'The certificates are for another key than the one in this pack.',
  });
}

function checkRevocation(
  certificates: Certificate[],
  { checked_at, revoked_serials }: Revocation,
): CheckResult {
  const revokedSerials = certificates
    .map(({ serial }) => serial)
    .filter((serial) => revoked_serials.includes(serial));
  return createCheck({
    id: 'chain.revocation',
    expected: 'revoked serials []',
    actual: `revoked serials [${revokedSerials.join(', ')}]`,
    passDetail: `Google had not withdrawn the key’s certificates as of ${formatDate(checked_at)}.`,
    failDetail:
      'Google had withdrawn one of the key’s certificates. This can affect a whole batch of phones.',
  });
}
