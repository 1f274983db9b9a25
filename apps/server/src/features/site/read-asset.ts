import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../../startup-error';

export async function readAsset(assetsDirectory: string, name: string): Promise<string> {
  const assetPath = path.join(assetsDirectory, name);
  try {
    return await readFile(assetPath, 'utf8');
  } catch (error) {
    throw new StartupError(`Cannot read ${assetPath}.\nRun "npm run build" first.`, { cause: error });
  }
}
