import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { CORNER_RADIUS, TONE_COLORS, useColors, type Tone } from './theme';

/** A status is always an icon and a word, never a color alone. */
export interface Status {
  tone: Tone;
  icon: IconName;
  label: string;
  /** A measurement after the label. It keeps its letter case. */
  value?: string;
}

export function StatusLabel({
  tone,
  icon,
  label,
  value,
  isFilled,
}: Status & { isFilled?: boolean }): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.status, isFilled && [styles.filled, { backgroundColor: colors[background] }]]}>
      <Icon name={icon} color={foreground} size={14} />
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
        {value !== undefined && (
          <Text variant="label" color={foreground} style={styles.value}>
            {' '}
            {value}
          </Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4 },
  filled: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: CORNER_RADIUS },
  label: { flexShrink: 1 },
  value: { textTransform: 'none' },
});
