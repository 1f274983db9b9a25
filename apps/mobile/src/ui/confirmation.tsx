import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Dialog } from './dialog';

export interface Confirmation {
  title: string;
  message?: string;
  /** Without it the dialog only informs. */
  confirmLabel?: string;
  dismissLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true if the user confirms. */
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation was called outside ConfirmationProvider');
  return requestConfirmation;
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const [[current], setQueue] = useState<PendingConfirmation[]>([]);

  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setQueue((queue) => [...queue, { ...confirmation, resolve }])),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setQueue((queue) => queue.filter((pending) => pending !== current));
    current?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {current && (
        <Dialog
          title={current.title}
          message={current.message}
          dismissLabel={current.dismissLabel ?? (current.confirmLabel ? 'Cancel' : 'OK')}
          onDismiss={() => closeDialog(false)}
          action={
            current.confirmLabel
              ? {
                  label: current.confirmLabel,
                  variant: current.isDestructive ? 'destructive' : 'primary',
                  onPress: () => closeDialog(true),
                }
              : undefined
          }
        />
      )}
    </ConfirmationContext>
  );
}
