import { type Certificate, ExtKeyUsage, type SignedData, type SignerInfo, type TSTInfo } from 'pkijs';
import { DER_TAGS } from '../der/der-tags';
import { OIDS } from '../der/object-identifiers';
import { type DerElement, readChildren, readDer } from '../der/read-der';
import { readObjectIdentifier, readOctetString } from '../der/read-der-values';
import { encodeHex } from '../encoding/bytes';

const SHA2_NAMES: Record<string, string> = {
  [OIDS.sha256]: 'SHA-256',
  [OIDS.sha384]: 'SHA-384',
  [OIDS.sha512]: 'SHA-512',
};

/** The rules of RFC 3161 that pkijs skips. Without them, any certificate under the root could issue tokens. */
export async function assertTimestampProfile(
  { signerInfos }: SignedData,
  tstInfo: TSTInfo,
  signer: Certificate,
): Promise<void> {
  const [signerInfo] = signerInfos;
  if (!signerInfo || signerInfos.length > 1)
    throw new Error(`signer count is ${signerInfos.length}, expected 1`);
  if (readObjectIdentifier(findSignedAttribute(signerInfo, OIDS.contentType)) !== OIDS.tstInfo) {
    throw new Error('signed content type is not TSTInfo');
  }
  requireSha2Name(tstInfo.messageImprint.hashAlgorithm.algorithmId);
  requireSha2Name(signerInfo.digestAlgorithm.algorithmId);
  assertKeyPurpose(signer);
  await assertCertificateId(signerInfo, signer);
}

function assertKeyPurpose({ extensions }: Certificate): void {
  const usage: unknown = extensions?.find(({ extnID }) => extnID === OIDS.extendedKeyUsage)?.parsedValue;
  const keyPurposes = usage instanceof ExtKeyUsage ? usage.keyPurposes.join(', ') : 'missing';
  if (keyPurposes !== OIDS.timeStamping) {
    throw new Error(`signer's extended key usage is ${keyPurposes}, expected timeStamping alone`);
  }
}

// SigningCertificate (RFC 2634) identifies the signer by SHA-1. Version 2 (RFC 5035) may name another algorithm.
async function assertCertificateId(signerInfo: SignerInfo, signer: Certificate): Promise<void> {
  const attributeV2 = findSignedAttribute(signerInfo, OIDS.signingCertificateV2);
  const attribute = attributeV2 ?? findSignedAttribute(signerInfo, OIDS.signingCertificate);
  if (!attribute) throw new Error('ESSCertID attribute is missing');

  const [certificateIds] = readChildren(attribute);
  const fields = readChildren(readChildren(certificateIds)[0]);
  let hashName = attributeV2 ? 'SHA-256' : 'SHA-1';
  if (fields[0]?.tag === DER_TAGS.sequence) {
    hashName = requireSha2Name(readObjectIdentifier(readChildren(fields.shift())[0]));
  }
  const signerHash = new Uint8Array(await crypto.subtle.digest(hashName, signer.toSchema().toBER()));
  if (encodeHex(readOctetString(fields[0])) !== encodeHex(signerHash)) {
    throw new Error("ESSCertID does not match the signer's certificate");
  }
}

function findSignedAttribute({ signedAttrs }: SignerInfo, oid: string): DerElement | undefined {
  const attribute = signedAttrs?.attributes.find(({ type }) => type === oid);
  if (!attribute) return undefined;
  const [, values] = readChildren(readDer(new Uint8Array(attribute.toSchema().toBER())));
  return readChildren(values, DER_TAGS.set)[0];
}

function requireSha2Name(oid: string): string {
  const name = SHA2_NAMES[oid];
  if (!name) throw new Error(`hash algorithm is ${oid}, expected SHA-256, SHA-384 or SHA-512`);
  return name;
}
