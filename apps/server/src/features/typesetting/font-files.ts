import path from 'node:path';

export const FALLBACK_FONT_NAMES = [
  'arabic',
  'hebrew',
  'devanagari',
  'thai',
  'cjk',
  'korean',
  'emoji',
] as const;

export type PrimaryFontName = 'regular' | 'semibold' | 'mono';
export type FontName = PrimaryFontName | (typeof FALLBACK_FONT_NAMES)[number];

export function getFontPath(assetsDirectory: string, fontName: FontName): string {
  return path.join(assetsDirectory, 'documents', `${fontName}.ttf`);
}
