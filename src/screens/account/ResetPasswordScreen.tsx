import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { sendPasswordResetLink } from '../../services/firebase/authentication';
import { EmailForm } from './EmailForm';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const language = useLanguage();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);

  async function sendLink(email: string): Promise<void> {
    await sendPasswordResetLink(firebase, email, language);
    setRecipientEmail(email);
  }

  if (recipientEmail) {
    return (
      <Screen header={<ScreenHeader title={t('account.resetPassword.title')} />}>
        <EmptyState
          icon={MailCheck}
          title={t('account.resetPassword.sentTitle')}
          message={t('account.resetPassword.sentMessage', { email: recipientEmail })}
          action={{
            label: t('account.resetPassword.backToSignIn'),
            onPress: () => navigation.goBack(),
            isPrimary: true,
          }}
        />
      </Screen>
    );
  }
  return (
    <EmailForm
      title={t('account.resetPassword.title')}
      introduction={t('account.resetPassword.introduction')}
      submitLabel={t('account.resetPassword.submit')}
      initialEmail={route.params.email}
      onSubmit={sendLink}
    />
  );
}
