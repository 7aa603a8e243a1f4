import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Banner } from './Banner';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { Column } from './Stack';
import { Text } from './Text';
import { buildMailUrl, buildPhoneUrl } from '../features/common/contactUrls';
import { formatPhone } from '../features/orders/phone';
import { spacing } from '../theme/layout';

interface ContactCardProps {
  name?: string;
  lines?: (string | null)[];
  phone: string | null;
  email: string | null;
  /** Further rows. */
  children?: ReactNode;
}

/** A name and address, with rows that call or write to it. */
export function ContactCard({
  name,
  lines = [],
  phone,
  email,
  children,
}: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  // A failure is a banner, not `useOpenLink`'s toast, which an open sheet would cover.
  const linkOpening = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });
  return (
    <>
      <Card hasRows>
        {name !== undefined && (
          <Column style={styles.address}>
            <Text selectable variant="bodyStrong">
              {name}
            </Text>
            <Text selectable color="secondaryText">
              {lines.filter(Boolean).join('\n')}
            </Text>
          </Column>
        )}
        {!!phone && (
          <ListRow
            icon={Phone}
            title={formatPhone(phone)}
            trailing={null}
            onPress={() => linkOpening.mutate(buildPhoneUrl(phone))}
          />
        )}
        {!!email && (
          <ListRow
            icon={Mail}
            title={email}
            trailing={null}
            onPress={() => linkOpening.mutate(buildMailUrl(email))}
          />
        )}
        {children}
      </Card>
      {linkOpening.isError && <Banner tone="error" message={t('errors.linkNotOpened')} />}
    </>
  );
}

const styles = StyleSheet.create({
  address: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.xl },
});
