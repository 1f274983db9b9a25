import type * as z from 'zod';
import { ProtocolError } from '../protocol-error';
import { type Pack, packSchema } from '../schemas/pack';
import { type TrustDocument, trustDocumentSchema } from '../schemas/trust-document';
import { PROTOCOL_VERSION } from '../schemas/values';
import { parseStrictJson } from './parse-strict-json';

type Versioned = { protocol?: unknown } | null | undefined;

/** Returns the value as parsed, with its unknown fields. Throws `ProtocolError`. */
export function parsePack(bytes: Uint8Array, name = 'pack.json'): Pack {
  const value = parseStrictJson(bytes, name) as { manifest?: Versioned; seal?: Versioned } | null;
  assertSupportedVersion(value?.manifest, name);
  assertSupportedVersion(value?.seal, name);
  return validateDocument(value, packSchema, name);
}

export function parseTrustDocument(bytes: Uint8Array): TrustDocument {
  const name = 'trust document';
  const value = parseStrictJson(bytes, name) as Versioned;
  assertSupportedVersion(value, name);
  return validateDocument(value, trustDocumentSchema, name);
}

// Runs before the schema, since another version may have any shape.
function assertSupportedVersion(value: Versioned, name: string): void {
  const version = value?.protocol;
  if (typeof version === 'string' && version !== PROTOCOL_VERSION) {
    const message = `${name} has unsupported protocol "${version.slice(0, 20)}", expected "${PROTOCOL_VERSION}"`;
    throw new ProtocolError('unsupported_protocol', message);
  }
}

function validateDocument<Document>(value: unknown, schema: z.ZodType<Document>, name: string): Document {
  // Compiling a validator costs more than it saves on one document.
  const issue = schema.safeParse(value, { jitless: true }).error?.issues[0];
  if (issue) {
    throw new ProtocolError(
      'invalid_schema',
      `${name} at ${issue.path.join('.') || 'the top level'}: ${issue.message}`,
    );
  }
  // The schema's output lacks unknown fields and `__proto__` keys, which are part of the signed bytes.
  return value as Document;
}
