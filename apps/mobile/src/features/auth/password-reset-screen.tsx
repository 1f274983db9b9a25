import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services-context';
import { Header } from '../../ui/header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { EmailField } from './auth-fields';
import { AuthSubmitButton } from './auth-submit-button';
import { CodeEntry } from './code-entry';
import { useAuthRequest } from './use-auth-request';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>): ReactNode {
  const { session } = useServices();
  const request = useAuthRequest();
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({ defaultValues: { email: route.params.email } });

  const requestCode = handleSubmit(({ email }) =>
    request.send(async () => {
      await session.requestPasswordReset(email);
      setSubmittedEmail(email);
    }),
  );

  if (submittedEmail !== null) {
    return (
      <CodeEntry
        email={submittedEmail}
        onConfirm={session.confirmPasswordReset}
        onResend={() => session.requestPasswordReset(submittedEmail)}
        onBack={() => setSubmittedEmail(null)}
      />
    );
  }
  return (
    <ScrollScreen
      header={<Header title="Reset password" />}
      footer={<AuthSubmitButton label="Send code" request={request} onPress={requestCode} />}
    >
      <Stack isPadded>
        <Text color="textMuted">
          If this address has an account, we'll send it a code to set a new password.
        </Text>
        <EmailField control={control} name="email" onSubmitEditing={() => requestCode()} />
      </Stack>
    </ScrollScreen>
  );
}
