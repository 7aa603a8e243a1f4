import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
}

/** A label and its value on one line; a long value wraps below the label. */
export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="bodyStrong" selectable style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: 2,
  },
  value: { flexShrink: 1 },
});
