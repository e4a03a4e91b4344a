import { CellError } from './cell-error';

export interface DateTime {
  /** The date and time as written, in milliseconds as if they were UTC. */
  wallClockMs: number;
  hasTime: boolean;
  offsetMinutes?: number;
}

type Groups = Record<string, string | undefined>;

const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)/,
  /^(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4}|\d\d)/,
  /^(?<first>\d\d?)[-/](?<second>\d\d?)[-/](?<year>\d{4})/,
  /^(?<first>\d\d?)\/(?<second>\d\d?)\/(?<year>\d\d)/,
  /^(?<day>\d\d?)(?:\.|st|nd|rd|th)?[ -](?<monthName>[a-zä]{3,})[.,]?[ -](?<year>\d{4}|\d\d)/,
  /^(?<monthName>[a-zä]{3,})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})/,
];
const TIME_PATTERN = new RegExp(
  String.raw`^(?:t|,? (?:at |um )?)(?<hour>\d\d?)(?=[:.]| ?(?:am|pm|uhr))` +
    String.raw`(?:[:.](?<minute>[0-5]\d)(?::(?<second>[0-5]\d(?:\.\d+)?))?)?` +
    String.raw` ?(?:(?<meridiem>am|pm)|uhr)?` +
    String.raw` ?(?:(?<utc>z|utc|gmt)|(?<sign>[+-])(?<offsetHours>[01]\d)(?::?(?<offsetMinutes>[0-5]\d))?)?$`,
);
const MONTH_NAMES = [
  ['january', 'januar', 'jänner'],
  ['february', 'februar', 'feber'],
  ['march', 'märz', 'mrz'],
  ['april'],
  ['may', 'mai'],
  ['june', 'juni'],
  ['july', 'juli'],
  ['august'],
  ['september'],
  ['october', 'oktober'],
  ['november'],
  ['december', 'dezember'],
];
const ISO_DATE_TIME = /^\d{4}-\d\d-\d\d(t| \d\d:\d\d:)/;
const NOT_A_DATE = 'is not a valid date. Write it as 2027-03-04 18:00 or 04.03.2027 18:00';

function resolveDayAndMonth(text: string, groups: Groups): { day: number; month: number } {
  const { day, month, monthName } = groups;
  if (month) return { day: Number(day), month: Number(month) };
  if (monthName) {
    const index = MONTH_NAMES.findIndex((names) =>
      names.some((name) => name.startsWith(monthName)),
    );
    return { day: Number(day), month: index + 1 };
  }
  const [first, second] = [Number(groups.first), Number(groups.second)];
  if (first !== second && first <= 12 && second <= 12) {
    throw new CellError(
      text,
      'is ambiguous: day and month can be read in either order. Write YYYY-MM-DD or DD.MM.YYYY',
    );
  }
  return { day: Math.max(first, second), month: Math.min(first, second) };
}

function parseDateMs(text: string, groups: Groups): number {
  const { day, month } = resolveDayAndMonth(text, groups);
  const year = Number(groups.year?.padStart(4, '20'));
  const date = new Date(Date.UTC(year, month - 1, day));
  // Date.UTC carries 30 February over into March.
  const isCalendarDate = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  if (!isCalendarDate) throw new CellError(text, NOT_A_DATE);
  return date.getTime();
}

function parseTimeMs(text: string, { hour, minute = '0', second = '0', meridiem }: Groups): number {
  const hours = meridiem ? (Number(hour) % 12) + (meridiem === 'pm' ? 12 : 0) : Number(hour);
  const seconds = (hours * 60 + Number(minute)) * 60 + Number(second);
  if (seconds > 24 * 3600 || (meridiem && Number(hour) > 12)) throw new CellError(text, NOT_A_DATE);
  return Math.round(seconds * 1000);
}

function parseOffset({ utc, sign, offsetHours, offsetMinutes = '0' }: Groups): number | undefined {
  if (!sign) return utc ? 0 : undefined;
  return (Number(offsetHours) * 60 + Number(offsetMinutes)) * (sign === '-' ? -1 : 1);
}

/** Parses a date with an optional time and offset, as English and German speakers write them. */
export function parseDateTimeText(text: string): DateTime {
  const normalisedText = text.normalize().trim().toLowerCase().replace(/\s+/g, ' ');
  const dateMatch = DATE_PATTERNS.map((pattern) => pattern.exec(normalisedText)).find(Boolean);
  if (!dateMatch?.groups) throw new CellError(text, NOT_A_DATE);
  const dateMs = parseDateMs(text, dateMatch.groups);

  const timeText = normalisedText.slice(dateMatch[0].length);
  if (timeText === '') return { wallClockMs: dateMs, hasTime: false };
  const timeGroups = TIME_PATTERN.exec(timeText)?.groups;
  if (!timeGroups) throw new CellError(text, NOT_A_DATE);
  if (timeGroups.sign === '-' && !ISO_DATE_TIME.test(normalisedText)) {
    throw new CellError(
      text,
      'is ambiguous: it ends in a time range or a UTC offset. Write one time, and a "T" before ' +
        'a time that has an offset',
    );
  }
  return {
    wallClockMs: dateMs + parseTimeMs(text, timeGroups),
    hasTime: true,
    offsetMinutes: parseOffset(timeGroups),
  };
}
