import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormScreen } from '../../components/FormScreen';
import { createLastFieldProps } from '../../components/inputProps';
import { Text } from '../../components/Text';
import { emailSchema } from '../../features/common/schemas';
import { EmailField } from './AccountFields';

const emailFormSchema = z.object({ email: emailSchema });

interface EmailFormProps {
  title: string;
  introduction: string;
  submitLabel: string;
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

/** A screen that asks for the address to send something to. */
export function EmailForm({
  title,
  introduction,
  submitLabel,
  initialEmail,
  onSubmit,
}: EmailFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={submitLabel}
      onSubmit={({ email }) => onSubmit(email)}
      confirmsDiscard={false}
    >
      {(submitForm) => (
        <>
          <Text color="secondaryText">{introduction}</Text>
          <EmailField control={form.control} name="email" {...createLastFieldProps(submitForm)} />
        </>
      )}
    </FormScreen>
  );
}
