import { randomInt } from 'node:crypto';

/** Crockford's base 32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 10;
const REFERENCE_PATTERN = new RegExp(`^(?:PP)?([${ALPHABET}]{${CODE_LENGTH}})$`);

function formatReference(code: string): string {
  return `PP-${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

export function generateReference(): string {
  const characters = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]);
  return formatReference(characters.join(''));
}

/**
 * Reads a reference as people and banks write it: in any case, with any separators, with or without the
 * prefix, and with O for 0 and I or L for 1. Null if `text` is not a reference.
 */
export function parseReference(text: string): string | null {
  const characters = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  const code = REFERENCE_PATTERN.exec(characters)?.[1];
  return code ? formatReference(code) : null;
}
