import canonicalize from 'canonicalize';
import type { Bytes } from './bytes';

/** The UTF-8 bytes of the RFC 8785 form of `value`. Throws on a lone surrogate. */
export function encodeCanonicalJson(value: object): Bytes {
  return new TextEncoder().encode(canonicalize(value));
}
