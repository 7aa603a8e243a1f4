import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormFields';
import { saveFreeBookContract } from '../../features/staff/contentContracts';
import { freeBookFormSchema } from '../../features/staff/contentForms';
import { useSaveContent } from '../../hooks/staff/useSaveContent';
import { useDocumentId } from '../../hooks/useDocumentId';
import type { ScreenProps } from '../../navigation/routes';
import { ActiveToggle } from './ActiveToggle';
import { BookFields, getBookValues } from './BookFields';
import { MediaKeyField } from './MediaKeyField';

export function FreeBookFormScreen({ route }: ScreenProps<'FreeBookForm'>): ReactElement {
  const { t } = useTranslation();
  const book = route.params?.book;
  const newId = useDocumentId();
  const saveBook = useSaveContent(saveFreeBookContract, 'books');
  const form = useForm({
    resolver: zodResolver(freeBookFormSchema),
    defaultValues: {
      ...getBookValues(book),
      fileKey: book?.fileKey ?? '',
      licence: book?.licence ?? '',
    },
  });

  return (
    <FormScreen
      title={t(book ? 'staff.books.edit' : 'staff.books.free')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => saveBook({ ...values, id: book?.id ?? newId })}
    >
      <BookFields control={form.control} />
      <MediaKeyField
        control={form.control}
        name="fileKey"
        label={t('staff.books.fileKey')}
        hint={t('staff.books.fileKeyHint')}
      />
      <FormTextField
        control={form.control}
        name="licence"
        label={t('staff.books.licence')}
        hint={t('staff.books.licenceHint')}
      />
      <ActiveToggle control={form.control} />
    </FormScreen>
  );
}
