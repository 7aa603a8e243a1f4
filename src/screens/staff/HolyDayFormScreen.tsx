import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { FormDateField, FormTextField } from '../../components/FormFields';
import { holyDayFieldsSchema, saveHolyDayContract } from '../../features/staff/contentContracts';
import { useSaveContent } from '../../hooks/staff/useSaveContent';
import { useToday } from '../../hooks/useClock';
import { useDocumentId } from '../../hooks/useDocumentId';
import type { ScreenProps } from '../../navigation/routes';
import { ActiveToggle } from './ActiveToggle';

export function HolyDayFormScreen({ route }: ScreenProps<'HolyDayForm'>): ReactElement {
  const { t } = useTranslation();
  const holyDay = route.params?.holyDay;
  const today = useToday();
  const newId = useDocumentId();
  const saveHolyDay = useSaveContent(saveHolyDayContract, 'holyDays');
  const form = useForm({
    resolver: zodResolver(holyDayFieldsSchema),
    defaultValues: {
      name: holyDay?.name ?? '',
      gregorianDate: holyDay?.gregorianDate ?? '',
      active: holyDay?.active ?? true,
    },
  });

  return (
    <FormScreen
      title={t(holyDay ? 'staff.holyDays.edit' : 'staff.holyDays.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => saveHolyDay({ ...values, id: holyDay?.id ?? newId })}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('staff.holyDays.name')}
        autoCapitalize="words"
      />
      <FormDateField
        control={form.control}
        name="gregorianDate"
        label={t('staff.holyDays.date')}
        hint={t('staff.holyDays.dateHint')}
        minimumDate={today}
      />
      <ActiveToggle control={form.control} />
    </FormScreen>
  );
}
