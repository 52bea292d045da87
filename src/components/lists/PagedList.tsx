import { dequal } from 'dequal';
import { memo, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { FlatList } from 'react-native';

import { ScrollDirection } from '../layout/scrollDirection';

const FIRST_PAGE = 24;
const FIRST_SCREEN = 8;

export type Paging = { limit: number; showMore: (loaded: number) => void };

/** The limit doubles, so scrolling through a long list reads each row about twice. */
export function usePaging(): Paging {
  const [limit, setLimit] = useState(FIRST_PAGE);
  return { limit, showMore: (loaded) => loaded >= limit && setLimit(2 * limit) };
}

export type ListProps<T> = {
  /** Undefined while loading. */
  items: T[] | undefined;
  row: (item: T) => ReactNode;
  /** Above a row, such as the name of the group that it opens. */
  heading?: (item: T, previous: T | undefined) => ReactNode;
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  paging?: Paging;
  /** For a list whose header takes half the screen. */
  hasTallHeader?: boolean;
};

type RowProps<T> = { item: T; row: (item: T) => ReactNode };

// A new entry shifts the others down, and the cache then gives equal copies of them.
const ListItem = memo(
  function ListItem<T>({ item, row }: RowProps<T>) {
    return row(item);
  },
  (last, next) => last.row === next.row && dequal(last.item, next.item),
) as <T>(props: RowProps<T>) => ReactNode;

export function PagedList<T extends { id: string }>({
  items,
  row,
  heading,
  empty,
  header,
  footer,
  paging,
  hasTallHeader,
}: ListProps<T>) {
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <>
          {heading?.(item, items?.[index - 1])}
          <ListItem item={item} row={row} />
        </>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={items ? empty : null}
      initialNumToRender={hasTallHeader ? FIRST_SCREEN - 3 : FIRST_SCREEN}
      maxToRenderPerBatch={5}
      windowSize={3}
      onEndReached={() => paging?.showMore(items?.length ?? 0)}
      onEndReachedThreshold={1}
      onScroll={useContext(ScrollDirection).onScroll}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="pb-24"
    />
  );
}
