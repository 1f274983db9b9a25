import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from './footer';
import { Screen } from './screen';
import { GUTTER } from './theme';

/** From the caret to the footer: the rest of the field and its error line. */
const FOCUSED_FIELD_CLEARANCE = 56;

interface ScrollScreenProps {
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * Edge-to-edge Android does not resize the window for the keyboard, so the footer follows the keyboard and
 * the focused field scrolls above both.
 */
export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={Math.max(footerHeight - insets.bottom, 0) + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: GUTTER + (footer ? 0 : insets.bottom) }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
