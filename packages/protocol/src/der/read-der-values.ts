import { type Bytes, encodeHex } from '../encoding/bytes';
import { DER_TAGS } from './der-tags';
import { type DerElement, DerError, requireTag } from './read-der';

const MAX_SCALAR_BYTES = 128;
const TIME_PATTERN = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(\.\d+)?Z$/;

/** Reads the content as unsigned: no field in use is negative, and some issuers omit the sign byte. */
export function readInteger(element: DerElement | undefined, tag: number = DER_TAGS.integer): bigint {
  return BigInt(`0x${encodeHex(readScalar(element, tag))}`);
}

export function readEnumerated(element: DerElement | undefined): number {
  return Number(readInteger(element, DER_TAGS.enumerated));
}

/** Any non-zero value is true, as in BER: some StrongBox chips write 0x01 where DER requires 0xff. */
export function readBoolean(element: DerElement | undefined): boolean {
  return readInteger(element, DER_TAGS.boolean) !== 0n;
}

export function readOctetString(element: DerElement | undefined): Bytes {
  return requireTag(element, DER_TAGS.octetString).content;
}

export function readBitString(element: DerElement | undefined): Bytes {
  const { content } = requireTag(element, DER_TAGS.bitString);
  if (content[0] !== 0) throw new DerError(`BIT STRING has ${content[0]} unused bits, expected 0`);
  return content.subarray(1);
}

export function readObjectIdentifier(element: DerElement | undefined): string {
  const arcs: number[] = [];
  let arc = 0;
  for (const byte of readScalar(element, DER_TAGS.objectIdentifier)) {
    arc = arc * 128 + (byte & 0x7f);
    if (byte >= 0x80) continue;
    arcs.push(arc);
    arc = 0;
  }
  const [firstPair, ...otherArcs] = arcs;
  if (firstPair === undefined || arc !== 0) throw new DerError('OBJECT IDENTIFIER is truncated');
  const firstArc = Math.min(Math.floor(firstPair / 40), 2);
  return [firstArc, firstPair - firstArc * 40, ...otherArcs].join('.');
}

/** Reads a UTCTime or a GeneralizedTime as milliseconds since the epoch. */
export function readTime(element: DerElement | undefined): number {
  const tag = element?.tag === DER_TAGS.utcTime ? DER_TAGS.utcTime : DER_TAGS.generalizedTime;
  let text = String.fromCharCode(...readScalar(element, tag));
  // RFC 5280, 4.1.2.5.1: two-digit years cover 1950 to 2049.
  if (tag === DER_TAGS.utcTime) text = (text < '50' ? '20' : '19') + text;
  const time = TIME_PATTERN.test(text) ? Date.parse(text.replace(TIME_PATTERN, '$1-$2-$3T$4:$5:$6$7Z')) : NaN;
  if (Number.isNaN(time)) throw new DerError(`DER time ${JSON.stringify(text)} is invalid`);
  return time;
}

function readScalar(element: DerElement | undefined, tag: number): Bytes {
  const { content } = requireTag(element, tag);
  if (content.length < 1 || content.length > MAX_SCALAR_BYTES) {
    throw new DerError(`DER value has ${content.length} bytes, expected 1 to ${MAX_SCALAR_BYTES}`);
  }
  return content;
}
