import { transformSync } from 'esbuild';
import { extname } from 'node:path';

const LOADER_BY_EXTENSION = { '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer for libraries that need no Babel plugin. */
export default {
  process: (source, path) =>
    transformSync(source, {
      loader: LOADER_BY_EXTENSION[extname(path)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      // As in Babel, a TypeScript class field without an initialiser is only a declaration.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
};
