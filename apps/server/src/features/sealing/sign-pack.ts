import {
  getChainSerials,
  sealPack,
  type Pack,
  type Submission,
  type VerificationReport,
} from '@photo-proof/protocol';
import type { Dependencies } from '../../dependencies';
import { getDeviceKey } from '../device-keys/device-keys';
import { findRevocation } from '../revocation/find-revocation';
import { loadTrustDocument } from '../trust/trust-document';
import { listUploadedFiles } from './list-uploaded-files';
import { assertFreshVerdict, obtainIntegrityVerdict } from './obtain-integrity-verdict';

export interface SignedPack {
  pack: Pack;
  report: VerificationReport;
}

/** Gathers the evidence, runs the five layers and signs the seal. It holds no lock and stores no seal. */
export async function signPack(
  dependencies: Dependencies,
  userId: string,
  submission: Submission,
  integrityToken: string | null,
): Promise<SignedPack> {
  const { database, clock, sealKey } = dependencies;
  const { manifest, captures, biometric } = submission;

  const [files, deviceKey, trustDocument] = await Promise.all([
    listUploadedFiles(dependencies, userId, manifest.pack_id, captures),
    getDeviceKey(database, userId, manifest.device_key_id),
    loadTrustDocument(dependencies),
  ]);
  if (!trustDocument.server_keys.some((key) => key.id === sealKey.id && key.retired_at === null)) {
    throw new Error('SEAL_PRIVATE_KEY has been retired; restart this process with the current key');
  }

  const serials = getChainSerials([...deviceKey.attestation_chain, ...(biometric?.attestation_chain ?? [])]);
  const [revocation, integrityVerdict] = await Promise.all([
    findRevocation(database, serials),
    obtainIntegrityVerdict(dependencies, manifest.pack_id, integrityToken),
  ]);
  const sealedAt = clock.now();
  assertFreshVerdict(integrityVerdict, sealedAt);

  const signedPack = await sealPack({
    submission,
    deviceKey,
    files,
    integrityToken,
    integrityVerdict,
    revocation,
    sealedAt,
    serverKeyId: sealKey.id,
    sign: sealKey.sign,
    trustDocument,
  });
  const { verdict } = signedPack.report;
  if (verdict === 'failed' || verdict === 'incomplete') {
    throw new Error(`the new seal has verdict ${verdict}, expected verified or caution`);
  }
  return signedPack;
}
