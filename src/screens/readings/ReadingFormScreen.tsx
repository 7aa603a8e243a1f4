import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FormDateField, FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { createNextFieldProps } from '../../components/inputProps';
import {
  createReadingContract,
  createReadingFormSchema,
  updateReadingContract,
  type ReadingFields,
} from '../../features/readings/readingContracts';
import { useTurkeyDate } from '../../hooks/readings/useTurkeyDate';
import { useCallable } from '../../hooks/useCallable';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useDocumentId } from '../../hooks/useDocumentId';
import type { ScreenProps } from '../../navigation/routes';

const EMPTY_FIELDS: ReadingFields = { title: '', intention: '', dueDate: null };

export function ReadingFormScreen({ route }: ScreenProps<'ReadingForm'>): ReactElement {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const today = useTurkeyDate();
  const newReadingId = useDocumentId();
  const { readingId = newReadingId, initialValues = EMPTY_FIELDS } = route.params ?? {};
  const isEditing = readingId !== newReadingId;
  const mutation = useCallable(isEditing ? updateReadingContract : createReadingContract);
  const form = useForm({
    resolver: zodResolver(createReadingFormSchema(isEditing ? initialValues.dueDate : null, today)),
    defaultValues: initialValues,
  });

  async function saveReading(fields: ReadingFields): Promise<void> {
    await mutation.mutateAsync({ readingId, ...fields });
    closeForm(isEditing ? undefined : StackActions.replace('ReadingDetail', { readingId }));
  }

  return (
    <FormScreen
      title={t(isEditing ? 'readings.menu.edit' : 'readings.list.newReading')}
      form={form}
      submitLabel={t(isEditing ? 'common.save' : 'readings.form.create')}
      onSubmit={saveReading}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('readings.form.title')}
        placeholder={t('readings.form.titlePlaceholder')}
        {...createNextFieldProps(() => form.setFocus('intention'))}
      />
      <FormTextField
        control={form.control}
        name="intention"
        label={t('readings.form.intention')}
        placeholder={t('readings.form.intentionPlaceholder')}
        multiline
      />
      <FormDateField
        control={form.control}
        name="dueDate"
        label={t('common.optional', { label: t('readings.form.dueDate') })}
        hint={t('readings.form.dueDateHint')}
        minimumDate={today}
        isClearable
      />
      <Banner tone="brand" message={t('readings.form.visibilityNotice')} />
    </FormScreen>
  );
}
