import type { CaptureKind } from '@photo-proof/protocol/signing';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createStylesHook, DISABLED_OPACITY } from '../../ui/theme';
import type { CameraStore } from './camera-store';

interface ShutterButtonProps {
  store: CameraStore;
  mode: CaptureKind;
  isCameraReady: boolean;
}

export const ShutterButton = observer(function ShutterButton(props: ShutterButtonProps): ReactNode {
  const styles = useStyles();
  const { label, isEnabled, onPress } = getShutterAction(props);
  const shapeStyle = [
    styles.disc,
    props.mode === 'video' && styles.videoDisc,
    props.store.isRecording && styles.stopSquare,
  ];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!isEnabled}
      onPress={() => onPress()}
      style={[styles.ring, !isEnabled && styles.disabled]}
    >
      {({ pressed }) => <View style={[shapeStyle, pressed && styles.pressed]} />}
    </Pressable>
  );
});

function getShutterAction({ store, mode, isCameraReady }: ShutterButtonProps): {
  label: string;
  isEnabled: boolean;
  onPress: () => void;
} {
  if (store.isRecording) return { label: 'Stop recording', isEnabled: true, onPress: store.stopRecording };
  if (mode === 'video') {
    return {
      label: 'Record video',
      isEnabled: isCameraReady && store.canRecordVideo,
      onPress: store.startRecording,
    };
  }
  return {
    label: 'Take photo',
    isEnabled: isCameraReady && store.canCapturePhoto,
    onPress: store.capturePhoto,
  };
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: 40,
    borderColor: colors.onBand,
  },
  disc: { width: 64, height: 64, borderRadius: 32, backgroundColor: colors.onBand },
  videoDisc: { backgroundColor: colors.record },
  stopSquare: { width: 32, height: 32, borderRadius: 2 },
  pressed: { transform: [{ scale: 0.88 }] },
  disabled: { opacity: DISABLED_OPACITY },
}));
