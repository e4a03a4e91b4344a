import { tzOffset } from '@date-fns/tz';
import type { Cell } from '../files/table';
import { CellError } from './cell-error';
import { type DateTime, parseDateTimeText } from './date-time-text';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
// Days since the Excel epoch, for the years 1982 to 2091.
const EXCEL_SERIAL = /^[3-6]\d{4}([.,]\d+)?$/;

function convertExcelTime(inexactMs: number): DateTime {
  // Excel stores a fraction of a day, so 09:20 can arrive as 09:19:59.999.
  const wallClockMs = Math.round(inexactMs / 1000) * 1000;
  return { wallClockMs, hasTime: wallClockMs % DAY_MS !== 0 };
}

function parseDateTime(cell: Cell): DateTime {
  if (cell instanceof Date) {
    if (cell.getUTCFullYear() > 1900) return convertExcelTime(cell.getTime());
    throw new CellError(cell.toISOString().slice(11, 16), 'is a time without a date');
  }
  const text = String(cell).trim();
  return EXCEL_SERIAL.test(text)
    ? convertExcelTime(EXCEL_EPOCH_MS + Number(text.replace(',', '.')) * DAY_MS)
    : parseDateTimeText(text);
}

function isDateOnly(cell: Cell): boolean {
  try {
    return !parseDateTime(cell).hasTime;
  } catch {
    // The cell's own column reports the error.
    return false;
  }
}

function findZoneOffset(wallClockMs: number, timeZone: string): number {
  const getOffsetAt = (epochMs: number): number => tzOffset(timeZone, new Date(epochMs));
  const nearbyOffsets = new Set([wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(getOffsetAt));
  const [offset, otherOffset] = [...nearbyOffsets].filter(
    (minutes) => getOffsetAt(wallClockMs - minutes * MINUTE_MS) === minutes,
  );
  if (offset !== undefined && otherOffset === undefined) return offset;
  throw new CellError(
    new Date(wallClockMs).toISOString().slice(0, 16),
    `${offset === undefined ? 'does not exist' : 'occurs twice'} in ${timeZone}, because the ` +
      'clocks change. Add its UTC offset, such as +01:00',
  );
}

function convertToInstant({ wallClockMs, offsetMinutes }: DateTime, timeZone: string): string {
  const offset = offsetMinutes ?? findZoneOffset(wallClockMs, timeZone);
  return new Date(wallClockMs - offset * MINUTE_MS).toISOString();
}

/** A time without an offset is in `timeZone`, and a date without a time is the start of that day. */
export function parseInstant(cell: Cell, timeZone: string): string {
  return convertToInstant(parseDateTime(cell), timeZone);
}

/** When neither cell has a time, the range includes the whole of its last day. */
export function parseRangeEnd(startCell: Cell, endCell: Cell, timeZone: string): string {
  const end = parseDateTime(endCell);
  const isAllDay = !end.hasTime && isDateOnly(startCell);
  const wallClockMs = end.wallClockMs + (isAllDay ? DAY_MS - MINUTE_MS : 0);
  return convertToInstant({ ...end, wallClockMs }, timeZone);
}

/** ISO 8601 with the offset of `timeZone`, so that staff read their own clock time. */
export function formatInstant(instant: string, timeZone: string): string {
  const date = new Date(instant);
  const offsetMs = Math.round(tzOffset(timeZone, date)) * MINUTE_MS;
  const wallClock = new Date(date.getTime() + offsetMs).toISOString().replace(/(\.000)?Z$/, '');
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${wallClock}${offsetMs < 0 ? '-' : '+'}${offset}`;
}
