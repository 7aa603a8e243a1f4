import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../hooks/useTheme';
import { hideToast, useToastStore } from '../store/toastStore';
import { radii, SCREEN_MARGIN, spacing } from '../theme/layout';
import { Text } from './Text';

const DISPLAY_DURATION_MS = 5_000;
const TAB_BAR_CLEARANCE = 88;

export function Toast(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const toastStyle = {
    marginBottom: insets.bottom + TAB_BAR_CLEARANCE,
    backgroundColor: colors.text,
  };
  return (
    // It stays mounted, because it misses a keyboard that opened before it did.
    <KeyboardAvoidingView
      enabled={toast !== null}
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {toast && (
        <View role="status" style={[styles.toast, toastStyle]}>
          <Text variant="captionStrong" color="background" align="center">
            {toast.message}
          </Text>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'none' },
  toast: { marginHorizontal: SCREEN_MARGIN, padding: spacing.lg, borderRadius: radii.field },
});
