import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function ReadingNotFound(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('readings.detail.notFoundTitle')}
      message={t('readings.detail.notFoundMessage')}
      action={{
        label: t('readings.detail.notFoundAction'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Readings' }, { pop: true }),
      }}
    />
  );
}
