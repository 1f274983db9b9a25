import { getErrorMessage, ProtocolError, type Verdict } from '@photo-proof/protocol';
import { describeProtocolError, getWorstVerdict } from '@photo-proof/protocol/presentation';
import { escapeControlCharacters } from './output/escape-control-characters';
import { formatJson, toJsonReport } from './output/json-report';
import { formatTextReport } from './output/text-report';
import { parseArguments, USAGE, UsageError } from './parse-arguments';
import { verifyBundle } from './verify-bundle';

const EXIT_CODES: Record<Verdict | 'error', number> = {
  verified: 0,
  failed: 1,
  error: 2,
  caution: 3,
  incomplete: 3,
};

async function runCommand(args: string[]): Promise<void> {
  if (args.includes('--help') || args.includes('-h')) return console.log(USAGE);
  const { inputPath, keysPath, isJson, isVerbose } = parseArguments(args);
  const packs = await verifyBundle(inputPath, keysPath);
  console.log(isJson ? formatJson(toJsonReport(packs)) : formatTextReport(packs, { isVerbose }));
  process.exitCode = EXIT_CODES[getWorstVerdict(packs.map(({ report }) => report.verdict))];
}

function reportError(error: unknown, isJson: boolean): void {
  const code =
    error instanceof ProtocolError || error instanceof UsageError ? error.code : 'unreadable_input';
  const message = getErrorMessage(error);
  if (isJson) console.log(formatJson({ error: { code, message } }));
  if (error instanceof ProtocolError) console.error(describeProtocolError(error.code));
  console.error(`${code}: ${escapeControlCharacters(message)}`);
  if (error instanceof UsageError) console.error(`\n${USAGE}`);
  process.exitCode = EXIT_CODES.error;
}

const args = process.argv.slice(2);
await runCommand(args).catch((error: unknown) => reportError(error, args.includes('--json')));
