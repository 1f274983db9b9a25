import type { ReactNode } from 'react';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';
import { useConfirmation } from '../../ui/confirmation';
import { Section } from '../../ui/section';

export function DeleteCollectionSection({ collectionId }: { collectionId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { collections } = useUserServices();
  const requestConfirmation = useConfirmation();

  const deleteCollection = useAction("Couldn't delete the collection", async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this collection?',
      message: 'Its links stop working. Its packs stay in your Vault, with their own links.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await collections.delete(collectionId);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Section title="Manage">
      <ActionRow
        isDestructive
        icon="trash"
        title="Delete collection"
        description="Keeps its packs."
        isBusy={deleteCollection.isRunning}
        onPress={deleteCollection.run}
      />
    </Section>
  );
}
