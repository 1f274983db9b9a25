import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import {
  CORNER_RADIUS,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  useColors,
  type ColorName,
} from './theme';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive' | 'plainDestructive';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'accent', border: 'ruleStrong' },
  plain: { content: 'accent' },
  destructive: { content: 'onAccent', fill: 'fail' },
  plainDestructive: { content: 'fail' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { content, fill, border } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        border && [styles.outlined, { borderColor: colors[border] }],
        pressed && (fill ? { opacity: PRESSED_OPACITY } : { backgroundColor: colors.pressed }),
        isDisabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[content]} /> : icon && <Icon name={icon} color={content} />}
      <Text
        variant="strong"
        color={content}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: CORNER_RADIUS,
  },
  filled: { minHeight: 56 },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
