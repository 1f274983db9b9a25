import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  assertWithinLimit,
  isFileManagerArtifact,
  MAX_BUNDLE_ENTRY_COUNT,
} from '@photo-proof/protocol/bundle/rules';
import { createDiskFile } from './disk-file';
import type { InputFile } from './input-file';

/** The regular files at or below `names` in `rootDirectory`. Pipes and devices are left out: they may never end. */
export function listFiles(rootDirectory: string, names: string[] = readdirSync(rootDirectory)): InputFile[] {
  let entryCount = 0;

  function listEntry(bundlePath: string): InputFile[] {
    if (isFileManagerArtifact(bundlePath)) return [];
    assertWithinLimit(`entry count of ${rootDirectory}`, ++entryCount, MAX_BUNDLE_ENTRY_COUNT);
    const filePath = path.join(rootDirectory, bundlePath);
    const stats = statSync(filePath, { throwIfNoEntry: false });
    if (stats?.isDirectory())
      return readdirSync(filePath).flatMap((name) => listEntry(`${bundlePath}/${name}`));
    return stats?.isFile() ? [createDiskFile(filePath, bundlePath)] : [];
  }

  return names.flatMap(listEntry);
}
