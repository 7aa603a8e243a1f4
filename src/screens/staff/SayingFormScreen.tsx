import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { FormDateField, FormTextField } from '../../components/FormFields';
import { saveSayingContract } from '../../features/staff/contentContracts';
import { sayingFormSchema } from '../../features/staff/contentForms';
import { useSaveContent } from '../../hooks/staff/useSaveContent';
import { useDocumentId } from '../../hooks/useDocumentId';
import type { ScreenProps } from '../../navigation/routes';
import { ActiveToggle } from './ActiveToggle';

export function SayingFormScreen({ route }: ScreenProps<'SayingForm'>): ReactElement {
  const { t } = useTranslation();
  const saying = route.params?.saying;
  const newId = useDocumentId();
  const saveSaying = useSaveContent(saveSayingContract, 'sayings');
  const form = useForm({
    resolver: zodResolver(sayingFormSchema),
    defaultValues: {
      text: saying?.text ?? '',
      author: saying?.author ?? '',
      sourceTitle: saying?.sourceTitle ?? '',
      category: saying?.category ?? '',
      publishOn: saying?.publishOn ?? null,
      active: saying?.active ?? true,
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(saying ? 'staff.sayings.edit' : 'staff.sayings.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => saveSaying({ ...values, id: saying?.id ?? newId })}
    >
      <FormTextField control={control} name="text" label={t('staff.sayings.text')} multiline />
      <FormTextField
        control={control}
        name="author"
        label={t('sayings.author')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="sourceTitle"
        label={t('common.optional', { label: t('staff.sayings.sourceTitle') })}
      />
      <FormTextField control={control} name="category" label={t('sayings.category')} />
      <FormDateField
        control={control}
        name="publishOn"
        label={t('common.optional', { label: t('staff.sayings.publishOn') })}
        hint={t('staff.sayings.publishOnHint')}
        isClearable
      />
      <ActiveToggle control={control} />
    </FormScreen>
  );
}
