import { DER_TAGS } from '../der/der-tags';
import { type DerElement, DerError, readChildren, readDer } from '../der/read-der';
import { readInteger, readOctetString } from '../der/read-der-values';
import { encodeBase64 } from '../encoding/bytes';
import { ProtocolError } from '../protocol-error';
import type { TimestampRequest } from './timestamp-request';

/** PKIStatus `granted` and `grantedWithMods`. */
const GRANTED_STATUSES = [0n, 1n];

/** Returns the base64 token of a TimeStampResp. Its signature is left to `verifyTimestampToken`. */
export function readTimestampResponse(
  response: Uint8Array,
  request: Pick<TimestampRequest, 'nonce'>,
): string {
  try {
    const [statusInfo, token] = readChildren(readDer(Uint8Array.from(response)));
    const status = readInteger(readChildren(statusInfo)[0]);
    if (!GRANTED_STATUSES.includes(status)) throw createResponseError(`status is ${status}, expected 0 or 1`);
    if (!token) throw createResponseError('token is missing');
    const nonce = readNonce(token);
    if (nonce !== request.nonce) throw createResponseError(`nonce is ${nonce}, expected ${request.nonce}`);
    return encodeBase64(token.bytes);
  } catch (error) {
    throw error instanceof DerError ? createResponseError(error.message) : error;
  }
}

function readNonce(token: DerElement): bigint | null {
  const [signedData] = readChildren(readChildren(token)[1], DER_TAGS.explicit);
  const [, , encapsulatedContent] = readChildren(signedData);
  const [content] = readChildren(readChildren(encapsulatedContent)[1], DER_TAGS.explicit);
  // TSTInfo has five required fields. Among the optional ones, only the nonce is an INTEGER.
  const optionalFields = readChildren(readDer(readOctetString(content))).slice(5);
  const nonce = optionalFields.find(({ tag }) => tag === DER_TAGS.integer);
  return nonce ? readInteger(nonce) : null;
}

function createResponseError(reason: string): ProtocolError {
  return new ProtocolError('invalid_timestamp_response', `timestamp response: ${reason}`);
}
