import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { BookLocation, BookManifest } from '../../features/reader/bookFile';
import type { QueryState } from '../../hooks/queryState';
import type { LocatedBookmark } from '../../hooks/reader/useBookmarks';
import type { PageStore } from '../../hooks/reader/useVisibleLocation';
import { BookmarkList } from './BookmarkList';
import { ContentsList } from './ContentsList';
import { ReaderPanel } from './ReaderPanel';

const SEGMENTS = ['contents', 'bookmarks'] as const;

interface ContentsPanelProps {
  isOpen: boolean;
  manifest: BookManifest;
  pageStore: PageStore;
  bookmarks: QueryState<LocatedBookmark[]>;
  userId: string | null;
  onSelect: (location: BookLocation) => void;
  onClose: () => void;
}

export function ContentsPanel({
  isOpen,
  manifest,
  pageStore,
  bookmarks,
  userId,
  onSelect,
  onClose,
}: ContentsPanelProps): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('contents');
  const segments = SEGMENTS.map((value) => ({ value, label: t(`reader.${value}.title`) }));

  return (
    <ReaderPanel
      isOpen={isOpen}
      onClose={onClose}
      header={<SegmentedControl segments={segments} value={segment} onChange={setSegment} />}
    >
      {segment === 'contents' ? (
        <ContentsList manifest={manifest} pageStore={pageStore} onSelect={onSelect} />
      ) : (
        <BookmarkList
          manifest={manifest}
          bookmarks={bookmarks}
          userId={userId}
          onSelect={onSelect}
          onClose={onClose}
        />
      )}
    </ReaderPanel>
  );
}
