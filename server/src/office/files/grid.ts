import { unescapeFormula } from './formula-escape';
import { classifyTitles, type Header } from './header';
import { type Cell, CorruptCell, isBlankCell, type Table, type TableRow } from './table';

const FORMULA_ERROR = /^#(N\/A|NV|NAME\?|(REF|BEZUG|VALUE|WERT|NUM|ZAHL|NULL|DIV\/0)!)$/;
// Excel saves a number of twelve or more digits, such as a phone number, as 4.36641E+11.
const ROUNDED_NUMBER = /^\d[.,]\d{1,5}E\+[12]\d$/;

/** One row of a CSV file or a worksheet. */
export interface GridRow {
  cells: Cell[];
  syntaxError?: string;
}

function decodeCell(cell: Cell): Cell {
  if (typeof cell !== 'string') return cell;
  const text = cell.trim();
  if (FORMULA_ERROR.test(text)) {
    return new CorruptCell(text, 'is the error value of a spreadsheet formula');
  }
  if (ROUNDED_NUMBER.test(text)) {
    return new CorruptCell(text, 'has lost digits. Format the column as text and enter it again');
  }
  return unescapeFormula(text);
}

function isRepeatedHeader(cells: Cell[], { titles }: Header): boolean {
  return titles.every((title, index) => title === String(cells[index] ?? '').trim());
}

function* mapDataRows(gridRows: Iterable<GridRow>, header: Header): Generator<TableRow> {
  let rowNumber = 0;
  for (const { cells, syntaxError } of gridRows) {
    rowNumber += 1;
    if (rowNumber <= header.rowNumber) continue;
    if (cells.every(isBlankCell) || isRepeatedHeader(cells, header)) continue;

    const cellsByField: TableRow['cells'] = {};
    header.fields.forEach((field, index) => {
      if (field) cellsByField[field] = decodeCell(cells[index] ?? '');
    });
    yield { rowNumber, cells: cellsByField, syntaxError };
  }
}

export function createGridTable(
  gridRows: Iterable<GridRow>,
  header: Header,
  estimatedRowCount: number,
): Table {
  const rows = mapDataRows(gridRows, header);
  return { rowLabel: 'Row', ...classifyTitles(header), estimatedRowCount, rows };
}
