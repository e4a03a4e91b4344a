import type { ChamberEvent, NewsItem } from '@chamberline/contract/content';
import type { ListPage } from '@chamberline/contract/lists';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchEvent, fetchEvents, fetchNews, fetchNewsItem } from '../api/content';
import { mergePages, PAGED_QUERY, type PagedQuery } from '../query/paged-query';
import { PERSISTED_QUERY } from '../query/query-persistence';
import type { QueryState } from '../query/query-state';
import { useCurrentMinute } from './use-current-minute';

const MAX_CONTENT_AGE_MS = 24 * 60 * 60_000;

function useContentList<Item extends { id: string }>(
  kind: 'events' | 'news',
  fetchPage: (page: number) => Promise<ListPage<Item>>,
): PagedQuery<ListPage<Item>> {
  const query = useInfiniteQuery({
    ...PAGED_QUERY,
    ...PERSISTED_QUERY,
    queryKey: [kind],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    select: mergePages<ListPage<Item>>,
  });
  const isExpired = useCurrentMinute() - query.dataUpdatedAt > MAX_CONTENT_AGE_MS;
  return { ...query, data: isExpired ? undefined : query.data };
}

/** A list holds whole records, so its cache serves a detail screen offline. */
function useContentItem<Item extends { id: string }>(
  kind: 'events' | 'news',
  id: string,
  list: PagedQuery<ListPage<Item>>,
  fetchItem: (id: string) => Promise<Item>,
): QueryState<Item> {
  const query = useQuery({ queryKey: [kind, id], queryFn: () => fetchItem(id) });
  return { ...query, data: query.data ?? list.data?.items.find((item) => item.id === id) };
}

export function useEvents(): PagedQuery<ListPage<ChamberEvent>> {
  const { data, ...query } = useContentList('events', fetchEvents);
  const currentMinute = useCurrentMinute();
  // A cached list can hold events that have ended since.
  const hasNotEnded = (event: ChamberEvent): boolean => Date.parse(event.endsAt) >= currentMinute;
  return { ...query, data: data && { ...data, items: data.items.filter(hasNotEnded) } };
}

export function useNews(): PagedQuery<ListPage<NewsItem>> {
  return useContentList('news', fetchNews);
}

export function useEvent(id: string): QueryState<ChamberEvent> {
  return useContentItem('events', id, useEvents(), fetchEvent);
}

export function useNewsItem(id: string): QueryState<NewsItem> {
  return useContentItem('news', id, useNews(), fetchNewsItem);
}
