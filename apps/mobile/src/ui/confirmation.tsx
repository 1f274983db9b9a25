import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Dialog } from './dialog';
import { IsDarkContext, useIsDark } from './theme';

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

type EnqueueConfirmation = (confirmation: Confirmation, isDark: boolean) => Promise<boolean>;

interface PendingConfirmation extends Confirmation {
  /** That of the screen that asked. */
  isDark: boolean;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<EnqueueConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const enqueueConfirmation = use(ConfirmationContext);
  const isDark = useIsDark();
  if (!enqueueConfirmation) throw new Error('useConfirmation was called outside ConfirmationProvider');
  return (confirmation) => enqueueConfirmation(confirmation, isDark);
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const [[current], setQueue] = useState<PendingConfirmation[]>([]);

  const enqueueConfirmation = useCallback<EnqueueConfirmation>(
    (confirmation, isDark) =>
      new Promise((resolve) => setQueue((queue) => [...queue, { ...confirmation, isDark, resolve }])),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setQueue((queue) => queue.filter((pending) => pending !== current));
    current?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={enqueueConfirmation}>
      {children}
      {current && (
        <IsDarkContext value={current.isDark}>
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
        </IsDarkContext>
      )}
    </ConfirmationContext>
  );
}
