import { encodeCanonicalJson } from '../encoding/canonical-json';
import { assertWithinLimit, MAX_DOCUMENT_BYTES, MAX_NESTING_DEPTH, MAX_VALUE_COUNT } from '../limits';
import { getErrorMessage, ProtocolError } from '../protocol-error';

// A string, with its colon if it is a key, or a structural character. The closing quote is optional so that an
// unterminated string is consumed once instead of being rescanned from each escaped quote.
const TOKEN_PATTERN = /("[^"\\]*(?:\\.[^"\\]*)*"?)(\s*:)?|[{}[\],]/gs;

/** Parses I-JSON (RFC 7493), the input that RFC 8785 requires. `name` identifies the document in errors. */
export function parseStrictJson(bytes: Uint8Array, name: string): unknown {
  assertWithinLimit(`byte count of ${name}`, bytes.length, MAX_DOCUMENT_BYTES);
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

// JSON.parse keeps the last of two equal keys. Another reader may show the first, which nobody signed.
function assertStructure(text: string, name: string): void {
  const keysByDepth: Set<string>[] = [];
  let valueCount = 0;
  for (const [token, quotedText, colon] of text.matchAll(TOKEN_PATTERN)) {
    if (quotedText) {
      if (colon) addKey(keysByDepth.at(-1), JSON.parse(quotedText) as string, name);
    } else if (token === '}' || token === ']') {
      keysByDepth.pop();
    } else {
      if (token !== ',') keysByDepth.push(new Set());
      assertWithinLimit(`nesting depth of ${name}`, keysByDepth.length, MAX_NESTING_DEPTH);
      assertWithinLimit(`value count of ${name}`, ++valueCount, MAX_VALUE_COUNT);
    }
  }
}

function addKey(keys: Set<string> | undefined, key: string, name: string): void {
  if (keys?.has(key))
    throw new ProtocolError('invalid_json', `${name} repeats the key "${key.slice(0, 80)}"`);
  keys?.add(key);
}
