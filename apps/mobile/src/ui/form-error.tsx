import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** An error that belongs to no single field. In a footer it stays visible while the keyboard is open. */
export function FormError({ message }: { message: string | null }): ReactNode {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="warning" color="fail" />
      <Text variant="secondary" color="fail" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 8, paddingBottom: 4 },
  message: { flex: 1 },
});
