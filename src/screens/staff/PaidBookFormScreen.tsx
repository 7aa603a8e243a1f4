import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormFields';
import { savePaidBookContract } from '../../features/staff/contentContracts';
import { paidBookFormSchema } from '../../features/staff/contentForms';
import { useFormatPrice } from '../../hooks/orders/useFormatPrice';
import { useSaveContent } from '../../hooks/staff/useSaveContent';
import { useDocumentId } from '../../hooks/useDocumentId';
import type { ScreenProps } from '../../navigation/routes';
import { ActiveToggle } from './ActiveToggle';
import { BookFields, getBookValues } from './BookFields';

export function PaidBookFormScreen({ route }: ScreenProps<'PaidBookForm'>): ReactElement {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const book = route.params?.book;
  const editId = useDocumentId();
  const saveBook = useSaveContent(savePaidBookContract, 'books');
  const form = useForm({
    resolver: zodResolver(paidBookFormSchema),
    defaultValues: {
      ...getBookValues(book),
      priceTry: book ? formatPrice(book.priceTry) : '',
      stock: book ? String(book.stock) : '',
    },
  });

  return (
    <FormScreen
      title={t(book ? 'staff.books.edit' : 'staff.books.paid')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={({ stock, ...values }) =>
        saveBook({
          ...values,
          id: book?.id ?? editId,
          editId,
          stockChange: stock - (book?.stock ?? 0),
        })
      }
    >
      <BookFields control={form.control} />
      <FormTextField
        control={form.control}
        name="priceTry"
        label={t('staff.books.price')}
        hint={t('staff.books.priceHint')}
        inputMode="decimal"
      />
      <FormTextField
        control={form.control}
        name="stock"
        label={t('staff.books.stock')}
        hint={t('staff.books.stockHint')}
        inputMode="numeric"
      />
      <ActiveToggle control={form.control} />
    </FormScreen>
  );
}
