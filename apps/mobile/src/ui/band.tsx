import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from './theme';

/** The solid area at the top of a screen. It extends under the status bar. */
export function Band({ children }: { children?: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return <View style={{ backgroundColor: colors.band, paddingTop: insets.top }}>{children}</View>;
}
