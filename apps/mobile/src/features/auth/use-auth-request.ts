import { useState } from 'react';
import { getErrorCode } from '../../errors/app-error';
import { reportError } from '../../errors/report-error';
import { useServices } from '../../services-context';
import { describeError } from '../../ui/describe-error';

export interface AuthRequest {
  /** Never rejects: a failure becomes `errorMessage`. */
  send: (request: () => Promise<unknown>) => Promise<void>;
  isSending: boolean;
  errorMessage: string | null;
}

export function useAuthRequest(): AuthRequest {
  const { ports } = useServices();
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function send(request: () => Promise<unknown>): Promise<void> {
    if (isSending) return;
    setIsSending(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'unknown') reportError(ports, 'sign_in', error);
      setErrorMessage(code === 'network_error' ? "Can't reach sign-in, retry" : describeError(code));
    } finally {
      setIsSending(false);
    }
  }

  return { send, isSending, errorMessage };
}
