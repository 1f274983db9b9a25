import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useColors } from './theme';

/** Fills its parent, which has the band's color. */
export function DraftingGrid(): ReactNode {
  const colors = useColors();
  const patternId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={16} height={16} patternUnits="userSpaceOnUse">
            <Path d="M16 .5H.5V16" fill="none" stroke={colors.onBand} strokeOpacity={0.07} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
