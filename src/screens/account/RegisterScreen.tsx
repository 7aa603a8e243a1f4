import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { registrationSchema, type Registration } from '../../features/account/registration';
import { useCreateProfile } from '../../hooks/account/useCreateProfile';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { createAuthUser } from '../../services/firebase/authentication';
import { ConsentFields } from './ConsentFields';
import { createNextFieldProps, EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from './inputProps';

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
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('account.fields.displayName')}
        hint={t('account.fields.displayNameHint')}
        {...NAME_INPUT_PROPS}
        {...createNextFieldProps(() => form.setFocus('email'))}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('account.fields.email')}
        {...EMAIL_INPUT_PROPS}
        {...createNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('account.fields.password')}
        hint={t('account.fields.newPasswordHint')}
        isPassword
        autoComplete="new-password"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormProvider {...form}>
        <ConsentFields />
      </FormProvider>
    </FormScreen>
  );
}
