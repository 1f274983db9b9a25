import { breakLines } from '../typesetting/break-lines';
import { COLORS } from '../typesetting/colors';
import type { PrimaryFontName } from '../typesetting/font-files';
import { loadFont } from '../typesetting/load-font';
import type { TextRun } from '../typesetting/text-runs';

export interface LabelStyle {
  fontName: PrimaryFontName;
  size: number;
  color: string;
  hasHalo?: boolean;
  /** Longer text is scaled down. */
  maxWidth?: number;
}

export interface OutlinedText {
  width: number;
  /** SVG, with the baseline starting at `x`, `y`. */
  draw(x: number, y: number): string;
}

/** One line of text as glyph outlines, so the SVG needs no system font and holds no text to escape. */
export function outlineText(
  assetsDirectory: string,
  text: string,
  { fontName, size, color, hasHalo = false, maxWidth = Infinity }: LabelStyle,
): OutlinedText {
  function measureRun(run: TextRun): number {
    const font = loadFont(assetsDirectory, run.fontName);
    return font.layout(run.text).advanceWidth / font.unitsPerEm;
  }

  const runs = breakLines(text, { assetsDirectory, fontName, maxWidth: Infinity, measureRun }).flatMap(
    (line) => line.runs,
  );
  const widthInEms = runs.reduce((sum, run) => sum + run.width, 0);
  const fittedSize = Math.min(size, maxWidth / widthInEms);

  function draw(x: number, y: number): string {
    let pathData = '';
    let penX = x;
    for (const run of runs) {
      const font = loadFont(assetsDirectory, run.fontName);
      const scale = fittedSize / font.unitsPerEm;
      const { glyphs, positions } = font.layout(run.text);
      for (const [index, { xAdvance, xOffset, yOffset }] of positions.entries()) {
        pathData += glyphs[index]!.path.transform(
          scale,
          0,
          0,
          -scale,
          penX + xOffset * scale,
          y - yOffset * scale,
        ).toSVG();
        penX += xAdvance * scale;
      }
    }
    const halo = `<path d="${pathData}" stroke="${COLORS.surface}" stroke-width="6" stroke-opacity="0.85"/>`;
    return `${hasHalo ? halo : ''}<path d="${pathData}" fill="${color}"/>`;
  }

  return { width: widthInEms * fittedSize, draw };
}
