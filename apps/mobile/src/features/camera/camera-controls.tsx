import type { CaptureKind } from '@photo-proof/protocol/signing';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { createStylesHook, GUTTER, MAX_FIXED_FONT_SCALE } from '../../ui/theme';
import type { CameraStore } from './camera-store';
import { ModeToggle } from './mode-toggle';
import { ShutterButton } from './shutter-button';
import { ThumbnailStrip } from './thumbnail-strip';

interface CameraControlsProps {
  packId: string;
  store: CameraStore;
  mode: CaptureKind;
  onModeChange: (mode: CaptureKind) => void;
  isCameraReady: boolean;
  isTorchOn: boolean;
  /** Null if the camera has no torch. */
  onTorchChange: ((isTorchOn: boolean) => void) | null;
}

export const CameraControls = observer(function CameraControls({
  packId,
  store,
  mode,
  onModeChange,
  isCameraReady,
  isTorchOn,
  onTorchChange,
}: CameraControlsProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();

  async function finishPack(): Promise<void> {
    // `replace` acts on the focused screen, which is another one if the user has gone back meanwhile.
    if ((await store.finish()) && navigation.isFocused()) navigation.replace('Sealing', { packId });
  }

  return (
    <View style={{ paddingBottom: insets.bottom }}>
      <ThumbnailStrip store={store} packId={packId} />
      <ModeToggle store={store} mode={mode} onChange={onModeChange} />
      <View style={styles.shutterRow}>
        <View style={styles.side}>
          {onTorchChange && (
            <IconButton
              icon={isTorchOn ? 'torchOn' : 'torchOff'}
              label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
              color={isTorchOn ? 'onAccent' : 'text'}
              onPress={() => onTorchChange(!isTorchOn)}
              style={[styles.torch, isTorchOn && styles.litTorch]}
            />
          )}
        </View>
        <ShutterButton store={store} mode={mode} isCameraReady={isCameraReady} />
        <View style={styles.side}>
          <Button
            label="Done"
            isDisabled={!store.canFinish}
            isBusy={store.isFinishing}
            onPress={finishPack}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.done}
          />
        </View>
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  shutterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  side: { flex: 1 },
  torch: { width: 56, height: 56, borderWidth: 1, borderColor: colors.ruleStrong },
  litTorch: { borderColor: colors.caution, backgroundColor: colors.caution },
  done: { alignSelf: 'flex-end', minWidth: 84, paddingHorizontal: 8 },
}));
