import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { Text } from '../../components/Text';
import { newProfileSchema } from '../../features/account/registration';
import { useCreateProfile } from '../../hooks/account/useCreateProfile';
import { useServices } from '../../hooks/useServices';
import { DisplayNameField } from './AccountFields';
import { ConsentFields } from './ConsentFields';

/** For a sign-in without a profile. Its consent was never stored, so it is asked for again. */
export function CompleteRegistrationScreen(): ReactElement {
  const { t } = useTranslation();
  const authUser = useServices().firebase.auth.currentUser;
  const createProfile = useCreateProfile();
  const form = useForm({
    resolver: zodResolver(newProfileSchema),
    defaultValues: {
      displayName: authUser?.displayName ?? '',
      hasReadNotice: false,
      hasGivenConsent: false,
    },
  });

  return (
    <FormScreen
      title={t('account.register.completeTitle')}
      form={form}
      submitLabel={t('account.register.completeSubmit')}
      onSubmit={createProfile}
      confirmsDiscard={false}
    >
      <Text color="secondaryText">
        {t('account.register.completeIntroduction', { email: authUser?.email })}
      </Text>
      <DisplayNameField control={form.control} name="displayName" />
      <FormProvider {...form}>
        <ConsentFields />
      </FormProvider>
    </FormScreen>
  );
}
