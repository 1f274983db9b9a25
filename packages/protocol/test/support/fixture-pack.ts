import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { hashBytes, parsePack, parseTrustDocument } from '../../src';

/** Stands for the packs that users have downloaded. Never regenerate it. */
export const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures/pack-1.1');

export function getDigest(content) {
  return { bytes: content.length, sha256: hashBytes(content) };
}

/** Reads an unpacked bundle and its keys.json as the input of `verifyPack`. */
export function readPackDirectory(directory = FIXTURE_DIRECTORY) {
  const readFile = (name) => readFileSync(path.join(directory, name));
  const mediaPaths = readdirSync(path.join(directory, 'media')).map((name) => `media/${name}`);
  return {
    pack: parsePack(readFile('pack.json')),
    trustDocument: parseTrustDocument(readFile('keys.json')),
    files: new Map(mediaPaths.map((mediaPath) => [mediaPath, getDigest(readFile(mediaPath))])),
  };
}

/** The directory is removed when the current test ends. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'proof-pack-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function copyFixture(directory = createTemporaryDirectory()) {
  cpSync(FIXTURE_DIRECTORY, directory, { recursive: true });
  return directory;
}

export function editPackJson(directory, change) {
  const { pack } = readPackDirectory(directory);
  change(pack);
  writeFileSync(path.join(directory, 'pack.json'), JSON.stringify(pack));
}
