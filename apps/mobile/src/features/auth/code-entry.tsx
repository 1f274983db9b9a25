import type { CodeConfirmationRequest } from '@photo-proof/api';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { CodeField, PasswordField } from './auth-fields';
import { AuthSubmitButton } from './auth-submit-button';
import { useAuthRequest } from './use-auth-request';

interface CodeEntryProps {
  email: string;
  /** Without it, the form asks for a new password. */
  chosenPassword?: string;
  onConfirm: (confirmation: CodeConfirmationRequest) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

/** The second step of sign-up and of a password reset. It is no route, so no password enters navigation state. */
export function CodeEntry({ email, chosenPassword, onConfirm, onResend, onBack }: CodeEntryProps): ReactNode {
  const request = useAuthRequest();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '', password: chosenPassword ?? '' } });
  const confirmCode = handleSubmit((values) => request.send(() => onConfirm({ email, ...values })));
  usePreventRemove(true, onBack);

  async function resendCode(): Promise<void> {
    await onResend();
    showToast('New code sent');
  }

  return (
    <ScrollScreen
      header={<Header title="Enter your code" />}
      footer={<AuthSubmitButton label="Confirm" request={request} onPress={confirmCode} />}
    >
      <Stack isPadded>
        <Text color="textMuted">
          Look for our e-mail to <Text variant="strong">{email.trim()}</Text>. The code works for 10 minutes.
        </Text>
        <CodeField autoFocus control={control} name="code" onSubmitEditing={() => confirmCode()} />
        {chosenPassword === undefined && (
          <PasswordField
            isNew
            control={control}
            name="password"
            label="New password"
            onSubmitEditing={() => confirmCode()}
          />
        )}
        <Button variant="plain" label="Send a new code" onPress={() => request.send(resendCode)} />
      </Stack>
    </ScrollScreen>
  );
}
