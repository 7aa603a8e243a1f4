import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { createNextFieldProps } from '../../components/inputProps';
import { registrationSchema, type Registration } from '../../features/account/registration';
import { useCreateProfile } from '../../hooks/account/useCreateProfile';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { createAuthUser } from '../../services/firebase/authentication';
import { DisplayNameField, EmailField, PasswordField } from './AccountFields';
import { ConsentFields } from './ConsentFields';

export function RegisterScreen({ route }: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const createProfile = useCreateProfile();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: {
      displayName: '',
      email: route.params.email,
      password: '',
      hasReadNotice: false,
      hasGivenConsent: false,
    },
  });

  async function registerUser(registration: Registration): Promise<void> {
    await createAuthUser(firebase, registration);
    await createProfile(registration);
  }

  return (
    <FormScreen
      title={t('account.register.title')}
      form={form}
      submitLabel={t('account.register.submit')}
      onSubmit={registerUser}
    >
      <DisplayNameField
        control={form.control}
        name="displayName"
        {...createNextFieldProps(() => form.setFocus('email'))}
      />
      <EmailField
        control={form.control}
        name="email"
        {...createNextFieldProps(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        hint={t('account.fields.newPasswordHint')}
        autoComplete="new-password"
      />
      <FormProvider {...form}>
        <ConsentFields />
      </FormProvider>
    </FormScreen>
  );
}
