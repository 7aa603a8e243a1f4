import { useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

export function MissingBookState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={BookX}
      title={t('library.missingTitle')}
      message={t('library.missingMessage')}
      action={{
        label: t('library.backToLibrary'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Library', merge: true }, { pop: true }),
      }}
    />
  );
}
