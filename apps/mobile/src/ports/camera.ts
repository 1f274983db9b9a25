import type { CaptureKind } from '@photo-proof/protocol/signing';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { FilePath } from './files';

export interface CameraViewProps {
  /** False releases the camera and ends a recording. */
  isActive: boolean;
  /** `takePhoto` needs 'photo' and `startRecording` needs 'video'. Must not change during a recording. */
  mode: CaptureKind;
  /** Needs the microphone permission. */
  isAudioEnabled: boolean;
  isTorchOn: boolean;
  onReady(features: { hasTorch: boolean }): void;
  /** Called on an interruption, and when `isActive`, `mode` or `isAudioEnabled` restarts the camera. */
  onStopped(): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface Recording {
  /** Does nothing once the recording has ended. */
  stop(): void;
  /**
   * Resolves when the file is closed: by `stop`, the duration limit, an interruption or a recorder error.
   * Never rejects. `Files.getVideoDurationMs` tells whether the file holds a playable video.
   */
  finished: Promise<void>;
}

/** The back camera. `takePhoto` and `startRecording` reject unless a `View` is mounted and ready. */
export interface Camera {
  /** The live preview, letterboxed to show the whole frame. It handles pinch zoom and tap to focus. */
  View: ComponentType<CameraViewProps>;
  /** The JPEG as the camera produced it. Concurrent calls resolve in order. */
  takePhoto(): Promise<Uint8Array>;
  /** Records MP4 straight into `path`. Resolves when the recording has started. */
  startRecording(options: { path: FilePath; maxDurationMs: number }): Promise<Recording>;
}
