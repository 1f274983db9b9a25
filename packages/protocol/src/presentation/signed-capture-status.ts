import type { CaptureResult, CaptureStatus, VerificationReport } from '../verification/report';

/** `unproven`: the file matches its record, but no valid signature covers that record. */
export type SignedCaptureStatus = CaptureStatus | 'unproven';

/** A capture is `unchanged` only if the seal, the manifest signature and its own signature verify too. */
export function getSignedCaptureStatus(
  { index, status }: Pick<CaptureResult, 'index' | 'status'>,
  { layers }: VerificationReport,
): SignedCaptureStatus {
  if (status !== 'unchanged') return status;
  const isSigned = layers
    .filter(({ layer }) => layer === 'server' || layer === 'device_sign')
    .flatMap(({ checks }) => checks)
    .filter(({ id }) => !id.startsWith('capture.') || id.startsWith(`capture.${index}.`))
    .every((check) => check.status === 'pass');
  return isSigned ? 'unchanged' : 'unproven';
}
