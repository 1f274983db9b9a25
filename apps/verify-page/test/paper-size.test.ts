import { expect, test } from 'vitest';
import { getBrowserPaperSize } from '../src/report/paper-size';

test.each([
  ['en-US', 'letter'],
  ['en-US@posix', 'letter'],
  ['en', 'letter'],
  ['fr-CA', 'letter'],
  ['en-GB', 'a4'],
  ['de', 'a4'],
])('%s prints on %s', (languageTag, expected) => {
  expect(getBrowserPaperSize(languageTag)).toBe(expected);
});
