import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from './theme';

/** The root of a screen. `Band` handles the top inset; `Footer` or the scrolling content the bottom one. */
export function Screen({ children }: { children?: ReactNode }): ReactNode {
  const colors = useColors();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background, paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  );
}
