import pLimit from 'p-limit';
import { createRef, type ReactElement, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { usePhotoOutput, useVideoOutput } from 'react-native-vision-camera';
import type { Camera, CameraViewProps } from '../ports/camera';
import { getAbsolutePath } from './file-locations';
import { startRecording, takePhoto } from './vision-camera-capture';
import { VisionCameraSession } from './vision-camera-session';

// 60 MB a minute at 1080p. Some phones default to three times as much.
const VIDEO_BITS_PER_SECOND = 8_000_000;

type CaptureMethods = Omit<Camera, 'View'>;

export function createVisionCamera(): Camera {
  // A stack may hold two camera screens during a transition; only the active one sets this ref.
  const activeViewRef = createRef<CaptureMethods>();
  const runSerially = pLimit(1);

  function VisionCameraView({
    isActive,
    mode,
    isAudioEnabled,
    style,
    ...sessionProps
  }: CameraViewProps): ReactElement {
    const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
    const videoOutput = useVideoOutput({ targetBitRate: VIDEO_BITS_PER_SECOND, enableAudio: isAudioEnabled });
    const [pendingPhotoCount, setPendingPhotoCount] = useState(0);

    useImperativeHandle(
      isActive ? activeViewRef : null,
      () => ({
        takePhoto() {
          setPendingPhotoCount((count) => count + 1);
          return runSerially(() => takePhoto(photoOutput)).finally(() =>
            setPendingPhotoCount((count) => count - 1),
          );
        },
        startRecording: ({ path, maxDurationMs }) =>
          startRecording(videoOutput, getAbsolutePath(path), maxDurationMs),
      }),
      [photoOutput, videoOutput],
    );

    // Closing or reconfiguring the camera aborts the photos in flight, so both wait for them.
    const hasPendingPhoto = pendingPhotoCount > 0;
    const isPhotoMode = mode === 'photo' || hasPendingPhoto;
    return (
      <View style={style}>
        {(isActive || hasPendingPhoto) && (
          <VisionCameraSession
            key={isPhotoMode ? 'photo' : `video-${isAudioEnabled}`}
            output={isPhotoMode ? photoOutput : videoOutput}
            {...sessionProps}
          />
        )}
      </View>
    );
  }

  function getActiveView(): CaptureMethods {
    if (!activeViewRef.current) throw new Error('no camera view is active');
    return activeViewRef.current;
  }

  return {
    View: VisionCameraView,
    takePhoto: async () => getActiveView().takePhoto(),
    startRecording: async (options) => getActiveView().startRecording(options),
  };
}
