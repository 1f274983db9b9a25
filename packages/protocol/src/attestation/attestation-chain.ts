import { OIDS } from '../der/object-identifiers';
import { type Certificate, readCertificate } from '../der/read-certificate';
import { type Bytes, decodeBase64 } from '../encoding/bytes';
import { hashBytes } from '../encoding/hashes';
import { getErrorMessage } from '../protocol-error';
import { type KeyDescription, readKeyDescription } from './key-description';

/** As much of a chain as could be read. */
export interface AttestationChain {
  /** Base64, leaf first. */
  encodedCertificates: string[];
  /** Empty if any certificate is unreadable. */
  certificates: Certificate[];
  rootFingerprint: string | null;
  keyDescription: KeyDescription | null;
  readError: string | null;
}

/** Never throws: a chain is untrusted input, and a malformed one fails its layer. */
export function readAttestationChain(encodedCertificates: string[]): AttestationChain {
  const chain: AttestationChain = {
    encodedCertificates,
    certificates: [],
    rootFingerprint: null,
    keyDescription: null,
    readError: null,
  };
  try {
    chain.certificates = encodedCertificates.map((certificate) => readCertificate(decodeBase64(certificate)));
    const [leaf, ...issuers] = chain.certificates;
    const root = issuers.at(-1);
    if (!leaf || !root) return { ...chain, readError: `certificate count is ${encodedCertificates.length}` };

    chain.rootFingerprint = hashBytes(root.publicKeySpki);
    const [extensionValue] = getAttestationExtensions(leaf);
    return { ...chain, keyDescription: extensionValue ? readKeyDescription(extensionValue) : null };
  } catch (error) {
    return { ...chain, readError: getErrorMessage(error) };
  }
}

export function getAttestationExtensions({ extensions }: Certificate): Bytes[] {
  return extensions.filter(({ oid }) => oid === OIDS.keyAttestation).map(({ value }) => value);
}

/** The serials as Google's revocation list spells them. Empty if the chain is unreadable. */
export function getChainSerials(encodedCertificates: string[]): string[] {
  return readAttestationChain(encodedCertificates).certificates.map(({ serial }) => serial);
}
