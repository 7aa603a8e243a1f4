import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { NativeSheetProps } from '../../../src/services/nativeComponents';
import { radii } from '../../../src/theme/layout';

export function BrowserSheet({
  isOpen,
  onClose,
  isDismissible,
  isDimmed,
  backgroundColor,
  grabberColor,
  children,
}: NativeSheetProps): ReactElement {
  const dismissSheet = isDismissible ? onClose : undefined;
  return (
    <Modal visible={isOpen} transparent onRequestClose={dismissSheet}>
      <Pressable
        testID="sheetBackdrop"
        style={[styles.backdrop, isDimmed && styles.dim]}
        onPress={dismissSheet}
      />
      <View style={[styles.sheet, { backgroundColor }]}>
        <ScrollView>{children}</ScrollView>
        <View style={[styles.grabber, { backgroundColor: grabberColor }]} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0 },
  dim: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  sheet: {
    marginTop: 'auto',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    maxHeight: '92%',
    overflow: 'hidden',
    boxShadow: '0 -6px 24px rgba(0, 0, 0, 0.12)',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  grabber: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.pill,
  },
});
