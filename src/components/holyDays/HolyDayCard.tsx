import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { HolyDay } from '../../features/holyDays/holyDay';
import { formatHolyDayHijriDate, getHolyDayName } from '../../features/holyDays/holyDayLabels';
import { useDaysRemainingLabel } from '../../hooks/holyDays/useDaysRemainingLabel';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useLanguage } from '../../hooks/useLanguage';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const COMPACT_DATE_WIDTH = 44;
// Each fits its language's longest month, so that a list's names line up.
const DATE_WIDTHS = { tr: 60, en: 80 };

const PLAIN_COLORS = { date: 'accent', name: 'text', detail: 'secondaryText' } as const;

const VARIANT_COLORS = {
  plain: { ...PLAIN_COLORS, background: 'cardBackground', daysRemaining: 'brandText' },
  compact: { ...PLAIN_COLORS, background: 'controlBackground', daysRemaining: 'secondaryText' },
  featured: {
    background: 'brand',
    date: 'textOnBrand',
    name: 'textOnBrand',
    detail: 'secondaryTextOnBrand',
    daysRemaining: 'textOnBrand',
  },
} satisfies Record<string, Record<string, ColorName>>;

interface HolyDayCardProps {
  holyDay: HolyDay;
  /** `compact` is for Home, and leaves out the Hijri date; `featured` is a list's nearest day. */
  variant: keyof typeof VARIANT_COLORS;
}

export function HolyDayCard({ holyDay, variant }: HolyDayCardProps): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const formatDate = useFormatDate();
  const daysRemaining = useDaysRemainingLabel(holyDay);
  const cardColors = VARIANT_COLORS[variant];
  const isCompact = variant === 'compact';
  return (
    <Card
      background={cardColors.background}
      onPress={() => navigation.navigate('HolyDayDetail', { holyDayId: holyDay.id })}
      style={styles.card}
    >
      <Row gap="md">
        <Column
          align="center"
          style={{ minWidth: isCompact ? COMPACT_DATE_WIDTH : DATE_WIDTHS[language] }}
        >
          <Text variant="title" color={cardColors.date}>
            {formatDate(holyDay.gregorianDate, 'day')}
          </Text>
          <Text variant="captionStrong" color={cardColors.date} maxFontSizeMultiplier={1.2}>
            {formatDate(holyDay.gregorianDate, 'month')}
          </Text>
        </Column>
        <Column isFlexible>
          <Text variant="heading" color={cardColors.name}>
            {getHolyDayName(holyDay, language)}
          </Text>
          {!isCompact && (
            <Text variant="caption" color={cardColors.detail}>
              {formatHolyDayHijriDate(holyDay, language)}
            </Text>
          )}
          <Text variant={isCompact ? 'caption' : 'captionStrong'} color={cardColors.daysRemaining}>
            {daysRemaining}
          </Text>
        </Column>
        <Icon glyph={ChevronRight} color={cardColors.detail} size={20} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingLeft: spacing.lg },
});
