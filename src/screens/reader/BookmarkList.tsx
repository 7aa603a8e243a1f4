import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Touchable } from '../../components/Touchable';
import type { BookLocation, BookManifest } from '../../features/reader/bookFile';
import type { QueryState } from '../../hooks/queryState';
import { useDeleteBookmark, type LocatedBookmark } from '../../hooks/reader/useBookmarks';
import { spacing } from '../../theme/layout';
import { BookText } from './BookText';
import { LocationLabel } from './LocationLabel';

interface BookmarkListProps {
  manifest: BookManifest;
  bookmarks: QueryState<LocatedBookmark[]>;
  userId: string | null;
  onSelect: (location: BookLocation) => void;
  onClose: () => void;
}

export function BookmarkList({
  manifest,
  bookmarks,
  userId,
  onSelect,
  onClose,
}: BookmarkListProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteBookmark(userId);

  return (
    <List
      query={bookmarks}
      header={deletion.error && <ErrorBanner error={deletion.error} />}
      emptyState={
        <EmptyState
          icon={Bookmark}
          title={t('reader.bookmarks.emptyTitle')}
          message={t('reader.bookmarks.emptyMessage')}
          action={{ label: t('reader.bookmarks.emptyAction'), onPress: onClose }}
        />
      }
      renderItem={({ bookmark, location }) => (
        <Card style={styles.card}>
          <Touchable onPress={() => onSelect(location)} style={styles.passage}>
            <LocationLabel manifest={manifest} location={location} />
            <BookText text={bookmark.excerpt.trim().replace(/\n+/g, '\n')} numberOfLines={3} />
          </Touchable>
          <IconButton
            icon={Trash}
            label={t('reader.bookmarks.remove')}
            color="secondaryText"
            background={null}
            isDisabled={deletion.isPending && deletion.variables === bookmark}
            onPress={() => deletion.mutate(bookmark)}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  passage: { flex: 1, gap: spacing.xs },
});
