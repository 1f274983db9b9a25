import { MAX_FILE_BYTES } from '@photo-proof/api';
import pLimit from 'p-limit';
import { createRef, type ReactElement, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import {
  type CameraPhotoOutput,
  type CameraVideoOutput,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import type { Camera, CameraViewProps, Recording } from '../ports/camera';
import type { FilePath } from '../ports/files';
import { getAbsolutePath } from './file-locations';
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
        startRecording: ({ path, maxDurationMs }) => startRecording(videoOutput, path, maxDurationMs),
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

async function takePhoto(output: CameraPhotoOutput): Promise<Uint8Array> {
  const photo = await output.capturePhoto({ enableShutterSound: false }, {});
  try {
    // The buffer belongs to the camera and is invalid after dispose(), so it is copied.
    return new Uint8Array(await photo.getFileDataAsync()).slice();
  } finally {
    photo.dispose();
  }
}

async function startRecording(
  output: CameraVideoOutput,
  path: FilePath,
  maxDurationMs: number,
): Promise<Recording> {
  const recorder = await output.createRecorder({
    filePath: getAbsolutePath(path),
    maxDuration: maxDurationMs / 1000,
    maxFileSize: MAX_FILE_BYTES.video,
  });
  let onEnded = (): void => {};
  const finished = new Promise<void>((resolve) => (onEnded = () => resolve()));
  // CameraX finalises the file after some errors too, such as low storage, so an error is an ordinary end.
  await recorder.startRecording(onEnded, onEnded);
  return {
    finished,
    // stopRecording() rejects if the recording has already ended.
    stop: () => void recorder.stopRecording().catch(() => {}),
  };
}
