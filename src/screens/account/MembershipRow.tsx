import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { buildMailUrl, buildPhoneUrl } from '../../features/common/contactUrls';
import { formatPhone } from '../../features/orders/phone';
import { useFoundationSettings } from '../../hooks/useFoundationSettings';
import { useOpenLink } from '../../hooks/useOpenLink';

/** Each row closes the sheet first, which would cover the next screen or a failure's toast. */
function ContactRows({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { phone, email } = useFoundationSettings().data ?? {};

  function openContactLink(url: string): void {
    onClose();
    openLink(url);
  }

  function openFeedbackForm(): void {
    onClose();
    navigation.navigate('Feedback');
  }

  return (
    <Card hasRows>
      {!!phone && (
        <ListRow
          icon={Phone}
          title={formatPhone(phone)}
          trailing={null}
          onPress={() => openContactLink(buildPhoneUrl(phone))}
        />
      )}
      {!!email && (
        <ListRow
          icon={Mail}
          title={email}
          trailing={null}
          onPress={() => openContactLink(buildMailUrl(email))}
        />
      )}
      <ListRow
        icon={MessageSquare}
        title={t('account.membership.writeMessage')}
        onPress={openFeedbackForm}
      />
    </Card>
  );
}

/** Tells a user who is not a member whom to ask. `email` is the user's own address. */
export function MembershipRow({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon={BadgeCheck}
        title={t('account.membership.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('account.membership.title')} onClose={closeSheet}>
        <Text color="secondaryText">{t('account.membership.explanation', { email })}</Text>
        <ContactRows onClose={closeSheet} />
      </Sheet>
    </>
  );
}
