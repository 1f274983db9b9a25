import createBidi from 'bidi-js';
import type { FontName, PrimaryFontName } from './font-files';
import { loadFont } from './load-font';
import { isInvisible, selectFont } from './select-font';

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Text that one font shapes in one direction. */
export interface TextRun {
  text: string;
  fontName: FontName;
  /** The bidi embedding level; odd is right to left. */
  level: number;
}

export interface Paragraph {
  text: string;
  isRightToLeft: boolean;
  /** The runs of `text.slice(start, end)`, from left to right. */
  getRuns(start: number, end: number): TextRun[];
}

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** Rule L2 of UAX #9: at each level, reverse every sequence of runs at that level or higher. */
function orderVisually(runs: TextRun[], level = 0): TextRun[] {
  const sequences: TextRun[][] = [];
  for (const run of runs) {
    const lastSequence = sequences.at(-1);
    if (run.level > level && lastSequence && lastSequence[0]!.level > level) lastSequence.push(run);
    else sequences.push([run]);
  }
  if (level % 2 === 1) sequences.reverse();
  return sequences.flatMap((sequence) =>
    sequence[0]!.level > level ? orderVisually(sequence, level + 1) : sequence,
  );
}

/**
 * fontkit takes a run's direction from its script, which is wrong for Arabic digits and for punctuation and
 * emoji in right-to-left text. Those runs are reversed beforehand.
 */
function correctDirection(assetsDirectory: string, run: TextRun): TextRun {
  const isRightToLeft = run.level % 2 === 1;
  const { direction } = loadFont(assetsDirectory, run.fontName).layout(run.text);
  if ((direction === 'rtl') === isRightToLeft) return run;
  const graphemes = splitGraphemes(run.text).reverse();
  const text = graphemes
    .map((grapheme) => (isRightToLeft && bidi.getMirroredCharacter(grapheme)) || grapheme)
    .join('');
  return { ...run, text };
}

/** Some font must have each character of `text`: see `replaceMissingCharacters`. */
export function createParagraph(
  assetsDirectory: string,
  text: string,
  primaryFontName: PrimaryFontName,
): Paragraph {
  if (PRINTABLE_ASCII.test(text)) {
    return {
      text,
      isRightToLeft: false,
      getRuns: (start, end) => [{ text: text.slice(start, end), fontName: primaryFontName, level: 0 }],
    };
  }

  // bidi-js reads UTF-16 code units and would take the two halves of an emoji for left-to-right letters.
  const { levels, paragraphs } = bidi.getEmbeddingLevels(text.replace(/[\uD800-\uDFFF]/g, '\uFFFC'));
  const findFont = (cluster: string): FontName | undefined =>
    selectFont(assetsDirectory, cluster, primaryFontName);
  let offset = 0;
  const clusters = splitGraphemes(text)
    .flatMap((grapheme) => (findFont(grapheme) ? [grapheme] : Array.from(grapheme)))
    .map((cluster) => {
      const start = offset;
      offset += cluster.length;
      return { text: cluster, start, fontName: findFont(cluster)!, level: levels[start]! };
    })
    .filter((cluster) => !isInvisible(cluster.text));

  return {
    text,
    isRightToLeft: paragraphs[0]!.level === 1,
    getRuns(start, end) {
      const runs: TextRun[] = [];
      for (const { start: clusterStart, ...cluster } of clusters) {
        if (clusterStart < start || clusterStart >= end) continue;
        const lastRun = runs.at(-1);
        if (lastRun?.fontName === cluster.fontName && lastRun.level === cluster.level)
          lastRun.text += cluster.text;
        else runs.push(cluster);
      }
      return orderVisually(runs).map((run) =>
        run.level === 0 ? run : correctDirection(assetsDirectory, run),
      );
    },
  };
}
