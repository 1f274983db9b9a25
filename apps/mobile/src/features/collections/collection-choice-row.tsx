import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/use-action';
import { useUserServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';
import { CollectionPicker } from './collection-picker';
import type { CollectionChoice } from './collection-store';
import { useAudienceConfirmation } from './use-audience-confirmation';

export const CollectionChoiceRow = observer(function CollectionChoiceRow({
  packId,
}: {
  packId: string;
}): ReactNode {
  const { collections } = useUserServices();
  const confirmAudience = useAudienceConfirmation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const current = collections.findForPack(packId);

  const movePack = useAction("Couldn't change the collection", async (choice: CollectionChoice | null) => {
    if (choice?.id === current?.id) return;
    if (choice === null) await collections.removePack(packId);
    else if (await confirmAudience(choice)) await collections.assign(packId, choice);
  });

  return (
    <>
      <ActionRow
        icon="collectionAdd"
        title={current ? 'Change collection' : 'Add to collection'}
        isBusy={movePack.isRunning}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CollectionPicker selected={current} onSelect={movePack.run} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
});
