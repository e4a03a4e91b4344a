import type { Cell } from '../files/table';

const MAX_QUOTED_LENGTH = 60;

export function quoteValue(value: Cell): string {
  const text = JSON.stringify(value);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export class CellError extends Error {
  /** `predicate` continues a sentence whose subject is the cell's value. */
  constructor(cell: Cell, predicate: string) {
    super(`${quoteValue(cell)} ${predicate}`);
  }
}
