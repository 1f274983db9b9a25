import { expect, test } from 'vitest';
import { getPaperSize } from '../src';

test.each([
  ['en-US', 'letter'],
  ['es-SV', 'letter'],
  ['fil-PH', 'letter'],
  ['zh-Hans-CA', 'letter'],
  ['en-US-u-hc-h23', 'letter'],
  ['th-u-ca-buddhist', 'a4'],
  ['ca-ES', 'a4'],
  ['es-419', 'a4'],
])('%s prints on %s', (languageTag, expected) => {
  expect(getPaperSize(languageTag)).toBe(expected);
});
