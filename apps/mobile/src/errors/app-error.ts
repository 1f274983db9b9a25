import type { ErrorCode } from '@photo-proof/api';
import { DiskFullError } from '../ports/files';

export type AppErrorCode =
  | ErrorCode
  | 'aborted'
  | 'capture_failed'
  | 'device_key_replaced'
  | 'device_key_unavailable'
  | 'file_missing'
  | 'file_too_large'
  | 'guide_unavailable'
  | 'integrity_unavailable'
  /** No response from the server: offline, a timeout, or the page of a captive portal or proxy. */
  | 'network_error'
  | 'session_expired'
  | 'storage_full'
  | 'unknown';

const TRANSIENT_CODES: ReadonlySet<string> = new Set<AppErrorCode>([
  'aborted',
  // The server has dropped its partial copy of the pack, which the next submission creates again.
  'capture_not_found',
  'integrity_token_expired',
  'integrity_unavailable',
  'invalid_challenge',
  'invalid_url_signature',
  'network_error',
  'pack_changed',
  'rate_limited',
  'session_expired',
  'too_many_unsealed_packs',
  'unauthorized',
  'uploads_incomplete',
  'url_expired',
]);

export class AppError extends Error {
  override name = 'AppError';
  /** An `AppErrorCode`, or a code of a newer server. */
  readonly code: string;
  /** The capture that the error is about. */
  captureIndex: number | null = null;
  /** Whether the same operation may succeed later without a change to its input. */
  readonly isTransient: boolean;

  constructor(code: AppErrorCode, message: string, options: { cause?: unknown; httpStatus?: number } = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.isTransient = TRANSIENT_CODES.has(code) || (options.httpStatus ?? 0) >= 500;
  }
}

export function getErrorCode(error: unknown): string {
  if (error instanceof AppError) return error.code;
  return error instanceof DiskFullError ? 'storage_full' : 'unknown';
}

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]): boolean {
  return codes.some((code) => code === getErrorCode(error));
}

/** Awaits `operation` and treats a rejection with `code` as success. */
export async function ignoreErrorCode(code: AppErrorCode, operation: Promise<void>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    if (!hasErrorCode(error, code)) throw error;
  }
}
