import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { Text } from './text';
import { CORNER_RADIUS, createStylesHook, GUTTER } from './theme';

const TOAST_DURATION_MS = 3000;
const FOOTER_CLEARANCE = 96;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Confirms an action that has no other visible result. Errors get a dialog or a banner instead. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback<ShowToast>((message) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { bottom: insets.bottom + FOOTER_CLEARANCE }]}>
          <Icon name="check" color="background" />
          <Text color="background" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
