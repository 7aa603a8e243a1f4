import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { Text } from '../../components/Text';
import { reportReasonSchema, submitFeedbackContract } from '../../features/account/feedback';
import { useCallable } from '../../hooks/useCallable';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useDocumentId } from '../../hooks/useDocumentId';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toastStore';

const reportSchema = z.object({ text: reportReasonSchema });

export function ReadingReportScreen({ route }: ScreenProps<'ReadingReport'>): ReactElement {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const id = useDocumentId();
  const mutation = useCallable(submitFeedbackContract);
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { text: '' } });

  async function sendReport({ text }: { text: string }): Promise<void> {
    await mutation.mutateAsync({ id, kind: 'report', readingId: route.params.readingId, text });
    showToast(t('readings.report.sent'));
    closeForm();
  }

  return (
    <FormScreen
      title={t('readings.menu.report')}
      form={form}
      submitLabel={t('readings.report.send')}
      onSubmit={sendReport}
    >
      <Text color="secondaryText">{t('readings.report.explanation')}</Text>
      <FormTextField
        control={form.control}
        name="text"
        label={t('common.optional', { label: t('readings.report.reason') })}
        multiline
      />
    </FormScreen>
  );
}
