import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

function listFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath).flatMap((name) => listFiles(path.join(inputPath, name)));
}

function hashInputs(inputPaths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of inputPaths.flatMap(listFiles)) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Skips `build` if the files and directories of `inputPaths` are as they were when it wrote `stampPath`. */
export async function buildUnlessCurrent(
  stampPath: string,
  inputPaths: string[],
  build: () => Promise<unknown>,
): Promise<void> {
  const inputHash = hashInputs(inputPaths);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === inputHash) return;
  rmSync(stampPath, { force: true });
  mkdirSync(path.dirname(stampPath), { recursive: true });
  await build();
  writeFileSync(stampPath, inputHash);
}
