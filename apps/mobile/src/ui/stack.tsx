import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GUTTER } from './theme';

interface StackProps extends ViewProps {
  gap?: number;
  /** Adds the gutter on every side. */
  isPadded?: boolean;
}

export function Stack({ gap = GUTTER, isPadded, style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap }, isPadded && styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({ padded: { padding: GUTTER } });
