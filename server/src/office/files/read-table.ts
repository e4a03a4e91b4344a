import { CommandError } from '../command-error';
import { parseCsvTable } from './csv-table';
import { type JsonObject, parseJsonTable } from './json-table';
import type { ColumnTitles, Table } from './table';
import { readBytes, readTextFile } from './text-file';

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;
const JSON_EXTENSION = /\.json$/i;
const JSON_START = /^\s*\[\s*[{\]]/;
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
  const text = await readTextFile(path);
  if (!/\S/.test(text)) throw new CommandError('The file is empty.');
  return JSON_EXTENSION.test(path) || JSON_START.test(text)
    ? parseJsonTable(text, columns, flattenJsonRecord)
    : parseCsvTable(text, columns);
}
