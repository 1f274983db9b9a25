import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatTwoDigits } from './format-quantities';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createStylesHook, MAX_FIXED_FONT_SCALE } from './theme';

interface ThumbnailProps {
  uri: string | null;
  /** Shown until the image loads, and when there is none. */
  placeholderIcon: IconName;
  ordinal?: number;
  isVideo?: boolean;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Thumbnail({
  uri,
  placeholderIcon,
  ordinal,
  isVideo,
  style,
  children,
}: ThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name={placeholderIcon} color="textMuted" size={24} />
      {uri !== null && (
        <Image source={uri} contentFit="cover" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
      {ordinal !== undefined && (
        <View style={styles.ordinal}>
          <Text variant="label" color="onBand" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {formatTwoDigits(ordinal)}
          </Text>
          {isVideo && <Icon name="play" color="onBand" size={12} />}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentSurface },
  ordinal: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 1,
    backgroundColor: colors.band,
  },
}));
