import type { IntegrityVerdict } from '../schemas/evidence';
import { createCheck } from '../verification/create-check';
import type { CheckResult } from '../verification/report';

const MAX_VERDICT_AGE_MS = 10 * 60_000;

export const MISSING_VERDICT_CHECK: CheckResult = {
  id: 'integrity.verdict',
  status: 'fail',
  expected: 'a Play Integrity verdict',
  actual: 'none',
  detail: 'Google Play’s assessment of the phone was not available when the pack was sealed.',
};

export function checkIntegrityVerdict(
  verdict: IntegrityVerdict | null,
  expected: { manifestSha256: string; packageName: string; sealedAt: string },
): CheckResult[] {
  if (!verdict) return [MISSING_VERDICT_CHECK];
  const issuedAt = getIssueTime(verdict);
  const deviceLabels = getField(verdict, 'deviceIntegrity', 'deviceRecognitionVerdict');
  return [
    createCheck({
      id: 'integrity.request_hash',
      expected: expected.manifestSha256,
      actual: formatField(getField(verdict, 'requestDetails', 'requestHash')),
      passDetail: 'Google Play’s assessment is for this pack.',
      failDetail: 'Google Play’s assessment is not for this pack.',
    }),
    createCheck({
      id: 'integrity.package_name',
      expected: expected.packageName,
      actual: formatField(getField(verdict, 'requestDetails', 'requestPackageName')),
      passDetail: 'The Photo Proof app asked for the assessment.',
      failDetail: 'Google Play’s assessment does not name the Photo Proof app.',
    }),
    createCheck({
      id: 'integrity.time',
      expected: `within 10 minutes of ${expected.sealedAt}`,
      actual: issuedAt?.toISOString() ?? 'missing',
      isPassing: issuedAt !== null && !isIntegrityVerdictStale(verdict, new Date(expected.sealedAt)),
      passDetail: 'Google Play assessed the phone when the pack was sealed.',
      failDetail: 'Google Play’s assessment is not from the time when the pack was sealed.',
    }),
    createCheck({
      id: 'integrity.app',
      expected: 'PLAY_RECOGNIZED',
      actual: formatField(getField(verdict, 'appIntegrity', 'appRecognitionVerdict')),
      passDetail: 'Google Play recognised the app as unmodified.',
      failDetail: 'Google Play did not recognise this copy of the app.',
    }),
    createCheck({
      id: 'integrity.device',
      expected: 'MEETS_DEVICE_INTEGRITY',
      actual: formatField(deviceLabels),
      isPassing: Array.isArray(deviceLabels) && deviceLabels.includes('MEETS_DEVICE_INTEGRITY'),
      passDetail: 'Google Play recognised a genuine, certified Android phone.',
      failDetail: 'Google Play did not confirm a genuine, certified Android phone.',
    }),
    createCheck({
      id: 'integrity.testing_response',
      expected: 'false',
      actual: formatField(getField(verdict, 'testingDetails', 'isTestingResponse') ?? false),
      passDetail: 'The assessment is not marked as a test answer.',
      failDetail: 'Google Play’s assessment is a test answer.',
    }),
  ];
}

/** False for a verdict without a time: a fresh token would not repair that, so it fails its layer instead. */
export function isIntegrityVerdictStale(verdict: IntegrityVerdict, now: Date): boolean {
  const issuedAt = getIssueTime(verdict);
  return issuedAt !== null && Math.abs(now.getTime() - issuedAt.getTime()) > MAX_VERDICT_AGE_MS;
}

function getIssueTime(verdict: IntegrityVerdict): Date | null {
  const milliseconds = formatField(getField(verdict, 'requestDetails', 'timestampMillis'));
  return /^\d{1,15}$/.test(milliseconds) ? new Date(Number(milliseconds)) : null;
}

function getField(verdict: IntegrityVerdict, section: string, field: string): unknown {
  return (verdict[section] as Record<string, unknown> | null | undefined)?.[field];
}

function formatField(value: unknown): string {
  if (value === undefined) return 'missing';
  return typeof value === 'string' ? value : JSON.stringify(value);
}
