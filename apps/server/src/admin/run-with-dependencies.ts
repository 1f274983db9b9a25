import type { Dependencies } from '../dependencies';

/** Connects only when a command needs to, so that `generate-key` and `--help` work without settings. */
export type RunWithDependencies = (action: (dependencies: Dependencies) => Promise<void>) => Promise<void>;
