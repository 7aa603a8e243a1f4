import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { HolyDay } from '../../features/holyDays/holyDay';
import { formatHolyDayHijriDate, getHolyDayName } from '../../features/holyDays/holyDayLabels';
import { useDaysRemainingLabel } from '../../hooks/holyDays/useDaysRemainingLabel';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme/layout';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const COMPACT_DATE_WIDTH = 44;
// Each fits its language's longest month, so that a list's names line up.
const DATE_WIDTHS = { tr: 60, en: 80 };

interface HolyDayCardProps {
  holyDay: HolyDay;
  /** For Home: a tinted card without the Hijri date. */
  isCompact?: boolean;
}

export function HolyDayCard({ holyDay, isCompact = false }: HolyDayCardProps): ReactElement {
  const navigation = useNavigation();
  const language = useLanguage();
  const formatDate = useFormatDate();
  const daysRemaining = useDaysRemainingLabel(holyDay);
  return (
    <Card
      background={isCompact ? 'controlBackground' : 'cardBackground'}
      onPress={() => navigation.navigate('HolyDayDetail', { holyDayId: holyDay.id })}
      style={styles.card}
    >
      <Row gap="md">
        <Column
          align="center"
          style={{ minWidth: isCompact ? COMPACT_DATE_WIDTH : DATE_WIDTHS[language] }}
        >
          <Text variant="title" color="accent">
            {formatDate(holyDay.gregorianDate, 'day')}
          </Text>
          <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1.2}>
            {formatDate(holyDay.gregorianDate, 'month')}
          </Text>
        </Column>
        <Column isFlexible>
          <Text variant="heading">{getHolyDayName(holyDay, language)}</Text>
          {!isCompact && (
            <Text variant="caption" color="secondaryText">
              {formatHolyDayHijriDate(holyDay, language)}
            </Text>
          )}
          <Text variant="caption" color={isCompact ? 'secondaryText' : 'brandText'}>
            {daysRemaining}
          </Text>
        </Column>
        <Icon glyph={ChevronRight} color="secondaryText" size={20} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingLeft: spacing.lg },
});
