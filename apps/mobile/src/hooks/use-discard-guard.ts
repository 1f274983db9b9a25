import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmation } from '../ui/confirmation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before Back, in the header or Android's, leaves a screen with unsaved text. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedText, async ({ data: { action } }) => {
    const isAllowed =
      !BACK_ACTION_TYPES.includes(action.type) ||
      (await requestConfirmation({
        title: 'Discard what you typed?',
        confirmLabel: 'Discard',
        dismissLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isAllowed) navigation.dispatch(action);
  });
}
