import { MAX_FILE_BYTES } from '@photo-proof/api';
import type { CameraPhotoOutput, CameraVideoOutput } from 'react-native-vision-camera';
import { withTimeout } from '../concurrency/with-timeout';
import type { Recording } from '../ports/camera';

/** Done waits for every capture, so a request that CameraX never answers must fail. */
const CAMERA_TIMEOUT_MS = 20_000;

export function takePhoto(output: CameraPhotoOutput): Promise<Uint8Array> {
  return withTimeout(captureJpeg(output), CAMERA_TIMEOUT_MS);
}

export async function startRecording(
  output: CameraVideoOutput,
  absolutePath: string,
  maxDurationMs: number,
): Promise<Recording> {
  const recorder = await output.createRecorder({
    filePath: absolutePath,
    maxDuration: maxDurationMs / 1000,
    maxFileSize: MAX_FILE_BYTES.video,
  });
  // stopRecording() rejects if the recording has already ended.
  const stop = (): void => void recorder.stopRecording().catch(() => {});
  let onEnded = (): void => {};
  const finished = new Promise<void>((resolve) => (onEnded = () => resolve()));
  try {
    // CameraX finalises the file after some errors too, such as low storage, so an error is an ordinary end.
    await withTimeout(recorder.startRecording(onEnded, onEnded), CAMERA_TIMEOUT_MS);
  } catch (error) {
    // CameraX keeps a recording pending while the camera is closed, and would start it on the next opening.
    stop();
    throw error;
  }
  return { finished, stop };
}

async function captureJpeg(output: CameraPhotoOutput): Promise<Uint8Array> {
  const photo = await output.capturePhoto({ enableShutterSound: false }, {});
  try {
    // The buffer belongs to the camera and is invalid after dispose(), so it is copied.
    return new Uint8Array(await photo.getFileDataAsync()).slice();
  } finally {
    photo.dispose();
  }
}
