import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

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
  row: (item: T, index: number) => ReactNode;
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  paging?: Paging;
};

export function PagedList<T extends { id: string }>({ items, row, empty, header, footer, paging }: ListProps<T>) {
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <>{row(item, index)}</>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={items ? empty : null}
      initialNumToRender={FIRST_SCREEN}
      windowSize={5}
      onEndReached={() => paging?.showMore(items?.length ?? 0)}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="pb-24"
    />
  );
}
