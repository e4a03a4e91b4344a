import type { ListPage } from '@chamberline/contract/lists';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CellRendererProps,
  FlatList,
  type FlatListProps,
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { Button, Column } from '@/components/ui';
import type { PagedQuery } from '@/lib/query/paged-query';
import { space } from '@/theme';
import { columnStyles } from './column-styles';
import { useRefreshControl } from './use-refresh-control';

const MOUNTED_SCREEN_COUNT = 7;

type AnyPagedQuery = PagedQuery<ListPage<unknown>>;

export function LoadMoreButton({ query }: { query: AnyPagedQuery }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="plain"
      label={t('common.loadMore')}
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

/** A browser measures the cells of a covered screen as empty, which would lose the scroll offset. */
function ListCell({
  onLayout,
  onFocusCapture,
  style,
  children,
}: CellRendererProps<unknown>): ReactNode {
  return (
    <View
      {...{ style, onFocusCapture }}
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
    >
      {children}
    </View>
  );
}

/** A browser also reports offset 0 in a scroll event that arrives after the screen is covered. */
function renderScrollView({
  onScroll,
  ...scrollViewProps
}: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...scrollViewProps}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}

interface CardListProps<Item> extends Pick<FlatListProps<Item>, 'inverted' | 'keyExtractor'> {
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  empty: ReactNode;
  header?: ReactNode;
  /** Loads this query's next page near the end of the list. */
  query?: AnyPagedQuery;
  /** The list scrolls to its start when this changes. */
  scrollResetKey?: string;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list of cards in the centred column. */
export function CardList<Item>({
  items,
  renderCard,
  empty,
  header,
  query,
  scrollResetKey,
  onRefresh,
  ...listProps
}: CardListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function loadNextPage(): void {
    // After a failure the user retries with the button, so that an outage is not polled.
    if (query?.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlatList
      {...listProps}
      ref={listRef}
      data={items}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      CellRendererComponent={ListCell}
      renderScrollComponent={renderScrollView}
      ListHeaderComponent={<Column gap="md">{header}</Column>}
      ListEmptyComponent={
        <Column gap="section" style={styles.card}>
          {empty}
        </Column>
      }
      ListFooterComponent={query && items.length > 0 ? <LoadMoreButton query={query} /> : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      windowSize={MOUNTED_SCREEN_COUNT}
      initialNumToRender={6}
      automaticallyAdjustKeyboardInsets={!listProps.inverted}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        columnStyles.scrollContent,
        styles.content,
        listProps.inverted && styles.invertedContent,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  invertedContent: { flexGrow: 1, justifyContent: 'flex-end' },
  card: { paddingTop: space.md },
});
