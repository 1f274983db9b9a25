import { DER_TAGS } from '../der/der-tags';
import { type DerElement, DerError, readChildren, readDer, requireTag } from '../der/read-der';
import type { Bytes } from '../encoding/bytes';

/** Converts a DER ECDSA signature to the form that WebCrypto takes: r and s, each padded to `scalarLength`. */
export function toRawEcdsaSignature(derSignature: Bytes, scalarLength: number): Bytes {
  const integers = readChildren(readDer(derSignature)).map(readMagnitude);
  if (integers.length !== 2) throw new DerError(`signature has ${integers.length} integers, expected 2`);

  const rawSignature = new Uint8Array(2 * scalarLength);
  integers.forEach((integer, index) => {
    if (integer.length > scalarLength) {
      throw new DerError(`signature integer of ${integer.length} bytes exceeds the curve's ${scalarLength}`);
    }
    rawSignature.set(integer, (index + 1) * scalarLength - integer.length);
  });
  return rawSignature;
}

// OpenSSL rejects negative and zero-padded integers, so accepting them would make two verifiers disagree.
function readMagnitude(element: DerElement): Bytes {
  const { content } = requireTag(element, DER_TAGS.integer);
  const hasSignByte = content[0] === 0;
  const magnitude = content.subarray(hasSignByte ? 1 : 0);
  const needsSignByte = (magnitude[0] ?? 0) >= 0x80;
  if (hasSignByte !== needsSignByte) throw new DerError('signature integer is not positive and minimal');
  return magnitude;
}
