import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Band } from './band';
import { IconButton } from './icon-button';
import { Text } from './text';
import { createStylesHook, MAX_FIXED_FONT_SCALE } from './theme';

interface HeaderProps {
  title: string;
  /** A small label above the title. */
  overline?: string;
  /** Keeps the header's height constant. The middle of a long title is left out. */
  isSingleLine?: boolean;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function Header({ title, overline, isSingleLine, children }: HeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Band>
      <View style={styles.row}>
        <IconButton icon="back" label="Back" color="onBand" onPress={navigation.goBack} />
        <View style={styles.titles}>
          {overline !== undefined && (
            <Text
              variant="label"
              color="onBandMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {overline}
            </Text>
          )}
          <Text
            role="heading"
            variant="title"
            color="onBand"
            numberOfLines={isSingleLine ? 1 : 2}
            ellipsizeMode={isSingleLine ? 'middle' : 'tail'}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </Text>
        </View>
        {children}
      </View>
    </Band>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.bandEdge,
  },
  titles: { flex: 1, paddingStart: 4, paddingEnd: 12 },
}));
