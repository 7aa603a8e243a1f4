import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormFields';
import { formatDuration } from '../../features/audio/formatDuration';
import { saveAudioRecordContract } from '../../features/staff/contentContracts';
import { audioRecordFormSchema } from '../../features/staff/contentForms';
import { useSaveContent } from '../../hooks/staff/useSaveContent';
import { useDocumentId } from '../../hooks/useDocumentId';
import type { ScreenProps } from '../../navigation/routes';
import { ActiveToggle } from './ActiveToggle';
import { MediaKeyField } from './MediaKeyField';

export function AudioRecordFormScreen({ route }: ScreenProps<'AudioRecordForm'>): ReactElement {
  const { t } = useTranslation();
  const record = route.params?.record;
  const newId = useDocumentId();
  const saveRecord = useSaveContent(saveAudioRecordContract, 'audioRecords');
  const form = useForm({
    resolver: zodResolver(audioRecordFormSchema),
    defaultValues: {
      title: record?.title ?? '',
      speaker: record?.speaker ?? '',
      durationSec: record ? formatDuration(record.durationSec) : '',
      fileKey: record?.fileKey ?? '',
      active: record?.active ?? true,
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(record ? 'staff.audioRecords.edit' : 'staff.audioRecords.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => saveRecord({ ...values, id: record?.id ?? newId })}
    >
      <FormTextField control={control} name="title" label={t('staff.audioRecords.recordTitle')} />
      <FormTextField
        control={control}
        name="speaker"
        label={t('staff.audioRecords.speaker')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="durationSec"
        label={t('staff.audioRecords.duration')}
        hint={t('staff.audioRecords.durationHint')}
        keyboardType="numbers-and-punctuation"
      />
      <MediaKeyField
        control={control}
        name="fileKey"
        label={t('staff.audioRecords.fileKey')}
        hint={t('staff.audioRecords.fileKeyHint')}
      />
      <ActiveToggle control={control} />
    </FormScreen>
  );
}
