import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorCode } from '../../errors/app-error';
import type { GoogleSignIn } from '../../ports/google-sign-in';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { FormError } from '../../ui/form-error';
import { Stack } from '../../ui/stack';
import { PasswordField } from './auth-fields';
import { useAuthRequest } from './use-auth-request';

export function GoogleSignInButton({ googleSignIn }: { googleSignIn: GoogleSignIn }): ReactNode {
  const { session } = useServices();
  const request = useAuthRequest();
  const [unlinkedIdToken, setUnlinkedIdToken] = useState<string | null>(null);

  async function signInWithGoogle(): Promise<void> {
    const idToken = await googleSignIn.requestIdToken();
    if (idToken === null) return;
    try {
      await session.signInWithGoogle({ id_token: idToken });
    } catch (error) {
      if (getErrorCode(error) !== 'google_link_requires_password') throw error;
      setUnlinkedIdToken(idToken);
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        label="Continue with Google"
        isBusy={request.isSending}
        onPress={() => request.send(signInWithGoogle)}
      />
      <FormError message={request.errorMessage} />
      {unlinkedIdToken !== null && (
        <LinkAccountDialog idToken={unlinkedIdToken} onClose={() => setUnlinkedIdToken(null)} />
      )}
    </>
  );
}

function LinkAccountDialog({ idToken, onClose }: { idToken: string; onClose: () => void }): ReactNode {
  const { session } = useServices();
  const request = useAuthRequest();
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });
  const linkAccount = handleSubmit(({ password }) =>
    request.send(() => session.signInWithGoogle({ id_token: idToken, password })),
  );

  return (
    <Dialog
      title="One more step"
      message="Enter your password once; after that, Google signs you in. If you have none, go back and choose Create account or Forgot password."
      dismissLabel="Go back"
      onDismiss={onClose}
      action={{ label: 'Continue', isBusy: request.isSending, onPress: linkAccount }}
    >
      <Stack isPadded>
        <PasswordField
          control={control}
          name="password"
          label="Photo Proof password"
          onSubmitEditing={() => linkAccount()}
        />
        <FormError message={request.errorMessage} />
      </Stack>
    </Dialog>
  );
}
