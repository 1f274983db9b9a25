import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_VARIANTS, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return <NativeText style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]} {...props} />;
}
