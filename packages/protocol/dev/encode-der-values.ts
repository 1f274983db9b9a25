// The encoders that only an issuer of certificates and tokens needs.
import { DER_TAGS, HIGH_TAG_NUMBER } from '../src/der/der-tags';
import { encodeBase128, encodeDer, encodeObjectIdentifier, encodeSequence } from '../src/der/encode-der';
import type { Bytes } from '../src/encoding/bytes';

export function encodeExplicit(tagNumber: number, ...contents: Uint8Array[]): Bytes {
  return tagNumber < HIGH_TAG_NUMBER
    ? encodeDer(DER_TAGS.explicit + tagNumber, ...contents)
    : encodeDer([DER_TAGS.explicit + HIGH_TAG_NUMBER, ...encodeBase128(tagNumber)], ...contents);
}

export function encodeSet(...children: Uint8Array[]): Bytes {
  return encodeDer(DER_TAGS.set, ...children);
}

export function encodeBitString(content: Uint8Array, unusedBitCount = 0): Bytes {
  return encodeDer(DER_TAGS.bitString, Uint8Array.of(unusedBitCount), content);
}

export function encodeText(tag: number, text: string): Bytes {
  return encodeDer(tag, new TextEncoder().encode(text));
}

export function encodeAlgorithm(...oids: string[]): Bytes {
  return encodeSequence(...oids.map(encodeObjectIdentifier));
}

export function encodeGeneralizedTime(time: Date): Bytes {
  return encodeText(DER_TAGS.generalizedTime, formatTime(time));
}

/** RFC 5280, 4.1.2.5: UTCTime through 2049, GeneralizedTime after that. */
export function encodeValidityTime(time: Date): Bytes {
  return time.getUTCFullYear() < 2050
    ? encodeText(DER_TAGS.utcTime, formatTime(time).slice(2))
    : encodeGeneralizedTime(time);
}

function formatTime(time: Date): string {
  return time.toISOString().replace(/[-T:]|\.\d+/g, '');
}
