import { execFile } from 'node:child_process';
import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { buildDocumentAssets } from './build-document-assets';
import { buildUnlessCurrent } from './build-unless-current';
import { ASSETS_DIRECTORY } from './output-directories';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

const SHARED_INPUTS = [
  import.meta.filename,
  'package-lock.json',
  'packages/api/src',
  'packages/protocol/src',
];
const IGNORED_WORKSPACE_ENTRIES = ['dist', 'node_modules', 'test', 'tsconfig.tsbuildinfo'];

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

async function buildIfChanged(workspace: string, build: () => Promise<void>): Promise<void> {
  const workspaceInputs = (await readdir(path.join(ROOT_DIRECTORY, workspace)))
    .filter((name) => !IGNORED_WORKSPACE_ENTRIES.includes(name))
    .map((name) => path.join(workspace, name));
  await buildUnlessCurrent(
    path.join(ASSETS_DIRECTORY, `${path.basename(workspace)}-inputs.sha256`),
    [...SHARED_INPUTS, ...workspaceInputs].map((input) => path.resolve(ROOT_DIRECTORY, input)),
    build,
  );
}

await mkdir(ASSETS_DIRECTORY, { recursive: true });
await Promise.all([
  buildIfChanged('apps/verify-page', buildPage),
  buildIfChanged('apps/verify-cli', buildVerifier),
  buildDocumentAssets(ASSETS_DIRECTORY),
  copyAsset('docs/protocol.md', 'protocol.md'),
]);
