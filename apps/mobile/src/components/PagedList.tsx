import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '@/theme';
import { floatingButtonClearance } from './buttons/AddButton';
import { ErrorState } from './feedback/EmptyState';
import { Fill, Stack } from './layout';
import { keyboardWhileScrolling } from './Screen';
import { Skeleton } from './feedback/Skeleton';
import { Pinned } from './textSize';

export interface Paged<Item> {
  /** Undefined until the first page has been read. */
  items: Item[] | undefined;
  /** Changes with the search or the filters, and the list then starts from its top. */
  subject?: string;
  error: unknown;
  hasMore?: boolean;
  loadMore?: () => void;
  retry: () => void;
}

interface Props<Item> {
  list: Paged<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  empty: ReactElement;
  /** Stays above the list: a search field, filters. */
  toolbar?: ReactNode;
  /** Scrolls away with the list. */
  header?: ReactNode;
  /** For rows that are not cards, and so need no gap. */
  dense?: boolean;
}

const Gap = () => <View style={styles.gap} />;

export function PagedList<Item>(props: Props<Item>) {
  const { list, renderItem, keyOf, empty, toolbar, header, dense } = props;
  const failure = list.error ? <ErrorState error={list.error} onRetry={list.retry} /> : null;
  const nextPage = list.hasMore ? <Skeleton cards={1} /> : null;
  const rows = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    rows.current?.scrollToTop({ animated: false });
  }, [list.subject]);
  return (
    <Fill>
      {toolbar && (
        <Stack gap="xs" style={styles.toolbar}>
          <Pinned>{toolbar}</Pinned>
        </Stack>
      )}
      <FlashList
        ref={rows}
        data={list.items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        ItemSeparatorComponent={dense ? undefined : Gap}
        ListHeaderComponent={
          header ? <Stack style={!dense && styles.header}>{header}</Stack> : null
        }
        ListEmptyComponent={failure ? null : list.items ? empty : <Skeleton />}
        ListFooterComponent={<View style={styles.footer}>{failure ?? nextPage}</View>}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        // Otherwise a row saved at the top would appear above the visible part.
        maintainVisibleContentPosition={{ disabled: true }}
        {...keyboardWhileScrolling}
        contentContainerStyle={toolbar ? styles.underToolbar : styles.content}
      />
    </Fill>
  );
}

const styles = StyleSheet.create({
  toolbar: { ...column, padding: space.lg, paddingBottom: space.sm },
  content: { ...column, padding: space.lg },
  underToolbar: { ...column, padding: space.lg, paddingTop: space.sm },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md, paddingBottom: floatingButtonClearance - space.xl },
  gap: { height: space.md },
});
