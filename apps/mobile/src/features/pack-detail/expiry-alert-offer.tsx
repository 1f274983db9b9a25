import { useCallback, useState, type ReactNode } from 'react';
import { useFocusRefresh } from '../../hooks/use-focus-refresh';
import { useServices } from '../../services-context';
import { ActionRow } from '../../ui/action-row';

/** Asks for the notification permission where its purpose is plain, instead of at start-up. */
export function ExpiryAlertOffer(): ReactNode {
  const { permissions } = useServices().ports;
  const [isGranted, setIsGranted] = useState(true);
  useFocusRefresh(
    useCallback(() => permissions.isGranted('notifications').then(setIsGranted), [permissions]),
  );

  async function requestPermission(): Promise<void> {
    const status = await permissions.request('notifications');
    setIsGranted(status === 'granted');
    if (status === 'blocked') await permissions.openSettings();
  }

  if (isGranted) return null;
  return <ActionRow icon="bell" title="Alert me before packs expire" onPress={requestPermission} />;
}
