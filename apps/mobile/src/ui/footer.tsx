import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, GUTTER } from './theme';

const VERTICAL_PADDING = 12;

/** Holds a screen's main action under the thumb, clear of the navigation bar. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: insets.bottom + VERTICAL_PADDING }]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: VERTICAL_PADDING,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
