import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { CORNER_RADIUS, createStylesHook, DISABLED_OPACITY, MIN_TARGET_SIZE, type ColorName } from './theme';

interface IconButtonProps {
  icon: IconName;
  /** Read by TalkBack. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color, isDisabled, style }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} size={24} />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: DISABLED_OPACITY },
}));
