import type { Submission } from '../schemas/pack';
import { checkDeviceSignatures } from '../verification/device-sign-layer';
import { checkRecordHashes } from '../verification/hash-layer';
import type { CheckResult } from '../verification/report';

interface SubmissionInput {
  submission: Submission;
  /** The registered device key. */
  publicKeySpki: string;
}

/** The failed checks for which the server refuses a submission before any upload. Empty if there are none. */
export async function checkSubmission({
  submission,
  publicKeySpki,
}: SubmissionInput): Promise<CheckResult[]> {
  const signatureChecks = checkDeviceSignatures(submission, publicKeySpki);
  return [...checkRecordHashes(submission), ...(await signatureChecks)].filter(
    ({ status }) => status === 'fail',
  );
}
