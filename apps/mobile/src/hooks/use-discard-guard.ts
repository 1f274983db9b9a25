import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmation } from '../ui/confirmation';

/** Asks before Back, in the header or Android's, leaves a screen with unsaved text. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedText, async ({ data: { action } }) => {
    const isAllowed =
      action.type !== 'GO_BACK' ||
      (await requestConfirmation({
        title: 'Discard what you typed?',
        confirmLabel: 'Discard',
        dismissLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isAllowed) navigation.dispatch(action);
  });
}
