import { useConfirmation } from '../../ui/confirmation';
import type { CollectionChoice } from './collection-store';

/** Returns a function that says who will see a pack added to `collection`, and resolves to the user's consent. */
export function useAudienceConfirmation(): (
  collection: CollectionChoice,
  sharedContent?: string,
) => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return async (collection, sharedContent = 'this whole pack') => {
    if (collection.id === null || !collection.hasLiveLink) return true;
    const recipients =
      collection.linkLabels.length > 0 ? ` That includes: ${collection.linkLabels.join(', ')}.` : '';
    return requestConfirmation({
      title: 'This collection is shared',
      message: `Everyone who has a link to “${collection.name}” will see ${sharedContent}.${recipients}`,
      confirmLabel: 'Add and share',
    });
  };
}
