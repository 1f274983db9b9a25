import type { LayerName, LayerStatus, Verdict } from '../schemas/layer-result';
import type { WarningCode } from '../verification/report';
import type { SignedCaptureStatus } from './signed-capture-status';

export const LAYER_TEXT: Record<LayerName, { title: string; proves: string; vouchedBy: string }> = {
  hash: {
    title: 'Hash integrity',
    proves: 'Shows whether each file is, byte for byte, the one that the pack lists.',
    vouchedBy: 'Anyone who recomputes it',
  },
  server: {
    title: 'Server attestation',
    proves: 'Shows whether Photo Proof sealed exactly this pack, and when.',
    vouchedBy: 'Photo Proof’s published key',
  },
  device_attest: {
    title: 'Device attestation',
    proves: 'Shows whether the pack came from a genuine, unmodified phone that ran the official app.',
    vouchedBy: 'The phone’s secure hardware and the authority that certified it',
  },
  device_sign: {
    title: 'Device signing',
    proves: 'Shows whether one phone signed every capture, with its time and place.',
    vouchedBy: 'The phone’s key',
  },
  biometric: {
    title: 'Biometric confirmation',
    proves: 'Shows whether a fingerprint or face enrolled on that phone approved the pack.',
    vouchedBy: 'The phone’s secure hardware and the authority that certified it',
  },
};

export const LAYER_STATUS_TITLES: Record<LayerStatus, string> = {
  pass: 'Pass',
  fail: 'Fail',
  absent: 'Absent',
};

export const VERDICT_TITLES: Record<Verdict, string> = {
  verified: 'Verified',
  caution: 'Unchanged, with cautions',
  incomplete: 'Could not be fully checked',
  failed: 'Failed verification',
};

export const WARNING_TITLES: Record<WarningCode, string> = {
  clock_mismatch: 'The phone’s clock was wrong',
  clock_unconfirmed: 'The exact time is not confirmed',
  location_mocked: 'Simulated location',
  location_stale: 'Location measured earlier',
  captures_redacted: 'Not every capture is shown',
  revocation_unchecked: 'Withdrawn certificates were not checked',
  timestamp_invalid: 'Invalid timestamp',
  development_root: 'Test pack',
};

export const CAPTURE_STATUS_TITLES: Record<SignedCaptureStatus, string> = {
  unchanged: 'Unchanged',
  file_changed: 'Different from the sealed file',
  record_changed: 'Details were changed',
  not_supplied: 'Could not be checked',
  redacted: 'Not shown',
  unproven: 'Not proven',
};

/** The party that a check's result depends on. */
export function getCheckAuthority(layer: LayerName, checkId: string): string {
  if (checkId.startsWith('integrity.')) return 'Google Play, as reported by Photo Proof';
  if (checkId === 'chain.revocation') return 'Google, as reported by Photo Proof';
  if (checkId === 'server.status') return LAYER_TEXT.server.vouchedBy;
  if (checkId === 'manifest.biometric_ok') return LAYER_TEXT.device_sign.vouchedBy;
  return LAYER_TEXT[layer].vouchedBy;
}
