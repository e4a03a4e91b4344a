import Papa from 'papaparse';
import { parseCsvRows } from './csv-rows';
import { createGridTable } from './grid';
import {
  createFieldResolver,
  createMissingHeaderError,
  findHeader,
  type Header,
  HEADER_SEARCH_ROW_COUNT,
} from './header';
import type { ColumnTitles, Table } from './table';

// A space after the separator counts as part of it, or a quoted value after it is not recognised.
const DELIMITERS = [', ', '; ', '\t ', ',', ';', '\t', '|'];
const PREVIEW_LENGTH = 256 * 1024;

interface Dialect {
  delimiter: string;
  header: Header;
  /** How many preview rows have as many cells as the header. */
  regularRowCount: number;
}

/** The delimiter is the one that reveals the header: list cells make counting `;` unreliable. */
function findDialect(text: string, columns: ColumnTitles): Dialect | undefined {
  const resolveField = createFieldResolver(columns);
  const dialects = DELIMITERS.flatMap((delimiter) => {
    const { data: rows } = Papa.parse<string[]>(text.slice(0, PREVIEW_LENGTH), {
      delimiter,
      newline: '\n',
      preview: 2 * HEADER_SEARCH_ROW_COUNT,
    });
    const header = findHeader(rows, resolveField);
    if (!header) return [];
    const regularRowCount = rows.filter((cells) => cells.length === header.titles.length).length;
    return [{ delimiter, header, regularRowCount }];
  });
  return dialects.sort(
    (left, right) =>
      right.header.fieldCount - left.header.fieldCount ||
      right.regularRowCount - left.regularRowCount,
  )[0];
}

export function parseCsvTable(text: string, columns: ColumnTitles): Table {
  const dialect = findDialect(text, columns);
  if (!dialect) throw createMissingHeaderError(columns);
  const lineCount = text.match(/\n/g)?.length ?? 1;
  return createGridTable(parseCsvRows(text, dialect.delimiter), dialect.header, lineCount);
}
