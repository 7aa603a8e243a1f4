import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormFields';
import { EMAIL_INPUT_PROPS, PHONE_INPUT_PROPS } from '../../components/inputProps';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CardSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { FoundationSettings } from '../../features/foundation/foundationSettings';
import {
  foundationFieldsSchema,
  saveFoundationSettingsContract,
} from '../../features/staff/contentContracts';
import { useSaveContent } from '../../hooks/staff/useSaveContent';
import { useFoundationSettings } from '../../hooks/useFoundationSettings';
import { spacing } from '../../theme/layout';

/** Larger than a `SectionTitle`, which would look like a field's label. */
function FormSectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="heading" color="brandText" style={styles.sectionTitle}>
      {title}
    </Text>
  );
}

function FoundationForm({ settings }: { settings: FoundationSettings }): ReactElement {
  const { t } = useTranslation();
  const saveSettings = useSaveContent(saveFoundationSettingsContract, 'foundationSettings');
  const form = useForm({
    resolver: zodResolver(foundationFieldsSchema),
    // The device's saved copy can be older than the server's, which then replaces untouched fields.
    values: settings,
    resetOptions: { keepDirtyValues: true },
  });
  const getFieldProps = (
    name: keyof FoundationSettings,
  ): { control: typeof form.control; name: typeof name; label: string } => ({
    control: form.control,
    name,
    label: t(`staff.foundation.${name}`),
  });

  return (
    <FormScreen
      title={t('staff.foundation.title')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveSettings}
    >
      <Text color="secondaryText">{t('staff.foundation.introduction')}</Text>
      <FormTextField {...getFieldProps('name')} autoCapitalize="words" />
      <FormTextField {...getFieldProps('registrationNumber')} inputMode="numeric" />
      <FormSectionTitle title={t('staff.foundation.contactSection')} />
      <FormTextField {...getFieldProps('address')} autoComplete="street-address" multiline />
      <FormTextField {...getFieldProps('phone')} {...PHONE_INPUT_PROPS} />
      <FormTextField
        {...getFieldProps('email')}
        hint={t('staff.foundation.emailHint')}
        {...EMAIL_INPUT_PROPS}
      />
      <FormSectionTitle title={t('staff.foundation.salesSection')} />
      <FormTextField {...getFieldProps('returnCarrier')} autoCapitalize="words" />
      <FormTextField
        {...getFieldProps('paymentInstructions')}
        hint={t('staff.foundation.paymentInstructionsHint')}
        multiline
      />
    </FormScreen>
  );
}

export function FoundationFormScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useFoundationSettings();
  if (settings.data) {
    return <FoundationForm settings={settings.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('staff.foundation.title')} />}>
      <QueryView query={settings} skeleton={<CardSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
