import { readAttestationChain } from '../attestation/attestation-chain';
import { type AttestationContext, checkAttestation } from '../attestation/check-attestation';
import { checkIntegrityVerdict } from '../attestation/check-integrity-verdict';
import { getDeviceFacts } from '../attestation/device-facts';
import { hashCanonicalJson } from '../encoding/hashes';
import type { TrustDocument } from '../schemas/trust-document';
import { checkBiometricLayer } from './biometric-layer';
import { checkDeviceSignLayer } from './device-sign-layer';
import type { CheckResult, DeviceFacts } from './report';
import type { UnsealedPack } from './unsealed-pack';

export interface DeviceLayersOutcome {
  /** Without the check that the `server` layer passes, which `createLayerReports` adds. */
  attestChecks: CheckResult[];
  signChecks: CheckResult[];
  biometricChecks: CheckResult[];
  facts: DeviceFacts | null;
  hasDevelopmentRoot: boolean;
}

/** Runs the checks of `device_attest`, `device_sign` and `biometric`. None needs the seal or the files. */
export async function checkDeviceLayers(
  pack: UnsealedPack,
  sealedAt: string,
  trustDocument: TrustDocument,
): Promise<DeviceLayersOutcome> {
  const { device_key, biometric, integrity_verdict, revocation } = pack.evidence;
  const chain = readAttestationChain(device_key.attestation_chain);
  const biometricChain = readAttestationChain(biometric?.attestation_chain ?? []);
  const deviceKey = {
    chain,
    publicKeySpki: device_key.public_key_spki,
    challenge: device_key.attestation_challenge,
  };
  const context: AttestationContext = {
    trustDocument,
    registeredAt: device_key.registered_at,
    sealedAt,
    revocation,
    linkCache: new Map(),
  };

  const [keyChecks, signChecks, biometricChecks] = await Promise.all([
    checkAttestation(deviceKey, context),
    checkDeviceSignLayer(pack),
    checkBiometricLayer(pack, biometricChain, context),
  ]);
  const integrityChecks = checkIntegrityVerdict(integrity_verdict, {
    manifestSha256: hashCanonicalJson(pack.manifest),
    packageName: trustDocument.android_app.package_name,
    sealedAt,
  });

  // Anyone can write "StrongBox" into a certificate, so the facts are reported only from a trusted chain.
  const isChainTrusted = keyChecks.every(({ id, status }) => !id.startsWith('chain.') || status === 'pass');
  return {
    attestChecks: [...keyChecks, ...integrityChecks],
    signChecks,
    biometricChecks,
    facts: isChainTrusted && chain.keyDescription ? getDeviceFacts(chain.keyDescription) : null,
    hasDevelopmentRoot: trustDocument.development_root_fingerprints.some(
      (fingerprint) =>
        fingerprint === chain.rootFingerprint || fingerprint === biometricChain.rootFingerprint,
    ),
  };
}
