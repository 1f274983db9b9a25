// Controls, line separators, and the bidirectional overrides and isolates that reorder what follows them.
const CONTROL_PATTERN = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu;

/** Keeps a caption or a file name from moving the cursor or printing a verdict line of its own. */
export function escapeControlCharacters(line: string): string {
  return line.replace(
    CONTROL_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
