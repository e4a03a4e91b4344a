import { isDeepStrictEqual } from 'node:util';
import { type ContactRecord, contactRecordSchema } from '@chamberline/contract/office/contacts';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { updateRevision } from '../database/revisions';
import type { RecordStore } from '../records/record-store';
import type { ContactRow } from './tables';

export function readAllContactRows(database: Database): Promise<ContactRow[]> {
  return database.selectFrom('contacts').selectAll().orderBy('id').execute();
}

async function readRecords(database: Database, ids: string[]): Promise<ContactRecord[]> {
  const rows = await database
    .selectFrom('contacts')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .orderBy('id')
    .execute();
  return rows.map(({ updatedAt, ...record }) => record);
}

async function deleteRows(database: Database, ids: string[]): Promise<number> {
  const { numDeletedRows } = await database
    .deleteFrom('contacts')
    .where('id', '=', sql<string>`any(${ids})`)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

/** Serialises writers until the transaction ends. Readers are not blocked. */
async function lockContacts(database: Database): Promise<void> {
  await sql`lock table contacts in share row exclusive mode`.execute(database);
}

export const contactStore: RecordStore<ContactRecord> = {
  kind: 'contacts',
  recordSchema: contactRecordSchema,
  readRecords,

  async upsertRecords(transaction, records) {
    await lockContacts(transaction);
    const ids = records.map(({ id }) => id);
    const storedRecords = await readRecords(transaction, ids);
    const storedById = new Map(storedRecords.map((record) => [record.id, record]));
    const modified = records.filter(
      (record) => !isDeepStrictEqual(record, storedById.get(record.id)),
    );
    const unchanged = records.length - modified.length;
    if (modified.length === 0) return { added: 0, changed: 0, unchanged };

    const modifiedIds = modified.map(({ id }) => id);
    const changed = await deleteRows(transaction, modifiedIds);
    await transaction.insertInto('contacts').values(modified).execute();
    await updateRevision(transaction, 'contacts');
    return { added: modified.length - changed, changed, unchanged };
  },

  async deleteRecords(transaction, ids) {
    await lockContacts(transaction);
    const deletedCount = await deleteRows(transaction, ids);
    if (deletedCount > 0) await updateRevision(transaction, 'contacts');
    return deletedCount;
  },

  async listIds(database) {
    const rows = await database.selectFrom('contacts').select('id').orderBy('id').execute();
    return rows.map(({ id }) => id);
  },
};
