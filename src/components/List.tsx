import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ListQueryState } from '../hooks/queryState';
import { useTheme } from '../hooks/useTheme';
import { SCREEN_MARGIN, spacing } from '../theme/layout';
import { QueryBanner, QueryView } from './QueryView';
import { ScrollBody } from './Screen';
import { CardSkeleton } from './Skeleton';
import { Column } from './Stack';

interface ListProps<Item> {
  query: ListQueryState<Item>;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  /** One row's skeleton. */
  skeleton?: ReactNode;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  gap?: keyof typeof spacing;
  /** The list returns to its top when this changes: pass the search text or the filter. */
  scrollResetKey?: unknown;
  /** The row that is at the top when the list mounts. */
  initialIndex?: number;
}

/** A paged list with its loading, empty, failed and offline states. */
export function List<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton = <CardSkeleton />,
  header,
  gap = 'md',
  scrollResetKey,
  initialIndex,
}: ListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const list = useRef<FlashListRef<Item>>(null);
  const appliedResetKey = useRef(scrollResetKey);

  useEffect(() => {
    if (scrollResetKey !== appliedResetKey.current) {
      appliedResetKey.current = scrollResetKey;
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrollResetKey]);

  if (!query.data?.length) {
    const skeletons = (
      <>
        {skeleton}
        {skeleton}
        {skeleton}
      </>
    );
    return (
      <ScrollBody>
        {header}
        <QueryView query={query} skeleton={skeletons}>
          {() => emptyState}
        </QueryView>
      </ScrollBody>
    );
  }
  // A page that fails to load must not look like the end of the list.
  const nextPageState = query.error ? (
    <QueryBanner query={query} />
  ) : (
    <ActivityIndicator color={colors.brandText} />
  );
  return (
    <FlashList
      ref={list}
      data={query.data}
      initialScrollIndex={initialIndex}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: spacing[gap] }}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        header || query.error ? (
          <Column gap="md" style={styles.header}>
            {header}
            <QueryBanner query={query} />
          </Column>
        ) : null
      }
      ListFooterComponent={query.hasMore ? nextPageState : null}
      onEndReached={query.hasMore && !query.error ? query.loadMore : undefined}
      // Otherwise an item added at the top appears above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
});
