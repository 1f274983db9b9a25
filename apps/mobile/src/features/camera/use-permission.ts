import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PermissionStatus } from '../../ports/permissions';
import { useServices } from '../../services-context';

export interface Permission {
  /** Null until the first request is answered. */
  status: PermissionStatus | null;
  request: () => Promise<void>;
}

/** Requests the permission once `isNeeded` is true, and notices a grant made in the system's settings. */
export function usePermission(name: PermissionName, isNeeded: boolean): Permission {
  const { permissions, appFocus } = useServices().ports;
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const request = useCallback(() => permissions.request(name).then(setStatus), [permissions, name]);
  const isRequestDue = isNeeded && status === null;

  useEffect(() => {
    if (isRequestDue) void request();
  }, [isRequestDue, request]);

  useEffect(
    () =>
      appFocus.subscribe(async (isFocused) => {
        if (isFocused && (await permissions.isGranted(name))) setStatus('granted');
      }),
    [appFocus, permissions, name],
  );

  return { status, request };
}

export function isRefused({ status }: Permission): boolean {
  return status === 'denied' || status === 'blocked';
}
