import { hasErrorCode } from '../../errors/app-error';

const SPECIFIC_ERRORS = [
  'storage_full',
  'file_too_large',
  'capture_failed',
  'device_key_unavailable',
] as const;

export type CameraError = (typeof SPECIFIC_ERRORS)[number] | 'save_failed';

export function toCameraError(error: unknown): CameraError {
  return SPECIFIC_ERRORS.find((code) => hasErrorCode(error, code)) ?? 'save_failed';
}
