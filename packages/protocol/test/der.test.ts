import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeText } from '../dev/encode-der-values';
import { encodeKeyDescription } from '../dev/encode-key-description';
import { decodeBase64, decodeHex } from '../src';
import { readKeyDescription } from '../src/attestation/key-description';
import { toRawEcdsaSignature } from '../src/crypto/ecdsa-signature';
import { DER_TAGS } from '../src/der/der-tags';
import { encodeInteger } from '../src/der/encode-der';
import { readCertificate, readValidity } from '../src/der/read-certificate';
import { DerError, readChildren, readDer } from '../src/der/read-der';
import { readBoolean, readInteger, readObjectIdentifier, readTime } from '../src/der/read-der-values';
import { readPackDirectory } from './support/fixture-pack';

const SEED = 20270105;
const { evidence } = readPackDirectory().pack;

const READERS = [
  [
    'certificate',
    decodeBase64(evidence.device_key.attestation_chain[0]),
    (der) => readValidity(readCertificate(der)),
  ],
  ['key description', encodeKeyDescription({ challenge: 'AAAA' }), readKeyDescription],
  ['signature', decodeBase64(evidence.device_sig), (der) => toRawEcdsaSignature(der, 32)],
];

const byteEdit = fc.record({
  offset: fc.nat(),
  removedCount: fc.nat(2),
  inserted: fc.uint8Array({ maxLength: 2 }),
});

function applyEdits(original, edits) {
  const bytes = [...original];
  for (const { offset, removedCount, inserted } of edits)
    bytes.splice(offset % bytes.length, removedCount, ...inserted);
  return Uint8Array.from(bytes);
}

test.each(READERS)('the %s reader throws nothing but DerError on mutated input', (_name, original, read) => {
  const property = fc.property(fc.array(byteEdit, { minLength: 1, maxLength: 2 }), (edits) => {
    try {
      read(applyEdits(original, edits));
    } catch (error) {
      expect(error).toBeInstanceOf(DerError);
    }
  });

  fc.assert(property, { seed: SEED, numRuns: 2000 });
});

test.each(READERS)('the %s reader refuses every truncation', (_name, original, read) => {
  for (let length = 0; length < original.length; length++) {
    expect(() => read(original.subarray(0, length))).toThrow(DerError);
  }
});

test('reads back any integer that it encodes', () => {
  const property = fc.property(fc.bigInt({ min: 0n, max: 2n ** 160n }), (value) => {
    expect(readInteger(readDer(encodeInteger(value)))).toBe(value);
  });

  fc.assert(property, { seed: SEED });
});

test.each([
  ['an indefinite length', '30800000', 'length has 0 bytes'],
  ['a length of 4 GB', '3084ffffffff', 'exceeds the remaining 0 bytes'],
  ['a child that overruns its parent', '3003040500', 'exceeds the remaining 1 bytes'],
  ['an endless tag number', `bf${'ff'.repeat(20)}`, 'tag number exceeds'],
  ['257 children', `30820202${'0500'.repeat(257)}`, 'more than 256 children'],
])('refuses %s', (_name, hex, errorText) => {
  expect(() => readChildren(readDer(decodeHex(hex)))).toThrow(errorText);
});

test('reads 0x01 as true, as some StrongBox chips write it', () => {
  expect(readBoolean(readDer(decodeHex('010101')))).toBe(true);
});

test('reads an object identifier with arcs of several bytes', () => {
  expect(readObjectIdentifier(readDer(decodeHex('060a2b06010401d679020111')))).toBe(
    '1.3.6.1.4.1.11129.2.1.17',
  );
});

test.each([
  ['491231235959Z', DER_TAGS.utcTime, '2049-12-31T23:59:59.000Z'],
  ['500101000000Z', DER_TAGS.utcTime, '1950-01-01T00:00:00.000Z'],
  ['21060207062815Z', DER_TAGS.generalizedTime, '2106-02-07T06:28:15.000Z'],
])('reads the time %s', (text, tag, expected) => {
  expect(new Date(readTime(readDer(encodeText(tag, text)))).toISOString()).toBe(expected);
});
