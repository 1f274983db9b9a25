import type { ReactNode } from 'react';
import { Pressable, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { CORNER_RADIUS, createStylesHook, MIN_TARGET_SIZE, PRESSED_OPACITY } from './theme';

interface ChipProps {
  role: Extract<Role, 'radio' | 'checkbox' | 'button'>;
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ role, label, icon, isSelected, onPress, style }: ChipProps): ReactNode {
  const styles = useStyles();
  const contentColor = isSelected ? 'onAccent' : 'text';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.chip, isSelected && styles.selected, pressed && styles.pressed, style]}
    >
      {icon && <Icon name={icon} color={contentColor} />}
      <Text variant="secondary" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.ruleStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
}));
