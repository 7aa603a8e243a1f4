import { FlashList } from '@shopify/flash-list';
import ListIcon from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { BookLocation, BookManifest, ContentsEntry } from '../../features/reader/bookFile';
import { findContentsEntry } from '../../features/reader/position';
import { useVisibleLocation, type PageStore } from '../../hooks/reader/useVisibleLocation';
import { useTheme } from '../../hooks/useTheme';
import { radii, SCREEN_MARGIN, spacing } from '../../theme/layout';
import { fonts } from '../../theme/typography';
import { BookText } from './BookText';
import { PercentLabel } from './LocationLabel';

const MAX_INDENTED_DEPTH = 3;

// The list opens with this many entries above the current one.
const LEADING_ENTRY_COUNT = 3;

interface ContentsListProps {
  manifest: BookManifest;
  pageStore: PageStore;
  onSelect: (location: BookLocation) => void;
}

export function ContentsList({ manifest, pageStore, onSelect }: ContentsListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const location = useVisibleLocation(pageStore);
  const { contents } = manifest;
  const currentEntry = findContentsEntry(contents, location);
  const currentIndex = contents.findIndex((entry) => entry === currentEntry);

  function renderEntry(entry: ContentsEntry): ReactElement {
    const { title, depth, chapterIndex, characterOffset } = entry;
    const isCurrent = entry === currentEntry;
    const rowStyle = {
      paddingLeft: spacing.lg * (1 + Math.min(depth, MAX_INDENTED_DEPTH)),
      backgroundColor: isCurrent ? colors.brandTint : 'transparent',
    };
    return (
      <Touchable
        onPress={() => onSelect({ chapterIndex, characterOffset })}
        style={[styles.row, rowStyle]}
      >
        <Column isFlexible>
          <BookText text={title} numberOfLines={3} style={depth === 0 && styles.chapter} />
          {isCurrent && (
            <Text variant="captionStrong" color="brandText">
              {t('reader.contents.current')}
            </Text>
          )}
        </Column>
        <PercentLabel manifest={manifest} location={entry} />
      </Touchable>
    );
  }

  if (contents.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon={ListIcon}
          title={t('reader.contents.emptyTitle')}
          message={t('reader.contents.emptyMessage')}
        />
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={contents}
      renderItem={({ item }) => renderEntry(item)}
      initialScrollIndex={Math.max(0, currentIndex - LEADING_ENTRY_COUNT)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  chapter: { fontFamily: fonts.serifStrong },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.field,
  },
});
