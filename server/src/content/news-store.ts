import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { type NewsRecord, newsRecordSchema } from '@chamberline/contract/office/content';
import { sql } from 'kysely';
import type { RecordStore } from '../records/record-store';
import { deleteRows, listRowIds, upsertRows } from './content-rows';
import { sanitiseNewsHtml } from './news-html';
import { convertRowToNewsItem } from './news-queries';
import type { NewsRow } from './tables';

export const newsStore: RecordStore<NewsRecord> = {
  kind: 'news',
  recordSchema: newsRecordSchema,

  async upsertRecords(transaction, records) {
    const rows: NewsRow[] = [];
    for (const record of records) {
      rows.push({
        ...record,
        publishedAt: new Date(record.publishedAt),
        sanitisedBody: await sanitiseNewsHtml(record.body, record.url),
      });
      // A batch holds megabytes of HTML, and parsing it at once would block other requests.
      await yieldToEventLoop();
    }
    return upsertRows(transaction, 'news', rows);
  },

  deleteRecords: (transaction, ids) => deleteRows(transaction, 'news', ids),

  async readRecords(database, ids) {
    const rows = await database
      .selectFrom('news')
      .select(['id', 'title', 'publishedAt', 'body', 'url'])
      .where('id', '=', sql<string>`any(${ids})`)
      .orderBy('id')
      .execute();
    return rows.map(convertRowToNewsItem);
  },

  listIds: (database) => listRowIds(database, 'news'),
};
