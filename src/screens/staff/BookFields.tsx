import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormFields';
import type { Book } from '../../features/library/book';
import { MediaKeyField } from './MediaKeyField';

interface BookValues {
  title: string;
  author: string;
  description: string;
  coverKey: string;
  active: boolean;
}

export function getBookValues(book: Book | undefined): BookValues {
  return {
    title: book?.title ?? '',
    author: book?.author ?? '',
    description: book?.description ?? '',
    coverKey: book?.coverKey ?? '',
    active: book?.active ?? true,
  };
}

/** The fields that paid and free books share. */
export function BookFields<Values extends BookValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  const getFieldProps = (
    name: keyof BookValues,
  ): { control: typeof control; name: FieldPath<Values> } => ({
    control,
    name: name as FieldPath<Values>,
  });
  return (
    <>
      <FormTextField {...getFieldProps('title')} label={t('staff.books.bookTitle')} />
      <FormTextField
        {...getFieldProps('author')}
        label={t('staff.books.author')}
        autoCapitalize="words"
      />
      <FormTextField
        {...getFieldProps('description')}
        label={t('staff.books.description')}
        multiline
      />
      <MediaKeyField
        {...getFieldProps('coverKey')}
        label={t('common.optional', { label: t('staff.books.coverKey') })}
        hint={t('staff.books.coverKeyHint')}
      />
    </>
  );
}
