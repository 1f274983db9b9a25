import type { Database, Tables } from '../../database/database';
import { ApiError } from '../../http/api-error';

export function createCollectionNotFoundError(collectionId: string): ApiError {
  return new ApiError('collection_not_found', `collection_id ${collectionId} does not exist`);
}

export function getCollection(
  database: Database,
  userId: string,
  collectionId: string,
): Promise<Tables['collections']> {
  return database
    .selectFrom('collections')
    .selectAll()
    .where('id', '=', collectionId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(() => createCollectionNotFoundError(collectionId));
}
