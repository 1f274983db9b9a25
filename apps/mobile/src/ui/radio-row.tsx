import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './row';
import { Text } from './text';
import { CORNER_RADIUS, createStylesHook } from './theme';

interface RadioRowProps {
  title: string;
  description?: string;
  /** A figure at the trailing edge, such as a price. */
  value?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ title, description, value, isSelected, onSelect }: RadioRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={isSelected && styles.selectedRow}
      leading={
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          {isSelected && <View style={styles.indicatorFill} />}
        </View>
      }
      trailing={value !== undefined && <Text variant="mono">{value}</Text>}
    >
      <Text variant="strong">{title}</Text>
      {description !== undefined && (
        <Text variant="secondary" color="textMuted">
          {description}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  selectedRow: { backgroundColor: colors.accentSurface },
  indicator: {
    width: 24,
    height: 24,
    padding: 4,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.ruleStrong,
  },
  selectedIndicator: { borderWidth: 2, borderColor: colors.accent },
  indicatorFill: { flex: 1, backgroundColor: colors.accent },
}));
