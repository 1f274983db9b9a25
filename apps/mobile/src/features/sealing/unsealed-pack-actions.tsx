import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';
import { useConfirmation } from '../../ui/confirmation';
import { formatCaptureCounts } from '../../ui/format-quantities';
import { Section } from '../../ui/section';
import type { UnsealedPack } from './unsealed-pack';

export const UnsealedPackActions = observer(function UnsealedPackActions({
  pack,
}: {
  pack: UnsealedPack;
}): ReactNode {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { unsealedPacks } = useUserServices();
  const captureCounts = formatCaptureCounts(pack.photoCount, pack.videoCount);

  const reopenPack = useAction("Couldn't reopen the pack", async () => {
    await unsealedPacks.reopen(pack.id);
    navigation.replace('Camera', { packId: pack.id });
  });
  const saveCopy = useAction("Couldn't save a copy", () => unsealedPacks.saveCopy(pack.id));
  const deletePack = useAction("Couldn't delete the pack", async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this pack?',
      message: `It holds ${captureCounts} and exists only on this phone. It can't be brought back.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unsealedPacks.delete(pack.id);
    navigation.popTo('Vault');
  });

  return (
    <Section title={`${captureCounts} on this phone`}>
      {pack.state !== 'pending' && (
        <>
          <ActionRow
            icon="camera"
            title="Reopen"
            description="Discard or add captures, then tap Done again."
            onPress={reopenPack.run}
          />
          <ActionRow
            icon="download"
            title="Save a copy"
            description="The originals, unsealed, in a folder you choose."
            isBusy={saveCopy.isRunning}
            onPress={saveCopy.run}
          />
        </>
      )}
      <ActionRow isDestructive icon="trash" title="Delete" onPress={deletePack.run} />
    </Section>
  );
});
