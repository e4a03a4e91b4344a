import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';
import type { Database } from '../database/connection';
import { escapeFormula } from './files/formula-escape';
import type { FieldValues } from './import/drafts';
import { type Column, COLUMNS_BY_KIND } from './layouts/columns';
import type { FileLayout } from './layouts/file-layout';

const BATCH_SIZE = 2000;
const LINE_END = '\r\n';

function formatCell(value: unknown, { type }: Column, timeZone: string): unknown {
  const cell = type.formatValue ? type.formatValue(value, timeZone) : value;
  return typeof cell === 'string' ? escapeFormula(cell) : cell;
}

function formatCsvLines(rows: unknown[][]): string {
  return Papa.unparse(rows, { newline: LINE_END }) + LINE_END;
}

async function* generateCsv(
  database: Database,
  { store, createExportRows = (record) => [{ ...record }] }: FileLayout,
  timeZone: string,
): AsyncGenerator<string> {
  const columns = Object.entries(COLUMNS_BY_KIND[store.kind]);
  const formatRow = (values: FieldValues): unknown[] =>
    columns.map(([field, column]) => formatCell(values[field], column, timeZone));

  const ids = await store.listIds(database);
  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  yield Papa.BYTE_ORDER_MARK + formatCsvLines([columns.map(([field]) => field)]);
  for (let offset = 0; offset < ids.length; offset += BATCH_SIZE) {
    const records = await store.readRecords(database, ids.slice(offset, offset + BATCH_SIZE));
    yield formatCsvLines(records.flatMap(createExportRows).map(formatRow));
  }
}

/** Writes one consistent snapshot as CSV, and leaves `output` open. */
export async function exportRecords(
  database: Database,
  layout: FileLayout,
  timeZone: string,
  output: Writable,
): Promise<void> {
  await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) =>
      pipeline(generateCsv(snapshot, layout, timeZone), output, { end: false }),
    );
}
