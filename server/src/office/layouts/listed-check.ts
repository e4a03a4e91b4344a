import { isBlankCell } from '../files/table';
import type { ParsedRow } from '../import/drafts';
import type { ImportContext } from './file-layout';

export interface ListedCheck {
  checkRow(row: ParsedRow): void;
  checkFile(): void;
}

/**
 * An empty `listed` cell keeps the stored value. In a column of crosses it was probably meant as
 * "no", and keeping the value would publish a firm that staff meant to hide.
 */
export function createListedCheck({ errors }: ImportContext): ListedCheck {
  const spellings = new Set<string>();
  let firstBlankRowNumber: number | undefined;
  return {
    checkRow({ cells: { listed }, rowNumber }) {
      if (listed === undefined) return;
      if (isBlankCell(listed)) firstBlankRowNumber ??= rowNumber;
      else spellings.add(String(listed).toLowerCase());
    },
    checkFile() {
      if (firstBlankRowNumber === undefined || spellings.size !== 1 || !spellings.has('x')) return;
      const message =
        'An empty cell among "x" cells is ambiguous: it can mean "no" or "unchanged". ' +
        'Write yes and no';
      errors.add({ rowNumber: firstBlankRowNumber, field: 'listed', message });
    },
  };
}
