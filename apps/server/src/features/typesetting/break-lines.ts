import { LineBreaker } from 'linebreak';
import type { PrimaryFontName } from './font-files';
import { replaceMissingCharacters } from './select-font';
import { createParagraph, splitGraphemes, type Paragraph, type TextRun } from './text-runs';

export interface TextLine {
  runs: (TextRun & { width: number })[];
  width: number;
  isRightToLeft: boolean;
}

interface LineOptions {
  assetsDirectory: string;
  fontName: PrimaryFontName;
  maxWidth: number;
  measureRun(run: TextRun): number;
}

function breakParagraph(paragraph: Paragraph, { maxWidth, measureRun }: LineOptions): TextLine[] {
  const { text, isRightToLeft } = paragraph;
  function createLine(start: number, substring: string): TextLine {
    const runs = paragraph
      .getRuns(start, start + substring.length)
      .map((run) => ({ ...run, width: measureRun(run) }));
    return { runs, width: runs.reduce((sum, run) => sum + run.width, 0), isRightToLeft };
  }

  const wholeLine = createLine(0, text);
  if (wholeLine.width <= maxWidth) return [wholeLine];

  // A word that is wider than the line, such as a hash or a Thai sentence, may break after any grapheme.
  const segments = Array.from(new LineBreaker(text)).flatMap(({ position, substring }) =>
    createLine(position - substring.length, substring.trimEnd()).width > maxWidth
      ? splitGraphemes(substring)
      : [substring],
  );

  const lines: TextLine[] = [];
  let start = 0;
  let end = 0;
  let lineWidth = 0;
  for (const segment of segments) {
    if (end > start && lineWidth + createLine(end, segment.trimEnd()).width > maxWidth) {
      lines.push(createLine(start, text.slice(start, end).trimEnd()));
      start = end;
      lineWidth = 0;
    }
    lineWidth += createLine(end, segment).width;
    end += segment.length;
  }
  return [...lines, createLine(start, text.slice(start))];
}

/** Lays out text in any script. It keeps line breaks, and collapses blank lines and other white space. */
export function breakLines(text: string, options: LineOptions): TextLine[] {
  return text
    .normalize('NFC')
    .split(/[\n\r\u2028\u2029]/)
    .map((paragraphText) => paragraphText.replace(/\s+/g, ' ').trim())
    .filter((paragraphText) => paragraphText !== '')
    .map((paragraphText) => replaceMissingCharacters(options.assetsDirectory, paragraphText))
    .flatMap((paragraphText) =>
      breakParagraph(createParagraph(options.assetsDirectory, paragraphText, options.fontName), options),
    );
}
