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
  if (hasUnacknowledgedLink(assignment, collection)) return 'has_live_link';
  try {
    await api.addCollectionPack(collection.id, assignment.packId);
    return null;
  } catch (error) {
    if (error instanceof AppError && !error.isTransient) return error.code;
    throw error;
  }
}

/**
 * A link older than the assignment was missing from the phone's cache when the user chose. A newer one was
 * made by an owner who had already put the pack in the collection.
 */
function hasUnacknowledgedLink(assignment: CollectionAssignment, collection: CollectionSummary): boolean {
  return (
    !assignment.isLinkAcknowledged &&
    collection.links.some((link) => link.created_at <= assignment.assignedAt)
  );
}
