import { CellError } from '../cells/cell-error';
import type { CellContext, CellType } from '../cells/cell-types';
import { type Cell, CorruptCell, isBlankCell, type TableRow } from '../files/table';
import type { Columns } from '../layouts/columns';
import type { ImportContext } from '../layouts/file-layout';
import type { FieldValues, ParsedRow } from './drafts';

function parseCell(cell: Cell, type: CellType, context: CellContext): unknown {
  if (isBlankCell(cell)) return type.blankValue;
  if (cell instanceof CorruptCell) throw new CellError(cell.text, cell.reason);
  return type.parseCell(cell, context);
}

/** A cell that cannot be parsed is added to `errors`. */
export function createRowParser(
  columns: Columns,
  { profile, errors }: ImportContext,
): (row: TableRow) => ParsedRow {
  const fields = Object.entries(columns).map(([field, { type }]) => ({ field, type }));

  return ({ rowNumber, cells }) => {
    const context = { cells, timeZone: profile.CHAMBER_TIME_ZONE };
    const values: FieldValues = {};
    for (const { field, type } of fields) {
      const cell = cells[field];
      if (cell === undefined) continue;
      try {
        const value = parseCell(cell, type, context);
        if (value !== undefined) values[field] = value;
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        errors.add({ rowNumber, field, message: error.message });
        // No schema accepts NaN, so rules that span fields add no second error for this cell.
        values[field] = NaN;
      }
    }
    return { id: String(values.id || '').normalize(), rowNumber, cells, values };
  };
}
