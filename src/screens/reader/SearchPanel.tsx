import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { NoResultsState } from '../../components/NoResultsState';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import type { BookLocation } from '../../features/reader/bookFile';
import { isSearchable, type SearchResult } from '../../features/reader/search';
import { useBookSearch } from '../../hooks/reader/useBookSearch';
import { useReaderAppearance } from '../../hooks/reader/useReaderAppearance';
import type { StoredBook } from '../../services/openBook';
import { BookText } from './BookText';
import { LocationLabel } from './LocationLabel';
import { ReaderPanel } from './ReaderPanel';

interface SearchPanelProps {
  isOpen: boolean;
  book: StoredBook;
  onSelect: (location: BookLocation, highlightLength: number) => void;
  onClose: () => void;
}

/** Reopens at the result that was opened last, so that the user can go through them one by one. */
export function SearchPanel({ isOpen, book, onSelect, onClose }: SearchPanelProps): ReactElement {
  const { t } = useTranslation();
  const { theme } = useReaderAppearance();
  const [query, setQuery] = useState('');
  // Keeps typing responsive while the results render.
  const searchedQuery = useDeferredValue(query);
  const results = useBookSearch(book.download, searchedQuery, isOpen);
  const [selectedResult, setSelectedResult] = useState<SearchResult | null>(null);
  const selectedIndex = results.data?.findIndex(({ id }) => id === selectedResult?.id) ?? -1;
  const count = results.data?.length ?? 0;

  function selectResult(result: SearchResult): void {
    setSelectedResult(result);
    onSelect(result.location, result.length);
  }

  function changeQuery(text: string): void {
    setSelectedResult(null);
    setQuery(text);
  }

  function renderResult(result: SearchResult): ReactElement {
    return (
      <Card onPress={() => selectResult(result)}>
        <LocationLabel manifest={book.manifest} location={result.location} />
        <BookText text={result.matchedText}>
          {result.textBefore}
          <NativeText style={{ backgroundColor: theme.highlightColor }}>
            {result.matchedText}
          </NativeText>
          {result.textAfter}
        </BookText>
      </Card>
    );
  }

  return (
    <ReaderPanel
      isOpen={isOpen}
      onClose={onClose}
      header={
        <SearchField
          label={t('reader.search.title')}
          value={query}
          onChangeText={changeQuery}
          autoFocus={query === ''}
        />
      }
    >
      <List
        query={results}
        scrollResetKey={searchedQuery}
        initialIndex={selectedIndex > 0 ? selectedIndex : undefined}
        renderItem={renderResult}
        header={
          count > 0 && (
            <Text accessibilityLiveRegion="polite" variant="captionStrong" color="secondaryText">
              {t(results.hasMore ? 'reader.search.firstResults' : 'reader.search.resultCount', {
                count,
              })}
            </Text>
          )
        }
        emptyState={
          isSearchable(searchedQuery) ? (
            <NoResultsState onClear={() => changeQuery('')} />
          ) : (
            <EmptyState
              icon={Search}
              title={t('reader.search.hintTitle')}
              message={t('reader.search.hintMessage')}
            />
          )
        }
      />
    </ReaderPanel>
  );
}
