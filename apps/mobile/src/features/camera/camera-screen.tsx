import type { CaptureKind } from '@photo-proof/protocol/signing';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { reportError } from '../../errors/report-error';
import type { ScreenProps } from '../../navigation/routes';
import { useServices, useUserServices } from '../../services-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { PROFILE_NAMES, UNTITLED_PACK } from '../../ui/pack-text';
import { Screen } from '../../ui/screen';
import { useUnsealedPackDeletion } from '../sealing/use-unsealed-pack-deletion';
import { CameraControls } from './camera-controls';
import { CameraRefusal } from './camera-refusal';
import { PermissionWarning } from './permission-warning';
import { useCameraLifecycle } from './use-camera-lifecycle';
import { isRefused, usePermission } from './use-permission';
import { Viewfinder } from './viewfinder';

export const CameraScreen = observer(function CameraScreen({ route }: ScreenProps<'Camera'>): ReactNode {
  const { packId } = route.params;
  const { ports } = useServices();
  const store = useUserServices().getCamera(packId);
  const isActive = useCameraLifecycle(store);
  const deletePack = useUnsealedPackDeletion(packId);
  const [mode, setMode] = useState<CaptureKind>('photo');
  const [readyMode, setReadyMode] = useState<CaptureKind | null>(null);
  const [hasTorch, setHasTorch] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // Android shows one permission dialog at a time.
  const cameraPermission = usePermission('camera', true);
  const locationPermission = usePermission('location', cameraPermission.status === 'granted');
  const microphonePermission = usePermission('microphone', mode === 'video');

  const header = (
    <Header
      isSingleLine
      overline={`${PROFILE_NAMES[store.pack.profile]} pack`}
      title={store.pack.title ?? UNTITLED_PACK}
    >
      {store.canFinish && !store.isRecording && (
        <IconButton icon="trash" label="Delete pack" color="onBandMuted" onPress={deletePack.run} />
      )}
    </Header>
  );
  if (isRefused(cameraPermission)) return <CameraRefusal header={header} permission={cameraPermission} />;

  function handleCameraError(error: Error): void {
    reportError(ports, 'camera', error);
    setReadyMode(null);
    setHasCameraFailed(true);
  }

  return (
    <Screen>
      {header}
      <Viewfinder store={store} mode={mode} isMuted={mode === 'video' && isRefused(microphonePermission)}>
        {hasCameraFailed && (
          <EmptyState
            icon="camera"
            title="The camera stopped"
            message="Another app may be using it. What you captured is saved."
          >
            <Button
              variant="secondary"
              icon="retry"
              label="Retry"
              onPress={() => setHasCameraFailed(false)}
            />
          </EmptyState>
        )}
        {!hasCameraFailed && cameraPermission.status === 'granted' && (
          <ports.camera.View
            isActive={isActive}
            mode={mode}
            isAudioEnabled={microphonePermission.status === 'granted'}
            isTorchOn={isTorchOn}
            onReady={(features) => {
              setReadyMode(mode);
              setHasTorch(features.hasTorch);
            }}
            onStopped={() => setReadyMode(null)}
            onError={handleCameraError}
            style={{ flex: 1 }}
          />
        )}
      </Viewfinder>
      <CameraControls
        packId={packId}
        store={store}
        mode={mode}
        onModeChange={setMode}
        isCameraReady={readyMode === mode}
        isTorchOn={isTorchOn}
        onTorchChange={hasTorch ? setIsTorchOn : null}
      />
      <PermissionWarning
        permission={locationPermission}
        title="Location is not allowed"
        message={
          'You can still capture, but the report will say "location unavailable" and can\'t show where the photos were taken.'
        }
      />
      <PermissionWarning
        permission={microphonePermission}
        title="The microphone is not allowed"
        message="You can still record, but videos will have no sound."
      />
    </Screen>
  );
});
