import type { Bytes } from '../encoding/bytes';
import { getErrorMessage } from '../protocol-error';
import type { Timestamp } from '../verification/report';

export interface TimestampInput {
  /** A base64 TimeStampToken. */
  token: string;
  data: Bytes;
  rootCertificates: string[];
}

export type TimestampOutcome = ({ isValid: true } & Timestamp) | { isValid: false; reason: string };

export async function verifyTimestampToken(input: TimestampInput): Promise<TimestampOutcome> {
  // pkijs is larger than the rest of the verifier, so it is loaded only for packs that have a token. The import
  // is outside the `try`: a failed download says nothing about the token.
  const { readTrustedTimestamp } = await import('./read-trusted-timestamp');
  try {
    return { isValid: true, ...(await readTrustedTimestamp(input)) };
  } catch (error) {
    return { isValid: false, reason: getErrorMessage(error) };
  }
}
