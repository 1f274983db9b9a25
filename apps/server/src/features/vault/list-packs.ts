import {
  EXPIRES_SOON_DAYS,
  idSchema,
  splitSearchWords,
  type PackList,
  type PackListQuery,
} from '@photo-proof/api';
import { addHours } from 'date-fns/addHours';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { isPackLive } from '../retention/is-pack-live';
import { selectPackSummaries, toPackSummary, type PackSummaryRow } from './pack-summary';

function encodeCursor({ sealed_at, id }: PackSummaryRow): string {
  return `${sealed_at!.getTime()}_${id}`;
}

function isAfterCursor(cursor: string): Expression<SqlBool> {
  const [sealedAtMs = '', id] = cursor.split('_');
  if (!/^\d{1,14}$/.test(sealedAtMs) || !idSchema.safeParse(id).success) {
    throw new ApiError('invalid_request', 'querystring.cursor: expected the next_cursor of an earlier page');
  }
  return sql`(sealed_at, id) < (${new Date(Number(sealedAtMs))}, ${id})`;
}

function containsWord(word: string): Expression<SqlBool> {
  // For a word without a trigram, `like` would read the whole trigram index.
  if (word.length < 3)
    return sql`(strpos(search_text, ${word}) > 0 or strpos(collection_search_text, ${word}) > 0)`;
  const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
  // The left side is the expression of that index.
  return sql`(search_text || ' ' || collection_search_text) like ${pattern}`;
}

/** One page of the vault, newest first. */
export async function listPacks(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'settings'>,
  userId: string,
  { cursor, limit, q = '', sealed_from, sealed_before, expires_soon, collection_id }: PackListQuery,
): Promise<PackList> {
  const now = dependencies.clock.now();
  const words = splitSearchWords(q);

  let query = selectPackSummaries(dependencies, userId);
  if (cursor) query = query.where(isAfterCursor(cursor));
  if (collection_id) query = query.where('collection_id', '=', collection_id);
  if (sealed_from) query = query.where('sealed_at', '>=', new Date(sealed_from));
  if (sealed_before) query = query.where('sealed_at', '<', new Date(sealed_before));
  if (expires_soon) query = query.where('available_until', '<=', addHours(now, 24 * EXPIRES_SOON_DAYS));
  if (expires_soon || words.length > 0) query = query.where(isPackLive(now));
  for (const word of words) query = query.where(containsWord(word));

  const rows = await query
    .orderBy('sealed_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const pageRows = rows.slice(0, limit);
  return {
    packs: pageRows.map((row) => toPackSummary(dependencies, row)),
    next_cursor: rows.length > limit ? encodeCursor(pageRows.at(-1)!) : null,
  };
}
