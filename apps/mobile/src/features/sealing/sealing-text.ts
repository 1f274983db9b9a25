import { getCaptureLabel } from '@photo-proof/protocol/presentation';
import { describeError } from '../../ui/describe-error';
import type { Status } from '../../ui/status-label';
import type { SealingProgress } from './seal-pack';
import type { UnsealedPack } from './unsealed-pack';

export const STEP_NAMES = {
  uploading: 'Uploading',
  attesting: 'Attesting',
  sealing: 'Sealing',
  sealed: 'Sealed',
};

export const STATUSES_BY_STATE: Record<UnsealedPack['state'], Status> = {
  capturing: { tone: 'info', icon: 'camera', label: 'Capturing' },
  pending: { tone: 'caution', icon: 'clock', label: 'Pending' },
  waiting_for_plan: { tone: 'caution', icon: 'warning', label: 'Over limit' },
  failed: { tone: 'fail', icon: 'cross', label: 'Failed' },
};

export function getUnsealedStatus(pack: UnsealedPack, { step }: SealingProgress): Status {
  return step === 'waiting'
    ? STATUSES_BY_STATE[pack.state]
    : { tone: 'info', icon: 'upload', label: STEP_NAMES[step] };
}

/** Why a pack that is not being worked on is not sealed yet. */
export function describeDelay(pack: UnsealedPack): string {
  const { state, errorCode } = pack;
  if (state === 'waiting_for_plan') {
    return 'Your plan has no packs left. This one is safe on this phone, and is sealed as soon as your plan allows.';
  }
  if (state === 'failed') return describeFailure(pack);
  if (errorCode === null) return 'The pack is safe on this phone, and is waiting for its turn.';
  if (errorCode === 'network_error') {
    return "No connection. The pack is safe on this phone, and seals by itself when you're back online.";
  }
  return `${describeError(errorCode)} The pack is safe on this phone, and the app keeps trying.`;
}

function describeFailure({ errorCode, errorCaptureIndex, captures }: UnsealedPack): string {
  const reason = describeError(
    errorCode ?? 'unknown',
    `The server refused this pack (${errorCode}). Update the app.`,
  );
  if (errorCode === 'device_key_not_found') {
    return `${reason} Reopen the pack and tap Done to seal it anyway. Its report will show that the captures are unchanged, but won't confirm the phone as genuine.`;
  }
  const position = captures.findIndex(({ index }) => index === errorCaptureIndex);
  const capture = captures[position];
  return capture
    ? `${reason} Reopen the pack and discard ${getCaptureLabel(capture.kind, position + 1)} to seal the rest.`
    : `${reason} The pack stays on this phone.`;
}
