import type { CollectionSummary } from '@photo-proof/api';
import type { UserApi } from '../../api/user-api';
import type { CollectionAssignment } from '../../database/collection-assignments';
import { AppError } from '../../errors/app-error';

/** Resolves to null once the pack is in `collection`, or to the code of a definite refusal. */
export async function sendAssignment(
  api: UserApi,
  assignment: CollectionAssignment,
  collection: CollectionSummary | undefined,
): Promise<string | null> {
  if (!collection) return 'collection_not_found';
  // The link was made on another device, or was missing from the cache when the user chose.
  if (collection.links.length > 0 && !assignment.isLinkAcknowledged) return 'has_live_link';
  try {
    await api.addCollectionPack(collection.id, assignment.packId);
    return null;
  } catch (error) {
    if (error instanceof AppError && !error.isTransient) return error.code;
    throw error;
  }
}
