import type { ReactNode } from 'react';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/scroll-screen';
import type { Permission } from './use-permission';

export function CameraRefusal({
  header,
  permission,
}: {
  header: ReactNode;
  permission: Permission;
}): ReactNode {
  const { permissions } = useServices().ports;
  const isBlocked = permission.status === 'blocked';
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <Button
            variant={isBlocked ? 'primary' : 'secondary'}
            label="Open Settings"
            onPress={permissions.openSettings}
          />
          {!isBlocked && <Button label="Allow camera" onPress={permission.request} />}
        </>
      }
    >
      <EmptyState
        icon="camera"
        title="Photo Proof needs the camera"
        message="A photo can be proved only if this app takes it and signs it at that moment. The app never opens your photo library. You can allow the camera in Settings, under Permissions."
      />
    </ScrollScreen>
  );
}
