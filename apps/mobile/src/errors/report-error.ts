import type { Ports } from '../ports/ports';
import { getErrorCode, hasErrorCode } from './app-error';

/** Records a non-fatal error as `<operation>.<code>`, unless its code is expected in normal use. */
export function reportError(ports: Pick<Ports, 'crashReporter'>, operation: string, error: unknown): void {
  if (
    hasErrorCode(error, 'aborted', 'network_error', 'pack_limit_reached', 'session_expired', 'storage_full')
  )
    return;
  ports.crashReporter.recordError(`${operation}.${getErrorCode(error)}`, error);
}
