export type PaperSize = 'letter' | 'a4';

// From the `paperSize` element of Unicode CLDR's supplemental data.
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));
// The region follows the language and an optional script. Hermes has no locale parser.
const REGION_PATTERN = /^[a-z]{2,3}(?:-[A-Z][a-z]{3})?-([A-Z]{2})\b/;

/** `languageTag` is a canonical BCP 47 tag. One without a region gives A4. */
export function getPaperSize(languageTag: string): PaperSize {
  const region = REGION_PATTERN.exec(languageTag)?.[1] ?? '';
  return LETTER_REGIONS.has(region) ? 'letter' : 'a4';
}
