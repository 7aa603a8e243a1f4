import BookOpen from 'lucide-react-native/icons/book-open';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { BookCover } from '../../components/library/BookCover';
import { ListRow } from '../../components/ListRow';
import { StockBadge } from '../../components/orders/StockBadge';
import { Sheet } from '../../components/Sheet';
import type { Book } from '../../features/library/book';
import { useFormatPrice } from '../../hooks/orders/useFormatPrice';
import type { ScreenProps } from '../../navigation/routes';
import { CONTENT_COLLECTIONS } from '../../services/firebase/staffContent';
import type { ContentDescription } from './ContentCard';
import { ContentListScreen } from './ContentListScreen';

const COVER_WIDTH = 52;

export function StaffBooksScreen({ navigation }: ScreenProps<'StaffBooks'>): ReactElement {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const [isKindSheetOpen, setIsKindSheetOpen] = useState(false);

  function describeBook(book: Book): ContentDescription {
    const leading = <BookCover book={book} width={COVER_WIDTH} />;
    if (book.kind === 'free') {
      const version = t('staff.books.freeVersion', { version: book.version });
      return { title: book.title, details: [book.author, version], leading };
    }
    return {
      title: book.title,
      details: [book.author, formatPrice(book.priceTry)],
      leading,
      badge: <StockBadge stock={book.stock} showsCount />,
    };
  }

  function editBook(book: Book): void {
    if (book.kind === 'paid') {
      navigation.navigate('PaidBookForm', { book });
    } else {
      navigation.navigate('FreeBookForm', { book });
    }
  }

  function addBook(routeName: 'PaidBookForm' | 'FreeBookForm'): void {
    setIsKindSheetOpen(false);
    navigation.navigate(routeName);
  }

  return (
    <>
      <ContentListScreen
        content={CONTENT_COLLECTIONS.books}
        icon={BookOpen}
        describeItem={describeBook}
        onAdd={() => setIsKindSheetOpen(true)}
        onEdit={editBook}
      />
      <Sheet
        isOpen={isKindSheetOpen}
        title={t('staff.books.add')}
        onClose={() => setIsKindSheetOpen(false)}
      >
        <Card hasRows>
          <ListRow
            icon={ShoppingBag}
            title={t('staff.books.paid')}
            subtitle={t('staff.books.paidHint')}
            onPress={() => addBook('PaidBookForm')}
          />
          <ListRow
            icon={BookOpen}
            title={t('staff.books.free')}
            subtitle={t('staff.books.freeHint')}
            onPress={() => addBook('FreeBookForm')}
          />
        </Card>
      </Sheet>
    </>
  );
}
