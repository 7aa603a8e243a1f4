import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { createLastFieldProps, createNextFieldProps } from '../../components/inputProps';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { credentialsSchema, type Credentials } from '../../features/account/registration';
import { useFinishSignIn } from '../../hooks/account/useFinishSignIn';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { signInWithPassword } from '../../services/firebase/authentication';
import { EmailField, PasswordField } from './AccountFields';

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
          <SectionTitle title={t('account.signIn.otherOptions')} />
          <Card hasRows>
            <ListRow
              icon={UserPlus}
              title={t('account.signIn.register')}
              onPress={() => openWithEmail('Register')}
            />
            <ListRow
              icon={Mail}
              title={t('account.signIn.withCode')}
              onPress={() => openWithEmail('RequestSignInCode')}
            />
            <ListRow
              icon={KeyRound}
              title={t('account.signIn.forgotPassword')}
              onPress={() => openWithEmail('ResetPassword')}
            />
          </Card>
        </>
      }
    >
      {(submitForm) => (
        <>
          <Text color="secondaryText">{t('account.signIn.introduction')}</Text>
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
        </>
      )}
    </FormScreen>
  );
}
