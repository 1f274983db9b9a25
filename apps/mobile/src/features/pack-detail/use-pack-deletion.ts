import { useAction, type Action } from '../../hooks/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { useToast } from '../../ui/toast';
import type { PackDetailStore } from './pack-detail-store';

export function usePackDeletion(store: PackDetailStore): Action {
  const navigation = useAppNavigation();
  const showToast = useToast();
  return useAction("Couldn't delete the pack", async () => {
    await store.delete();
    showToast('Pack deleted');
    if (navigation.isFocused()) navigation.goBack();
  });
}
