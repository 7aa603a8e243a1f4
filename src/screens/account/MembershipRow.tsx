import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactCard } from '../../components/ContactCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFoundationSettings } from '../../hooks/useFoundationSettings';

function FoundationContacts({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone = null, email = null } = useFoundationSettings().data ?? {};

  function openFeedbackForm(): void {
    onClose();
    navigation.navigate('Feedback');
  }

  return (
    <ContactCard phone={phone} email={email}>
      <ListRow
        icon={MessageSquare}
        title={t('account.membership.writeMessage')}
        onPress={openFeedbackForm}
      />
    </ContactCard>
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
        <FoundationContacts onClose={closeSheet} />
      </Sheet>
    </>
  );
}
