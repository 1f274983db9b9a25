import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { getFontPath, type FontName } from './font-files';

interface LoadedFont {
  bytes: Buffer;
  font: Font;
}

const fontsByPath = new Map<string, LoadedFont>();

/** Reads each font once, when a text first needs it: the CJK font alone takes 10 MB. */
export function loadFont(assetsDirectory: string, fontName: FontName): LoadedFont {
  const fontPath = getFontPath(assetsDirectory, fontName);
  let loadedFont = fontsByPath.get(fontPath);
  if (!loadedFont) {
    const bytes = readFileSync(fontPath);
    loadedFont = { bytes, font: create(bytes) as Font };
    fontsByPath.set(fontPath, loadedFont);
  }
  return loadedFont;
}
