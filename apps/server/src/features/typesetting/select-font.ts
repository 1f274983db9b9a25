import { FALLBACK_FONT_NAMES, type FontName, type PrimaryFontName } from './font-files';
import { loadFont } from './load-font';

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const EMOJI_PRESENTATION = /\p{Emoji_Presentation}|\uFE0F/u;

/** The first font that has every visible character of `text`. */
export function selectFont(
  assetsDirectory: string,
  text: string,
  primaryFontName: PrimaryFontName,
): FontName | undefined {
  const codePoints = Array.from(text.replace(INVISIBLE_CHARACTERS, ''), (character) =>
    character.codePointAt(0)!,
  );
  const fontNames: FontName[] = [
    EMOJI_PRESENTATION.test(text) ? 'emoji' : primaryFontName,
    'regular',
    ...FALLBACK_FONT_NAMES,
  ];
  return fontNames.find((fontName) => {
    const font = loadFont(assetsDirectory, fontName);
    return codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint));
  });
}

export function formatCodePoint(character: string): string {
  return `[U+${character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')}]`;
}

/** Writes a control character, or one that no font has, as `[U+1234]`, so that it is never dropped. */
export function replaceMissingCharacters(assetsDirectory: string, text: string): string {
  return text.replace(/[^ -~]/gu, (character) => {
    if (!/\p{Control}/u.test(character) && selectFont(assetsDirectory, character, 'regular'))
      return character;
    return formatCodePoint(character);
  });
}

export function isInvisible(text: string): boolean {
  return text.replace(INVISIBLE_CHARACTERS, '') === '';
}
