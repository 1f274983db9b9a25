import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from './text';
import { createStylesHook, GUTTER } from './theme';

/** At font scale 1. A narrower screen, or a larger font, gets one cell a line. */
const MIN_TWO_COLUMN_WIDTH = 300;

/** A ruled grid of facts, as in the corner of a drawing sheet. */
export function TitleBlock({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.block}>{children}</View>;
}

interface TitleBlockCellProps {
  label: string;
  value: string;
  /** A second, smaller line. */
  detail?: string;
  isFullWidth?: boolean;
  isMono?: boolean;
}

export function TitleBlockCell({
  label,
  value,
  detail,
  isFullWidth,
  isMono,
}: TitleBlockCellProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isAlone = isFullWidth || width / fontScale < MIN_TWO_COLUMN_WIDTH;
  return (
    <View
      accessible
      aria-label={`${label}: ${value} ${detail ?? ''}`.trim()}
      style={[styles.cell, { flexBasis: isAlone ? '100%' : '45%' }]}
    >
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text variant={isMono ? 'mono' : 'body'}>{value}</Text>
      {detail !== undefined && (
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  block: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, paddingBottom: 1, backgroundColor: colors.rule },
  cell: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    backgroundColor: colors.surface,
  },
}));
