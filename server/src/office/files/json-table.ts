import { CommandError } from '../command-error';
import { createFieldResolver } from './header';
import type { ColumnTitles, Table, TableRow } from './table';
import { parseJson } from './text-file';

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** `flattenRecord` turns a nested record into one object for each row, or into a SyntaxError. */
export function parseJsonTable(
  text: string,
  columns: ColumnTitles,
  flattenRecord: (record: JsonObject) => unknown[] = (record) => [record],
): Table {
  const records = parseJson(text);
  if (!Array.isArray(records)) throw new CommandError('The JSON must be an array of records.');
  const items = records.flatMap((record: unknown, index) =>
    (isJsonObject(record) ? flattenRecord(record) : [record]).map((value) => ({
      rowNumber: index + 1,
      value,
    })),
  );

  const resolveField = createFieldResolver(columns);
  const fieldsByKey = new Map<string, string | undefined>();
  for (const { value } of items) {
    for (const key of isJsonObject(value) ? Object.keys(value) : []) {
      if (!fieldsByKey.has(key)) fieldsByKey.set(key, resolveField(key));
    }
  }

  function createRow(value: unknown, rowNumber: number): TableRow {
    const cells: TableRow['cells'] = {};
    if (value instanceof SyntaxError) return { rowNumber, cells, syntaxError: value.message };
    if (!isJsonObject(value)) return { rowNumber, cells, syntaxError: 'Expected a JSON object' };
    for (const [key, cell] of Object.entries(value)) {
      const field = fieldsByKey.get(key);
      if (field === undefined) continue;
      if (field in cells) return { rowNumber, cells, syntaxError: `Two keys give ${field}` };
      cells[field] = cell;
    }
    return { rowNumber, cells };
  }

  function* createRows(): Generator<TableRow> {
    for (const { value, rowNumber } of items) yield createRow(value, rowNumber);
  }

  return {
    rowLabel: 'Record',
    fieldTitles: new Map([...fieldsByKey].flatMap(([key, field]) => (field ? [[field, key]] : []))),
    ignoredTitles: [...fieldsByKey.keys()].filter((key) => !fieldsByKey.get(key)),
    estimatedRowCount: records.length,
    rows: createRows(),
  };
}
