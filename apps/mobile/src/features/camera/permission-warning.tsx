import { useState, type ReactNode } from 'react';
import { useServices } from '../../services-context';
import { Dialog } from '../../ui/dialog';
import { isRefused, type Permission } from './use-permission';

interface PermissionWarningProps {
  permission: Permission;
  title: string;
  message: string;
}

/** Says what a refused permission costs, and lets the user continue without it. */
export function PermissionWarning({ permission, title, message }: PermissionWarningProps): ReactNode {
  const { permissions } = useServices().ports;
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || !isRefused(permission)) return null;
  return (
    <Dialog
      title={title}
      message={message}
      dismissLabel="Continue without"
      onDismiss={() => setIsDismissed(true)}
      action={
        permission.status === 'blocked'
          ? { label: 'Open Settings', onPress: permissions.openSettings }
          : { label: 'Allow', onPress: permission.request }
      }
    />
  );
}
