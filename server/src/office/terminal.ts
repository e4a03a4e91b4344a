import type { Writable } from 'node:stream';
import type { ListPage } from '@chamberline/contract/lists';
import { getLocalTime } from '@chamberline/contract/local-time';

// Control characters start escape sequences, and bidirectional controls reorder what is shown.
const UNPRINTABLE_CHARACTER = /(?!\t)[\p{Cc}\u2028-\u202E\u2066-\u2069]/gu;

function escapeLine(line: string): string {
  return line.replace(
    UNPRINTABLE_CHARACTER,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Prints each element as exactly one line of inert text. */
export function printLines(stream: Writable, lines: string[]): void {
  stream.write(lines.map((line) => `${escapeLine(line)}\n`).join(''));
}

/** The prefix keeps a member's text apart from the command's own output. */
export function quoteLines(text: string): string[] {
  return text.split(/\r?\n/).map((line) => `  | ${line}`);
}

function formatTable(rows: string[][]): string[] {
  const getColumnWidth = (index: number): number =>
    Math.max(...rows.map((cells) => cells[index]?.length ?? 0));
  return rows.map((cells) =>
    cells
      .map((cell, index) => cell.padEnd(getColumnWidth(index)))
      .join('  ')
      .trimEnd(),
  );
}

export function formatListPage<Item>(
  { items, page, pageSize, total }: ListPage<Item>,
  cellFormatters: Record<string, (item: Item) => string>,
): string[] {
  if (total === 0) return ['None found.'];
  const pageCount = Math.ceil(total / pageSize);
  const nextPageHint = page < pageCount ? ` Add --page ${page + 1} for more.` : '';
  const rows = items.map((item) => Object.values(cellFormatters).map((format) => format(item)));
  return [
    ...formatTable([Object.keys(cellFormatters), ...rows]),
    `Page ${page} of ${pageCount}, ${total} in total.${nextPageHint}`,
  ];
}

export function formatLocalTime(instant: string, timeZone: string): string {
  const { date, time } = getLocalTime(new Date(instant), timeZone);
  return `${date} ${time}`;
}
