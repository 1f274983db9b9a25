import { hashFiles } from './hashing/hash-files';
import { openBundle } from './input/open-bundle';
import { parseArguments, USAGE } from './parse-arguments';

// The modules that need the schemas are imported late, so that they load while other threads hash.
async function runCommand(args: string[]): Promise<void> {
  if (args.includes('--help') || args.includes('-h')) return console.log(USAGE);
  const options = parseArguments(args);
  const bundle = await openBundle(options.inputPath);
  const pendingDigests = hashFiles(bundle.flatMap(({ mediaEntries }) => [...mediaEntries.values()]));
  const pendingPacks = import('./verify-bundle').then(({ verifyBundle }) =>
    verifyBundle(bundle, pendingDigests, options.keysPath),
  );
  const [{ printReport }, packs] = await Promise.all([
    import('./output/print-result'),
    pendingPacks,
    pendingDigests,
  ]);
  printReport(packs, options);
}

const args = process.argv.slice(2);
try {
  await runCommand(args);
} catch (error) {
  const { exitWithError } = await import('./output/print-result');
  exitWithError(error, args.includes('--json'));
}
