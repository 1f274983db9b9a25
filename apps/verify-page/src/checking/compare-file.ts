import { MAX_FILE_BYTES } from '@photo-proof/api';
import { getCaptureStatus, type FileDigest } from '@photo-proof/protocol';
import { getSignedCaptureStatus } from '@photo-proof/protocol/presentation';
import { hashInWorker } from '../hashing/hash-in-worker';
import type { PackCheck, PendingStatus } from './pack-check';

export type CandidateDigest = FileDigest | 'pending' | 'unreadable' | 'too_large';

interface Comparison {
  status: PendingStatus | 'pass' | 'caution' | 'unproven';
  answer: string;
  explanation: string;
}

const COMPARISONS = {
  pending: { status: 'checking', answer: 'Comparing.', explanation: '' },
  unreadable: {
    status: 'not_checked',
    answer: 'Could not be checked.',
    explanation: 'Your browser could not read this file.',
  },
  too_large: {
    status: 'caution',
    answer: 'No.',
    explanation: 'This file is larger than any sealed file can be.',
  },
  different: {
    status: 'caution',
    answer: 'No.',
    explanation:
      'This file is not identical to any shown here. That alone does not mean it was edited: messengers and photo apps often shrink a photo or remove its location.',
  },
} satisfies Record<string, Comparison>;

export async function hashCandidate(file: File): Promise<CandidateDigest> {
  if (file.size > MAX_FILE_BYTES.video) return 'too_large';
  return hashInWorker({ input: file, isContentNeeded: false }).then(
    ({ digest }) => digest,
    () => 'unreadable',
  );
}

export function compareDigest(digest: CandidateDigest, packs: PackCheck[]): Comparison {
  if (typeof digest === 'string') return COMPARISONS[digest];
  const match = packs
    .flatMap((check) => check.captures.map((capture) => ({ check, capture })))
    .find(({ capture }) => capture.record.sha256 === digest.sha256);
  if (!match) return COMPARISONS.different;

  const { check, capture } = match;
  const report = check.signatureReport.value;
  if (!report && check.pendingStatus.value === 'checking') return COMPARISONS.pending;
  const name = packs.length > 1 ? `${capture.label} of “${check.title}”` : capture.label;
  const status = getCaptureStatus(check.pack, capture.ordinal, digest);
  const isSealed =
    report && getSignedCaptureStatus({ index: capture.record.index, status }, report) === 'unchanged';
  return isSealed
    ? { status: 'pass', answer: 'Yes.', explanation: `This file is ${name}, byte for byte.` }
    : {
        status: 'unproven',
        answer: 'Not proven.',
        explanation: `This file matches the entry for ${name}, but that entry has not passed its checks.`,
      };
}
