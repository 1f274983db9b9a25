import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';

/** Buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: (ButtonProps | undefined)[] }): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map(
        (button, position) => button && <Button key={position} {...button} style={styles.button} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: 88, maxWidth: '100%' },
});
