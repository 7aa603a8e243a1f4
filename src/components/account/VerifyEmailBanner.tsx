import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CurrentUser } from '../../features/account/userProfile';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useEmailVerification } from '../../hooks/account/useEmailVerification';
import { Banner } from '../Banner';

function UnverifiedUserBanner({ user }: { user: CurrentUser }): ReactElement {
  const { t } = useTranslation();
  const { checkNow, resendLink, isBusy } = useEmailVerification(user.id);
  return (
    <Banner
      icon={Mail}
      title={t('account.verification.title')}
      message={t('account.verification.message', { email: user.email })}
      actions={[
        { label: t('account.verification.check'), onPress: checkNow },
        { label: t('account.verification.resend'), onPress: resendLink },
      ]}
      isBusy={isBusy}
    />
  );
}

/** Draws nothing for a guest or a verified user. */
export function VerifyEmailBanner(): ReactElement | null {
  const user = useCurrentUser();
  return user && !user.isEmailVerified ? <UnverifiedUserBanner user={user} /> : null;
}
