import { closeSync, openSync, readSync, statSync } from 'node:fs';
import path from 'node:path';
import { type BundledPack, groupBundleEntries } from '@photo-proof/protocol/bundle/rules';
import { createDiskFile } from './disk-file';
import type { InputFile } from './input-file';
import { listFiles } from './list-files';

const ZIP_SIGNATURE = 'PK';

/** `inputPath` is a directory, a zip, or a pack.json with or without `media/` beside it. */
export async function openBundle(inputPath: string): Promise<BundledPack<InputFile>[]> {
  return groupBundleEntries(await listInputFiles(inputPath));
}

async function listInputFiles(inputPath: string): Promise<InputFile[]> {
  const stats = statSync(inputPath);
  if (stats.isDirectory()) return listFiles(inputPath);
  if (stats.isFile() && isZip(inputPath)) {
    const { listZipFiles } = await import('./list-zip-files');
    return listZipFiles(inputPath);
  }
  return [createDiskFile(inputPath, 'pack.json'), ...listFiles(path.dirname(inputPath), ['media'])];
}

// Mail filters make people rename zips, so the extension alone does not decide.
function isZip(filePath: string): boolean {
  if (path.extname(filePath).toLowerCase() === '.zip') return true;
  const header = Buffer.alloc(ZIP_SIGNATURE.length);
  const descriptor = openSync(filePath, 'r');
  readSync(descriptor, header);
  closeSync(descriptor);
  return header.toString('latin1') === ZIP_SIGNATURE;
}
