import type { PackSummary } from '@photo-proof/api';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import type { UrlSigner } from '../../http/signed-urls';
import { isPackLive } from '../retention/is-pack-live';
import { signPackUrl } from '../shares/owner-urls';

const SUMMARY_COLUMNS = [
  'id',
  'profile',
  'title',
  'note',
  'captions',
  'photo_count',
  'video_count',
  'first_photo_index',
  'collection_id',
  'sealed_at',
  'expires_at',
  'archival_until',
  'available_until',
] as const;

export interface PackSummaryRow extends Pick<Selectable<Tables['packs']>, (typeof SUMMARY_COLUMNS)[number]> {
  is_live: boolean;
  collection_name: string | null;
}

/** The account's sealed and expired packs. */
export function selectPackSummaries(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
): SelectQueryBuilder<Tables, 'packs', PackSummaryRow> {
  return database
    .selectFrom('packs')
    .select([
      ...SUMMARY_COLUMNS,
      sql<boolean>`${isPackLive(clock.now())}`.as('is_live'),
      sql<string | null>`(select name from collections where id = packs.collection_id)`.as('collection_name'),
    ])
    .where('user_id', '=', userId)
    .where('state', 'in', ['sealed', 'expired']);
}

/** A pack past its dates reads as expired, whether or not the daily job has reached it. */
export function toPackSummary(signer: UrlSigner, row: PackSummaryRow): PackSummary {
  const summary: PackSummary = {
    id: row.id,
    state: 'expired',
    profile: row.profile,
    title: null,
    note: null,
    captions: [],
    photo_count: row.photo_count,
    video_count: row.video_count,
    sealed_at: row.sealed_at!.toISOString(),
    expires_at: row.expires_at!.toISOString(),
    archival_until: row.archival_until?.toISOString() ?? null,
    available_until: row.available_until!.toISOString(),
    collection: row.collection_id === null ? null : { id: row.collection_id, name: row.collection_name! },
    thumbnail_url: null,
  };
  if (!row.is_live) return summary;

  const { title, note, captions, first_photo_index } = row;
  const thumbnail_url =
    first_photo_index === null ? null : signPackUrl(signer, row.id, `thumbnails/${first_photo_index}`);
  return { ...summary, state: 'sealed', title, note, captions, thumbnail_url };
}
