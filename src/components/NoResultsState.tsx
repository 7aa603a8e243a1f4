import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoResultsState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
      action={{ label: t('common.clearSearch'), onPress: onClear }}
    />
  );
}
