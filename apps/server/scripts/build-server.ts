import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { DIST_DIRECTORY } from './output-directories';

for (const name of await readdir(DIST_DIRECTORY)) {
  if (name.endsWith('.js')) await rm(path.join(DIST_DIRECTORY, name));
}

// The workspace packages are TypeScript source, so they are bundled; registry packages stay in node_modules.
await build({
  absWorkingDir: path.dirname(DIST_DIRECTORY),
  entryPoints: { main: 'src/main.ts', admin: 'src/admin/main.ts' },
  outdir: DIST_DIRECTORY,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@photo-proof/')),
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  mainFields: ['module', 'main'],
});
