import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ContactCard } from '../../components/ContactCard';
import type { FoundationSettings } from '../../features/foundation/foundationSettings';

export function SellerCard({ settings }: { settings: FoundationSettings }): ReactElement {
  const { t } = useTranslation();
  const { name, address, registrationNumber, phone, email } = settings;
  if (!name && !phone && !email) {
    return <Banner tone="neutral" message={t('orders.seller.missing')} />;
  }
  const registration =
    registrationNumber && t('orders.seller.registrationNumber', { registrationNumber });
  return <ContactCard name={name} lines={[address, registration]} phone={phone} email={email} />;
}
