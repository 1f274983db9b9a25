import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ButtonProps } from './button';
import { ButtonRow } from './button-row';
import { Footer } from './footer';
import { Stack } from './stack';
import { Text } from './text';
import { createStylesHook, GUTTER } from './theme';

interface DialogProps {
  title: string;
  message?: string;
  action?: ButtonProps;
  dismissLabel?: string;
  /** Called for the dismiss button, Android Back and a tap outside. */
  onDismiss: () => void;
  onShow?: () => void;
  /** Replaces `children` with a virtualized list, which must show `heading` first. */
  renderList?: (heading: ReactNode) => ReactNode;
  children?: ReactNode;
}

/** Opens at the bottom edge, within reach of the thumb, and stays above the keyboard. */
export function Dialog({
  title,
  message,
  action,
  dismissLabel = 'Cancel',
  onDismiss,
  onShow,
  renderList,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const heading = (
    <Stack isPadded gap={8}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message !== undefined && <Text color="textMuted">{message}</Text>}
    </Stack>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.scrim}>
        <Pressable aria-hidden focusable={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View testID="dialog" style={[styles.panel, { marginTop: insets.top + GUTTER }]}>
          {renderList?.(heading) ?? (
            <ScrollView keyboardShouldPersistTaps="handled">
              {heading}
              {children}
            </ScrollView>
          )}
          <Footer>
            <ButtonRow
              buttons={[{ variant: 'secondary', label: dismissLabel, onPress: onDismiss }, action]}
            />
          </Footer>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
