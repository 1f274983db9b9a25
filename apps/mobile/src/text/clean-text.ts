const LONE_SURROGATE = /^[\ud800-\udfff]$/;

/**
 * Makes typed or pasted text signable: canonical JSON refuses a lone surrogate and the server refuses NUL.
 * Null if nothing but white space remains.
 */
export function cleanText(text: string | null, maxCodePoints: number): string | null {
  const validText = Array.from(text ?? '')
    .filter((codePoint) => codePoint !== '\0' && !LONE_SURROGATE.test(codePoint))
    .join('');
  return Array.from(validText.trim()).slice(0, maxCodePoints).join('').trimEnd() || null;
}
