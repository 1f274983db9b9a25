import type { PackDetail } from '@photo-proof/api';
import type { Manifest } from '@photo-proof/protocol/signing';
import { throwIfAborted } from '../../concurrency/abort-signals';
import { readSubmission, type SealingStatus, type UnsealedPackState } from '../../database/unsealed-packs';
import { AppError, getErrorCode, hasErrorCode } from '../../errors/app-error';
import type { DeviceKeyStore } from '../device-keys/device-key-store';
import type { UserContext } from '../session/user-context';
import { addIntegrityFailure, requestIntegrityToken } from './integrity-token';
import type { UnsealedPack } from './unsealed-pack';
import { uploadPack } from './upload-pack';

export interface SealingProgress {
  step: 'waiting' | 'uploading' | 'attesting' | 'sealing' | 'sealed';
  sentBytes: number;
  totalBytes: number;
}

/** One attempt to take a pending pack to its seal. Every step may be repeated. */
export async function sealPack(
  context: UserContext,
  deviceKey: DeviceKeyStore,
  pack: UnsealedPack,
  signal: AbortSignal,
  onProgress: (changes: Partial<SealingProgress>) => void,
): Promise<void> {
  const { api, ports } = context;
  const submission = await readSubmission(ports.database, pack.id);
  assertSameDeviceKey(deviceKey, pack, submission.manifest);

  onProgress({ step: 'uploading' });
  try {
    await uploadPack(context, {
      pack,
      submission,
      signal,
      onProgress: (sentBytes) => onProgress({ sentBytes }),
    });
  } catch (error) {
    // The pack still fails: its manifest names the lost id, and signing another takes Reopen and Done.
    if (hasErrorCode(error, 'device_key_not_found')) {
      await deviceKey.restoreRegistration(submission.manifest.device_key_id);
    }
    throw error;
  }

  onProgress({ step: 'attesting' });
  const integrityToken = await requestIntegrityToken(context, submission.manifest, pack.status);

  throwIfAborted(signal);
  onProgress({ step: 'sealing' });
  await api.sealPack(pack.id, integrityToken);
}

/** The local originals are erased next. A delayed request may have sealed the pack as it was before Reopen. */
export function assertSealCoversPack(detail: PackDetail | null, pack: UnsealedPack): asserts detail {
  if (!detail) throw new AppError('pack_not_found', `pack ${pack.id} is not on the server after its seal`);
  const sealedHashes = new Set(detail.captures.map(({ record }) => record.sha256));
  const missingCapture = pack.captures.find(
    ({ signedFile }) => !signedFile || !sealedHashes.has(signedFile.sha256),
  );
  if (missingCapture) {
    throw new AppError(
      'pack_already_sealed',
      `the seal of pack ${pack.id} lacks capture ${missingCapture.index}`,
    );
  }
}

export function getStatusAfterFailure(
  status: SealingStatus,
  error: unknown,
  timeMs: number,
): Partial<SealingStatus> {
  const isIntegrityFailure = hasErrorCode(error, 'integrity_unavailable', 'integrity_token_expired');
  return {
    state: getStateAfterFailure(error),
    errorCode: getErrorCode(error),
    errorCaptureIndex: error instanceof AppError ? error.captureIndex : null,
    ...(isIntegrityFailure && addIntegrityFailure(status, timeMs)),
  };
}

/** A capture is never signed again, so one that a lost key signed cannot be sealed with the new key. */
function assertSameDeviceKey(
  deviceKey: DeviceKeyStore,
  pack: UnsealedPack,
  { device_key_id }: Manifest,
): void {
  const capture = pack.captures.find(({ deviceKeyId }) => !deviceKey.isSameKey(device_key_id, deviceKeyId));
  if (!capture) return;
  const error = new AppError(
    'device_key_replaced',
    `capture ${capture.index} has device_key_id ${capture.deviceKeyId}, expected ${device_key_id}`,
  );
  error.captureIndex = capture.index;
  throw error;
}

function getStateAfterFailure(error: unknown): UnsealedPackState {
  if (hasErrorCode(error, 'pack_limit_reached')) return 'waiting_for_plan';
  return error instanceof AppError && !error.isTransient ? 'failed' : 'pending';
}
