import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme/layout';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isPrimary?: boolean };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.controlBackground }]}>
        <Icon glyph={icon} size={36} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {action && (
        <Button
          variant={action.isPrimary ? 'primary' : 'secondary'}
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.md,
  },
  iconCircle: { padding: spacing.xxl, marginBottom: spacing.sm, borderRadius: radii.pill },
  action: { marginTop: spacing.md, maxWidth: '100%' },
});
