import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  decodeHex,
  encodeBase64,
  encodeHex,
  getChainSerials,
  GOOGLE_ATTESTATION_ROOT_FINGERPRINTS,
  hashBytes,
} from '@photo-proof/protocol';
import { describe, expect, test } from 'vitest';
import { readAttestationChain } from '../../packages/protocol/src/attestation/attestation-chain';
import { checkAttestation } from '../../packages/protocol/src/attestation/check-attestation';
import { checkChainDates } from '../../packages/protocol/src/attestation/check-chain-dates';
import { checkChainSignatures } from '../../packages/protocol/src/attestation/check-chain-signatures';
import { checkBiometricEnforcement } from '../../packages/protocol/src/attestation/check-key-description';
import { getDeviceFacts } from '../../packages/protocol/src/attestation/device-facts';
import { createSignatureVerifier, P256_SHA256 } from '../../packages/protocol/src/crypto/signature-verifier';
import { getFailedIds } from '../../packages/protocol/test/support/reports';
import { DATA_DIRECTORY } from './data-directory';
import { parsePem } from './parse-pem';

const SECURITY_LEVELS = { SOFTWARE: 'Software', TRUSTED_ENVIRONMENT: 'TEE', STRONG_BOX: 'StrongBox' };
const BOOT_STATES = { VERIFIED: 'Verified', SELF_SIGNED: 'SelfSigned', UNVERIFIED: 'Unverified' };

const readData = (name) => readFileSync(path.join(DATA_DIRECTORY, 'android-attestation', name));
const readChain = (name) => readAttestationChain(parsePem(readData(name)));
const samples = JSON.parse(readData('expected.json'));
const revocationEntries = JSON.parse(readData('revocation-status.json')).entries;

/** Checks a sample as if its own app were ours. */
function checkSample(sample) {
  const chain = readChain(sample.file);
  const key = {
    chain,
    publicKeySpki: encodeBase64(chain.certificates[0].publicKeySpki),
    challenge: encodeBase64(decodeHex(sample.challengeHex)),
  };
  return checkAttestation(key, {
    trustDocument: {
      attestation_root_fingerprints: GOOGLE_ATTESTATION_ROOT_FINGERPRINTS,
      development_root_fingerprints: [],
      android_app: {
        package_name: sample.packageNames[0],
        signing_certificate_sha256: sample.signatureDigestsHex,
      },
    },
    registeredAt: sample.validAt,
    sealedAt: sample.validAt,
    revocation: {
      revoked_serials: getChainSerials(chain.encodedCertificates).filter(
        (serial) => serial in revocationEntries,
      ),
    },
    linkCache: new Map(),
  });
}

function getExpectedFailures(sample) {
  const failures = {
    'chain.root': sample.root === 'android-software',
    'chain.revocation': Object.keys(sample.revoked).length > 0,
    'key.security_level': sample.attestationSecurityLevel === 'SOFTWARE',
    'key.origin': !sample.hardwareEnforcedTags.includes(702),
    'key.bootloader': sample.deviceLocked !== true || !sample.hardwareEnforcedTags.includes(704),
    'key.boot_state': sample.verifiedBootState !== 'VERIFIED' || !sample.hardwareEnforcedTags.includes(704),
    'key.signing_certificate': sample.signatureDigestsHex.length === 0,
  };
  return Object.keys(failures).filter((id) => failures[id]);
}

function getDateStatus(sample, time, offsetMs) {
  const instant = new Date(Date.parse(time) + offsetMs).toISOString();
  return checkChainDates(readChain(sample.file).certificates, instant, instant).status;
}

describe.each(samples)('$id', (sample) => {
  test('has the fields that OpenSSL read', () => {
    const { certificates, keyDescription } = readChain(sample.file);

    expect(certificates.map(({ serial }) => serial)).toEqual(sample.serialsHex);
    expect(hashBytes(certificates[0].publicKeySpki)).toBe(sample.leafSpkiSha256);
    expect({ ...keyDescription, challenge: encodeHex(keyDescription.challenge) }).toEqual({
      attestationSecurityLevel: SECURITY_LEVELS[sample.attestationSecurityLevel],
      keySecurityLevel: SECURITY_LEVELS[sample.keyMintSecurityLevel],
      challenge: sample.challengeHex,
      origin: sample.hardwareEnforcedTags.includes(702) ? 'Generated' : null,
      rootOfTrust: sample.hardwareEnforcedTags.includes(704)
        ? { isDeviceLocked: sample.deviceLocked, bootState: BOOT_STATES[sample.verifiedBootState] }
        : null,
      applicationId: {
        packageNames: sample.packageNames,
        signingCertificateHashes: sample.signatureDigestsHex,
      },
      noAuthRequired: sample.noAuthRequired,
      userAuthType: sample.userAuthType,
      authTimeout: sample.authTimeout,
      osVersion: sample.osVersion,
      osPatchLevel: sample.osPatchLevel,
    });
  });

  test('fails exactly the expected checks', async () => {
    expect(getFailedIds(await checkSample(sample))).toEqual(getExpectedFailures(sample));
  });

  test('fails once its leaf is changed', async () => {
    const chain = readChain(sample.file);
    chain.certificates[0].publicKeySpki[40] ^= 1;

    expect(getFailedIds(await checkChainSignatures(chain, new Map()))).toEqual(['chain.0.signature']);
  });

  test('outlives its intermediates only if it is a factory chain', () => {
    expect(getDateStatus(sample, sample.intermediatesNotAfter, 1000)).toBe(
      sample.provisioning === 'factory' ? 'pass' : 'fail',
    );
  });

  test('is not a key that needs a biometric for each use', () => {
    expect(getFailedIds(checkBiometricEnforcement(readChain(sample.file).keyDescription))).toContain(
      'key.authenticator',
    );
  });
});

test.each([
  ['auditor-blackberry-bbf100-1', { security_level: 'TEE', android_version: '8.1', patch_level: '2019-09' }],
  ['auditor-google-pixel-2-xl', { security_level: 'TEE', android_version: '9', patch_level: '2018-11' }],
])('reports the device facts of %s', (id, expected) => {
  expect(getDeviceFacts(readChain(`chains/${id}.pem`).keyDescription)).toEqual(expected);
});

test.each(JSON.parse(readData('keystore-signatures.json')))(
  'verifies the Keystore signature of $chain',
  async (sample) => {
    const verifySignature = createSignatureVerifier(sample.publicKeySpkiBase64, P256_SHA256);

    const outcome = await verifySignature(decodeHex(sample.messageHex), decodeHex(sample.signatureDerHex));

    expect(outcome.status).toBe('valid');
  },
);

test('pins the keys of the three Google roots', () => {
  const roots = ['rsa-4096', 'ec-p384', 'ml-dsa-87'].map(
    (name) => readChain(`roots/google-${name}.pem`).certificates[0],
  );

  expect(roots.map(({ publicKeySpki }) => hashBytes(publicKeySpki))).toEqual(
    GOOGLE_ATTESTATION_ROOT_FINGERPRINTS,
  );
});

test('verifies the self-signature of the ML-DSA root, or says that the runtime cannot', async () => {
  const [root] = parsePem(readData('roots/google-ml-dsa-87.pem'));
  const isSupported = SubtleCrypto.supports?.('verify', 'ML-DSA-87');

  const [check] = await checkChainSignatures(readAttestationChain([root, root]), new Map());

  expect(check.actual).toBe(isSupported ? 'valid signature' : 'this runtime does not support ML-DSA-87');
});
