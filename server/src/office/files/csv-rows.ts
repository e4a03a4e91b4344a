import Papa from 'papaparse';
import type { GridRow } from './grid';

// Far above any valid record, so only a quote that is never closed makes a row this long.
const MAX_ROW_LENGTH = 1024 * 1024;
const QUOTE_ERROR = 'Has an unbalanced double quote. Inside a quoted value, write it twice ("")';

/** Papa Parse recognises a quoted value only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedValue = new RegExp(`(^|[${delimiter}\n]) *("[^"]*(?:""[^"]*)*"?)`, 'g');
  return text.replace(quotedValue, '$1$2');
}

function parseText(text: string, delimiter: string): (GridRow & { endIndex: number })[] {
  const rows: ReturnType<typeof parseText> = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }) {
      const syntaxError = errors.length > 0 ? QUOTE_ERROR : undefined;
      rows.push({ cells, syntaxError, endIndex: meta.cursor });
    },
  });
  return rows;
}

/** Parses one chunk at a time, so that the rows of a large file are never all in memory. */
export function* parseCsvRows(chunks: Iterable<string>, delimiter: string): Generator<GridRow> {
  let unparsedText = '';
  for (const chunk of chunks) {
    // Papa Parse drops a leading byte order mark, which would shift endIndex by one.
    const joinedText = (unparsedText + chunk).replace(/^\uFEFF+/, '');
    const text = removeSpacesBeforeQuotes(joinedText, delimiter);
    // The last row may continue in the next chunk.
    const completeRows = parseText(text, delimiter).slice(0, -1);
    yield* completeRows;
    unparsedText = text.slice(completeRows.at(-1)?.endIndex);
    if (unparsedText.length > MAX_ROW_LENGTH) {
      yield { cells: [unparsedText], syntaxError: QUOTE_ERROR };
      return;
    }
  }
  yield* parseText(unparsedText, delimiter);
}
