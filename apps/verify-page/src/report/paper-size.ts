// From the `paperSize` element of Unicode CLDR's supplemental data.
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getPaperSize(languageTag: string): 'letter' | 'a4' {
  // Some Linux browsers append a POSIX modifier (`en-US@posix`), which `Intl.Locale` refuses.
  const { region = '' } = new Intl.Locale(languageTag.replace(/@.*/, '')).maximize();
  return LETTER_REGIONS.has(region) ? 'letter' : 'a4';
}
