import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, GUTTER } from './theme';

interface RowProps extends AccessibilityProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A full-width ruled row. It is a button when it has `onPress`. */
export function Row({
  leading,
  trailing,
  onPress,
  isDisabled,
  style,
  children,
  ...accessibility
}: RowProps): ReactNode {
  const styles = useStyles();
  const cells = (
    <>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...accessibility}>
        {cells}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...accessibility}
    >
      {cells}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, gap: 2 },
  pressed: { backgroundColor: colors.pressed },
}));
