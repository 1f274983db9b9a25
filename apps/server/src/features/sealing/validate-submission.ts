import { checkSubmission, type CaptureRecord, type Submission } from '@photo-proof/protocol';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { getDeviceKey } from '../device-keys/device-keys';
import { checkCaptureRules } from './check-capture-rules';

const MAX_SUBMISSION_BYTES = 192 * 1024;

/** Unknown fields are signed and kept, so without this limit a sealed pack could be too large for a verifier. */
function checkSize(submission: Submission): void {
  const byteCount = Buffer.byteLength(JSON.stringify(submission, null, 2));
  if (byteCount > MAX_SUBMISSION_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `body: has ${byteCount} bytes as indented JSON, the limit is ${MAX_SUBMISSION_BYTES}`,
    );
  }
}

/** A deleted or expired pack keeps its hashes, so losing the earlier photo never blocks the later one. */
async function checkReferences(database: Database, userId: string, captures: CaptureRecord[]): Promise<void> {
  const references = captures.flatMap((record) => record.reference_sha256 ?? []);
  if (references.length === 0) return;

  const ownCaptures = await database
    .selectFrom('captures')
    .innerJoin('packs', 'packs.id', 'captures.pack_id')
    .select('captures.sha256')
    .distinct()
    .where('captures.sha256', 'in', references)
    .where('packs.user_id', '=', userId)
    .where('packs.sealed_at', 'is not', null)
    .execute();
  const unknownReference = references.find(
    (sha256) => !ownCaptures.some((capture) => capture.sha256 === sha256),
  );
  if (unknownReference) {
    throw new ApiError(
      'reference_not_found',
      `reference_sha256 ${unknownReference} is not a sealed capture of this account`,
    );
  }
}

/** Throws unless the submission can be sealed once its files arrive. */
export async function validateSubmission(
  database: Database,
  userId: string,
  packId: string,
  submission: Submission,
): Promise<void> {
  const { manifest, captures } = submission;
  if (manifest.pack_id !== packId) {
    throw new ApiError(
      'invalid_request',
      `body.manifest.pack_id: is ${manifest.pack_id}, expected ${packId}`,
    );
  }
  checkSize(submission);
  checkCaptureRules(submission);

  const deviceKey = await getDeviceKey(database, userId, manifest.device_key_id);
  const [failure] = await checkSubmission({ submission, publicKeySpki: deviceKey.public_key_spki });
  if (failure) {
    const code = failure.id.endsWith('signature') ? 'invalid_signature' : 'hash_mismatch';
    throw new ApiError(code, `${failure.id}: expected ${failure.expected}, actual ${failure.actual}`);
  }
  await checkReferences(database, userId, captures);
}
