import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ASSETS_DIRECTORY } from '../../scripts/output-directories';
import { breakLines } from '../../src/features/typesetting/break-lines';
import { loadFont } from '../../src/features/typesetting/load-font';

/** Every code point is one unit wide. */
function layOutText(text, maxWidth = Infinity) {
  return breakLines(text, {
    assetsDirectory: ASSETS_DIRECTORY,
    fontName: 'regular',
    maxWidth,
    measureRun: (run) => Array.from(run.text).length,
  });
}

function getLineTexts(text, maxWidth) {
  return layOutText(text, maxWidth).map((line) => line.runs.map((run) => run.text).join(''));
}

/** From left to right, as drawn. */
function shapeGlyphs(text) {
  return layOutText(text)[0].runs.flatMap(
    (run) => loadFont(ASSETS_DIRECTORY, run.fontName).layout(run.text).glyphs,
  );
}

test.each([
  ['wraps at spaces', 'one two three', ['one two', 'three']],
  ['splits a word that is wider than the line', '0123456789abcdef0', ['01234567', '89abcdef', '0']],
  [
    'wraps Chinese without starting a line with a full stop',
    '一二三四五六七八。九',
    ['一二三四五六七', '八。九'],
  ],
  ['keeps line breaks and collapses blank lines', 'one\r\n\r\ntwo', ['one', 'two']],
])('%s', (_, text, expected) => {
  expect(getLineTexts(text, 8)).toEqual(expected);
});

test('writes control characters and characters that no font has as code points', () => {
  expect(getLineTexts('a\u0007b\u{13000}')).toEqual(['a[U+0007]b[U+13000]']);
});

test.each([
  ['Hebrew inside English', 'a אב ג z', ['a', ' ', 'ג', ' ', 'ב', 'א', ' ', 'z']],
  ['a number inside Hebrew', 'א 12 ב', ['ב', ' ', '1', '2', ' ', 'א']],
  ['brackets inside Hebrew', 'א (ב)', ['(', 'ב', ')', ' ', 'א']],
  ['Arabic digits', 'د ١٢', ['١', '٢', ' ', 'د']],
  ['emoji inside Hebrew', '🏠🔥 א', ['א', ' ', '🔥', '🏠']],
])('orders %s', (_, text, expected) => {
  expect(shapeGlyphs(text).map((glyph) => String.fromCodePoint(...glyph.codePoints))).toEqual(expected);
});

test('gives an Arabic letter its initial, medial and final forms', () => {
  expect(new Set(shapeGlyphs('ههه').map((glyph) => glyph.id)).size).toBe(3);
});

test('joins an emoji sequence into one glyph', () => {
  expect(shapeGlyphs('👨‍👩‍👧')).toHaveLength(1);
});

test('never draws a missing-glyph box', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), (text) => {
      expect(shapeGlyphs(`a${text}`).map((glyph) => glyph.id)).not.toContain(0);
    }),
    { seed: 1, numRuns: 200 },
  );
});
