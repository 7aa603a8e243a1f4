import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { BookManifest } from '../../features/reader/bookFile';
import type { VisiblePage } from '../../features/reader/pageMessages';
import { countPagesLeft, isEndPage } from '../../features/reader/visiblePage';
import type { PageStore } from '../../hooks/reader/useVisibleLocation';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { PercentLabel } from './LocationLabel';

// The margin of the text in the WebView.
const PAGE_MARGIN = 26;

interface PageFooterProps {
  manifest: BookManifest;
  pageStore: PageStore;
  /** The footer keeps its height while it is empty. */
  isEmpty: boolean;
  /** Replaces the count of pages. */
  returnButton: ReactNode;
}

export function PageFooter({
  manifest,
  pageStore,
  isEmpty,
  returnButton,
}: PageFooterProps): ReactElement {
  const { t } = useTranslation();
  const page = useStore(pageStore);

  function describePagesLeft(visiblePage: VisiblePage): string {
    if (isEndPage(manifest, visiblePage)) {
      return '';
    }
    const count = countPagesLeft(manifest, visiblePage);
    return count === 0 ? t('reader.lastPage') : t('reader.pagesLeft', { count });
  }

  return (
    <Row gap="md" justify="space-between" style={styles.footer}>
      {page && !isEmpty && (
        <>
          {returnButton ?? (
            <Text
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.pagesLeft}
            >
              {describePagesLeft(page)}
            </Text>
          )}
          <PercentLabel manifest={manifest} location={page.anchor} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { height: MIN_TOUCH_SIZE + spacing.md, paddingHorizontal: PAGE_MARGIN },
  pagesLeft: { flexShrink: 1 },
});
