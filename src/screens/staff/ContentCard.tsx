import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/layout';
import type { TextVariant } from '../../theme/typography';

export interface ContentDescription {
  /** The search matches `title` and `details`. */
  title: string;
  details: (string | null)[];
  titleVariant?: TextVariant;
  /** Drawn before the texts. */
  leading?: ReactNode;
  /** Drawn below the texts. */
  badge?: ReactNode;
}

interface ContentCardProps extends ContentDescription {
  isActive: boolean;
  onPress: () => void;
}

export function ContentCard({
  title,
  details,
  titleVariant = 'bodyStrong',
  leading,
  badge,
  isActive,
  onPress,
}: ContentCardProps): ReactElement {
  const { t } = useTranslation();
  const statusBadge = isActive ? badge : <Badge tone="neutral" label={t('staff.retired')} />;
  return (
    <Card onPress={onPress} style={styles.card}>
      {leading}
      <Column isFlexible gap="sm" align="flex-start">
        <Column gap="xs" align="flex-start">
          <Text variant={titleVariant} numberOfLines={4}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {statusBadge}
      </Column>
      <Icon glyph={ChevronRight} color="secondaryText" size={20} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
});
