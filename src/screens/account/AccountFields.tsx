import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormFields';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from '../../components/inputProps';

type AccountFieldProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof FormTextField<Values, Output>>,
  'label'
>;

export function DisplayNameField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.displayName')}
      hint={t('account.fields.displayNameHint')}
      {...NAME_INPUT_PROPS}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return <FormTextField label={t('account.fields.email')} {...EMAIL_INPUT_PROPS} {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.password')}
      isPassword
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
