import { generateKeyPairSync, sign } from 'node:crypto';
import { p256 } from '@noble/curves/nist.js';
import { expect, test } from 'vitest';
import { decodeHex, isP256PublicKey } from '../src';
import { toRawEcdsaSignature } from '../src/crypto/ecdsa-signature';
import { createSignatureVerifier, P256_SHA256 } from '../src/crypto/signature-verifier';

const message = Buffer.from('message');

function generateKey(type, options = {}) {
  const { privateKey, publicKey } = generateKeyPairSync(type, options);
  return { privateKey, spki: publicKey.export({ type: 'spki', format: 'der' }).toString('base64') };
}

function signUntil(privateKey, isMatch) {
  for (;;) {
    const signature = sign('sha256', message, privateKey);
    if (isMatch(p256.Signature.fromBytes(signature, 'der'))) return signature;
  }
}

test.each([
  ['a short r', ({ r }) => r < 2n ** 247n],
  ['a short s', ({ s }) => s < 2n ** 247n],
  ['a high S', (signature) => signature.hasHighS()],
])('accepts a signature with %s', async (_name, isMatch) => {
  const { privateKey, spki } = generateKey('ec', { namedCurve: 'P-256' });

  const outcome = await createSignatureVerifier(spki, P256_SHA256)(message, signUntil(privateKey, isMatch));

  expect(outcome.status).toBe('valid');
});

test.each([
  ['a negative integer', '3006020181020101', 'not positive and minimal'],
  ['a zero-padded integer', '300702020001020101', 'not positive and minimal'],
  ['one integer', '3003020101', 'has 1 integers'],
  ['trailing bytes', '300602010102010100', 'trailing bytes'],
  ['an oversized integer', `30260221${'01'.repeat(33)}020101`, 'integer of 33 bytes'],
])('rejects a signature with %s', (_name, hex, errorText) => {
  expect(() => toRawEcdsaSignature(decodeHex(hex), 32)).toThrow(errorText);
});

test.each([
  ['P-256', generateKey('ec', { namedCurve: 'P-256' }).spki, true],
  ['P-384', generateKey('ec', { namedCurve: 'P-384' }).spki, false],
  ['Ed25519', generateKey('ed25519').spki, false],
  ['malformed', '!', false],
])('tells whether a %s key can be a device key', async (_name, spki, expected) => {
  expect(await isP256PublicKey(spki)).toBe(expected);
});

test('a P-384 key that has verified a certificate still cannot be a device key', async () => {
  const { privateKey, spki } = generateKey('ec', { namedCurve: 'P-384' });
  const signature = sign('sha256', message, privateKey);

  const issuerOutcome = await createSignatureVerifier(spki, { name: 'ECDSA', hash: 'SHA-256' })(
    message,
    signature,
  );
  const deviceOutcome = await createSignatureVerifier(spki, P256_SHA256)(message, signature);

  expect([issuerOutcome.status, deviceOutcome.status]).toEqual(['valid', 'invalid']);
});
