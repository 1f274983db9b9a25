import { expect, test } from 'vitest';
import { DEVELOPMENT_ANDROID_APP, DEVELOPMENT_ROOT_FINGERPRINT, generateSimulatedKey } from '../dev';
import { encodeExplicit } from '../dev/encode-der-values';
import { createPublicIdentity, encodeName, issueCertificate } from '../dev/issue-certificate';
import { getChainSerials, getKeyFingerprint } from '../src';
import { readAttestationChain } from '../src/attestation/attestation-chain';
import { checkAttestation } from '../src/attestation/check-attestation';
import { AUTHORIZATION_TAGS } from '../src/attestation/key-description';
import { encodeInteger } from '../src/der/encode-der';
import { OIDS } from '../src/der/object-identifiers';
import { getFailedIds } from './support/reports';

const challenge = 'Y2hhbGxlbmdl';
const root = createPublicIdentity('Test root');

function checkKey({ attestationChain, publicKeySpki }, linkCache = new Map()) {
  const trustDocument = {
    attestation_root_fingerprints: [DEVELOPMENT_ROOT_FINGERPRINT, getKeyFingerprint(root.key.publicKeySpki)],
    development_root_fingerprints: [],
    android_app: DEVELOPMENT_ANDROID_APP,
  };
  return checkAttestation(
    { chain: readAttestationChain(attestationChain), publicKeySpki, challenge },
    {
      trustDocument,
      registeredAt: '2027-01-01T00:00:00.000Z',
      sealedAt: '2027-06-01T00:00:00.000Z',
      revocation: null,
      linkCache,
    },
  );
}

function generateKeyUnder({ subject = createPublicIdentity('Droid CA2'), ...intermediate }) {
  const issuerChain = [
    issueCertificate({ subject, issuer: root, ...intermediate }),
    issueCertificate({ subject: root, issuer: root }),
  ];
  return generateSimulatedKey({ challenge }, subject, issuerChain);
}

const factorySubject = createPublicIdentity('0123456789abcdef', OIDS.serialNumber);

test.each([
  ['expired after registration', { notAfter: new Date('2027-01-10') }, []],
  ['expired before registration', { notAfter: new Date('2026-12-31') }, ['chain.dates']],
  ['is from the factory and expired', { subject: factorySubject, notAfter: new Date('2020-01-01') }, []],
  ['is not yet valid', { subject: factorySubject, notBefore: new Date('2027-07-01') }, ['chain.dates']],
  ['is not marked as a CA', { extensions: [] }, []],
  ['misspells its issuer', { issuer: { ...root, name: encodeName('Other name') } }, []],
  ['is not signed by the root', { issuer: createPublicIdentity('Other root') }, ['chain.1.signature']],
])('checks a chain whose intermediate %s', async (_name, intermediate, failedIds) => {
  expect(getFailedIds(await checkKey(generateKeyUnder(intermediate)))).toEqual(failedIds);
});

test.each([
  ['an unknown tag', encodeExplicit(9999, encodeInteger(1)), []],
  ['a tag repeated with the same value', encodeExplicit(AUTHORIZATION_TAGS.origin, encodeInteger(0)), []],
  [
    'a tag repeated with another value',
    encodeExplicit(AUTHORIZATION_TAGS.origin, encodeInteger(2)),
    ['chain.encoding'],
  ],
])('checks a key description with %s', async (_name, authorization, failedIds) => {
  const key = generateSimulatedKey({ challenge, extraAuthorizations: [authorization] });

  expect(getFailedIds(await checkKey(key))).toEqual(failedIds);
});

test('fails a certificate that an attested key issued', async () => {
  const attestedKey = generateSimulatedKey({ challenge, isBootloaderLocked: false });
  const issuer = { name: encodeName('Android Keystore Key'), key: attestedKey };

  const checks = await checkKey(generateSimulatedKey({ challenge }, issuer, attestedKey.attestationChain));

  expect(getFailedIds(checks)).toEqual(['chain.extension']);
});

test('fails a leaf without the attestation extension', async () => {
  const leaf = createPublicIdentity('Plain leaf');
  const attestationChain = [leaf, root].map((subject) => issueCertificate({ subject, issuer: root }));

  expect(getFailedIds(await checkKey({ ...leaf.key, attestationChain }))).toEqual(['chain.extension']);
});

test('fails the chain of another key', async () => {
  const key = { ...generateSimulatedKey({ challenge }), publicKeySpki: root.key.publicKeySpki };

  expect(getFailedIds(await checkKey(key))).toEqual(['chain.leaf_key']);
});

test('does not reuse a cached link for another issuer', async () => {
  const key = generateSimulatedKey({ challenge });
  const linkCache = new Map();
  await checkKey(key, linkCache);
  const attestationChain = [key.attestationChain[0], issueCertificate({ subject: root, issuer: root })];

  expect(getFailedIds(await checkKey({ ...key, attestationChain }, linkCache))).toEqual([
    'chain.0.signature',
  ]);
});

test('says that a signature under an unknown algorithm could not be checked', async () => {
  const checks = await checkKey(generateKeyUnder({ algorithmOid: '2.999.7' }));

  expect(checks.find(({ id }) => id === 'chain.1.signature')).toMatchObject({
    status: 'fail',
    actual: 'this verifier does not support 2.999.7',
    detail: expect.stringContaining('could not be checked'),
  });
});

test.each([
  ['no certificates', []],
  ['only a root', [issueCertificate({ subject: root, issuer: root })]],
  ['bad DER', ['AAAA', 'AAAA']],
  ['bad base64', ['!', '!']],
])('fails a chain with %s', async (_name, attestationChain) => {
  expect(getFailedIds(await checkKey({ ...root.key, attestationChain }))).toEqual(['chain.encoding']);
});

test('finds no serials in an unreadable chain', () => {
  expect(getChainSerials(['AAAA', '!'])).toEqual([]);
});
