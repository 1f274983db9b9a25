import { sha256 } from '@noble/hashes/sha2.js';
import { DER_TAGS } from '../der/der-tags';
import {
  encodeBoolean,
  encodeDer,
  encodeInteger,
  encodeObjectIdentifier,
  encodeOctetString,
  encodeSequence,
} from '../der/encode-der';
import { OIDS } from '../der/object-identifiers';
import { type Bytes, encodeHex } from '../encoding/bytes';

export interface TimestampRequest {
  /** A TimeStampReq, to be sent as `application/timestamp-query`. */
  body: Bytes;
  nonce: bigint;
}

/** RFC 3161, 2.4.1. Asks for the authority's certificates, so that the token can be verified offline. */
export function createTimestampRequest(data: Bytes): TimestampRequest {
  const nonce = BigInt(`0x${encodeHex(crypto.getRandomValues(new Uint8Array(8)))}`);
  const version = encodeInteger(1);
  const messageImprint = encodeSequence(
    encodeSequence(encodeObjectIdentifier(OIDS.sha256), encodeDer(DER_TAGS.null)),
    encodeOctetString(sha256(data)),
  );
  const certificateRequest = encodeBoolean(true);
  return { body: encodeSequence(version, messageImprint, encodeInteger(nonce), certificateRequest), nonce };
}
