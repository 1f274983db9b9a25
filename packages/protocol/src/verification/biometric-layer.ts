import type { AttestationChain } from '../attestation/attestation-chain';
import { type AttestationContext, checkAttestation } from '../attestation/check-attestation';
import { checkBiometricEnforcement } from '../attestation/check-key-description';
import { createSignatureVerifier, P256_SHA256 } from '../crypto/signature-verifier';
import { getBiometricChallenge } from '../encoding/biometric-challenge';
import { encodeCanonicalJson } from '../encoding/canonical-json';
import { createSignatureCheck } from './create-check';
import type { CheckResult } from './report';
import type { UnsealedPack } from './unsealed-pack';

const NOT_CONFIRMED_CHECK: CheckResult = {
  id: 'manifest.biometric_ok',
  status: 'absent',
  expected: 'true',
  actual: 'false',
  detail: 'The pack was finished without a fingerprint or face confirmation, which is optional.',
};

const MISSING_SIGNATURE_CHECK: CheckResult = {
  id: 'biometric.signature',
  status: 'fail',
  expected: 'valid signature',
  actual: 'none',
  detail: 'The pack claims a fingerprint or face confirmation, but holds no proof of one.',
};

export async function checkBiometricLayer(
  { manifest, evidence: { biometric, device_key } }: UnsealedPack,
  chain: AttestationChain,
  context: AttestationContext,
): Promise<CheckResult[]> {
  if (!manifest.biometric_ok) return [NOT_CONFIRMED_CHECK];
  if (!biometric) return [MISSING_SIGNATURE_CHECK];

  const publicKeySpki = biometric.public_key_spki;
  const challenge = getExpectedChallenge(device_key.public_key_spki);
  const [signatureOutcome, attestationChecks] = await Promise.all([
    createSignatureVerifier(publicKeySpki, P256_SHA256)(encodeCanonicalJson(manifest), biometric.signature),
    checkAttestation({ chain, publicKeySpki, challenge }, context),
  ]);
  return [
    createSignatureCheck(signatureOutcome, {
      id: 'biometric.signature',
      passDetail: 'The confirmation is for exactly this pack.',
      failDetail: 'The confirmation does not match this pack.',
    }),
    ...attestationChecks,
    ...(chain.keyDescription ? checkBiometricEnforcement(chain.keyDescription) : []),
  ];
}

// The schema admits base64 with non-zero padding bits, which the decoder refuses.
function getExpectedChallenge(devicePublicKeySpki: string): string {
  try {
    return getBiometricChallenge(devicePublicKeySpki);
  } catch {
    return 'the fingerprint of a well-formed device key';
  }
}
