import { Certificate, ContentInfo, SignedData, TSTInfo } from 'pkijs';
import { OIDS } from '../der/object-identifiers';
import { decodeBase64 } from '../encoding/bytes';
import type { Timestamp } from '../verification/report';
import { assertTimestampProfile } from './assert-timestamp-profile';
import type { TimestampInput } from './verify-timestamp-token';

/** Throws unless `token` is an RFC 3161 token over `data` whose signer was trusted at the time that it states. */
export async function readTrustedTimestamp({
  token,
  data,
  rootCertificates,
}: TimestampInput): Promise<Timestamp> {
  const signedData = new SignedData({ schema: ContentInfo.fromBER(decodeBase64(token)).content });
  const { eContentType, eContent } = signedData.encapContentInfo;
  if (eContentType !== OIDS.tstInfo || !eContent)
    throw new Error(`content type is ${eContentType}, expected TSTInfo`);
  const tstInfo = TSTInfo.fromBER(eContent.getValue());

  const trustedCerts = rootCertificates.map((certificate) => Certificate.fromBER(decodeBase64(certificate)));
  // For an authority that does not embed its certificate, the trust document lists it beside the root.
  signedData.certificates ??= trustedCerts;
  const { signatureVerified, signerCertificate } = await signedData.verify({
    signer: 0,
    data: Uint8Array.from(data).buffer,
    trustedCerts,
    checkChain: true,
    extendedMode: true,
  });
  if (!signatureVerified || !signerCertificate) throw new Error('signature is invalid');

  await assertTimestampProfile(signedData, tstInfo, signerCertificate);
  return { authority: getAuthorityName(signerCertificate), time: tstInfo.genTime.toISOString() };
}

function getAuthorityName({ subject }: Certificate): string {
  const commonNames = subject.typesAndValues.filter(({ type }) => type === OIDS.commonName);
  const attributes = commonNames.length > 0 ? commonNames : subject.typesAndValues;
  return attributes.map(({ value }) => value.valueBlock.value).join(', ');
}
