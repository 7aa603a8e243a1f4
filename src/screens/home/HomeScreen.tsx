import { useNavigation } from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionBanner } from '../../components/account/DeletionBanner';
import { Card } from '../../components/Card';
import { NextHolyDayCard } from '../../components/holyDays/NextHolyDayCard';
import { ListRow } from '../../components/ListRow';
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
  const navigation = useNavigation();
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
      <Card hasRows>
        <ListRow
          icon={Quote}
          title={t('sayings.showAll')}
          onPress={() => navigation.navigate('Sayings')}
        />
        <ListRow
          icon={MoonStar}
          title={t('holyDays.title')}
          onPress={() => navigation.navigate('HolyDays')}
        />
      </Card>
    </Screen>
  );
}
