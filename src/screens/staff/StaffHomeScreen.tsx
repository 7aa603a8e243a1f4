import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Package from 'lucide-react-native/icons/package';
import Quote from 'lucide-react-native/icons/quote';
import Users from 'lucide-react-native/icons/users';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { isFoundationComplete } from '../../features/foundation/foundationSettings';
import { useFoundationSettings } from '../../hooks/useFoundationSettings';
import type { ScreenProps } from '../../navigation/routes';

const MENU = [
  {
    title: 'staff.incoming',
    rows: [
      { routeName: 'StaffOrders', icon: Package, title: 'staff.orders' },
      { routeName: 'StaffInbox', icon: Inbox, title: 'staff.inbox' },
    ],
  },
  {
    title: 'staff.content',
    rows: [
      { routeName: 'StaffSayings', icon: Quote, title: 'staff.sayings.title' },
      { routeName: 'StaffHolyDays', icon: MoonStar, title: 'staff.holyDays.title' },
      { routeName: 'StaffBooks', icon: BookOpen, title: 'staff.books.title' },
      { routeName: 'StaffAudioRecords', icon: Headphones, title: 'staff.audioRecords.title' },
    ],
  },
  {
    title: 'staff.organisation',
    rows: [
      { routeName: 'StaffMembers', icon: Users, title: 'staff.members' },
      { routeName: 'FoundationForm', icon: Landmark, title: 'staff.foundation.title' },
    ],
  },
] as const;

export function StaffHomeScreen({ navigation }: ScreenProps<'StaffHome'>): ReactElement {
  const { t } = useTranslation();
  const { data: settings } = useFoundationSettings();

  return (
    <Screen header={<ScreenHeader title={t('staff.title')} />}>
      {settings && !isFoundationComplete(settings) && (
        <Banner
          message={t('staff.foundation.incomplete')}
          actions={[
            {
              label: t('staff.foundation.complete'),
              onPress: () => navigation.navigate('FoundationForm'),
            },
          ]}
        />
      )}
      {MENU.map((section) => (
        <Fragment key={section.title}>
          <SectionTitle title={t(section.title)} />
          <Card hasRows>
            {section.rows.map(({ routeName, icon, title }) => (
              <ListRow
                key={routeName}
                icon={icon}
                title={t(title)}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
