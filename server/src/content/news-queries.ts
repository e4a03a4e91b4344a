import type { NewsItem } from '@chamberline/contract/content';
import {
  createListPage,
  getPageOffset,
  type ListPage,
  PAGE_SIZE,
} from '@chamberline/contract/lists';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { NotFoundError } from '../http/api-error';
import type { NewsRow } from './tables';

const PUBLIC_COLUMNS = ['id', 'title', 'publishedAt', 'sanitisedBody as body', 'url'] as const;

export function convertRowToNewsItem(row: Omit<NewsRow, 'sanitisedBody'>): NewsItem {
  return { ...row, publishedAt: row.publishedAt.toISOString() };
}

function selectPublishedNews(database: Database): SelectQueryBuilder<Tables, 'news', object> {
  return database.selectFrom('news').where('publishedAt', '<=', new Date());
}

export async function listPublishedNews(
  database: Database,
  page: number,
): Promise<ListPage<NewsItem>> {
  const publishedNews = selectPublishedNews(database);
  const [rows, { total }] = await Promise.all([
    publishedNews
      .select(PUBLIC_COLUMNS)
      .orderBy('publishedAt', 'desc')
      .orderBy('id')
      .limit(PAGE_SIZE)
      .offset(getPageOffset(page))
      .execute(),
    publishedNews.select(database.fn.countAll<number>().as('total')).executeTakeFirstOrThrow(),
  ]);
  return createListPage(rows.map(convertRowToNewsItem), page, total);
}

export async function getPublishedNewsItem(database: Database, id: string): Promise<NewsItem> {
  const row = await selectPublishedNews(database)
    .select(PUBLIC_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('News item'));
  return convertRowToNewsItem(row);
}
