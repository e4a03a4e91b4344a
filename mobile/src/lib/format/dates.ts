import { getLocalTime } from '@chamberline/contract/local-time';
import { t } from 'i18next';

const DATE_FORMATS = {
  day: { day: 'numeric' },
  month: { month: 'short' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDate: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats in the device's time zone unless `timeZone` is given. */
export function formatInstant(
  instant: string,
  formatName: keyof typeof DATE_FORMATS,
  timeZone?: string,
): string {
  const options = { ...DATE_FORMATS[formatName], timeZone };
  return new Date(instant).toLocaleString(t('locale'), options);
}

export function formatTimestamp(instant: string): string {
  return `${formatInstant(instant, 'shortDate')}, ${formatInstant(instant, 'time')}`;
}

/** `YYYY-MM-DD` parses as UTC midnight, so UTC keeps its day in every time zone. */
export function formatPlainDate(date: string): string {
  return formatInstant(date, 'date', 'UTC');
}

export function formatTimeRange(startsAt: string, endsAt: string, timeZone: string): string {
  const start = getLocalTime(new Date(startsAt), timeZone);
  const end = getLocalTime(new Date(endsAt), timeZone);
  const startText = `${formatInstant(startsAt, 'weekdayDate', timeZone)}, ${start.time}`;
  // The word joiner keeps the two times on one line.
  if (start.date === end.date) return `${startText}–\u2060${end.time}`;
  return `${startText} – ${formatInstant(endsAt, 'weekdayDate', timeZone)}, ${end.time}`;
}
