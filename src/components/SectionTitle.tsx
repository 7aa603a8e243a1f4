import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/layout';
import { Text } from './Text';

/** Names the group of cards or rows below it. */
export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="captionStrong" color="secondaryText" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
