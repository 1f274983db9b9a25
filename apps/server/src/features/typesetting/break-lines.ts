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
  function createLine(start: number, end: number): TextLine {
    const trimmedEnd = start + paragraph.text.slice(start, end).trimEnd().length;
    const runs = paragraph.getRuns(start, trimmedEnd).map((run) => ({ ...run, width: measureRun(run) }));
    return {
      runs,
      width: runs.reduce((sum, run) => sum + run.width, 0),
      isRightToLeft: paragraph.isRightToLeft,
    };
  }

  // A word that is wider than the line, such as a hash or a Thai sentence, may break after any grapheme.
  const segments = Array.from(new LineBreaker(paragraph.text)).flatMap(({ position, substring }) =>
    createLine(position - substring.length, position).width > maxWidth
      ? splitGraphemes(substring)
      : [substring],
  );

  const lines: TextLine[] = [];
  let start = 0;
  let end = 0;
  for (const segment of segments) {
    if (end > start && createLine(start, end + segment.length).width > maxWidth) {
      lines.push(createLine(start, end));
      start = end;
    }
    end += segment.length;
  }
  return [...lines, createLine(start, end)];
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
