import { foldSpellings, foldText } from '../../search/fold-text';
import { CommandError } from '../command-error';
import { type Cell, type ColumnTitles, isBlankCell } from './table';

const HEADER_SEARCH_ROW_COUNT = 50;
const MIN_HEADER_FIELD_COUNT = 2;

export interface Header {
  rowNumber: number;
  titles: string[];
  /** The field of each column, or undefined for an unknown title. */
  fields: (string | undefined)[];
  fieldCount: number;
}

export type FieldResolver = (title: string) => string | undefined;

function removePunctuation(foldedText: string): string {
  return foldedText.replace(/[^a-z0-9]/g, '');
}

/** Titles match regardless of letter case, accents, spacing and punctuation. */
export function createFieldResolver(columns: ColumnTitles): FieldResolver {
  const fieldsByTitle = new Map<string, string>();
  for (const [field, { titles }] of Object.entries(columns)) {
    for (const spelling of [field, ...titles].flatMap(foldSpellings)) {
      fieldsByTitle.set(removePunctuation(spelling), field);
    }
  }
  return (title) => fieldsByTitle.get(removePunctuation(foldText(title)));
}

function parseHeader(cells: Cell[], rowNumber: number, resolveField: FieldResolver): Header {
  const titles = cells.map((cell) => (isBlankCell(cell) ? '' : String(cell).trim()));
  const fields = titles.map(resolveField);
  return { rowNumber, titles, fields, fieldCount: new Set(fields.filter(Boolean)).size };
}

/** Returns the first of the rows that name the most fields, which skips any title above it. */
export function findHeader(rows: Cell[][], resolveField: FieldResolver): Header | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, index) => parseHeader(cells, index + 1, resolveField))
    .filter(({ fieldCount }) => fieldCount >= MIN_HEADER_FIELD_COUNT)
    .sort((left, right) => right.fieldCount - left.fieldCount)[0];
}

export function createMissingHeaderError(columns: ColumnTitles): CommandError {
  return new CommandError(
    `The file has no header row. One of its first ${HEADER_SEARCH_ROW_COUNT} rows must name at ` +
      `least ${MIN_HEADER_FIELD_COUNT} of these columns: ${Object.keys(columns).join(', ')}.`,
  );
}

export function classifyTitles({ titles, fields }: Header): {
  fieldTitles: Map<string, string>;
  ignoredTitles: string[];
} {
  const fieldTitles = new Map<string, string>();
  for (const [index, title] of titles.entries()) {
    const field = fields[index];
    if (field === undefined) continue;
    if (fieldTitles.has(field)) {
      throw new CommandError(
        `The columns "${fieldTitles.get(field)}" and "${title}" both give ${field}. ` +
          'Rename or remove one of them.',
      );
    }
    fieldTitles.set(field, title);
  }
  return { fieldTitles, ignoredTitles: titles.filter((title, index) => title && !fields[index]) };
}
