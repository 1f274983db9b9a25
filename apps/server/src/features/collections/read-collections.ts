import type { CollectionDetail, CollectionSummary } from '@photo-proof/api';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { toLink } from '../links/list-links';
import { NO_DOCUMENT_URLS, signDocumentUrls } from '../shares/owner-urls';
import { selectPackSummaries, toPackSummary } from '../vault/pack-summary';
import { createCollectionNotFoundError } from './get-collection';

type CollectionDependencies = Pick<Dependencies, 'database' | 'settings' | 'clock'>;

/** Newest first; only `collectionId` if that is given. */
export async function listCollections(
  { database, settings }: CollectionDependencies,
  userId: string,
  collectionId?: string,
): Promise<CollectionSummary[]> {
  let query = database.selectFrom('collections').where('collections.user_id', '=', userId);
  if (collectionId) query = query.where('collections.id', '=', collectionId);

  const packCount = sql<number>`(
    select count(*)::int from packs where collection_id = collections.id and state in ('sealed', 'expired')
  )`;
  const [rows, linkRows] = await Promise.all([
    query
      .select(['id', 'name', 'created_at', packCount.as('pack_count')])
      .orderBy('created_at', 'desc')
      .execute(),
    query
      .innerJoin('links', 'links.collection_id', 'collections.id')
      .selectAll('links')
      .orderBy('links.created_at')
      .execute(),
  ]);

  const collections = new Map<string | null, CollectionSummary>(
    rows.map((row) => [row.id, { ...row, created_at: row.created_at.toISOString(), links: [] }]),
  );
  for (const row of linkRows) collections.get(row.collection_id)?.links.push(toLink(settings, row));
  return [...collections.values()];
}

export async function getCollectionSummary(
  dependencies: CollectionDependencies,
  userId: string,
  collectionId: string,
): Promise<CollectionSummary> {
  const [collection] = await listCollections(dependencies, userId, collectionId);
  if (!collection) throw createCollectionNotFoundError(collectionId);
  return collection;
}

export async function getCollectionDetail(
  dependencies: CollectionDependencies,
  userId: string,
  collectionId: string,
): Promise<CollectionDetail> {
  const collection = await getCollectionSummary(dependencies, userId, collectionId);
  const rows = await selectPackSummaries(dependencies, userId)
    .where('packs.collection_id', '=', collectionId)
    .orderBy('packs.captured_start')
    .orderBy('packs.sealed_at')
    .execute();
  const hasLivePack = rows.some((row) => row.is_live);
  return {
    ...collection,
    packs: rows.map((row) => toPackSummary(dependencies, row)),
    ...(hasLivePack ? signDocumentUrls(dependencies, 'collections', collectionId) : NO_DOCUMENT_URLS),
  };
}
