import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '../../components/FormFields';

/** The path of a file on the media host, typed without the keyboard's corrections. */
export function MediaKeyField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactElement {
  return <FormTextField autoCapitalize="none" autoCorrect={false} inputMode="url" {...props} />;
}
