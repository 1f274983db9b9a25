import { hash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { isIntegrityVerdictStale, type IntegrityVerdict } from '@photo-proof/protocol';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { ATTESTOR_TIMEOUT_MS } from '../../ports/attestor';

type VerdictDependencies = Pick<Dependencies, 'database' | 'attestor' | 'clock' | 'logger'>;

interface DecodeKey {
  pack_id: string;
  token_sha256: string;
}

const POLL_INTERVAL_MS = 50;
const DECODE_TIMEOUT_MS = ATTESTOR_TIMEOUT_MS + 2000;

function createExpiredTokenError(): ApiError {
  return new ApiError(
    'integrity_token_expired',
    'body.integrity_token: no longer usable; retry with a new token',
  );
}

/** True for the one request that may decode the token. */
async function claimDecode({ database, clock }: VerdictDependencies, key: DecodeKey): Promise<boolean> {
  const { numAffectedRows } = await sql`
    insert into integrity_decodes (pack_id, token_sha256, started_at)
    select id, ${key.token_sha256}, ${clock.now()} from packs where id = ${key.pack_id} and state = 'pending' for share
    on conflict do nothing
  `.execute(database);
  return numAffectedRows === 1n;
}

async function decodeAndStore(
  { database, attestor, logger }: VerdictDependencies,
  key: DecodeKey,
  token: string,
): Promise<IntegrityVerdict | null> {
  const verdict = await attestor.decodeIntegrityToken(token).catch((err: unknown) => {
    logger.warn({ err }, 'attestation unavailable');
    return null;
  });
  await database
    .updateTable('integrity_decodes')
    .set({ verdict_json: JSON.stringify(verdict) })
    .where((builder) => builder.and(key))
    .execute();
  return verdict;
}

async function waitForStoredVerdict(
  { database, clock }: VerdictDependencies,
  key: DecodeKey,
): Promise<IntegrityVerdict | null> {
  for (;;) {
    const decode = await database
      .selectFrom('integrity_decodes')
      .select(['verdict_json', 'started_at'])
      .where((builder) => builder.and(key))
      .executeTakeFirst();
    if (decode?.verdict_json) return JSON.parse(decode.verdict_json) as IntegrityVerdict | null;
    // The process that claimed the token has exited, perhaps after decoding it.
    if (!decode || clock.now().getTime() - decode.started_at.getTime() > DECODE_TIMEOUT_MS)
      throw createExpiredTokenError();
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/**
 * Decodes each token once, across requests and processes, because Google empties the verdict of a token that
 * it has decoded before. Null if the attestation is unavailable.
 */
export async function obtainIntegrityVerdict(
  dependencies: VerdictDependencies,
  packId: string,
  token: string | null,
): Promise<IntegrityVerdict | null> {
  if (token === null) return null;
  const key = { pack_id: packId, token_sha256: hash('sha256', token) };
  return (await claimDecode(dependencies, key))
    ? decodeAndStore(dependencies, key, token)
    : waitForStoredVerdict(dependencies, key);
}

/** A verdict that is only too old must not fail the layer permanently: the phone can request a new token. */
export function assertFreshVerdict(verdict: IntegrityVerdict | null, sealedAt: Date): void {
  if (verdict && isIntegrityVerdictStale(verdict, sealedAt)) throw createExpiredTokenError();
}
