import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { getFontPath, type FontName } from './font-files';

const fontsByPath = new Map<string, Font>();

/** Reads each font once, when a text first needs it: the CJK font alone takes 10 MB. */
export function loadFont(assetsDirectory: string, fontName: FontName): Font {
  const fontPath = getFontPath(assetsDirectory, fontName);
  const font = fontsByPath.get(fontPath) ?? (create(readFileSync(fontPath)) as Font);
  fontsByPath.set(fontPath, font);
  return font;
}
