import { type Bytes, encodeBase64 } from '../encoding/bytes';
import { encodeCanonicalJson } from '../encoding/canonical-json';
import { hashCanonicalJson } from '../encoding/hashes';
import type { DeviceKey, Evidence, IntegrityVerdict, Revocation } from '../schemas/evidence';
import type { Pack, Seal, Submission } from '../schemas/pack';
import type { TrustDocument } from '../schemas/trust-document';
import { PROTOCOL_VERSION } from '../schemas/values';
import { createReport } from '../verification/create-report';
import { checkDeviceLayers } from '../verification/device-layers';
import { checkHashLayer } from '../verification/hash-layer';
import { createLayerReports } from '../verification/layer-reports';
import type { FileDigests, VerificationReport } from '../verification/report';
import { checkServerLayer } from '../verification/server-layer';
import type { UnsealedPack } from '../verification/unsealed-pack';

export interface SealInput {
  submission: Submission;
  deviceKey: DeviceKey;
  files: FileDigests;
  integrityToken: string | null;
  integrityVerdict: IntegrityVerdict | null;
  revocation: Revocation | null;
  sealedAt: Date;
  serverKeyId: string;
  /** Returns the 64 bytes of an Ed25519 signature. */
  sign: (message: Bytes) => Uint8Array | Promise<Uint8Array>;
  trustDocument: TrustDocument;
}

/**
 * Builds and signs a pack, and returns the report that `verifyPack` would give for it. A failed layer is not an
 * error here: the caller must store the pack only if the verdict is `verified` or `caution`.
 */
export async function sealPack(input: SealInput): Promise<{ pack: Pack; report: VerificationReport }> {
  const unsealedPack = createUnsealedPack(input);
  const device = await checkDeviceLayers(unsealedPack, input.sealedAt.toISOString(), input.trustDocument);
  const hash = checkHashLayer(unsealedPack, input.files);

  // `layer_results` is under the seal, so the `server` layer is recorded as passing and checked after signing.
  const layerResults = createLayerReports({ hash, serverChecks: [], device }).map(
    ({ layer, status, detail }) => ({ layer, status, detail }),
  );
  const pack = await signPack(input, { ...unsealedPack.evidence, layer_results: layerResults });

  const serverChecks = await checkServerLayer(pack, input.trustDocument);
  return { pack, report: createReport(pack, { hash, serverChecks, device, timestamps: [] }) };
}

function createUnsealedPack(input: SealInput): UnsealedPack {
  const { manifest, captures, device_sig, biometric } = input.submission;
  return {
    manifest,
    captures,
    evidence: {
      device_sig,
      device_key: input.deviceKey,
      biometric,
      integrity_token: input.integrityToken,
      integrity_verdict: input.integrityVerdict,
      revocation: input.revocation,
    },
  };
}

async function signPack(input: SealInput, evidence: Evidence): Promise<Pack> {
  const { manifest, captures } = input.submission;
  const seal: Seal = {
    protocol: PROTOCOL_VERSION,
    pack_id: manifest.pack_id,
    manifest_sha256: hashCanonicalJson(manifest),
    evidence_sha256: hashCanonicalJson(evidence),
    sealed_at: input.sealedAt.toISOString(),
    server_key_id: input.serverKeyId,
  };
  const signature = await input.sign(encodeCanonicalJson(seal));
  return { manifest, captures, evidence, seal, server_sig: encodeBase64(signature), timestamp_tokens: [] };
}
