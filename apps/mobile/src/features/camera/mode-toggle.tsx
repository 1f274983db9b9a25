import type { CaptureKind } from '@photo-proof/protocol/signing';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useServices } from '../../services-context';
import { Text } from '../../ui/text';
import { createStylesHook, MAX_FIXED_FONT_SCALE, MIN_TARGET_SIZE } from '../../ui/theme';
import type { CameraStore } from './camera-store';

interface ModeToggleProps {
  store: CameraStore;
  mode: CaptureKind;
  onChange: (mode: CaptureKind) => void;
}

/** Photo and video, each with its counter. */
export const ModeToggle = observer(function ModeToggle({
  store,
  mode,
  onChange,
}: ModeToggleProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices().ports;
  const options = [
    { kind: 'photo', label: 'Photo', count: store.pack.photoCount, limit: store.pack.limits.maxPhotoCount },
    { kind: 'video', label: 'Video', count: store.pack.videoCount, limit: store.pack.limits.maxVideoCount },
  ] as const;

  function selectMode(kind: CaptureKind): void {
    haptics.play('selection');
    onChange(kind);
  }

  return (
    <View role="radiogroup" style={styles.toggle}>
      {options
        .filter(({ limit }) => limit > 0)
        .map(({ kind, label, count, limit }) => (
          <Pressable
            key={kind}
            role="radio"
            aria-label={`${label}, ${count} of ${limit}`}
            aria-checked={kind === mode}
            disabled={store.isRecording}
            onPress={() => selectMode(kind)}
            style={({ pressed }) => [
              styles.option,
              kind === mode && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="label"
              color={kind === mode ? 'accent' : 'textMuted'}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {label}
            </Text>
            <Text
              variant="counter"
              color={kind === mode ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {count}/{limit}
            </Text>
          </Pressable>
        ))}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  toggle: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    minHeight: MIN_TARGET_SIZE,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.pressed },
}));
