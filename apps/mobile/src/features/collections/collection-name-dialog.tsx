import { collectionRequestSchema, MAX_NAME_LENGTH } from '@photo-proof/api';
import type { ReactNode } from 'react';
import { TextDialog } from '../../ui/text-dialog';

interface CollectionNameDialogProps {
  /** Absent for a new collection. */
  currentName?: string;
  onSubmit: (name: string) => Promise<unknown> | void;
  onClose: () => void;
}

export function CollectionNameDialog({
  currentName,
  onSubmit,
  onClose,
}: CollectionNameDialogProps): ReactNode {
  const isNew = currentName === undefined;
  return (
    <TextDialog
      title={isNew ? 'New collection' : 'Rename collection'}
      field={{
        label: 'Name',
        placeholder: '12 Elm St, Unit 4B',
        hint: 'People who open its link see this name.',
        characterLimit: MAX_NAME_LENGTH,
        validate: validateName,
      }}
      initialText={currentName}
      submitLabel={isNew ? 'Create' : 'Save'}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}

function validateName(name: string): string | undefined {
  return collectionRequestSchema.safeParse({ name }).success ? undefined : 'Enter a name.';
}
