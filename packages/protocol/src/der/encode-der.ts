import { concatBytes } from '@noble/hashes/utils.js';
import type { Bytes } from '../encoding/bytes';
import { DER_TAGS } from './der-tags';

/** `identifier` is one octet, or several for a tag number above 30. */
export function encodeDer(identifier: number | number[], ...contents: Uint8Array[]): Bytes {
  const length = contents.reduce((sum, content) => sum + content.length, 0);
  const lengthDigits = toDigits(BigInt(length), 256n);
  const lengthOctets = length < 0x80 ? lengthDigits : [0x80 | lengthDigits.length, ...lengthDigits];
  return concatBytes(Uint8Array.from([identifier, lengthOctets].flat()), ...contents);
}

export function encodeSequence(...children: Uint8Array[]): Bytes {
  return encodeDer(DER_TAGS.sequence, ...children);
}

export function encodeOctetString(content: Uint8Array): Bytes {
  return encodeDer(DER_TAGS.octetString, content);
}

export function encodeBoolean(value: boolean): Bytes {
  return encodeDer(DER_TAGS.boolean, Uint8Array.of(value ? 0xff : 0));
}

/** `value` must not be negative. */
export function encodeInteger(value: bigint | number, tag: number = DER_TAGS.integer): Bytes {
  const digits = toDigits(BigInt(value), 256n);
  const needsSignByte = (digits[0] ?? 0) >= 0x80;
  return encodeDer(tag, Uint8Array.from(needsSignByte ? [0, ...digits] : digits));
}

export function encodeObjectIdentifier(oid: string): Bytes {
  const [firstArc = 0, secondArc = 0, ...otherArcs] = oid.split('.').map(Number);
  const octets = [firstArc * 40 + secondArc, ...otherArcs].flatMap(encodeBase128);
  return encodeDer(DER_TAGS.objectIdentifier, Uint8Array.from(octets));
}

export function encodeBase128(value: number): number[] {
  const digits = toDigits(BigInt(value), 128n);
  return digits.map((digit, index) => (index < digits.length - 1 ? digit | 0x80 : digit));
}

function toDigits(value: bigint, base: bigint): number[] {
  const digits = [Number(value % base)];
  for (let rest = value / base; rest > 0n; rest /= base) digits.push(Number(rest % base));
  return digits.reverse();
}
