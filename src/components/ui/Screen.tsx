import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { createStylesHook } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';

/** Keeps a focused input and its error above a footer of one button. */
const KEYBOARD_CLEARANCE = 128;

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A page whose content brings its own scrolling, or needs none. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <View style={layout.fill}>{children}</View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** A page above the tabs that scrolls, and keeps the focused input clear of the keyboard. */
export function ScrollScreen({ header, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <Screen header={header} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          layout.page,
          !footer && { paddingBottom: insets.bottom + SPACING.md },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.background,
  },
}));
