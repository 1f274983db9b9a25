import { fromBER } from 'asn1js';
import { Certificate, checkCA, ContentInfo, type FindIssuerCallback, SignedData, TSTInfo } from 'pkijs';
import { OIDS } from '../der/object-identifiers';
import { decodeBase64 } from '../encoding/bytes';
import {
  assertWithinLimit,
  MAX_TIMESTAMP_CERTIFICATE_COUNT,
  MAX_TIMESTAMP_NODE_COUNT,
  MAX_TIMESTAMP_TOKEN_BYTES,
} from '../limits';
import type { Timestamp } from '../verification/report';
import { assertTimestampProfile } from './assert-timestamp-profile';
import type { TimestampInput } from './verify-timestamp-token';

/** Throws unless `token` is an RFC 3161 token over `data` whose signer was trusted at the time that it states. */
export async function readTrustedTimestamp({
  token,
  data,
  rootCertificates,
}: TimestampInput): Promise<Timestamp> {
  const signedData = readSignedData(token);
  const { eContentType, eContent } = signedData.encapContentInfo;
  if (eContentType !== OIDS.tstInfo || !eContent)
    throw new Error(`content type is ${eContentType}, expected TSTInfo`);
  const tstInfo = TSTInfo.fromBER(eContent.getValue());
  const dataBuffer = Uint8Array.from(data).buffer;
  if (!(await tstInfo.verify({ data: dataBuffer }))) throw new Error('token is for another seal');

  const listedCertificates = rootCertificates.map((certificate) =>
    Certificate.fromBER(decodeBase64(certificate)),
  );
  // For an authority that does not embed its certificate, the trust document lists it beside the root.
  if (!signedData.certificates?.length) signedData.certificates = listedCertificates;
  const { signatureVerified, signerCertificate } = await signedData.verify({
    signer: 0,
    data: dataBuffer,
    checkChain: true,
    trustedCerts: listedCertificates.filter((certificate) => checkCA(certificate)),
    findIssuer: createBoundedIssuerSearch(),
    extendedMode: true,
  });
  if (!signatureVerified || !signerCertificate) throw new Error('signature is invalid');

  await assertTimestampProfile(signedData, tstInfo, signerCertificate);
  return { authority: getAuthorityName(signerCertificate), time: tstInfo.genTime.toISOString() };
}

function readSignedData(token: string): SignedData {
  const der = decodeBase64(token);
  assertWithinLimit('token byte count', der.length, MAX_TIMESTAMP_TOKEN_BYTES);
  const { offset, result } = fromBER(der, { maxNodes: MAX_TIMESTAMP_NODE_COUNT });
  if (offset !== der.length)
    throw new Error(`token is not one ASN.1 value: ${result.error || 'trailing bytes'}`);
  const signedData = new SignedData({ schema: new ContentInfo({ schema: result }).content });
  assertWithinLimit(
    'certificate count',
    signedData.certificates?.length ?? 0,
    MAX_TIMESTAMP_CERTIFICATE_COUNT,
  );
  return signedData;
}

// By itself pkijs follows every candidate issuer: for ever if two certificates sign each other, and into an
// error if a cross-certificate leads away from a trusted root. Trusted candidates come first, so one is enough.
function createBoundedIssuerSearch(): FindIssuerCallback {
  let pathLength = 0;
  return async (certificate, engine, cryptoEngine) => {
    assertWithinLimit('certificate path length', ++pathLength, MAX_TIMESTAMP_CERTIFICATE_COUNT);
    const candidates = await engine.defaultFindIssuer(certificate, engine, cryptoEngine);
    return candidates.slice(0, 1);
  };
}

function getAuthorityName({ subject }: Certificate): string {
  const commonNames = subject.typesAndValues.filter(({ type }) => type === OIDS.commonName);
  const attributes = commonNames.length > 0 ? commonNames : subject.typesAndValues;
  return attributes.map(({ value }) => value.valueBlock.value).join(', ');
}
