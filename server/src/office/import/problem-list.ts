import type { Table } from '../files/table';

const MAX_LISTED_COUNT = 100;
// Beyond this, problems are only counted, so that a warning on every row costs no memory.
const MAX_STORED_COUNT = 10_000;

export interface Problem {
  rowNumber: number;
  /** Absent when the problem concerns the whole row. */
  field?: string;
  message: string;
}

/** The errors or the warnings of one file, at most one for each cell. */
export class ProblemList {
  private readonly problemsByCell = new Map<string, Problem>();
  private unstoredCount = 0;

  constructor(private readonly table: Pick<Table, 'rowLabel' | 'fieldTitles'>) {}

  get size(): number {
    return this.problemsByCell.size + this.unstoredCount;
  }

  add(problem: Problem): void {
    const cellKey = `${problem.rowNumber}:${problem.field}`;
    if (this.problemsByCell.has(cellKey)) return;
    if (this.size < MAX_STORED_COUNT) this.problemsByCell.set(cellKey, problem);
    else this.unstoredCount += 1;
  }

  nameRow(rowNumber: number): string {
    return `${this.table.rowLabel.toLowerCase()} ${rowNumber}`;
  }

  formatLines(): string[] {
    const lines = [...this.problemsByCell.values()]
      .sort((left, right) => left.rowNumber - right.rowNumber)
      .slice(0, MAX_LISTED_COUNT)
      .map((problem) => `${this.formatLocation(problem)}: ${problem.message}`);
    const omittedCount = this.size - lines.length;
    return omittedCount > 0 ? [...lines, `… and ${omittedCount} more`] : lines;
  }

  private formatLocation({ rowNumber, field }: Problem): string {
    const row = `${this.table.rowLabel} ${rowNumber}`;
    if (field === undefined) return row;
    const title = this.table.fieldTitles.get(field);
    return title ? `${row}, column "${title}"` : `${row}, column "${field}" (not in the file)`;
  }
}
