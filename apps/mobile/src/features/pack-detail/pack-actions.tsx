import type { PackDetail } from '@photo-proof/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';
import { useConfirmation } from '../../ui/confirmation';
import { formatDate } from '../../ui/format-dates';
import { Section } from '../../ui/section';
import { CollectionChoiceRow } from '../collections/collection-choice-row';
import { RetakeRow } from '../profile-picker/retake-row';
import type { PackDetailStore } from './pack-detail-store';
import { usePackDeletion } from './use-pack-deletion';

export function PackActions({ store, detail }: { store: PackDetailStore; detail: PackDetail }): ReactNode {
  const navigation = useAppNavigation();
  const { arePurchasesShown } = useServices().ports.settings;
  const requestConfirmation = useConfirmation();
  const deletePack = usePackDeletion(store);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this pack?',
      message:
        "Its photos and videos are erased at once, and its links stop working. This can't be undone, and the pack still counts towards your plan.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deletePack.run();
  }

  return (
    <Section title="Manage">
      {detail.photo_count > 0 && <RetakeRow packId={detail.id} />}
      <CollectionChoiceRow packId={detail.id} />
      {arePurchasesShown && (
        <ActionRow
          icon="archive"
          title="Buy archival"
          description={`Keep this pack beyond ${formatDate(detail.available_until)}.`}
          onPress={() => navigation.navigate('Archival', { packId: detail.id })}
        />
      )}
      <ActionRow
        isDestructive
        icon="trash"
        title="Delete"
        isBusy={deletePack.isRunning}
        onPress={confirmDeletion}
      />
    </Section>
  );
}
