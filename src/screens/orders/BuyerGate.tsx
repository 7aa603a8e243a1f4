import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SignInGate } from '../../components/SignInGate';
import type { CurrentUser } from '../../features/account/userProfile';

interface BuyerGateProps {
  title: string;
  /** Draws the whole screen. */
  children: (user: CurrentUser) => ReactElement;
}

export function BuyerGate({ title, children }: BuyerGateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInGate
      header={<ScreenHeader title={title} />}
      icon={Package}
      title={t('orders.list.signInTitle')}
      message={t('orders.list.signInMessage')}
    >
      {children}
    </SignInGate>
  );
}
