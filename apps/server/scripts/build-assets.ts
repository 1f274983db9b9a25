import { execFile } from 'node:child_process';
import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { buildDocumentAssets } from './build-document-assets';
import { ASSETS_DIRECTORY } from './output-directories';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

async function buildWorkspace(workspace: string): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build', '--workspace', workspace], { cwd: ROOT_DIRECTORY });
}

function copyAsset(source: string, name: string): Promise<void> {
  return cp(path.join(ROOT_DIRECTORY, source), path.join(ASSETS_DIRECTORY, name), { recursive: true });
}

async function buildPage(): Promise<void> {
  await buildWorkspace('apps/verify-page');
  const outputDirectory = path.join(ROOT_DIRECTORY, 'apps/verify-page/dist/assets');
  for (const name of await readdir(outputDirectory)) {
    if (!/\.(js|css|svg)$/.test(name)) continue;
    const filePath = path.join(outputDirectory, name);
    await writeFile(`${filePath}.gz`, await promisify(gzip)(await readFile(filePath), { level: 9 }));
  }
  await copyAsset('apps/verify-page/dist', 'web');
}

async function buildVerifier(): Promise<void> {
  await buildWorkspace('apps/verify-cli');
  await copyAsset('apps/verify-cli/dist/verify.mjs', 'verify.mjs');
}

await mkdir(ASSETS_DIRECTORY, { recursive: true });
await Promise.all([
  buildPage(),
  buildVerifier(),
  buildDocumentAssets(ASSETS_DIRECTORY),
  copyAsset('docs/protocol.md', 'protocol.md'),
]);
