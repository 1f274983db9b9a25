import { getErrorMessage, ProtocolError, type Verdict } from '@photo-proof/protocol';
import { describeProtocolError, getWorstVerdict } from '@photo-proof/protocol/presentation';
import { type Arguments, USAGE, UsageError } from '../parse-arguments';
import type { VerifiedBundlePack } from '../verify-bundle';
import { escapeControlCharacters } from './escape-control-characters';
import { formatJson, toJsonReport } from './json-report';
import { clearProgress } from './progress';
import { formatTextReport } from './text-report';

const EXIT_CODES: Record<Verdict | 'error', number> = {
  verified: 0,
  failed: 1,
  error: 2,
  caution: 3,
  incomplete: 3,
};

export function printReport(packs: VerifiedBundlePack[], { isJson, isVerbose }: Arguments): void {
  console.log(isJson ? formatJson(toJsonReport(packs)) : formatTextReport(packs, { isVerbose }));
  process.exitCode = EXIT_CODES[getWorstVerdict(packs.map(({ report }) => report.verdict))];
}

/** Does not wait for the threads that may still be hashing. */
export function exitWithError(error: unknown, isJson: boolean): never {
  const code =
    error instanceof ProtocolError || error instanceof UsageError ? error.code : 'unreadable_input';
  const message = getErrorMessage(error);
  clearProgress();
  if (isJson) console.log(formatJson({ error: { code, message } }));
  if (error instanceof ProtocolError) console.error(describeProtocolError(error.code));
  console.error(`${code}: ${escapeControlCharacters(message)}`);
  if (error instanceof UsageError) console.error(`\n${USAGE}`);
  process.exit(EXIT_CODES.error);
}
