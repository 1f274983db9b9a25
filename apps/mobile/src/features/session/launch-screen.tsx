import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LogoMark } from '../../ui/logo-mark';
import { createStylesHook } from '../../ui/theme';

/** Continues the splash screen while the fonts and the database load. */
export function LaunchScreen(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <LogoMark size={96} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.band },
}));
