import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SignInPrompt } from '../../components/SignInPrompt';
import type { CurrentUser } from '../../features/account/userProfile';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';

interface BuyerGateProps {
  title: string;
  /** Draws the whole screen. */
  children: (user: CurrentUser) => ReactElement;
}

/** Asks a guest to sign in, in place of a screen that needs an account. */
export function BuyerGate({ title, children }: BuyerGateProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (user) {
    return children(user);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <SignInPrompt
        icon={Package}
        title={t('orders.list.signInTitle')}
        message={t('orders.list.signInMessage')}
      />
    </Screen>
  );
}
