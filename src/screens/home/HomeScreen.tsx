import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionBanner } from '../../components/account/DeletionBanner';
import { NextHolyDayCard } from '../../components/holyDays/NextHolyDayCard';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { NextPrayerCard } from '../../components/prayerTimes/NextPrayerCard';
import { ContinueReadingCard } from '../../components/reader/ContinueReadingCard';
import { ActiveReadingCards } from '../../components/readings/ActiveReadingCards';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useTodayLabel } from '../../hooks/prayerTimes/useTodayLabel';
import { DailySayingCard } from './DailySayingCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const todayLabel = useTodayLabel();
  return (
    <Screen
      header={
        <TabHeader title={t('common.appName')} caption={todayLabel}>
          <NotificationBell />
        </TabHeader>
      }
    >
      <DeletionBanner />
      <NextPrayerCard />
      <DailySayingCard />
      <ActiveReadingCards />
      <NextHolyDayCard />
      <ContinueReadingCard />
    </Screen>
  );
}
