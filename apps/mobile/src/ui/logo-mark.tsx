import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';

export function LogoMark({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="2 2 20 20">
      <Path
        d="M3 8V3h5M16 3h5v5M21 16v5h-5M8 21H3v-5M8 12.5l3 3 5.5-6.5"
        fill="none"
        stroke={colors.onBand}
        strokeWidth={2}
        strokeLinecap="square"
      />
    </Svg>
  );
}
