// The private keys of this authority are public by design. A production trust document never lists its root.
import { getKeyFingerprint, hashBytes } from '../src/encoding/hashes';
import type { TrustDocument } from '../src/schemas/trust-document';
import { createPublicIdentity, issueCertificate } from './issue-certificate';

const root = createPublicIdentity('Photo Proof Development Root');

export const DEVELOPMENT_ROOT_FINGERPRINT = getKeyFingerprint(root.key.publicKeySpki);

export const DEVELOPMENT_ISSUER = createPublicIdentity('Photo Proof Simulated Device');

export const DEVELOPMENT_ISSUER_CHAIN = [
  issueCertificate({ subject: DEVELOPMENT_ISSUER, issuer: root }),
  issueCertificate({ subject: root, issuer: root }),
];

export const DEVELOPMENT_SIGNING_CERTIFICATE_SHA256 = hashBytes(
  new TextEncoder().encode('Photo Proof Simulated App'),
);

export const DEVELOPMENT_ANDROID_APP: TrustDocument['android_app'] = {
  package_name: 'app.photoproof.capture',
  signing_certificate_sha256: [DEVELOPMENT_SIGNING_CERTIFICATE_SHA256],
};
