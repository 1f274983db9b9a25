import type { SecurityLevel } from '../attestation/key-description';
import type { LayerName, LayerResult, LayerStatus, Verdict } from '../schemas/layer-result';

/** A failure of one of these means that the pack is not what was sealed. */
export const INTEGRITY_LAYERS: LayerName[] = ['hash', 'server', 'device_sign'];

export interface FileDigest {
  bytes: number;
  sha256: string;
}

/** The supplied files, keyed by bundle path (`media/0.jpg`). The caller does the I/O and the hashing. */
export type FileDigests = ReadonlyMap<string, FileDigest>;

export interface CheckResult {
  id: string;
  status: LayerStatus;
  expected: string;
  actual: string;
  /** The outcome in one sentence for laypeople. */
  detail: string;
}

export interface LayerReport extends LayerResult {
  checks: CheckResult[];
}

export type WarningCode =
  | 'clock_mismatch'
  | 'clock_unconfirmed'
  | 'location_mocked'
  | 'location_stale'
  | 'captures_redacted'
  | 'revocation_unchecked'
  | 'timestamp_invalid'
  | 'development_root';

export interface Warning {
  code: WarningCode;
  detail: string;
  lowers_verdict: boolean;
}

/** The hash layer's result for one capture. It says nothing of the signatures over the manifest. */
export type CaptureStatus = 'unchanged' | 'file_changed' | 'record_changed' | 'not_supplied' | 'redacted';

export interface CaptureResult {
  /** The position in `pack.captures`, from 1. */
  ordinal: number;
  /** Null if the capture is redacted. */
  index: number | null;
  status: CaptureStatus;
}

export interface DeviceFacts {
  security_level: SecurityLevel;
  android_version: string | null;
  /** `YYYY-MM`. */
  patch_level: string | null;
}

export interface Timestamp {
  authority: string;
  time: string;
}

export interface VerificationReport {
  verdict: Verdict;
  layers: LayerReport[];
  warnings: Warning[];
  captures: CaptureResult[];
  /** As attested when the device key was generated. Null unless the seal and the chain verify. */
  device: DeviceFacts | null;
  /** The valid timestamp tokens, earliest first. Empty unless the seal verifies. */
  timestamps: Timestamp[];
}
