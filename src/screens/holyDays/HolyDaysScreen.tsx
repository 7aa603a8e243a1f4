import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { HolyDayCard } from '../../components/holyDays/HolyDayCard';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Column } from '../../components/Stack';
import type { HolyDay } from '../../features/holyDays/holyDay';
import { useUpcomingHolyDays } from '../../hooks/holyDays/useUpcomingHolyDays';

export function HolyDaysScreen(): ReactElement {
  const { t } = useTranslation();
  const holyDays = useUpcomingHolyDays();
  const isFirstOfYear = (holyDay: HolyDay): boolean =>
    holyDays.data?.find(({ year }) => year === holyDay.year) === holyDay;

  return (
    <Screen header={<ScreenHeader title={t('holyDays.title')} />} hasList>
      <List
        query={holyDays}
        gap="sm"
        renderItem={(holyDay) => (
          <Column gap="sm">
            {isFirstOfYear(holyDay) && <SectionTitle title={String(holyDay.year)} />}
            <HolyDayCard
              holyDay={holyDay}
              variant={holyDay === holyDays.data?.[0] ? 'featured' : 'plain'}
            />
          </Column>
        )}
        emptyState={
          <EmptyState
            icon={CalendarHeart}
            title={t('holyDays.emptyTitle')}
            message={t('holyDays.emptyMessage')}
            action={{ label: t('common.refresh'), onPress: holyDays.refetch }}
          />
        }
      />
    </Screen>
  );
}
