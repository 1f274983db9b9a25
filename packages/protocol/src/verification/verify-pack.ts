import { decodeBase64 } from '../encoding/bytes';
import { getErrorMessage } from '../protocol-error';
import type { Pack } from '../schemas/pack';
import type { TrustDocument } from '../schemas/trust-document';
import { type TimestampOutcome, verifyTimestampToken } from '../timestamps/verify-timestamp-token';
import { createReport } from './create-report';
import { checkDeviceLayers } from './device-layers';
import { checkHashLayer } from './hash-layer';
import type { FileDigests, VerificationReport } from './report';
import { checkServerLayer } from './server-layer';

export interface VerificationInput {
  /** From `parsePack`, so that unknown fields are hashed too. */
  pack: Pack;
  trustDocument: TrustDocument;
  /** A promise lets the caller hash the files while the signatures are checked. */
  files: FileDigests | Promise<FileDigests>;
}

/**
 * Recomputes every layer; `evidence.layer_results` is never read. No content of a parsed pack makes it reject.
 * It rejects with `unsupported_algorithm` on a runtime without Ed25519.
 */
export async function verifyPack({
  pack,
  trustDocument,
  files,
}: VerificationInput): Promise<VerificationReport> {
  const [serverChecks, device, timestamps, fileDigests] = await Promise.all([
    checkServerLayer(pack, trustDocument),
    checkDeviceLayers(pack, pack.seal.sealed_at, trustDocument),
    verifyTimestamps(pack, trustDocument.timestamp_root_certificates),
    files,
  ]);
  return createReport(pack, { hash: checkHashLayer(pack, fileDigests), serverChecks, device, timestamps });
}

async function verifyTimestamps(
  { server_sig, timestamp_tokens }: Pack,
  rootCertificates: string[],
): Promise<TimestampOutcome[]> {
  let data;
  try {
    data = decodeBase64(server_sig);
  } catch (error) {
    return timestamp_tokens.map(() => ({ isValid: false, reason: `server_sig: ${getErrorMessage(error)}` }));
  }
  return Promise.all(
    timestamp_tokens.map((token) => verifyTimestampToken({ token, data, rootCertificates })),
  );
}
