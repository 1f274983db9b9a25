import { encodeCanonicalJson } from '../encoding/canonical-json';
import { getErrorMessage, ProtocolError } from '../protocol-error';

export const MAX_DOCUMENT_BYTES = 4 * 1024 * 1024;
const MAX_NESTING_DEPTH = 32;
const MAX_VALUE_COUNT = 50_000;

// A string, with its colon if it is a key, or a structural character. The closing quote is optional so that an
// unterminated string is consumed once instead of being rescanned from each escaped quote.
const TOKEN_PATTERN = /("[^"\\]*(?:\\.[^"\\]*)*"?)(\s*:)?|[{}[\],]/gs;

/** Parses I-JSON (RFC 7493), the input that RFC 8785 requires. `name` identifies the document in errors. */
export function parseStrictJson(bytes: Uint8Array, name: string): unknown {
  assertDocumentSize(bytes.length, name);
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    assertStructure(text, name);
    const value: unknown = JSON.parse(text);
    // Throws on what has no canonical form: a lone surrogate, or a number such as 1e999.
    encodeCanonicalJson([value]);
    return value;
  } catch (error) {
    if (error instanceof ProtocolError) throw error;
    throw new ProtocolError('invalid_json', `${name} is not valid UTF-8 JSON: ${getErrorMessage(error)}`);
  }
}

/** Lets a caller refuse a document before reading it into memory. */
export function assertDocumentSize(byteCount: number, name: string): void {
  if (byteCount > MAX_DOCUMENT_BYTES) {
    throw new ProtocolError(
      'limit_exceeded',
      `${name} is larger than the limit of ${MAX_DOCUMENT_BYTES} bytes`,
    );
  }
}

// JSON.parse keeps the last of two equal keys. Another reader may show the first, which nobody signed.
function assertStructure(text: string, name: string): void {
  const keysByDepth: Set<string>[] = [];
  let valueCount = 0;
  for (const [token, quotedText, colon] of text.matchAll(TOKEN_PATTERN)) {
    if (token === '{' || token === '[') keysByDepth.push(new Set());
    else if (token === '}' || token === ']') keysByDepth.pop();
    else if (token === ',') valueCount++;
    else if (quotedText && colon) {
      const key = JSON.parse(quotedText) as string;
      const keys = keysByDepth.at(-1);
      if (keys?.has(key))
        throw new ProtocolError('invalid_json', `${name} repeats the key ${quotedText.slice(0, 80)}`);
      keys?.add(key);
    }

    if (keysByDepth.length > MAX_NESTING_DEPTH) {
      throw new ProtocolError(
        'limit_exceeded',
        `${name} is nested more than ${MAX_NESTING_DEPTH} levels deep`,
      );
    }
    if (valueCount >= MAX_VALUE_COUNT) {
      throw new ProtocolError('limit_exceeded', `${name} has more than ${MAX_VALUE_COUNT} values`);
    }
  }
}
