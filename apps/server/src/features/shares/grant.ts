import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { cleanPastedSlug } from '../links/slugs';
import { isPackLive } from '../retention/is-pack-live';

/** What a URL lets its holder read. At least one id is set; with both, it is that pack of that collection. */
export interface Grant {
  /** Null for the owner's signed URLs. */
  slug: string | null;
  packId: string | null;
  collectionId: string | null;
  /** Null for every capture. */
  captureIndexes: number[] | null;
}

export interface GrantParams {
  slug?: string;
  packId?: string;
  collectionId?: string;
}

/** One response for an unknown, revoked, expired or deleted link, so that none can be told from another. */
export function createUnavailableError(): ApiError {
  return new ApiError('link_not_found', 'This pack is no longer available');
}

/** Without a slug the params are trusted, so such a route must be behind a URL signature. */
export async function resolveGrant(
  { database }: Pick<Dependencies, 'database'>,
  params: GrantParams,
): Promise<Grant> {
  const { slug, packId = null, collectionId = null } = params;
  if (slug === undefined) return { slug: null, packId, collectionId, captureIndexes: null };

  const link = await database
    .selectFrom('links')
    .selectAll()
    .where('slug', '=', cleanPastedSlug(slug))
    .executeTakeFirstOrThrow(createUnavailableError);
  if (link.pack_id && packId && link.pack_id !== packId) throw createUnavailableError();
  return {
    slug: link.slug,
    packId: link.pack_id ?? packId,
    collectionId: link.collection_id,
    captureIndexes: link.capture_indexes,
  };
}

export function isCaptureGranted({ captureIndexes }: Grant, index: number): boolean {
  return captureIndexes === null || captureIndexes.includes(index);
}

/** The live packs that the grant covers, oldest first. Every read by link or signed URL starts here. */
export function selectGrantedPacks(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  { packId, collectionId }: Grant,
): SelectQueryBuilder<Tables, 'packs', object> {
  if (!packId && !collectionId) throw new Error('the grant has neither packId nor collectionId');

  let query = database.selectFrom('packs').where(isPackLive(clock.now()));
  if (packId) query = query.where('packs.id', '=', packId);
  if (collectionId) query = query.where('packs.collection_id', '=', collectionId);
  return query.orderBy('packs.captured_start').orderBy('packs.sealed_at');
}
