import type { UpsertCounts } from '@chamberline/contract/office/batches';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import type { ContentTables, EventRow, NewsRow } from './tables';

type ContentTableName = keyof ContentTables;

export async function upsertRows(
  transaction: DatabaseTransaction,
  tableName: ContentTableName,
  rows: EventRow[] | NewsRow[],
): Promise<UpsertCounts> {
  // Serialises writers, whose row locks could otherwise deadlock. Readers are not blocked.
  await sql`lock table ${sql.table(tableName)} in share row exclusive mode`.execute(transaction);
  const [firstRow] = rows;
  if (!firstRow) return { added: 0, changed: 0, unchanged: 0 };

  const newValues = Object.keys(firstRow).map((column) => [column, sql.ref(`excluded.${column}`)]);
  const writtenRows = await transaction
    .insertInto(tableName)
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(Object.fromEntries(newValues))
        .where(sql<boolean>`${sql.table(tableName)} is distinct from excluded`),
    )
    // xmax is zero on an inserted row and non-zero on an updated one.
    .returning(sql<boolean>`xmax = 0`.as('isInserted'))
    .execute();
  const added = writtenRows.filter((row) => row.isInserted).length;
  return {
    added,
    changed: writtenRows.length - added,
    unchanged: rows.length - writtenRows.length,
  };
}

export async function deleteRows(
  transaction: DatabaseTransaction,
  tableName: ContentTableName,
  ids: string[],
): Promise<number> {
  const { numDeletedRows } = await transaction
    .deleteFrom(tableName)
    .where('id', '=', sql<string>`any(${ids})`)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

export async function listRowIds(
  database: Database,
  tableName: ContentTableName,
): Promise<string[]> {
  const rows = await database.selectFrom(tableName).select('id').orderBy('id').execute();
  return rows.map((row) => row.id);
}
