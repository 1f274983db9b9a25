import type { SignatureOutcome } from '../crypto/signature-verifier';
import type { CheckResult } from './report';

interface CheckText {
  id: string;
  passDetail: string;
  failDetail: string;
}

interface CheckDefinition extends CheckText {
  expected: string;
  actual: string;
  /** Defaults to `expected === actual`. */
  isPassing?: boolean;
}

export function createCheck(definition: CheckDefinition): CheckResult {
  const { id, expected, actual, isPassing = expected === actual, passDetail, failDetail } = definition;
  return {
    id,
    status: isPassing ? 'pass' : 'fail',
    expected,
    actual,
    detail: isPassing ? passDetail : failDetail,
  };
}

export function createSignatureCheck(outcome: SignatureOutcome, text: CheckText): CheckResult {
  return createCheck({
    ...text,
    expected: 'valid signature',
    actual: outcome.description,
    isPassing: outcome.status === 'valid',
    failDetail:
      outcome.status === 'unsupported'
        ? 'A signature could not be checked, because this browser or program lacks its algorithm. Try a newer one.'
        : text.failDetail,
  });
}
