import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { FormError } from '../../ui/form-error';
import type { AuthRequest } from './use-auth-request';

interface AuthSubmitButtonProps {
  label: string;
  request: AuthRequest;
  onPress: () => void;
}

export function AuthSubmitButton({ label, request, onPress }: AuthSubmitButtonProps): ReactNode {
  return (
    <>
      <FormError message={request.errorMessage} />
      <Button label={label} isBusy={request.isSending} onPress={onPress} />
    </>
  );
}
