import Papa from 'papaparse';
import { CommandError } from '../command-error';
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
import { decodeChunks } from './text-file';

// A space after the separator counts as part of it, or a quoted value after it is not recognised.
const DELIMITERS = [', ', '; ', '\t ', ',', ';', '\t', '|'];
const PREVIEW_SIZE = 256 * 1024;

interface Dialect {
  delimiter: string;
  header: Header;
  /** How many preview rows have as many cells as the header. */
  regularRowCount: number;
}

/** The delimiter is the one that reveals the header: list cells make counting `;` unreliable. */
function findDialect(preview: string, columns: ColumnTitles): Dialect | undefined {
  const resolveField = createFieldResolver(columns);
  const dialects = DELIMITERS.flatMap((delimiter) => {
    const { data: rows } = Papa.parse<string[]>(preview, {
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

export function parseCsvTable(bytes: Buffer, columns: ColumnTitles): Table {
  const [preview = ''] = decodeChunks(bytes, PREVIEW_SIZE);
  if (preview.trim() === '') throw new CommandError('The file is empty.');
  const dialect = findDialect(preview, columns);
  if (!dialect) throw createMissingHeaderError(columns);

  const linesPerByte = preview.split('\n').length / Math.min(bytes.length, PREVIEW_SIZE);
  const gridRows = parseCsvRows(decodeChunks(bytes), dialect.delimiter);
  return createGridTable(gridRows, dialect.header, Math.ceil(linesPerByte * bytes.length));
}
