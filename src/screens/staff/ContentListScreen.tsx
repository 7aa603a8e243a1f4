import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { IconGlyph } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { NoResultsState } from '../../components/NoResultsState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useContentList } from '../../hooks/staff/useContentList';
import type { CONTENT_COLLECTIONS, ContentCollection } from '../../services/firebase/staffContent';
import { ContentCard, type ContentDescription } from './ContentCard';

interface ContentListScreenProps<Item> {
  content: ContentCollection<Item> & { name: keyof typeof CONTENT_COLLECTIONS };
  icon: IconGlyph;
  describeItem: (item: Item) => ContentDescription;
  onAdd: () => void;
  onEdit: (item: Item) => void;
  /** Drawn above the rows. */
  children?: ReactNode;
}

/** The searchable, paged list that every kind of staff content shares. */
export function ContentListScreen<Item extends { id: string; active: boolean }>({
  content,
  icon,
  describeItem,
  onAdd,
  onEdit,
  children,
}: ContentListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const getSearchableText = useCallback(
    (item: Item) => {
      const { title, details } = describeItem(item);
      return [title, ...details].join(' ');
    },
    [describeItem],
  );
  const items = useContentList(content, searchText, getSearchableText);
  const addLabel = t(`staff.${content.name}.add`);

  const header = (
    <>
      <ScreenHeader title={t(`staff.${content.name}.title`)}>
        <IconButton
          icon={Plus}
          label={addLabel}
          color="textOnBrand"
          background="brand"
          onPress={onAdd}
        />
      </ScreenHeader>
      <SearchField
        label={t(`staff.${content.name}.search`)}
        value={searchText}
        onChangeText={setSearchText}
      />
    </>
  );
  const emptyState = searchText ? (
    <NoResultsState onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon={icon}
      title={t(`staff.${content.name}.empty`)}
      message={t('staff.emptyMessage')}
      action={{ label: addLabel, onPress: onAdd }}
    />
  );

  return (
    <Screen header={header} hasList>
      <List
        query={items}
        header={searchText ? null : children}
        renderItem={(item) => (
          <ContentCard
            {...describeItem(item)}
            isActive={item.active}
            onPress={() => onEdit(item)}
          />
        )}
        emptyState={emptyState}
        scrollResetKey={searchText}
      />
    </Screen>
  );
}
