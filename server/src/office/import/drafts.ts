import type { TableRow } from '../files/table';
import type { Problem } from './problem-list';

export type FieldValues = Record<string, unknown>;

export interface ParsedRow extends TableRow {
  /** Empty when the row has none. */
  id: string;
  /** Only the fields that the row sets. */
  values: FieldValues;
}

/** A record before validation, with the rows that it came from. */
export interface Draft {
  id: string;
  rowNumber: number;
  /** The row of each element of the record's array of objects, such as a member's memberships. */
  nestedRowNumbers?: number[];
  values: FieldValues;
}

/** A field that the row does not set keeps its stored value. */
export function createDraft({ id, rowNumber, values }: ParsedRow, stored?: object): Draft {
  return { id, rowNumber, values: stored ? { ...stored, ...values } : values };
}

/** Maps a path in a record, such as `memberships.1.firmId`, to its cell. */
export function locateField(draft: Draft, path: PropertyKey[]): Omit<Problem, 'message'> {
  const [field, index, nestedField] = path.map(String);
  if (nestedField === undefined) return { rowNumber: draft.rowNumber, field };
  const rowNumber = draft.nestedRowNumbers?.[Number(index)] ?? draft.rowNumber;
  return { rowNumber, field: nestedField };
}
