import { parseCsvTable } from './csv-table';
import { type JsonObject, parseJsonTable } from './json-table';
import type { ColumnTitles, Table } from './table';
import { decodeText, readBytes } from './text-file';

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;
const JSON_EXTENSION = /\.json$/i;
// A workbook is compressed, and is read into memory whole.
const MAX_WORKBOOK_MEGABYTES = 20;

export interface TableFormat {
  columns: ColumnTitles;
  flattenJsonRecord?: (record: JsonObject) => unknown[];
}

export async function readTable(
  path: string,
  { columns, flattenJsonRecord }: TableFormat,
  sheetName?: string,
): Promise<Table> {
  if (WORKBOOK_EXTENSION.test(path)) {
    const { parseXlsxTable } = await import('./xlsx-table');
    return parseXlsxTable(await readBytes(path, MAX_WORKBOOK_MEGABYTES), columns, sheetName);
  }
  const bytes = await readBytes(path);
  return JSON_EXTENSION.test(path)
    ? parseJsonTable(decodeText(bytes), columns, flattenJsonRecord)
    : parseCsvTable(bytes, columns);
}
