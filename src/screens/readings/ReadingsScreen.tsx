import BookOpen from 'lucide-react-native/icons/book-open';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ReadingCard } from '../../components/readings/ReadingCard';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SignInPrompt } from '../../components/SignInPrompt';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useReadings } from '../../hooks/readings/useReadings';
import { NewReadingButton } from './NewReadingButton';
import { ReadingCardSkeleton } from './ReadingSkeletons';

const FILTERS = ['open', 'joined', 'ended'] as const;

export function ReadingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const readings = useReadings(filter);

  if (!user) {
    return (
      <Screen header={<TabHeader title={t('common.tabs.Readings')} />}>
        <SignInPrompt
          icon={Users}
          title={t('readings.guest.title')}
          message={t('readings.guest.message')}
        />
      </Screen>
    );
  }

  const header = (
    <>
      <TabHeader title={t('common.tabs.Readings')}>
        {user.isMember && <NewReadingButton />}
      </TabHeader>
      <SegmentedControl
        segments={FILTERS.map((value) => ({ value, label: t(`readings.list.${value}.label`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  return (
    <Screen hasList header={header}>
      <List
        query={readings}
        scrollResetKey={filter}
        renderItem={(reading) => <ReadingCard reading={reading} />}
        skeleton={<ReadingCardSkeleton />}
        emptyState={
          <EmptyState
            icon={BookOpen}
            title={t(`readings.list.${filter}.emptyTitle`)}
            message={t(`readings.list.${filter}.emptyMessage`)}
            action={{
              label: t(`readings.list.${filter}.emptyAction`),
              onPress: () => setFilter(filter === 'open' ? 'ended' : 'open'),
            }}
          />
        }
      />
    </Screen>
  );
}
