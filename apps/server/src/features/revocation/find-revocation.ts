import type { Revocation } from '@photo-proof/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** Looks `serials` up in the stored copy of Google's list. Null if no copy has been fetched yet. */
export async function findRevocation(database: Database, serials: string[]): Promise<Revocation | null> {
  const revokedSerials = sql<string[]>`array(
    select serial from revoked_serials where serial = any(${serials}) order by serial
  )`;
  const list = await database
    .selectFrom('revocation_list')
    .select(['checked_at', revokedSerials.as('revoked_serials')])
    .executeTakeFirst();
  return list ? { checked_at: list.checked_at.toISOString(), revoked_serials: list.revoked_serials } : null;
}
