import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../features/common/appError';
import { Checkbox } from './Checkbox';
import { DateField, type DateFieldProps } from './DateField';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A schema's messages are error codes; this translates the field's. */
function useFormField<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output>): ControllerRenderProps<Values> & { error?: string } {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorCode = fieldState.error?.message as ErrorCode | undefined;
  return { ...field, error: errorCode && t(`errors.${errorCode}`, t('errors.invalidInput')) };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> & TextFieldProps): ReactElement {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...fieldProps}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'>): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  return <DateField value={value} onChange={onChange} error={error} {...fieldProps} />;
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FormFieldProps<Values, Output> & Pick<ComponentProps<typeof Checkbox>, 'label'>): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  return <Checkbox label={label} isChecked={value} onChange={onChange} error={error} />;
}
