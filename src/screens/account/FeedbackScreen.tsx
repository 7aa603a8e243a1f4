import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { Text } from '../../components/Text';
import {
  feedbackTextSchema,
  MAX_FEEDBACK_LENGTH,
  submitFeedbackContract,
} from '../../features/account/feedback';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useCallable } from '../../hooks/useCallable';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useDocumentId } from '../../hooks/useDocumentId';
import { showToast } from '../../store/toastStore';

const feedbackFormSchema = z.object({ text: feedbackTextSchema });

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const user = useCurrentUser();
  const feedbackId = useDocumentId();
  const submission = useCallable(submitFeedbackContract);
  const form = useForm({ resolver: zodResolver(feedbackFormSchema), defaultValues: { text: '' } });
  const { length } = useWatch({ control: form.control, name: 'text' });

  async function sendFeedback({ text }: { text: string }): Promise<void> {
    await submission.mutateAsync({ id: feedbackId, kind: 'feedback', text });
    showToast(t('account.feedback.sent'));
    closeForm();
  }

  return (
    <FormScreen
      title={t('account.feedback.title')}
      form={form}
      submitLabel={t('account.feedback.submit')}
      onSubmit={sendFeedback}
    >
      <Text color="secondaryText">{t('account.feedback.introduction')}</Text>
      <FormTextField
        control={form.control}
        name="text"
        label={t('account.feedback.label')}
        hint={t('account.feedback.characterCount', { length, maxLength: MAX_FEEDBACK_LENGTH })}
        multiline
      />
      <Banner tone="neutral" message={t(`account.feedback.${user ? 'signedIn' : 'guest'}Note`)} />
    </FormScreen>
  );
}
