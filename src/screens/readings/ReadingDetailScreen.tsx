import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SignInGate } from '../../components/SignInGate';
import type { CurrentUser } from '../../features/account/userProfile';
import { useReadingDetail } from '../../hooks/readings/useReadingDetail';
import type { ScreenProps } from '../../navigation/routes';
import { ReadingHeader } from './ReadingHeader';
import { ReadingNotFound } from './ReadingNotFound';
import { ReadingOverview } from './ReadingOverview';
import { ReadingSections } from './ReadingSections';
import { ReadingDetailSkeleton } from './ReadingSkeletons';

interface LiveReadingProps {
  readingId: string;
  user: CurrentUser;
}

function LiveReading({ readingId, user }: LiveReadingProps): ReactElement {
  const { t } = useTranslation();
  const query = useReadingDetail(readingId, user.id);
  const header = query.data ? (
    <ReadingHeader detail={query.data} user={user} />
  ) : (
    <ScreenHeader title={t('readings.untitled')} />
  );
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<ReadingDetailSkeleton />}>
        {(detail) =>
          detail ? (
            <>
              <ReadingOverview reading={detail.reading} user={user} />
              <ReadingSections
                detail={detail}
                user={user}
                isOffline={query.isOffline}
                refetch={query.refetch}
              />
            </>
          ) : (
            <ReadingNotFound />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function ReadingDetailScreen({ route }: ScreenProps<'ReadingDetail'>): ReactElement {
  const { t } = useTranslation();
  const { readingId } = route.params;
  return (
    <SignInGate
      header={<ScreenHeader title={t('readings.untitled')} />}
      icon={Users}
      title={t('readings.guest.title')}
      message={t('readings.guest.invitedMessage')}
    >
      {(user) => <LiveReading key={readingId} readingId={readingId} user={user} />}
    </SignInGate>
  );
}
