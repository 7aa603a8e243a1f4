import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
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

  const bottom = insets.bottom + TAB_BAR_CLEARANCE;
  return (
    toast && (
      <View role="status" style={[styles.toast, { bottom, backgroundColor: colors.text }]}>
        <Text variant="captionStrong" color="background" align="center">
          {toast.message}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    padding: spacing.lg,
    borderRadius: radii.field,
    pointerEvents: 'none',
  },
});
