import { zodResolver } from '@hookform/resolvers/zod';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { createLastFieldProps, createNextFieldProps } from '../../components/inputProps';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { credentialsSchema, type Credentials } from '../../features/account/registration';
import { useFinishSignIn } from '../../hooks/account/useFinishSignIn';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { signInWithPassword } from '../../services/firebase/authentication';
import { spacing } from '../../theme/layout';
import { EmailField, PasswordField } from './AccountFields';
import { AppMark } from './AppMark';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const finishSignIn = useFinishSignIn();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  async function signIn(credentials: Credentials): Promise<void> {
    await signInWithPassword(firebase, credentials);
    await finishSignIn();
  }

  function openWithEmail(screen: 'Register' | 'RequestSignInCode' | 'ResetPassword'): void {
    navigation.navigate(screen, { email: form.getValues('email') });
  }

  return (
    <FormScreen
      title={t('account.signIn.title')}
      form={form}
      submitLabel={t('common.signIn')}
      onSubmit={signIn}
      confirmsDiscard={false}
      secondaryActions={
        <>
          <Button
            variant="secondary"
            icon={UserPlus}
            label={t('account.signIn.register')}
            onPress={() => openWithEmail('Register')}
          />
          <Button
            variant="text"
            label={t('account.signIn.withCode')}
            onPress={() => openWithEmail('RequestSignInCode')}
          />
        </>
      }
    >
      {(submitForm) => (
        <>
          <Card background="brand">
            <Row gap="lg">
              <AppMark />
              <Column isFlexible>
                <Text color="textOnBrand">{t('account.signIn.introduction')}</Text>
              </Column>
            </Row>
          </Card>
          <EmailField
            control={form.control}
            name="email"
            {...createNextFieldProps(() => form.setFocus('password'))}
          />
          <PasswordField
            control={form.control}
            name="password"
            autoComplete="current-password"
            {...createLastFieldProps(submitForm)}
          />
          <Button
            variant="text"
            label={t('account.signIn.forgotPassword')}
            onPress={() => openWithEmail('ResetPassword')}
            isCompact
            style={styles.forgotPassword}
          />
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
