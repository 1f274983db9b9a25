import { OIDS } from '../src/der/object-identifiers';
import { DEVELOPMENT_ISSUER, DEVELOPMENT_ISSUER_CHAIN } from './development-authority';
import { encodeKeyDescription, type SimulatedKeyOptions } from './encode-key-description';
import { encodeExtension, encodeName, type Identity, issueCertificate } from './issue-certificate';
import { createSoftwareKey, type SoftwareKey } from './software-key';

export interface SimulatedKey extends SoftwareKey {
  attestationChain: string[];
}

/** Generates a key with an X.509 attestation chain, by default under the development root. */
export function generateSimulatedKey(
  options: SimulatedKeyOptions,
  issuer: Identity = DEVELOPMENT_ISSUER,
  issuerChain: string[] = DEVELOPMENT_ISSUER_CHAIN,
): SimulatedKey {
  const key = createSoftwareKey();
  const leaf = issueCertificate({
    subject: { name: encodeName('Android Keystore Key'), key },
    issuer,
    extensions: [encodeExtension(OIDS.keyAttestation, encodeKeyDescription(options))],
  });
  return { ...key, attestationChain: [leaf, ...issuerChain] };
}
