import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';
import { radii, SCREEN_MARGIN, spacing } from '../theme/layout';
import { Column } from './Stack';

interface ScreenProps {
  /** Stays above the content: a `ScreenHeader` or `TabHeader`, then any segments or search. */
  header: ReactNode;
  /** Stays below the content, for the screen's main button. */
  footer?: ReactNode;
  /** True when the child is a `List`, which scrolls and sets the margins itself. */
  hasList?: boolean;
  children: ReactNode;
}

/** Keeps a screen's content clear of the system bars and the keyboard. */
export function Screen({ header, footer, hasList = false, children }: ScreenProps): ReactElement {
  const { colors, dockShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingBottom: footer ? 0 : bottomInset,
  };
  const footerStyle = {
    backgroundColor: colors.cardBackground,
    boxShadow: dockShadow,
    paddingBottom: Math.max(bottomInset + spacing.xs, spacing.lg),
  };

  return (
    // An edge-to-edge Android window does not resize for the keyboard; iOS insets the scroll view.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={styles.fill}
    >
      <View style={[styles.fill, frameStyle]}>
        <Column gap="md" style={styles.header}>
          {header}
        </Column>
        {hasList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollBody>{children}</ScrollBody>
        )}
        {footer && (
          <Column gap="sm" style={[styles.footer, footerStyle]}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling content, with its margins and the gap between cards. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.xxl,
  },
  footer: {
    paddingTop: spacing.xl,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
