import { useLinkTo } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SignInGate } from '../../components/SignInGate';
import type { CurrentUser } from '../../features/account/userProfile';
import { getEventPath } from '../../features/notifications/notificationContent';
import type { NotificationRecord } from '../../features/notifications/notificationRecord';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationsRead,
  useNotificationRecords,
} from '../../hooks/notifications/useNotificationRecords';
import { useErrorToast } from '../../hooks/useErrorToast';
import type { ScreenProps } from '../../navigation/routes';
import { NotificationCard, NotificationCardSkeleton } from './NotificationCard';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const showError = useErrorToast();
  const records = useNotificationRecords('inbox');
  const markRead = useMarkNotificationsRead();
  const markAllRead = useMarkAllNotificationsRead();
  const openSettings = (): void => navigation.navigate('NotificationSettings');

  function openRecord(record: NotificationRecord): void {
    // If this fails, the record keeps its unread mark.
    markRead.mutate([record]);
    linkTo(getEventPath(record.event));
  }

  const header = (
    <ScreenHeader title={t('notifications.title')}>
      <IconButton icon={Settings} label={t('notifications.settingsTitle')} onPress={openSettings} />
    </ScreenHeader>
  );

  function renderInbox(user: CurrentUser): ReactElement {
    const footer = records.data?.some(({ isRead }) => !isRead) && (
      <Button
        variant="secondary"
        icon={CheckCheck}
        label={t('notifications.inbox.markAllRead')}
        isLoading={markAllRead.isPending}
        onPress={() => markAllRead.mutate(user.id, { onError: showError })}
      />
    );
    return (
      <Screen header={header} footer={footer} hasList>
        <List
          query={records}
          renderItem={(record) => (
            <NotificationCard record={record} onPress={() => openRecord(record)} />
          )}
          skeleton={<NotificationCardSkeleton />}
          emptyState={
            <EmptyState
              icon={Bell}
              title={t('notifications.inbox.emptyTitle')}
              message={t('notifications.inbox.emptyMessage')}
              action={{ label: t('notifications.inbox.openSettings'), onPress: openSettings }}
            />
          }
        />
      </Screen>
    );
  }

  return (
    <SignInGate
      header={header}
      icon={Bell}
      title={t('notifications.inbox.guestTitle')}
      message={t('notifications.inbox.guestMessage')}
    >
      {renderInbox}
    </SignInGate>
  );
}
