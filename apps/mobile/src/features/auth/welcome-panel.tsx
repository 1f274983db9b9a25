import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DraftingGrid } from '../../ui/drafting-grid';
import { IconButton } from '../../ui/icon-button';
import { LogoMark } from '../../ui/logo-mark';
import { Text } from '../../ui/text';
import { createStylesHook, GUTTER } from '../../ui/theme';

export function WelcomePanel({ onBack }: { onBack?: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <DraftingGrid />
      {onBack && <IconButton icon="back" label="Back" color="onBand" onPress={onBack} style={styles.back} />}
      <LogoMark size={48} />
      <Text role="heading" variant="display" color="onBand" style={styles.name}>
        Photo Proof
      </Text>
      <Text color="onBandMuted">
        Photos that prove when and where they were taken, and that nobody changed them.
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 4,
    marginBottom: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 24,
    backgroundColor: colors.band,
  },
  back: { marginTop: -16, marginStart: -12, marginBottom: 'auto' },
  name: { marginTop: 12 },
}));
