import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import * as icons from './icons';
import { useColors, type ColorName } from './theme';

export type IconName = keyof typeof icons;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ name, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  const LucideIcon = icons[name];
  return (
    <View aria-hidden>
      <LucideIcon color={colors[color]} size={size} strokeWidth={size < 20 ? 2.5 : 1.75} />
    </View>
  );
});
