import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useColors } from './theme';

const FRAME_SIZE = 88;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.frame}>
        <Svg width={FRAME_SIZE} height={FRAME_SIZE} style={StyleSheet.absoluteFill}>
          <Path
            d="M1 21V1h20M67 1h20v20M87 67v20H67M21 87H1V67"
            fill="none"
            stroke={colors.ruleStrong}
            strokeWidth={2}
          />
        </Svg>
        <Icon name={icon} color="accent" size={36} />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 32 },
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 16,
  },
  text: { maxWidth: 400, textAlign: 'center' },
  actions: { minWidth: 160, gap: 8, marginTop: 12 },
});
