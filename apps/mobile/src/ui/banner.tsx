import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { GUTTER, TONE_COLORS, useColors, type Tone } from './theme';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  info: 'info',
  pass: 'check',
  caution: 'warning',
  fail: 'warning',
};

/** At font scale 1. With less room, the action moves below the text. */
const MIN_TEXT_WIDTH = 180;

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonProps;
}

export function Banner({ tone, icon = TONE_ICONS[tone], title, message, action }: BannerProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background], borderColor: colors.rule }]}>
      <View
        accessible
        aria-live="polite"
        style={[styles.content, message !== undefined && { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        <Icon name={icon} color={foreground} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="strong" color={foreground}>
              {title}
            </Text>
          )}
          {message !== undefined && <Text variant="secondary">{message}</Text>}
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderBottomWidth: 1,
  },
  content: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 12 },
  texts: { flex: 1, gap: 2 },
});
