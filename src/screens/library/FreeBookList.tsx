import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { useFreeBooks } from '../../hooks/library/useFreeBooks';
import { FreeBookCard, FreeBookCardSkeleton } from './FreeBookCard';

export function FreeBookList({ onBrowseStore }: { onBrowseStore: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <List
      query={useFreeBooks()}
      renderItem={(book) => <FreeBookCard book={book} />}
      skeleton={<FreeBookCardSkeleton />}
      emptyState={
        <EmptyState
          icon={BookOpen}
          title={t('library.emptyTitle')}
          message={t('library.emptyMessage')}
          action={{ label: t('library.browseStore'), onPress: onBrowseStore }}
        />
      }
    />
  );
}
