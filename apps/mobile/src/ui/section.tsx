import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStylesHook, GUTTER } from './theme';

interface SectionProps {
  title: string;
  description?: string;
  /** Rows that each draw their own bottom rule. */
  children?: ReactNode;
}

export function Section({ title, description, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="label" color="textMuted">
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: {
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingTop: 24,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
