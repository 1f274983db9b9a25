import { createSignatureVerifier, P256_SHA256 } from '../crypto/signature-verifier';
import { encodeCanonicalJson } from '../encoding/canonical-json';
import { encodeCaptureMessage } from '../encoding/capture-message';
import { getCaptureLabel } from '../presentation/capture-label';
import type { CaptureRecord } from '../schemas/capture-record';
import type { Pack } from '../schemas/pack';
import { createCheck, createSignatureCheck } from './create-check';
import type { CheckResult } from './report';
import type { UnsealedPack } from './unsealed-pack';

export async function checkDeviceSignLayer({
  manifest,
  captures,
  evidence,
}: UnsealedPack): Promise<CheckResult[]> {
  const { device_key, device_sig } = evidence;
  return [
    createCheck({
      id: 'device_key.id',
      expected: manifest.device_key_id,
      actual: device_key.id,
      passDetail: 'The phone’s key is the one that the pack names.',
      failDetail: 'The phone’s key is not the one that the pack names.',
    }),
    ...(await checkDeviceSignatures({ manifest, captures, device_sig }, device_key.public_key_spki)),
  ];
}

export function checkDeviceSignatures(
  { manifest, captures, device_sig }: Pick<Pack, 'manifest' | 'captures'> & { device_sig: string },
  publicKeySpki: string,
): Promise<CheckResult[]> {
  const verifySignature = createSignatureVerifier(publicKeySpki, P256_SHA256);

  async function checkManifest(): Promise<CheckResult> {
    return createSignatureCheck(await verifySignature(encodeCanonicalJson(manifest), device_sig), {
      id: 'manifest.signature',
      passDetail: 'The phone signed the title, note and list of captures.',
      failDetail: 'The phone’s signature does not match the title, note and list of captures.',
    });
  }

  async function checkCapture(record: CaptureRecord, ordinal: number): Promise<CheckResult> {
    const label = getCaptureLabel(record.kind, ordinal);
    const message = encodeCaptureMessage(manifest.pack_id, record);
    return createSignatureCheck(await verifySignature(message, record.device_sig), {
      id: `capture.${record.index}.signature`,
      passDetail: `The phone signed the fingerprint, time and place of ${label}.`,
      failDetail: `The phone’s signature does not match the fingerprint, time and place of ${label}.`,
    });
  }

  return Promise.all([
    checkManifest(),
    ...captures.flatMap((record, position) => (record ? [checkCapture(record, position + 1)] : [])),
  ]);
}
