import { type BusinessRecord, businessRecordSchema } from '@chamberline/contract/office/businesses';
import { type RawBuilder, sql } from 'kysely';
import type { ChamberProfile } from '../chamber/chamber-profile';
import { parseDialNumber } from '../phone/dial-number';
import type { RecordStore } from '../records/record-store';
import { foldText } from '../search/fold-text';
import { lockDirectory, logChange } from './change-log';

// Transliteration can multiply a name's length, and a B-tree entry holds about 2,700 bytes.
const MAX_SORT_KEY_LENGTH = 600;

const REPLACED_COLUMNS = [
  'name',
  'sort_key',
  'trades',
  'street',
  'postcode',
  'town',
  'district',
  'legal_form',
  'phone',
  'dial',
  'email',
  'website',
  'lat',
  'lng',
];

function listReplacedColumns(prefix: '' | 'stored.' | 'incoming.' = ''): RawBuilder<unknown> {
  return sql.join(REPLACED_COLUMNS.map((column) => sql.ref(prefix + column)));
}

function serialiseRows(records: BusinessRecord[], profile: ChamberProfile): string {
  return JSON.stringify(
    records.map((record) => ({
      sort_key: foldText(record.name).slice(0, MAX_SORT_KEY_LENGTH),
      dial: record.phone && parseDialNumber(record.phone, profile.CHAMBER_COUNTRY),
      legal_form: record.legalForm,
      ...record,
    })),
  );
}

export const businessStore: RecordStore<BusinessRecord> = {
  kind: 'businesses',
  recordSchema: businessRecordSchema,

  async upsertRecords(transaction, records, profile) {
    const rowsJson = serialiseRows(records, profile);
    await lockDirectory(transaction);
    const { rows } = await sql<{ addedIds: number[]; changedIds: number[] }>`
      with incoming as (
        select * from json_populate_recordset(null::businesses, ${rowsJson})
      ), changed as (
        update businesses stored
        set (${listReplacedColumns()}) = (${listReplacedColumns('incoming.')}),
          status = coalesce(incoming.status, stored.status),
          status_since = case when incoming.status <> stored.status
            then null else stored.status_since end,
          listed = coalesce(incoming.listed, stored.listed),
          updated_at = now()
        from incoming
        where stored.id = incoming.id and (
          (${listReplacedColumns('stored.')}) is distinct from (${listReplacedColumns('incoming.')})
          or incoming.status <> stored.status
          or incoming.listed <> stored.listed
        )
        returning stored.serial_id
      ), added as (
        insert into businesses (id, ${listReplacedColumns()}, status, listed)
        select id, ${listReplacedColumns()}, coalesce(status, 'active'), coalesce(listed, true)
        from incoming
        where not exists (select from businesses stored where stored.id = incoming.id)
        returning serial_id
      )
      select array(table added) as added_ids, array(table changed) as changed_ids
    `.execute(transaction);
    const { addedIds, changedIds } = rows[0]!;
    await logChange(transaction, [...addedIds, ...changedIds]);
    return {
      added: addedIds.length,
      changed: changedIds.length,
      unchanged: records.length - addedIds.length - changedIds.length,
    };
  },

  async deleteRecords(transaction, ids) {
    await lockDirectory(transaction);
    // Another transaction locks a firm to add a membership or a notice, so that firm stays.
    const lockedFirms = await transaction
      .selectFrom('businesses')
      .select('id')
      .where('id', '=', sql<string>`any(${ids})`)
      .forUpdate()
      .skipLocked()
      .execute();
    const { rows: deletedFirms } = await sql<{ serialId: number }>`
      delete from businesses
      where id = any(${lockedFirms.map((firm) => firm.id)})
        and not exists (select from memberships where firm_id = businesses.id)
        and not exists (select from notices where firm_id = businesses.id)
      returning serial_id
    `.execute(transaction);
    const unlistedFirms = await transaction
      .updateTable('businesses')
      .set({ listed: false, updatedAt: sql`now()` })
      .where('listed', '=', true)
      .where('id', '=', sql<string>`any(${ids})`)
      .returning('serialId')
      .execute();
    const serialIds = [...deletedFirms, ...unlistedFirms].map((firm) => firm.serialId);
    await logChange(transaction, serialIds);
    return serialIds.length;
  },

  readRecords(database, ids) {
    return database
      .selectFrom('businesses')
      .select(['id', 'name', 'trades', 'street', 'postcode', 'town', 'district', 'legalForm'])
      .select(['phone', 'email', 'website', 'lat', 'lng', 'status', 'listed'])
      .where('id', '=', sql<string>`any(${ids})`)
      .orderBy('id')
      .execute();
  },

  async listIds(database) {
    const firms = await database.selectFrom('businesses').select('id').orderBy('id').execute();
    return firms.map((firm) => firm.id);
  },

  async finishImport(database) {
    await sql`analyze businesses`.execute(database);
  },
};
