import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { createNextFieldProps, PHONE_INPUT_PROPS } from '../../components/inputProps';
import { profileDetailsSchema, type ProfileDetails } from '../../features/account/registration';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useServices } from '../../hooks/useServices';
import { saveProfileDetails } from '../../services/firebase/users';
import { showToast } from '../../store/toastStore';
import { DisplayNameField } from './AccountFields';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const { firebase } = useServices();
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(profileDetailsSchema),
    defaultValues: { displayName: user?.displayName ?? '', phone: user?.phone ?? '' },
  });

  async function saveDetails(details: ProfileDetails): Promise<void> {
    await saveProfileDetails(firebase, details);
    showToast(t('common.saved'));
    closeForm();
  }

  return (
    <FormScreen
      title={t('account.profile.editTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveDetails}
    >
      {user && (
        <Card>
          <DetailRow label={t('account.fields.email')} value={user.email} />
        </Card>
      )}
      <DisplayNameField
        control={form.control}
        name="displayName"
        {...createNextFieldProps(() => form.setFocus('phone'))}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('common.optional', { label: t('account.fields.phone') })}
        hint={t('account.fields.phoneHint')}
        {...PHONE_INPUT_PROPS}
      />
    </FormScreen>
  );
}
