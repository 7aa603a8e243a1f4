import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { CurrentUser } from '../../features/account/userProfile';
import { spacing } from '../../theme/layout';
import { Avatar } from './Avatar';
import { RoleBadges } from './RoleBadges';

export function ProfileCard({ user }: { user: CurrentUser }): ReactElement {
  return (
    <Card background="brand">
      <Row gap="lg">
        <Avatar initials={user.initials} size={60} tone="accent" />
        <Column isFlexible gap="sm">
          <Column>
            <Text variant="title" color="textOnBrand">
              {user.displayName}
            </Text>
            <Text variant="caption" color="secondaryTextOnBrand">
              {user.email}
            </Text>
          </Column>
          <RoleBadges roles={user} />
        </Column>
      </Row>
    </Card>
  );
}

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card background="brand">
      <Text role="heading" variant="title" color="textOnBrand">
        {t('account.profile.guestTitle')}
      </Text>
      <Text color="secondaryTextOnBrand">{t('account.profile.guestMessage')}</Text>
      <Button
        variant="secondary"
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        style={styles.signInButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ signInButton: { marginTop: spacing.sm } });
