import { sha256 } from '@noble/hashes/sha2.js';
import { DER_TAGS } from '../src/der/der-tags';
import {
  encodeInteger,
  encodeObjectIdentifier,
  encodeOctetString,
  encodeSequence,
} from '../src/der/encode-der';
import { OIDS } from '../src/der/object-identifiers';
import { readChildren, readDer, requireTag } from '../src/der/read-der';
import { type Bytes, decodeBase64 } from '../src/encoding/bytes';
import { createTimestampRequest } from '../src/timestamps/timestamp-request';
import { readTimestampResponse } from '../src/timestamps/timestamp-response';
import { encodeAlgorithm, encodeExplicit, encodeGeneralizedTime, encodeSet } from './encode-der-values';
import {
  createPublicIdentity,
  encodeExtension,
  getSerialNumber,
  issueCertificate,
} from './issue-certificate';
import { signWithSimulatedKey } from './software-key';

/** Under the arc that ITU-T X.660 reserves for examples. */
const POLICY_OID = '2.999.1';
const GRANTED_STATUS = encodeSequence(encodeInteger(0));

const root = createPublicIdentity('Simulated Timestamp Root');
const signer = createPublicIdentity('Simulated Timestamp Authority');

export interface SimulatedTimestampAuthorityOptions {
  getTime?: () => Date;
  /** The extended key usage of the signer's certificate. */
  keyPurposeOid?: string;
  /** The certificate that the ESSCertID attribute names. Defaults to the signer's; null omits the attribute. */
  referencedCertificate?: string | null;
  signerNotAfter?: Date;
  /** Base64 certificates to embed beside the signer's. */
  extraCertificates?: string[];
}

export interface SimulatedTimestampAuthority {
  /** Base64 DER, equal in every process. */
  rootCertificate: string;
  /** Answers a TimeStampReq with a TimeStampResp. */
  respond(request: Uint8Array): Bytes;
  /** Returns a base64 TimeStampToken over `data`. */
  issueToken(data: Bytes): string;
}

/** An RFC 3161 authority without the HTTP. Its keys are public by design. */
export function createSimulatedTimestampAuthority(
  options: SimulatedTimestampAuthorityOptions = {},
): SimulatedTimestampAuthority {
  const { getTime = () => new Date(), keyPurposeOid = OIDS.timeStamping, extraCertificates = [] } = options;
  const keyPurposes = encodeSequence(encodeObjectIdentifier(keyPurposeOid));
  const signerCertificate = issueCertificate({
    subject: signer,
    issuer: root,
    extensions: [encodeExtension(OIDS.extendedKeyUsage, keyPurposes, { isCritical: true })],
    notAfter: options.signerNotAfter,
  });
  const { referencedCertificate = signerCertificate } = options;
  let serialNumber = 0;

  function respond(request: Uint8Array): Bytes {
    const tstInfo = encodeTstInfo(request, ++serialNumber, getTime());
    const signedData = encodeSequence(
      encodeInteger(3),
      encodeSet(encodeAlgorithm(OIDS.sha256)),
      encodeContent(OIDS.tstInfo, encodeOctetString(tstInfo)),
      encodeExplicit(0, ...[signerCertificate, ...extraCertificates].map(decodeBase64)),
      encodeSet(encodeSignerInfo(tstInfo, referencedCertificate)),
    );
    return encodeSequence(GRANTED_STATUS, encodeContent(OIDS.signedData, signedData));
  }

  function issueToken(data: Bytes): string {
    const request = createTimestampRequest(data);
    return readTimestampResponse(respond(request.body), request);
  }

  return { rootCertificate: issueCertificate({ subject: root, issuer: root }), respond, issueToken };
}

function encodeTstInfo(request: Uint8Array, serialNumber: number, time: Date): Bytes {
  const [, messageImprint, ...optionalFields] = readChildren(readDer(Uint8Array.from(request)));
  const nonce = optionalFields.find(({ tag }) => tag === DER_TAGS.integer);
  return encodeSequence(
    encodeInteger(1),
    encodeObjectIdentifier(POLICY_OID),
    requireTag(messageImprint, DER_TAGS.sequence).bytes,
    encodeInteger(serialNumber),
    encodeGeneralizedTime(time),
    ...(nonce ? [nonce.bytes] : []),
  );
}

function encodeSignerInfo(tstInfo: Bytes, referencedCertificate: string | null): Bytes {
  const attributes = [
    encodeAttribute(OIDS.contentType, encodeObjectIdentifier(OIDS.tstInfo)),
    encodeAttribute(OIDS.messageDigest, encodeOctetString(sha256(tstInfo))),
  ];
  if (referencedCertificate !== null) {
    const certificateId = encodeSequence(encodeOctetString(sha256(decodeBase64(referencedCertificate))));
    attributes.push(
      encodeAttribute(OIDS.signingCertificateV2, encodeSequence(encodeSequence(certificateId))),
    );
  }
  return encodeSequence(
    encodeInteger(1),
    encodeSequence(root.name, encodeInteger(getSerialNumber(signer))),
    encodeAlgorithm(OIDS.sha256),
    encodeExplicit(0, ...attributes),
    encodeAlgorithm(OIDS.ecdsaWithSha256),
    encodeOctetString(decodeBase64(signWithSimulatedKey(signer.key, encodeSet(...attributes)))),
  );
}

function encodeContent(typeOid: string, content: Bytes): Bytes {
  return encodeSequence(encodeObjectIdentifier(typeOid), encodeExplicit(0, content));
}

function encodeAttribute(oid: string, value: Bytes): Bytes {
  return encodeSequence(encodeObjectIdentifier(oid), encodeSet(value));
}
