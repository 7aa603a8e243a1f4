import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormFields';
import { createLastFieldProps } from '../../components/inputProps';
import { assigneeSchema } from '../../features/readings/readingContracts';

interface AssigneeFormProps {
  isPending: boolean;
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

export function AssigneeForm({ isPending, onSubmit, onCancel }: AssigneeFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(assigneeSchema), defaultValues: { name: '' } });
  const submitForm = (): void => void form.handleSubmit(({ name }) => onSubmit(name))();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('readings.section.assigneeName')}
        hint={t('readings.section.assigneeHint')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...createLastFieldProps(submitForm)}
      />
      <Button
        label={t('readings.section.confirmAssign')}
        isLoading={isPending}
        onPress={submitForm}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
