import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';

/** No seal starts under a key once it is marked. The margin covers seals in flight and clock differences. */
const RETIREMENT_MARGIN_MINUTES = 5;

/** Returns `retired_at`, which a second call leaves unchanged. */
export async function retireServerKey(
  { database, clock, sealKey }: Pick<Dependencies, 'database' | 'clock' | 'sealKey'>,
  keyId: string,
): Promise<Date> {
  if (keyId === sealKey.id) {
    throw new ApiError(
      'invalid_request',
      `Key ${keyId} is SEAL_PRIVATE_KEY. Restart every server with a new key first.`,
    );
  }
  const retiredAt = addMinutes(clock.now(), RETIREMENT_MARGIN_MINUTES);
  const { retired_at } = await database
    .updateTable('trust_entries')
    .set({ retired_at: sql`coalesce(retired_at, ${retiredAt})` })
    .where('kind', '=', 'server_key')
    .where('fingerprint', '=', keyId)
    .returning('retired_at')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Key ${keyId} is not in the trust document.`));
  return retired_at!;
}
