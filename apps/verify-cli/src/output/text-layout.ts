export function indentLines(lines: string[], width = 2): string[] {
  return lines.map((line) => ' '.repeat(width) + line);
}

/** A section without lines is omitted. */
export function formatSection(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? ['', heading, ...indentLines(lines)] : [];
}

/** Aligns the values and omits the fields that have none. */
export function formatFields(fields: Record<string, string | null>): string[] {
  const width = Math.max(...Object.keys(fields).map((name) => name.length));
  return Object.entries(fields).flatMap(([name, value]) =>
    value ? [`${name.padEnd(width)}  ${value}`] : [],
  );
}

/** Marks the user's own words, and keeps them on one line. */
export function quoteText(text: string | null): string | null {
  return text ? `“${text.replace(/[\r\n\t]+/g, ' ')}”` : null;
}
