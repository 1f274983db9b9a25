import { PLANS, type SignUpRequest } from '@photo-proof/api';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services-context';
import { Header } from '../../ui/header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { EmailField, PasswordField } from './auth-fields';
import { AuthSubmitButton } from './auth-submit-button';
import { CodeEntry } from './code-entry';
import { useAuthRequest } from './use-auth-request';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactNode {
  const { session } = useServices();
  const request = useAuthRequest();
  const [submitted, setSubmitted] = useState<SignUpRequest | null>(null);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: route.params.email, password: '' },
  });

  const signUp = handleSubmit((credentials) =>
    request.send(async () => {
      await session.signUp(credentials);
      setSubmitted(credentials);
    }),
  );

  if (submitted) {
    return (
      <CodeEntry
        email={submitted.email}
        chosenPassword={submitted.password}
        onConfirm={session.verifyEmail}
        onResend={() => session.signUp(submitted)}
        onBack={() => setSubmitted(null)}
      />
    );
  }
  return (
    <ScrollScreen
      header={<Header title="Create account" />}
      footer={<AuthSubmitButton label="Send code" request={request} onPress={signUp} />}
    >
      <Stack isPadded>
        <Text color="textMuted">
          Your first {PLANS.free.packLimit} packs are free. Your photos are shared only through links you
          send, and are never used for advertising, analytics or training.
        </Text>
        <EmailField
          control={control}
          name="email"
          hint="We'll send a code to confirm it."
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField isNew control={control} name="password" onSubmitEditing={() => signUp()} />
      </Stack>
    </ScrollScreen>
  );
}
