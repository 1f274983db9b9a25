import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json';

/** Returns a new directory with `cluster-process.mjs`, which starts much faster than its source does under tsx. */
export async function bundleClusterProcess() {
  // Inside the workspace, so that the bundle finds the server's packages.
  const outputDirectory = path.resolve(import.meta.dirname, '../../node_modules/.cache', randomUUID());
  await build({
    entryPoints: [path.join(import.meta.dirname, 'cluster-process.ts')],
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@photo-proof/')),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    mainFields: ['module', 'main'],
  });
  return outputDirectory;
}
