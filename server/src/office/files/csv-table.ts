import { CommandError } from '../command-error';
import { parseCsvRows } from './csv-rows';
import { createGridTable, type GridRow } from './grid';
import { createFieldResolver, createMissingHeaderError, findHeader, type Header } from './header';
import { type Cell, type ColumnTitles, isBlankCell, type Table } from './table';
import { decodeChunks } from './text-file';

const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_SIZE = 64 * 1024;
const WIDTH_SAMPLE_ROW_COUNT = 10;

interface Dialect {
  delimiter: string;
  header: Header;
  previewRows: Cell[][];
}

/** The delimiter is the one that reveals the header: list cells make counting `;` unreliable. */
function findDialect(preview: string, columns: ColumnTitles): Dialect | undefined {
  const resolveField = createFieldResolver(columns);
  const dialects = DELIMITERS.flatMap((delimiter) => {
    const previewRows = Array.from(parseCsvRows([preview], delimiter), ({ cells }) => cells);
    const header = findHeader(previewRows, resolveField);
    return header ? [{ delimiter, header, previewRows }] : [];
  });
  return dialects.sort((left, right) => right.header.fieldCount - left.header.fieldCount)[0];
}

/** Exceeds the header's width only when every data row ends in surplus separators. */
function getRegularWidth({ header, previewRows }: Dialect): number {
  const widths = previewRows
    .slice(header.rowNumber, header.rowNumber + WIDTH_SAMPLE_ROW_COUNT)
    .filter((cells) => !cells.every(isBlankCell))
    .map((cells) => cells.length);
  return Math.max(header.titles.length, widths.length > 0 ? Math.min(...widths) : 0);
}

/** An unquoted separator in a value moves the later cells into the wrong columns. */
function* markWideRows(gridRows: Iterable<GridRow>, dialect: Dialect): Generator<GridRow> {
  const headerWidth = dialect.header.titles.length;
  const regularWidth = getRegularWidth(dialect);
  for (const row of gridRows) {
    if (row.cells.length > regularWidth || !row.cells.slice(headerWidth).every(isBlankCell)) {
      row.syntaxError ??=
        `Has ${row.cells.length} cells, but the header has ${headerWidth}. ` +
        'Put a value that contains the separator in double quotes';
    }
    yield row;
  }
}

export function parseCsvTable(bytes: Buffer, columns: ColumnTitles): Table {
  const [preview = ''] = decodeChunks(bytes, PREVIEW_SIZE);
  if (preview.trim() === '') throw new CommandError('The file is empty.');
  const dialect = findDialect(preview, columns);
  if (!dialect) throw createMissingHeaderError(columns);

  const gridRows = markWideRows(parseCsvRows(decodeChunks(bytes), dialect.delimiter), dialect);
  const estimatedRowCount = dialect.previewRows.length * Math.max(1, bytes.length / PREVIEW_SIZE);
  return createGridTable(gridRows, dialect.header, Math.ceil(estimatedRowCount));
}
