import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { listContentStyle } from '@/components/ui/screen-body';
import { CardSkeleton, ListSkeleton } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import type { LiveListResult } from '@/hooks/live-queries/use-live-query';
import { useIsOnline } from '@/hooks/session/use-session-state';
import { useTheme } from '@/hooks/use-theme';
import type { Identified } from '@/lib/live-queries/live-query';

import { LiveStatusView } from './live-status-view';

interface LiveListProps<Item> {
  result: LiveListResult<Item>;
  renderItem: ListRenderItem<Item>;
  empty: ReactElement;
  header?: ReactElement;
  /** `cards` are spaced apart. `rows` touch, and each wraps itself in a `ListGroupItem`. */
  layout?: 'cards' | 'rows';
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A paged list with pull to refresh and every state of its live query. Its screen sets `scrollable={false}`. */
export function LiveList<Item extends Identified>({
  result: { status, items, hasMore, loadMore, refresh },
  renderItem,
  empty,
  header,
  layout = 'cards',
}: LiveListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  // Outbox items can be listed before the query has any result.
  const isIncomplete = hasMore || (items.length > 0 && status !== 'ready');

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      contentContainerStyle={listContentStyle}
      keyboardShouldPersistTaps="handled"
      // The default anchors the first visible item, which hides a new item above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      ItemSeparatorComponent={layout === 'cards' ? CardSeparator : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <LiveStatusView
          status={status}
          onRetry={refresh}
          empty={empty}
          skeleton={layout === 'cards' ? <CardSkeleton /> : <ListSkeleton />}
        />
      }
      ListFooterComponent={
        <>
          {isOnline && hasMore && (
            <ActivityIndicator aria-label="Loading more" color={colors.brand} style={styles.footer} />
          )}
          {!isOnline && isIncomplete && (
            <Notice
              inline
              icon="cloud-off"
              message="The rest will load when you’re back online."
              style={styles.footer}
            />
          )}
        </>
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.brand}
          colors={[colors.brand]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  footer: { padding: spacing.lg },
});
