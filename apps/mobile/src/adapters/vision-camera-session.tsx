import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraOutput, type CameraRef } from 'react-native-vision-camera';
import type { CameraViewProps } from '../ports/camera';

interface VisionCameraSessionProps extends Pick<
  CameraViewProps,
  'isTorchOn' | 'onReady' | 'onStopped' | 'onError'
> {
  /** Must not change: a reconfigured session does not always report that it has started. */
  output: CameraOutput;
}

/** Holds the camera while it is mounted. Unmounting unbinds every CameraX use case, so mount only one. */
export function VisionCameraSession({
  output,
  isTorchOn,
  onReady,
  onStopped,
  onError,
}: VisionCameraSessionProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  // Deactivation rejects once the activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The `torchMode` prop is applied before the camera opens, which CameraX reports as an error.
  useEffect(() => {
    // Rejects if the phone has no torch, or if a later call supersedes this one.
    if (isRunning) cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
  }, [isRunning, isTorchOn]);

  // The library removes its listeners on unmount, before the camera stops.
  const reportStopped = useEffectEvent(onStopped);
  useEffect(() => () => reportStopped(), []);

  function handleStopped(): void {
    setIsRunning(false);
    onStopped();
  }

  function handleStarted(): void {
    setIsRunning(true);
    onReady({ hasTorch: cameraRef.current?.controller?.device.hasTorch ?? false });
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive
      outputs={[output]}
      resizeMode="contain"
      // A TextureView: the default SurfaceView does not take part in screen transitions.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={handleStopped}
      onError={onError}
    />
  );
}
