import { hashCanonicalJson, type Manifest } from '@photo-proof/protocol/signing';
import { withTimeout } from '../../concurrency/with-timeout';
import type { SealingStatus } from '../../database/unsealed-packs';
import { AppError } from '../../errors/app-error';
import type { UserContext } from '../session/user-context';

/** Google allows a minute for the preparation of the token provider. */
const REQUEST_TIMEOUT_MS = 75_000;
/** A seal without a token fails device attestation permanently, so it takes this many failures. */
const MAX_FAILURE_COUNT = 5;
/** Retry, app focus and network events start attempts at once. Failures closer than this count as one. */
const MIN_FAILURE_INTERVAL_MS = 30_000;

type IntegrityFailures = Pick<SealingStatus, 'integrityFailureCount' | 'integrityFailureTimeMs'>;

/** Null if the pack is to be sealed without a token. */
export async function requestIntegrityToken(
  { ports, serverClock }: UserContext,
  manifest: Manifest,
  failures: IntegrityFailures,
): Promise<string | null> {
  // The stored count reaches the maximum when the server refuses every token as too old.
  if (failures.integrityFailureCount >= MAX_FAILURE_COUNT) return null;
  try {
    return await withTimeout(ports.integrity.requestToken(hashCanonicalJson(manifest)), REQUEST_TIMEOUT_MS);
  } catch (error) {
    const { integrityFailureCount } = addIntegrityFailure(failures, serverClock.estimateTimeMs());
    if (integrityFailureCount >= MAX_FAILURE_COUNT) return null;
    throw new AppError('integrity_unavailable', 'Play Integrity returned no token', { cause: error });
  }
}

export function addIntegrityFailure(
  { integrityFailureCount, integrityFailureTimeMs }: IntegrityFailures,
  timeMs: number,
): IntegrityFailures {
  // The difference is negative if the stored time came from a wrong wall clock after a reboot.
  const isTooSoon =
    integrityFailureTimeMs !== null && Math.abs(timeMs - integrityFailureTimeMs) < MIN_FAILURE_INTERVAL_MS;
  if (isTooSoon) return { integrityFailureCount, integrityFailureTimeMs };
  return { integrityFailureCount: integrityFailureCount + 1, integrityFailureTimeMs: timeMs };
}
