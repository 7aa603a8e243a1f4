import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { CurrentUser } from '../../features/account/userProfile';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/layout';
import { RoleBadges } from './RoleBadges';

export function ProfileCard({ user }: { user: CurrentUser }): ReactElement {
  const { colors } = useTheme();
  // Beside the avatar, a long surname would not fit on one line.
  const isStacked = useIsNarrowScreen();
  const Layout = isStacked ? Column : Row;
  return (
    <Card background="brand">
      <Layout gap={isStacked ? 'sm' : 'lg'}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.secondaryTextOnBrand }]}>
          <Text variant="title" color="brand" allowFontScaling={false}>
            {user.initials}
          </Text>
        </View>
        <Column isFlexible={!isStacked} gap="sm">
          <Column>
            <Text variant="title" color="textOnBrand" maxFontSizeMultiplier={1.3}>
              {user.displayName}
            </Text>
            <Text
              variant="caption"
              color="secondaryTextOnBrand"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {user.email}
            </Text>
          </Column>
          <RoleBadges roles={user} />
        </Column>
      </Layout>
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

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  signInButton: { marginTop: spacing.sm },
});
