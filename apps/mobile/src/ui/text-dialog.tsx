import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorCode } from '../errors/app-error';
import { describeError } from './describe-error';
import { Dialog } from './dialog';
import { Stack } from './stack';
import { TextField, type TextFieldProps } from './text-field';

interface TextDialogProps {
  title: string;
  message?: string;
  field: Omit<TextFieldProps<{ text: string }>, 'control' | 'name'>;
  initialText?: string;
  submitLabel: string;
  /** The text only confirms a destructive action, so Cancel does not ask about it. */
  isDestructive?: boolean;
  /** Receives the trimmed text. If it rejects, the dialog stays open and shows the error. */
  onSubmit: (text: string) => Promise<unknown> | void;
  onClose: () => void;
}

export function TextDialog({
  title,
  message,
  field,
  initialText = '',
  submitLabel,
  isDestructive,
  onSubmit,
  onClose,
}: TextDialogProps): ReactNode {
  const {
    control,
    handleSubmit,
    setError,
    setFocus,
    formState: { isDirty, isSubmitting },
  } = useForm({ defaultValues: { text: initialText } });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submitText = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text.trim());
      onClose();
    } catch (error) {
      setError('text', { message: describeError(getErrorCode(error)) });
    }
  });

  if (isConfirmingDiscard) {
    return (
      <Dialog
        title="Discard what you typed?"
        dismissLabel="Keep editing"
        onDismiss={() => setIsConfirmingDiscard(false)}
        action={{ label: 'Discard', variant: 'destructive', onPress: onClose }}
      />
    );
  }
  return (
    <Dialog
      title={title}
      message={message}
      // `autoFocus` runs before the dialog's window has focus, and Android then shows no keyboard.
      onShow={() => setFocus('text')}
      onDismiss={isDirty && !isDestructive ? () => setIsConfirmingDiscard(true) : onClose}
      action={{
        label: submitLabel,
        variant: isDestructive ? 'destructive' : 'primary',
        isBusy: isSubmitting,
        onPress: submitText,
      }}
    >
      <Stack isPadded style={{ paddingTop: 0 }}>
        <TextField
          control={control}
          name="text"
          onSubmitEditing={isSubmitting ? undefined : () => submitText()}
          {...field}
        />
      </Stack>
    </Dialog>
  );
}
