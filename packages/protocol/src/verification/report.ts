import type { LayerResult, LayerStatus, Verdict } from '../schemas/layer-result';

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

export interface VerificationReport {
  verdict: Verdict;
  layers: LayerReport[];
  warnings: Warning[];
}
