import { type EventRecord, eventRecordSchema } from '@chamberline/contract/office/content';
import { sql } from 'kysely';
import type { RecordStore } from '../records/record-store';
import { deleteRows, listRowIds, upsertRows } from './content-rows';
import { convertRowToEvent } from './event-queries';

export const eventStore: RecordStore<EventRecord> = {
  kind: 'events',
  recordSchema: eventRecordSchema,

  upsertRecords(transaction, records) {
    const rows = records.map((record) => ({
      ...record,
      startsAt: new Date(record.startsAt),
      endsAt: new Date(record.endsAt),
    }));
    return upsertRows(transaction, 'events', rows);
  },

  deleteRecords: (transaction, ids) => deleteRows(transaction, 'events', ids),

  async readRecords(database, ids) {
    const rows = await database
      .selectFrom('events')
      .selectAll()
      .where('id', '=', sql<string>`any(${ids})`)
      .orderBy('id')
      .execute();
    return rows.map(convertRowToEvent);
  },

  listIds: (database) => listRowIds(database, 'events'),
};
