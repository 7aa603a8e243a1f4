import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import Settings2 from 'lucide-react-native/icons/settings-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionBanner } from '../../components/account/DeletionBanner';
import { VerifyEmailBanner } from '../../components/account/VerifyEmailBanner';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { AccountActions } from './AccountActions';
import { LanguageRow } from './LanguageRow';
import { MembershipRow } from './MembershipRow';
import { GuestCard, ProfileCard } from './ProfileCard';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Profile')}>
          {user && (
            <IconButton
              icon={Pencil}
              label={t('account.profile.edit')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          )}
        </TabHeader>
      }
    >
      {user ? <ProfileCard user={user} /> : <GuestCard />}
      <DeletionBanner />
      <VerifyEmailBanner />

      <Card hasRows>
        {user?.isStaff && (
          <ListRow
            icon={Settings2}
            title={t('account.profile.staffArea')}
            onPress={() => navigation.navigate('StaffHome')}
          />
        )}
        {user && (
          <ListRow
            icon={Package}
            title={t('account.profile.orders')}
            onPress={() => navigation.navigate('MyOrders')}
          />
        )}
        <ListRow
          icon={Quote}
          title={t('account.profile.sayings')}
          onPress={() => navigation.navigate('Sayings')}
        />
        {user && !user.isMember && !user.isStaff && <MembershipRow email={user.email} />}
      </Card>

      <SectionTitle title={t('account.profile.settings')} />
      <Card hasRows>
        <ListRow
          icon={Bell}
          title={t('account.profile.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LanguageRow />
      </Card>

      <SectionTitle title={t('account.profile.support')} />
      <Card hasRows>
        <ListRow
          icon={MessageSquare}
          title={t('account.feedback.title')}
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('account.privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow
          icon={Info}
          title={t('account.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>

      <AccountActions user={user} />
    </Screen>
  );
}
