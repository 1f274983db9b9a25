import {
  encodeCanonicalJson,
  hashCanonicalJson,
  type Manifest,
  PROTOCOL_VERSION,
} from '@photo-proof/protocol/signing';
import { saveSubmission } from '../../database/unsealed-packs';
import { cleanText } from '../../text/clean-text';
import type { DeviceSigner } from '../device-keys/device-key-store';
import { requestBiometricProof } from '../device-keys/request-biometric-proof';
import type { UserContext } from '../session/user-context';
import { listCaptureRecords } from './list-capture-records';
import type { UnsealedPack } from './unsealed-pack';

const MAX_DEVICE_MODEL_LENGTH = 80;

/** Builds the manifest, has both keys sign it and makes the pack pending. Needs no network. */
export async function finishPack(
  context: UserContext,
  pack: UnsealedPack,
  signer: DeviceSigner,
  capturerName: string | null,
): Promise<void> {
  const { database, settings } = context.ports;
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
  const biometric = await requestBiometricProof(context, signer, encodeCanonicalJson(confirmedManifest));
  const manifest = { ...confirmedManifest, biometric_ok: biometric !== null };
  const deviceSignature = await signer.sign(encodeCanonicalJson(manifest));
  await saveSubmission(database, { manifest, captures, device_sig: deviceSignature, biometric });
  pack.changeStatus({ state: 'pending' });
}
