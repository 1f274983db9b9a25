import { MAX_COLLECTION_PACK_COUNT, normalizeSearchText } from '@photo-proof/api';
import type { Database } from '../../database/database';
import { runWithAccountLock } from '../../database/lock-account';
import { ApiError } from '../../http/api-error';
import { createPackNotFoundError } from '../packs/pack-errors';
import { createCollectionNotFoundError, getCollection } from './get-collection';

const NO_COLLECTION = { collection_id: null, collection_search_text: '' };

/** Creates or renames. The phone chooses the id, so that it can start a collection offline. */
export function saveCollection(
  database: Database,
  userId: string,
  collectionId: string,
  name: string,
  now: Date,
): Promise<void> {
  return runWithAccountLock(database, userId, async (transaction) => {
    await transaction
      .insertInto('collections')
      .values({ id: collectionId, user_id: userId, name, created_at: now })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({ name }).where('collections.user_id', '=', userId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => createCollectionNotFoundError(collectionId));
    await transaction
      .updateTable('packs')
      .set({ collection_search_text: normalizeSearchText(name) })
      .where('collection_id', '=', collectionId)
      .where('user_id', '=', userId)
      .execute();
  });
}

/** Its links go with it; its packs stay. */
export function deleteCollection(database: Database, userId: string, collectionId: string): Promise<void> {
  return runWithAccountLock(database, userId, async (transaction) => {
    const { id } = await getCollection(transaction, userId, collectionId);
    await transaction.updateTable('packs').set(NO_COLLECTION).where('collection_id', '=', id).execute();
    await transaction.deleteFrom('collections').where('id', '=', id).execute();
  });
}

/** Moves the pack out of any other collection. */
export function addPackToCollection(
  database: Database,
  userId: string,
  collectionId: string,
  packId: string,
): Promise<void> {
  return runWithAccountLock(database, userId, async (transaction) => {
    const { id, name } = await getCollection(transaction, userId, collectionId);
    await transaction
      .updateTable('packs')
      .set({ collection_id: id, collection_search_text: normalizeSearchText(name) })
      .where('id', '=', packId)
      .where('user_id', '=', userId)
      .where('state', 'in', ['pending', 'sealed'])
      .returning('id')
      .executeTakeFirstOrThrow(() => createPackNotFoundError(packId));

    const packs = await transaction
      .selectFrom('packs')
      .select('id')
      .where('collection_id', '=', id)
      .where('state', 'in', ['pending', 'sealed'])
      .execute();
    if (packs.length > MAX_COLLECTION_PACK_COUNT) {
      throw new ApiError(
        'collection_full',
        `the limit is ${MAX_COLLECTION_PACK_COUNT} packs in a collection`,
      );
    }
  });
}

/** Does nothing if the pack is not in the collection. */
export function removePackFromCollection(
  database: Database,
  userId: string,
  collectionId: string,
  packId: string,
): Promise<void> {
  return runWithAccountLock(database, userId, async (transaction) => {
    const { id } = await getCollection(transaction, userId, collectionId);
    await transaction
      .updateTable('packs')
      .set(NO_COLLECTION)
      .where('id', '=', packId)
      .where('collection_id', '=', id)
      .execute();
  });
}
