import path from 'node:path';
import { parseArgs } from 'node:util';
import { getErrorMessage } from '@photo-proof/protocol/bundle/rules';

export const USAGE = `Usage: node verify.mjs <pack.zip | directory | pack.json> --keys <keys.json> [--json] [--verbose]

Checks a proof pack, a collection or a court bundle on this computer, without the network.

  --keys <file>  the trust document, from /keys on the service that sealed the pack
  --json         print the report as JSON
  --verbose      list the checks that passed too

Exit status: 0 verified, 1 failed, 2 unreadable input or wrong usage, 3 caution or incomplete.`;

const OPTIONS = {
  keys: { type: 'string' },
  json: { type: 'boolean', default: false },
  verbose: { type: 'boolean', default: false },
} as const;

export class UsageError extends Error {
  readonly code = 'invalid_usage';
}

export interface Arguments {
  inputPath: string;
  keysPath: string;
  isJson: boolean;
  isVerbose: boolean;
}

export function parseArguments(args: string[]): Arguments {
  let parsed;
  try {
    parsed = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new UsageError(getErrorMessage(error));
  }
  const { positionals, values } = parsed;
  const [input] = positionals;
  if (!input || positionals.length > 1) throw new UsageError(`got ${positionals.length} inputs, expected 1`);
  // There is no default: whoever can change a pack can also put a matching keys.json beside it.
  if (!values.keys) throw new UsageError('--keys is required');
  return {
    inputPath: resolvePath(input),
    keysPath: resolvePath(values.keys),
    isJson: values.json,
    isVerbose: values.verbose,
  };
}

// `npm run verify` changes to the project's root. Any other npm script leaks an unrelated INIT_CWD to its children.
function resolvePath(userPath: string): string {
  const { npm_lifecycle_event, INIT_CWD = '' } = process.env;
  return path.resolve(npm_lifecycle_event === 'verify' ? INIT_CWD : '', userPath);
}
