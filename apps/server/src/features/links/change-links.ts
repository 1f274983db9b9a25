import {
  MAX_LINK_COUNT,
  type CollectionLinkRequest,
  type Link,
  type PackLinkRequest,
} from '@photo-proof/api';
import type { Database } from '../../database/database';
import { runWithAccountLock } from '../../database/lock-account';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { getCollection } from '../collections/get-collection';
import { createPackNotFoundError } from '../packs/pack-errors';
import { isPackLive } from '../retention/is-pack-live';
import { listLinks, toLink, type LinkTarget } from './list-links';
import { generateSlug } from './slugs';

type LinkDependencies = Pick<Dependencies, 'database' | 'settings' | 'clock'>;

async function insertLink(
  dependencies: LinkDependencies,
  userId: string,
  target: LinkTarget,
  { label, capture_indexes }: PackLinkRequest,
): Promise<Link> {
  const { database, settings, clock } = dependencies;
  if ((await listLinks(dependencies, target)).length >= MAX_LINK_COUNT) {
    throw new ApiError('too_many_links', `the limit is ${MAX_LINK_COUNT} links; revoke one first`);
  }
  const row = await database
    .insertInto('links')
    .values({
      ...target,
      slug: generateSlug(),
      user_id: userId,
      label: label?.trim() || null,
      capture_indexes: capture_indexes && [...new Set(capture_indexes)].sort((left, right) => left - right),
      created_at: clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toLink(settings, row);
}

export function createPackLink(
  dependencies: LinkDependencies,
  userId: string,
  packId: string,
  request: PackLinkRequest,
): Promise<Link> {
  return runWithAccountLock(dependencies.database, userId, async (transaction) => {
    const captures = await transaction
      .selectFrom('packs')
      .innerJoin('captures', 'captures.pack_id', 'packs.id')
      .select('captures.index')
      .where('packs.id', '=', packId)
      .where('packs.user_id', '=', userId)
      .where(isPackLive(dependencies.clock.now()))
      .execute();
    if (captures.length === 0) throw createPackNotFoundError(packId);

    const unknownIndex = request.capture_indexes?.find(
      (index) => !captures.some((capture) => capture.index === index),
    );
    if (unknownIndex !== undefined) {
      throw new ApiError(
        'invalid_request',
        `body.capture_indexes: the pack has no capture with index ${unknownIndex}`,
      );
    }
    return insertLink({ ...dependencies, database: transaction }, userId, { pack_id: packId }, request);
  });
}

export function createCollectionLink(
  dependencies: LinkDependencies,
  userId: string,
  collectionId: string,
  { label }: CollectionLinkRequest,
): Promise<Link> {
  return runWithAccountLock(dependencies.database, userId, async (transaction) => {
    const { id } = await getCollection(transaction, userId, collectionId);
    return insertLink(
      { ...dependencies, database: transaction },
      userId,
      { collection_id: id },
      { label, capture_indexes: null },
    );
  });
}

export async function revokeLink(database: Database, userId: string, slug: string): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('links')
    .where('slug', '=', slug)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new ApiError('link_not_found', `slug ${slug} does not exist`);
}
