import { getNextPage, type ListPage } from '@chamberline/contract/lists';
import type { InfiniteData } from '@tanstack/react-query';
import type { QueryState } from './query-state';

/** An infinite query whose data is its first page, holding the items of all loaded pages. */
export interface PagedQuery<Page extends ListPage<unknown>> extends QueryState<Page> {
  isPlaceholderData: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export const PAGED_QUERY = { initialPageParam: 1, getNextPageParam: getNextPage };

export type ListItem = { id: string } | { name: string };

export function getItemKey(item: ListItem): string {
  return 'id' in item ? item.id : item.name;
}

export function mergePages<Page extends ListPage<ListItem>>({ pages }: InfiniteData<Page>): Page {
  // A write between two page requests can move an item onto both pages.
  const allItems = pages.flatMap((page) => page.items);
  const itemsByKey = new Map(allItems.map((item) => [getItemKey(item), item]));
  return { ...pages[0], items: [...itemsByKey.values()] } as Page;
}
