import { type Cell, isBlankCell, type TableRow } from '../files/table';
import { CellError } from './cell-error';
import { formatInstant, parseInstant, parseRangeEnd } from './instant';
import { formatList, parseList } from './list';

export interface CellContext {
  timeZone: string;
  /** All cells of the row. */
  cells: TableRow['cells'];
}

/** Converts between a cell and the value of a record's field. The record's schema validates it. */
export interface CellType {
  /** The value of an empty cell. Undefined keeps the stored value. */
  blankValue: unknown;
  /** Throws a CellError for a cell that it cannot read with certainty. */
  parseCell(cell: Cell, context: CellContext): unknown;
  formatValue?(value: unknown, timeZone: string): string;
}

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

function parseText(cell: Cell): string {
  if (cell instanceof Date) {
    const date = cell.toISOString().slice(0, 10);
    throw new CellError(date, 'is a date cell. Format the column as text and enter it again');
  }
  if (typeof cell === 'object') throw new CellError(cell, 'is not a text');
  return String(cell).trim();
}

function createChoiceType(
  choices: [value: unknown, spellings: string[]][],
  blankValue: unknown,
): CellType {
  const valuesBySpelling = new Map(
    choices.flatMap(([value, spellings]) => spellings.map((spelling) => [spelling, value])),
  );
  const labelsByValue = new Map(choices.map(([value, [label]]) => [value, label]));
  return {
    blankValue,
    parseCell(cell) {
      const value = valuesBySpelling.get(parseText(cell).toLowerCase());
      if (value !== undefined) return value;
      throw new CellError(cell, `must be ${[...labelsByValue.values()].join(' or ')}`);
    },
    formatValue: (value) => labelsByValue.get(value) ?? '',
  };
}

export const textType: CellType = { blankValue: '', parseCell: parseText };

export const postcodeType: CellType = {
  ...textType,
  parseCell(cell) {
    const text = parseText(cell);
    if (!/^\d+[.,]\d+$/.test(text)) return text;
    throw new CellError(text, 'is formatted as a number. Format the column as text');
  },
};

export const listType: CellType = {
  blankValue: [],
  parseCell: (cell) =>
    Array.isArray(cell)
      ? cell.filter((item) => !isBlankCell(item)).map(parseText)
      : parseList(parseText(cell)),
  formatValue: formatList,
};

/** A coordinate has no thousands separator, so a comma is always a decimal comma. */
export const coordinateType: CellType = {
  blankValue: null,
  parseCell(cell) {
    const text = parseText(cell).replace(',', '.').replace('\u2212', '-');
    if (!DECIMAL_NUMBER.test(text)) throw new CellError(cell, 'is not a decimal number');
    return Number(text);
  },
};

export const booleanType = createChoiceType(
  [
    [true, ['yes', 'y', 'true', 'ja', 'j', 'wahr', 'x', '1']],
    [false, ['no', 'n', 'false', 'nein', 'falsch', '-', '0']],
  ],
  false,
);

export const optionalBooleanType: CellType = { ...booleanType, blankValue: undefined };

export const firmStatusType = createChoiceType(
  [
    ['active', ['active', 'aktiv', 'aufrecht']],
    ['dormant', ['dormant', 'ruhend']],
  ],
  undefined,
);

export const instantType: CellType = {
  blankValue: '',
  parseCell: (cell, { timeZone }) => parseInstant(cell, timeZone),
  formatValue: formatInstant,
};

export const eventEndType: CellType = {
  ...instantType,
  parseCell: (cell, { cells, timeZone }) => parseRangeEnd(cells.startsAt, cell, timeZone),
};
