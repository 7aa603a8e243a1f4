import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Book } from '../../features/library/book';
import { Card } from '../Card';
import { Text } from '../Text';

export function BookDescription({ book }: { book: Book }): ReactElement | null {
  const { t } = useTranslation();
  return book.description === '' ? null : (
    <Card>
      <Text role="heading" variant="heading">
        {t('library.about')}
      </Text>
      <Text color="secondaryText">{book.description}</Text>
    </Card>
  );
}
