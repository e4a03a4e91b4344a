/** CSV yields strings only; XLSX adds numbers, booleans and dates; JSON adds arrays and objects. */
export type Cell = unknown;

/** A cell whose value a spreadsheet has destroyed. `reason` continues a sentence about `text`. */
export class CorruptCell {
  constructor(
    readonly text: string,
    readonly reason: string,
  ) {}
}

/** The titles under which a file may give each field, keyed by field name. */
export type ColumnTitles = Record<string, { titles: string[] }>;

export interface TableRow {
  /** The row number that a spreadsheet shows, or the 1-based index in a JSON array. */
  rowNumber: number;
  /** Keyed by field name. A field that the file lacks is absent; an empty cell is `''` or null. */
  cells: Record<string, Cell>;
  /** Set when the row cannot be split into cells reliably. */
  syntaxError?: string;
}

export interface Table {
  rowLabel: 'Row' | 'Record';
  /** The file's own title for each field that it has. */
  fieldTitles: Map<string, string>;
  ignoredTitles: string[];
  estimatedRowCount: number;
  /** Lazy, and iterable once. */
  rows: Iterable<TableRow>;
}

export function isBlankCell(cell: Cell): boolean {
  return cell === undefined || cell === null || (typeof cell === 'string' && cell.trim() === '');
}

/** A CSV cell is a slice that keeps its whole chunk in memory. Copy it to keep it for long. */
export function copyCellText(text: string): string {
  return Buffer.from(text).toString();
}
