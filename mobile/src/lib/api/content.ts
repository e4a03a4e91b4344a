import {
  type ChamberEvent,
  eventListSchema,
  eventSchema,
  type NewsItem,
  newsItemSchema,
  newsListSchema,
} from '@chamberline/contract/content';
import type { ListPage } from '@chamberline/contract/lists';
import { sendRequest } from './http-client';

export function fetchEvents(page: number): Promise<ListPage<ChamberEvent>> {
  return sendRequest(eventListSchema, { url: '/events', params: { page } });
}

export function fetchEvent(id: string): Promise<ChamberEvent> {
  return sendRequest(eventSchema, { url: `/events/${encodeURIComponent(id)}` });
}

export function fetchNews(page: number): Promise<ListPage<NewsItem>> {
  return sendRequest(newsListSchema, { url: '/news', params: { page } });
}

export function fetchNewsItem(id: string): Promise<NewsItem> {
  return sendRequest(newsItemSchema, { url: `/news/${encodeURIComponent(id)}` });
}
