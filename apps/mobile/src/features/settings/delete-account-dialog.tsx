import type { ReactNode } from 'react';
import { useServices } from '../../services-context';
import { TextDialog } from '../../ui/text-dialog';
import { useToast } from '../../ui/toast';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { session } = useServices();
  const showToast = useToast();

  async function deleteAccount(): Promise<void> {
    await session.deleteAccount();
    showToast('Your account has been deleted');
  }

  return (
    <TextDialog
      isDestructive
      title="Delete your account?"
      message="Every pack, photo and video is erased, on the server and on this phone, and every link stops working. This can't be undone. Packs that were downloaded can still be checked."
      field={{
        label: `Type ${CONFIRMATION_WORD} to confirm`,
        autoCapitalize: 'characters',
        autoCorrect: false,
        validate: (text) =>
          text.trim().toUpperCase() === CONFIRMATION_WORD
            ? undefined
            : `Type the word ${CONFIRMATION_WORD} first.`,
      }}
      submitLabel="Delete account"
      onSubmit={deleteAccount}
      onClose={onClose}
    />
  );
}
