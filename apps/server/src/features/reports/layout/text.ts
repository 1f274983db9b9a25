import { breakLines, type TextLine } from '../../typesetting/break-lines';
import { COLORS } from '../../typesetting/colors';
import type { PrimaryFontName } from '../../typesetting/font-files';
import { loadFont } from '../../typesetting/load-font';
import type { TextRun } from '../../typesetting/text-runs';
import { stackBlocks, type Block } from './blocks';
import type { Sheet } from './sheet';

export interface TextStyle {
  fontName: PrimaryFontName;
  size: number;
  color: string;
  /** As a multiple of `size`. */
  lineHeight?: number;
  characterSpacing?: number;
  /** By default, the side on which the paragraph's script starts. */
  align?: 'center' | 'right';
}

export interface TextBlock extends Block {
  /** Of the widest line. */
  width: number;
  lines: Block[];
}

export const TEXT_STYLES = {
  heading: { fontName: 'semibold', size: 13, color: COLORS.text },
  lead: { fontName: 'regular', size: 11.5, color: COLORS.text },
  strong: { fontName: 'semibold', size: 9.5, color: COLORS.text },
  body: { fontName: 'regular', size: 9.5, color: COLORS.text },
  small: { fontName: 'regular', size: 8.5, color: COLORS.text },
  muted: { fontName: 'regular', size: 8, color: COLORS.textMuted },
  label: { fontName: 'mono', size: 6.5, color: COLORS.textMuted, characterSpacing: 0.4 },
  code: { fontName: 'mono', size: 7.5, color: COLORS.text },
} as const satisfies Record<string, TextStyle>;

const DEFAULT_LINE_HEIGHT = 1.35;
const CAP_HEIGHT = 0.7;

function selectRunFont(
  { document, assetsDirectory }: Sheet,
  run: TextRun,
  style: TextStyle,
): PDFKit.PDFDocument {
  // pdfkit accepts a parsed font, which spares each report the parsing; its type definitions lack that form.
  const font = loadFont(assetsDirectory, run.fontName) as unknown as PDFKit.Mixins.PDFFontSource;
  return document.font(font, style.size);
}

function createLine(sheet: Sheet, line: TextLine, style: TextStyle, width: number): Block {
  const { size, color, characterSpacing, align = line.isRightToLeft ? 'right' : undefined } = style;
  const height = size * (style.lineHeight ?? DEFAULT_LINE_HEIGHT);
  const indent = align ? (width - line.width) / (align === 'center' ? 2 : 1) : 0;
  return {
    height,
    draw(x, y) {
      const baselineY = y + (height + size * CAP_HEIGHT) / 2;
      let penX = x + indent;
      sheet.document.fillColor(color);
      for (const run of line.runs) {
        selectRunFont(sheet, run, style).text(run.text, penX, baselineY, {
          lineBreak: false,
          baseline: 'alphabetic',
          characterSpacing,
        });
        penX += run.width;
      }
    },
  };
}

/** Text in any script, wrapped to `width` and never truncated. */
export function createText(sheet: Sheet, text: string, style: TextStyle, width: number): TextBlock {
  const textLines = breakLines(text, {
    assetsDirectory: sheet.assetsDirectory,
    fontName: style.fontName,
    maxWidth: width,
    measureRun: (run) =>
      selectRunFont(sheet, run, style).widthOfString(run.text, { characterSpacing: style.characterSpacing }),
  });
  const lines = textLines.map((line) => createLine(sheet, line, style, width));
  return { ...stackBlocks(lines), lines, width: Math.max(0, ...textLines.map((line) => line.width)) };
}

/** For a user's text in a block that cannot be split, whose height its line breaks would otherwise set. */
export function joinLines(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
