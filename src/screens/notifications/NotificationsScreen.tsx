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
import { SignInPrompt } from '../../components/SignInPrompt';
import { getEventPath } from '../../features/notifications/notificationContent';
import type { NotificationRecord } from '../../features/notifications/notificationRecord';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import {
  useMarkNotificationsRead,
  useNotificationRecords,
} from '../../hooks/notifications/useNotificationRecords';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toastStore';
import { NotificationCard, NotificationCardSkeleton } from './NotificationCard';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const getErrorMessage = useErrorMessage();
  const user = useCurrentUser();
  const records = useNotificationRecords('inbox');
  const markRead = useMarkNotificationsRead();
  const unreadRecords = records.data?.filter(({ isRead }) => !isRead) ?? [];
  const openSettings = (): void => navigation.navigate('NotificationSettings');

  function openRecord(record: NotificationRecord): void {
    // If this fails, the record keeps its unread mark.
    markRead.mutate([record]);
    linkTo(getEventPath(record.event));
  }

  function markAllRead(): void {
    markRead.mutate(unreadRecords, { onError: (error) => showToast(getErrorMessage(error)) });
  }

  const header = (
    <ScreenHeader title={t('notifications.title')}>
      <IconButton icon={Settings} label={t('notifications.settingsTitle')} onPress={openSettings} />
    </ScreenHeader>
  );
  if (!user) {
    return (
      <Screen header={header}>
        <SignInPrompt
          icon={Bell}
          title={t('notifications.inbox.guestTitle')}
          message={t('notifications.inbox.guestMessage')}
        />
      </Screen>
    );
  }

  const footer = unreadRecords.length > 0 && (
    <Button
      variant="secondary"
      icon={CheckCheck}
      label={t('notifications.inbox.markAllRead')}
      isLoading={markRead.isPending}
      onPress={markAllRead}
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
