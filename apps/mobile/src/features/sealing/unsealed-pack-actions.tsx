import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';
import { formatCaptureCounts } from '../../ui/format-quantities';
import { Section } from '../../ui/section';
import { useToast } from '../../ui/toast';
import type { UnsealedPack } from './unsealed-pack';
import { useUnsealedPackDeletion } from './use-unsealed-pack-deletion';

export const UnsealedPackActions = observer(function UnsealedPackActions({
  pack,
}: {
  pack: UnsealedPack;
}): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { unsealedPacks } = useUserServices();
  const captureCounts = formatCaptureCounts(pack.photoCount, pack.videoCount);

  const reopenPack = useAction("Couldn't reopen the pack", async () => {
    await unsealedPacks.reopen(pack.id);
    if (navigation.isFocused()) navigation.replace('Camera', { packId: pack.id });
  });
  const saveCopy = useAction("Couldn't save a copy", async () => {
    if (await unsealedPacks.saveCopy(pack.id)) showToast('Copy saved');
  });
  const deletePack = useUnsealedPackDeletion(pack.id);

  return (
    <Section title={`${captureCounts} on this phone`}>
      {pack.state !== 'pending' && (
        <ActionRow
          icon="camera"
          title="Reopen"
          description="Discard or add captures, then tap Done again."
          onPress={reopenPack.run}
        />
      )}
      <ActionRow
        icon="download"
        title="Save a copy"
        description="The originals, unsealed, in a folder you choose."
        isBusy={saveCopy.isRunning}
        onPress={saveCopy.run}
      />

      <ActionRow isDestructive icon="trash" title="Delete" onPress={deletePack.run} />
    </Section>
  );
});
