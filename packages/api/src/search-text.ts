// NFKD does not decompose these letters, and phone keyboards produce both kinds of quotation mark.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** Removes case and accents. The server and the phone's offline search both compare this form. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_DIACRITICS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** A pack matches a query when each of these words is a substring of its normalized text. */
export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
