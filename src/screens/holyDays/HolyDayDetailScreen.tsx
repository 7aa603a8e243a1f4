import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { HolyDayReminderToggles } from '../../components/notifications/HolyDayReminderToggles';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CardSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { HolyDay } from '../../features/holyDays/holyDay';
import { formatHolyDayHijriDate, getHolyDayName } from '../../features/holyDays/holyDayLabels';
import { isHolyNight } from '../../features/holyDays/holyDayRules';
import { useDaysRemainingLabel } from '../../hooks/holyDays/useDaysRemainingLabel';
import { useHolyDay } from '../../hooks/holyDays/useHolyDay';
import { useToday } from '../../hooks/useClock';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/routes';

function HolyDayDetails({ holyDay }: { holyDay: HolyDay }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useFormatDate();
  const today = useToday();
  const daysRemaining = useDaysRemainingLabel(holyDay);
  return (
    <>
      <Card background="brand">
        <Text variant="caption" color="secondaryTextOnBrand">
          {daysRemaining}
        </Text>
        <Text role="heading" variant="largeTitle" color="textOnBrand" maxFontSizeMultiplier={1.2}>
          {getHolyDayName(holyDay, language)}
        </Text>
        {holyDay.kind && (
          <Text variant="serif" color="textOnBrand">
            {t(`holyDays.descriptions.${holyDay.kind}`)}
          </Text>
        )}
      </Card>
      <Card>
        <DetailRow
          label={t('holyDays.gregorianDate')}
          value={formatDate(holyDay.gregorianDate, 'dateWeekday')}
        />
        <DetailRow
          label={t('holyDays.hijriDate')}
          value={formatHolyDayHijriDate(holyDay, language)}
        />
        {isHolyNight(holyDay.kind) && (
          <Text variant="caption" color="secondaryText">
            {t('holyDays.eveningNote')}
          </Text>
        )}
      </Card>
      {holyDay.gregorianDate >= today && <HolyDayReminderToggles holyDayId={holyDay.id} />}
    </>
  );
}

export function HolyDayDetailScreen({
  route,
  navigation,
}: ScreenProps<'HolyDayDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useHolyDay(route.params.holyDayId);
  return (
    <Screen header={<ScreenHeader title={t('holyDays.detailTitle')} />}>
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {(holyDay) =>
          holyDay ? (
            <HolyDayDetails holyDay={holyDay} />
          ) : (
            <EmptyState
              icon={CalendarX}
              title={t('holyDays.notFoundTitle')}
              message={t('holyDays.notFoundMessage')}
              action={{ label: t('holyDays.showAll'), onPress: () => navigation.popTo('HolyDays') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
