import { useAction, type Action } from '../../hooks/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { useUserServices } from '../../services-context';
import { useConfirmation } from '../../ui/confirmation';
import { formatCaptureCounts } from '../../ui/format-quantities';

export function useUnsealedPackDeletion(packId: string): Action {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { unsealedPacks } = useUserServices();

  return useAction("Couldn't delete the pack", async () => {
    const { photoCount, videoCount } = unsealedPacks.require(packId);
    const isConfirmed = await requestConfirmation({
      title: 'Delete this whole pack?',
      message: `It holds ${formatCaptureCounts(photoCount, videoCount)} and exists only on this phone. It can't be brought back.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    // The pack may have been sealed while the dialog was open.
    if (!isConfirmed || !unsealedPacks.find(packId)) return;
    await unsealedPacks.delete(packId);
    if (navigation.isFocused()) navigation.goBack();
  });
}
