import {
  type CaptureRecord,
  encodeCanonicalJson,
  hashCanonicalJson,
  type Manifest,
  MIME_BY_KIND,
  PROTOCOL_VERSION,
  type Submission,
} from '@photo-proof/protocol/signing';
import { cleanText } from '../../text/clean-text';
import type { DeviceSigner } from '../device-keys/device-key-store';
import { requestBiometricProof } from '../device-keys/request-biometric-proof';
import type { UserContext } from '../session/user-context';
import type { UnsealedPack } from './unsealed-pack';

const MAX_DEVICE_MODEL_LENGTH = 80;

/** The records of the captures that have been signed. */
export function listCaptureRecords(pack: UnsealedPack): CaptureRecord[] {
  return pack.captures.flatMap(({ index, kind, shutter, caption, signedFile }) => {
    if (!signedFile) return [];
    const { sha256, bytes, duration_ms, device_sig } = signedFile;
    return {
      index,
      kind,
      mime: MIME_BY_KIND[kind],
      bytes,
      duration_ms,
      sha256,
      ...shutter,
      caption,
      device_sig,
    };
  });
}

/** Builds the manifest, asks for the biometric confirmation and signs. Needs no network. */
export async function buildSubmission(
  context: UserContext,
  pack: UnsealedPack,
  signer: DeviceSigner,
  capturerName: string | null,
): Promise<Submission> {
  const { settings } = context.ports;
  const captures = listCaptureRecords(pack);
  const confirmedManifest: Manifest = {
    protocol: PROTOCOL_VERSION,
    pack_id: pack.id,
    profile: pack.profile,
    captures: captures.map(hashCanonicalJson),
    device_key_id: signer.id,
    biometric_ok: true,
    captured_start: pack.capturedStart,
    title: pack.title,
    note: pack.note,
    capturer_name: capturerName,
    device_model: cleanText(settings.deviceModel, MAX_DEVICE_MODEL_LENGTH),
    app_version: settings.appVersion,
  };
  const biometric = await requestBiometricProof(
    context,
    signer.publicKeySpki,
    encodeCanonicalJson(confirmedManifest),
  );
  const manifest = { ...confirmedManifest, biometric_ok: biometric !== null };
  return { manifest, captures, device_sig: await signer.sign(encodeCanonicalJson(manifest)), biometric };
}
