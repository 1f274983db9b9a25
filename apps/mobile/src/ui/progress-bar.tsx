import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

interface ProgressBarProps {
  /** Read by TalkBack. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'accent',
  trackColor = 'rule',
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.ceil(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ backgroundColor: colors[trackColor] }}
    >
      <View style={{ width: `${percent}%`, height: 6, backgroundColor: colors[color] }} />
    </View>
  );
}
